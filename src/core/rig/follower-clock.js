// A follower's side of the clock exchange. A pause of either host clock makes the earlier samples useless:
// between takes the estimator restarts, and a running take continues on its last estimate.

import { createClockEpochReader } from '#core/clock/clock-epoch.js'
import { toRigTimeNs } from '#core/clock/clock-mapping.js'
import { createRigClock } from '#core/clock/rig-clock.js'

import { MAX_PENDING_PING_COUNT, PING_INTERVAL_MS } from './protocol.js'

export function createFollowerClock ({ clock, send, isRecording, onMapping, onSample }) {
  const rigClock = createRigClock()
  const getOwnEpoch = createClockEpochReader(clock)
  // By sequence number, oldest first: the exchanges whose t4 has not arrived.
  const openExchanges = new Map()
  let leaderEpoch = null
  let estimatorEpochs = null

  // Returns false while a take keeps an estimator from before a pause.
  function restartAfterPause () {
    const epochs = `${leaderEpoch}/${getOwnEpoch()}`
    if (epochs === estimatorEpochs) return true
    if (isRecording() && rigClock.getMapping() !== null) return false
    estimatorEpochs = epochs
    openExchanges.clear()
    rigClock.reset()
    onMapping(null)
    return true
  }

  function addSamples (receipts) {
    for (const { seq, receivedNs } of receipts) {
      const exchange = openExchanges.get(seq)
      if (exchange === undefined) continue
      openExchanges.delete(seq)
      const sample = { ...exchange, t4: receivedNs }
      rigClock.addSample(sample)
      onSample(sample)
    }
  }

  // The pong leaves before the estimator runs, so that its work is not part of the round trip.
  function handlePing ({ seq, leaderNs, clockEpoch, receipts }, receivedHostTimeNs) {
    leaderEpoch = clockEpoch
    const isEstimatorCurrent = restartAfterPause()
    const mapping = rigClock.getMapping()
    const sentHostTimeNs = clock.getHostTimeNs()
    send({ t: 'clockPong', seq, followerNs: mapping && toRigTimeNs(mapping, receivedHostTimeNs), sentNs: mapping && toRigTimeNs(mapping, sentHostTimeNs) })
    if (!isEstimatorCurrent) return
    addSamples(receipts)
    openExchanges.set(seq, { t1: leaderNs, t2: receivedHostTimeNs, t3: sentHostTimeNs })
    if (openExchanges.size > 2 * MAX_PENDING_PING_COUNT) openExchanges.delete(openExchanges.keys().next().value)
  }

  // Runs without Wi-Fi too, because each update ends the slew of the one before.
  function update () {
    restartAfterPause()
    rigClock.update({ hostTimeNs: clock.getHostTimeNs(), isRecording: isRecording() })
    onMapping(rigClock.getMapping())
  }

  const timerId = clock.setInterval(update, PING_INTERVAL_MS)

  return { handlePing, update, close: () => clock.clearInterval(timerId) }
}
