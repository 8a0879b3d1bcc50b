// Why the camera is not running, in the user's words.

const INTERRUPTION_MESSAGES = {
  background: 'The camera is paused while Phaseline is in the background.',
  call: 'A call has paused the camera. It resumes when the call ends.',
  otherApp: 'Another app is using the camera. Close that app to continue.',
  systemPressure: 'iOS has paused the camera to cool the phone. It resumes by itself.'
}

export function describeCameraProblem ({ interruptionReason, errorMessage }) {
  if (errorMessage !== null) return `The camera stopped (${errorMessage}). Trying again.`
  return INTERRUPTION_MESSAGES[interruptionReason] ?? null
}
