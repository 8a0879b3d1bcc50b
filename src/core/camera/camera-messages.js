// Why the camera is not running, in the user's words.

const PROBLEM_MESSAGES = {
  error: 'The camera stopped. Trying again.',
  background: 'The camera is paused while Phaseline is in the background.',
  call: 'A call has paused the camera. It resumes when the call ends.',
  otherApp: 'Another app is using the camera. Close that app to continue.',
  systemPressure: 'iOS has paused the camera to cool the phone. It resumes by itself.'
}

export function describeCameraProblem ({ reason, errorMessage }) {
  if (errorMessage !== null) return `The camera stopped (${errorMessage}). Trying again.`
  return PROBLEM_MESSAGES[reason] ?? null
}
