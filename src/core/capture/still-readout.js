// The viewfinder's confirmation of the last still: how many phones have delivered it.

import { NS_PER_S } from '#core/common/units.js'

// Long enough for a phone to leave log for its detail shot and return.
const DELIVERY_TIMEOUT_NS = 8 * NS_PER_S
const CONFIRMATION_DURATION_NS = 3 * NS_PER_S

export function createStillReadout (clock) {
  let still = null

  const isCapturing = () => still !== null && clock.getHostTimeNs() < still.doneAtNs

  // Stops waiting for a phone. Returns false if it was not awaited.
  function releaseDevice (deviceId) {
    if (!still?.pendingDeviceIds.delete(deviceId)) return false
    if (still.pendingDeviceIds.size === 0) still.doneAtNs = Math.min(still.doneAtNs, clock.getHostTimeNs())
    return true
  }

  return {
    isCapturing,
    releaseDevice,

    start ({ id, expectedCount, pendingDeviceIds }) {
      still = { id, expectedCount, pendingDeviceIds: new Set(pendingDeviceIds), deliveredCount: 0, doneAtNs: clock.getHostTimeNs() + DELIVERY_TIMEOUT_NS }
    },

    addReport (deviceId, report) {
      if (report.type !== 'still' || report.stillId !== still?.id) return
      if (releaseDevice(deviceId) && report.capture !== null) still.deliveredCount++
    },

    getReadout () {
      if (still === null || clock.getHostTimeNs() > still.doneAtNs + CONFIRMATION_DURATION_NS) return null
      const { id, deliveredCount, expectedCount } = still
      return { id, status: isCapturing() ? 'capturing' : 'done', deliveredCount, expectedCount }
    }
  }
}
