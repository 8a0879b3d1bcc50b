// Describes each phone of the rig to the pre-take check and the screens, the leader first.

import { NO_SYNC_DATA } from '#core/clock/sync-quality.js'
import { toMicroseconds } from '#core/common/units.js'
import { getGridErrorNs } from '#core/phase/frame-grid.js'
import { ALIGNED_THRESHOLD_US } from '#core/phase/phase-meter.js'

export const NO_SYNC = { ...NO_SYNC_DATA, phaseErrorUs: null }

function getPhaseStatus (errorUs, isSensorUnresponsive) {
  if (errorUs === null) return 'noData'
  if (isSensorUnresponsive) return 'unresponsive'
  return Math.abs(errorUs) <= ALIGNED_THRESHOLD_US ? 'aligned' : 'aligning'
}

// The leader is the reference, so it has no figures of its own.
export function createLeaderSnapshot (status, revision) {
  const phaseStatus = getPhaseStatus(status.gridErrorNs && toMicroseconds(status.gridErrorNs), false)
  return { status, isLeader: true, isLost: false, hasCurrentSettings: status.settledRevision === revision, sync: NO_SYNC, phaseStatus }
}

// Phase error is the distance from the leader's exposure starts, each measured against the grid.
export function createMemberSnapshot (member, { leaderStatus, periodNs, revision }) {
  const status = member.getStatus()
  const gridErrorNs = member.getGridErrorNs()
  const isMeasured = gridErrorNs !== null && leaderStatus.gridErrorNs !== null
  const phaseErrorUs = isMeasured ? toMicroseconds(getGridErrorNs({ originNs: leaderStatus.gridErrorNs, periodNs }, gridErrorNs)) : null
  return {
    member,
    status,
    isLeader: false,
    isLost: member.isLost(),
    hasCurrentSettings: status.settledRevision === revision,
    sync: { ...member.getMeasurement(), phaseErrorUs },
    phaseStatus: getPhaseStatus(phaseErrorUs, status.isSensorUnresponsive)
  }
}

// An entry of `rig.members`.
export function toMemberReadout ({ status, isLeader, isLost, sync, phaseStatus }) {
  const { device, syncMethod, cameraStatus, applied, takeStatus, droppedFrameCount } = status
  return { device, isLeader, status: isLost ? 'lost' : 'admitted', sync, syncMethod, phaseStatus, cameraStatus, applied, takeStatus, droppedFrameCount }
}
