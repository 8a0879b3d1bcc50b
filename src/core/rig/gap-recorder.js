// Notes in a follower's package the time without its leader, as the leader's package does.

import { closeGap, openGap } from '#core/capture/session-updates.js'

import { SILENCE_TIMEOUT_NS } from './protocol.js'

export function createGapRecorder ({ clock, deviceId, localCapture: { frameTiming, getActiveTake } }) {
  let lastSeenNs = clock.getHostTimeNs()
  let isInGap = false

  // A gap runs from the last message before the silence to the first one after it.
  function recordGapChange (changeGap) {
    const take = getActiveTake()
    if (take === null || !frameTiming.isReady()) return
    const rigTimeNs = frameTiming.toRigTimeNs(lastSeenNs)
    take.writer.update((session) => changeGap(session, deviceId, rigTimeNs))
  }

  return {
    handleMessage (receivedHostTimeNs) {
      lastSeenNs = receivedHostTimeNs
      if (isInGap) recordGapChange(closeGap)
      isInGap = false
    },

    // Called four times a second.
    update () {
      if (isInGap || clock.getHostTimeNs() - lastSeenNs <= SILENCE_TIMEOUT_NS) return
      isInGap = true
      recordGapChange(openGap)
    }
  }
}
