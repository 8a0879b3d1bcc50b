import { THERMAL_WORDS } from '#views/format/status-words.js'

// The most urgent condition of a member as `{ label, color }`, or null. Sync quality has its own badge.
export function getMemberProblem (member, isRigRecording) {
  if (member.status === 'lost') return { label: 'Lost', color: 'error' }
  if (member.device.thermal === 'critical') return THERMAL_WORDS.critical
  if (['interrupted', 'failed'].includes(member.cameraStatus)) return { label: 'No camera', color: 'error' }
  if (isRigRecording && member.takeStatus === 'idle') return { label: 'Not in take', color: 'warning' }
  if (member.device.thermal === 'serious') return THERMAL_WORDS.serious
  if (member.phaseStatus === 'unresponsive') return { label: 'Not aligned', color: 'warning' }
  return null
}
