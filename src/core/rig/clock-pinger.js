// The leader's side of the clock exchange with one member. Each ping also tells the member when its earlier
// pongs arrived, so that it can run its own estimator.

import { createSyncMeter } from '#core/clock/sync-meter.js'

import { MAX_PENDING_PING_COUNT } from './protocol.js'

export function createClockPinger ({ getRigTimeNs, getClockEpoch, send }) {
  const meter = createSyncMeter()
  const sentTimesNs = new Map()
  let receipts = []
  let nextSeq = 0
  let clockEpoch = getClockEpoch()

  function discardSamplesAfterSleep () {
    if (clockEpoch === getClockEpoch()) return
    clockEpoch = getClockEpoch()
    sentTimesNs.clear()
    receipts = []
    meter.reset()
  }

  return {
    sendPing () {
      discardSamplesAfterSleep()
      const seq = nextSeq++
      const leaderNs = getRigTimeNs()
      send({ t: 'clockPing', seq, leaderNs, clockEpoch, receipts })
      receipts = []
      sentTimesNs.set(seq, leaderNs)
      sentTimesNs.delete(seq - MAX_PENDING_PING_COUNT)
    },

    handlePong ({ seq, followerNs, sentNs }, receivedNs) {
      discardSamplesAfterSleep()
      const leaderNs = sentTimesNs.get(seq)
      if (leaderNs === undefined) return
      sentTimesNs.delete(seq)
      receipts.push({ seq, receivedNs })
      if (followerNs === null || sentNs === null) meter.reset()
      else meter.addSample({ t1: leaderNs, t2: followerNs, t3: sentNs, t4: receivedNs })
    },

    getMeasurement: () => meter.getMeasurement(getRigTimeNs())
  }
}
