// Why one phone's recording ended without an order from its leader. Each text follows "because".

export const STOP_CAUSES = {
  localStop: 'the take was ended on the phone itself',
  thermal: 'the phone was too hot',
  storage: 'storage was nearly full',
  writerError: 'the video could not be written',
  background: 'Phaseline went to the background',
  call: 'a call interrupted the camera',
  otherApp: 'another app took the camera',
  systemPressure: 'iOS paused the camera to cool the phone',
  cameraError: 'the camera reported an error'
}
