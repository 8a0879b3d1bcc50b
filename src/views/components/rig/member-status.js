import { THERMAL_LABELS } from '#views/format/status-labels.js'

// A member's status reaches the leader up to half a second late, so it is not held against a take that has just started.
const STATUS_GRACE_S = 1

export const selectIsRigRecording = ({ capture: { take } }) => take.status === 'recording' && take.elapsedS >= STATUS_GRACE_S

export const selectMember = (state, deviceId) => state.rig.members.find(({ device }) => device.id === deviceId)

// The most urgent condition of a member as `{ label, color }`, or null. Sync quality has its own badge.
export function getMemberProblem (member, isRigRecording) {
  if (member.status === 'lost') return { label: 'Lost', color: 'error' }
  if (member.device.thermal === 'critical') return THERMAL_LABELS.critical
  if (['interrupted', 'failed'].includes(member.cameraStatus)) return { label: 'No camera', color: 'error' }
  if (isRigRecording && member.takeStatus === 'idle') return { label: 'Idle', color: 'warning' }
  if (member.device.thermal === 'serious') return THERMAL_LABELS.serious
  if (member.phaseStatus === 'unresponsive') return { label: 'Unaligned', color: 'warning' }
  return null
}
