// Checks every phone before a take. Critical heat blocks it, and so does a rig in which no phone can record; the rest warns.
// A phone is { status, isLeader, isLost, hasCurrentSettings, sync, phaseStatus }, the leader first.

import { FORMAT_CONTROL_NAMES } from '#core/camera/control-rejections.js'
import { NS_PER_S } from '#core/common/units.js'

import { createCondition, createLostCondition, createRejectionCondition, findStorageConditions, findThermalConditions } from './device-conditions.js'
import { isNearlyFull } from './storage-estimate.js'

const LOW_BATTERY_PCT = 20
// The bound is half the fastest round trip. A phone needs the rest of the 300 ms lead to prepare its writer.
const SLOW_LINK_BOUND_US = 150000

// These describe the setup, which does not get worse, so one "Record anyway" covers later takes.
export const SETUP_FINDING_KINDS = ['controlRejected', 'genlock']

// Under a genlocked leader the period cannot be lengthened, so such a phone may fall behind and skip a grid frame.
const isAtMaxFrameRate = ({ applied, minFrameDurationNs }) => applied !== null && minFrameDurationNs >= Math.floor(NS_PER_S / applied.fps)

function findSyncProblem ({ status, sync, phaseStatus }, leaderStatus) {
  const { device } = status
  const createConditions = (kind, text) => [createCondition(device, kind, kind, `${device.displayName} ${text}`)]
  if (sync.badge === 'noData') return createConditions('clock', 'has no clock data yet. Wait a few seconds.')
  if (sync.offsetBoundUs > SLOW_LINK_BOUND_US) return createConditions('link', 'has slow Wi-Fi and may start late. Move it nearer to the access point.')
  if (status.syncMethod === 'genlock' && leaderStatus.syncMethod !== 'genlock') {
    return createConditions('genlock', 'follows genlock but the leader does not, so their frames will not line up. Connect the leader too, or unplug it.')
  }
  if (phaseStatus === 'unresponsive') return createConditions('phase', 'is not aligned: its camera ignores timing changes.')
  if (phaseStatus !== 'aligned') return createConditions('phase', 'is not aligned yet. Wait a few seconds.')
  if (leaderStatus.syncMethod === 'genlock' && status.syncMethod !== 'genlock' && isAtMaxFrameRate(status)) {
    return createConditions('genlock', 'is at its highest frame rate and may skip a frame to keep up with genlock. Lower the frame rate, turn depth off, or genlock it too.')
  }
  return []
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
