// Checks every phone before a take. Critical heat blocks it, and so does a rig in which no phone can record; the rest warns.
// A phone is { status, isLeader, isLost, hasCurrentSettings, sync, phaseStatus }, the leader first.

import { FORMAT_CONTROL_NAMES } from '#core/camera/control-rejections.js'

import { createCondition, createLostCondition, createRejectionCondition, findStorageConditions, findThermalConditions } from './device-conditions.js'
import { isNearlyFull } from './storage-estimate.js'

const LOW_BATTERY_PCT = 20

// These describe the setup, which does not get worse, so one "Record anyway" covers later takes.
export const SETUP_FINDING_KINDS = ['controlRejected', 'genlock']

function findSyncProblem ({ status, sync, phaseStatus }, leaderStatus) {
  const { device } = status
  const createConditions = (kind, text) => [createCondition(device, kind, kind, `${device.displayName} ${text}`)]
  if (sync.badge === 'noData') return createConditions('clock', 'has no clock data yet. Wait a few seconds.')
  if (status.syncMethod === 'genlock' && leaderStatus.syncMethod !== 'genlock') {
    return createConditions('genlock', 'follows genlock but the leader does not, so their frames will not line up. Connect the leader too, or unplug it.')
  }
  if (phaseStatus === 'unresponsive') return createConditions('phase', 'is not aligned: its camera ignores timing changes.')
  return phaseStatus === 'aligned' ? [] : createConditions('phase', 'is not aligned yet. Wait a few seconds.')
}

function findCameraProblem ({ status: { device, cameraStatus, takeStatus }, hasCurrentSettings }) {
  if (cameraStatus !== 'running') return [createCondition(device, 'camera', 'stopped', `The camera on ${device.displayName} is not running.`)]
  if (takeStatus !== 'idle') return [createCondition(device, 'camera', 'saving', `${device.displayName} is still saving the last take.`)]
  if (!hasCurrentSettings) return [createCondition(device, 'camera', 'busy', `${device.displayName} is still adjusting its camera.`)]
  return []
}

function findBatteryProblem ({ device }) {
  if (device.batteryPct === null || device.batteryPct >= LOW_BATTERY_PCT) return []
  return [createCondition(device, 'battery', 'low', `${device.displayName} has ${device.batteryPct}% battery. Plug it in.`)]
}

const markBlocking = (conditions, isBlocking) => conditions.map((condition) => ({ ...condition, isBlocking }))
const canRecord = ({ status, isLost }) => !isLost && status.cameraStatus === 'running' && !isNearlyFull(status.device)

function checkPhone (phone, { leaderStatus, canAnyRecord }) {
  const { status } = phone
  if (phone.isLost) return markBlocking([createLostCondition(status.device)], false)
  const isRunning = status.cameraStatus === 'running'
  const formatRejections = status.rejections.filter(({ name }) => FORMAT_CONTROL_NAMES.includes(name))
  return [
    ...markBlocking(findThermalConditions(status), status.device.thermal === 'critical'),
    ...markBlocking(findStorageConditions(status), !canAnyRecord && isNearlyFull(status.device)),
    ...markBlocking(findCameraProblem(phone), !canAnyRecord && !isRunning),
    ...markBlocking([
      ...findBatteryProblem(status),
      ...formatRejections.map((rejection) => createRejectionCondition(status, rejection)),
      ...(phone.isLeader || !isRunning ? [] : findSyncProblem(phone, leaderStatus))
    ], false)
  ]
}

// Returns the findings, the blocking ones first.
export function runPreTakeCheck (phones) {
  const context = { leaderStatus: phones[0].status, canAnyRecord: phones.some(canRecord) }
  const findings = phones.flatMap((phone) => checkPhone(phone, context))
  return [...findings.filter(({ isBlocking }) => isBlocking), ...findings.filter(({ isBlocking }) => !isBlocking)]
}
