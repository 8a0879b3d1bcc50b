// What the operator is told when one phone's recording ends without the Stop button.

const CAUSES = {
  localStop: 'it was stopped on that phone',
  thermal: 'it is too hot',
  storage: 'its storage is nearly full',
  writerError: 'it could not write to storage',
  background: 'Phaseline went to the background',
  call: 'a call interrupted the camera',
  otherApp: 'another app took the camera',
  systemPressure: 'iOS paused the camera to cool the phone',
  cameraError: 'the camera reported an error'
}

// Returns null for a stop that the leader ordered.
export const getStopCause = (stopReason) => CAUSES[stopReason] ?? null
