// A simulated sensor whose exposure starts go to `onBatch` about every 100 ms. It runs synchronously.

import { NS_PER_MS, NS_PER_S } from '#core/common/units.js'
import { createRandom } from '#dev/simulator/random.js'
import { createSensor } from '#dev/simulator/sensor.js'
import { createTimerQueue } from '#dev/simulator/timer-queue.js'

const BATCH_INTERVAL_NS = 100 * NS_PER_MS

// `onBatch(startsNs)` may return a frame duration, which reaches the sensor after `minLatencyMs` to `maxLatencyMs`.
// The sensor's shortest frame is `minDurationNs`.
export function createSensorLoop ({ seed = 1, fps = 30, minDurationNs = 0, dropProbability = 0, minLatencyMs = 0, maxLatencyMs = minLatencyMs, onBatch }) {
  const random = createRandom(~seed)
  const timerQueue = createTimerQueue()
  const scheduler = { getTimeNs: () => nowNs, scheduleAt: timerQueue.addTimer, cancel: timerQueue.cancelTimer }
  const sensor = createSensor({ scheduler, seed, onFrame })
  let nowNs = 0
  let trueStartsNs = []
  let batch = []
  let batchEndNs = BATCH_INTERVAL_NS

  function onFrame ({ startNs, timestampNs }) {
    trueStartsNs.push(startNs)
    if (random.getFraction() < dropProbability) return
    batch.push(Math.round(timestampNs))
    if (startNs < batchEndNs) return
    const durationNs = onBatch(batch)
    batch = []
    batchEndNs = (Math.floor(startNs / BATCH_INTERVAL_NS) + 1) * BATCH_INTERVAL_NS
    if (durationNs) scheduler.scheduleAt(nowNs + random.getUniform(minLatencyMs, maxLatencyMs) * NS_PER_MS, () => sensor.requestFrameDuration(durationNs))
  }

  sensor.setCustomShutter(minDurationNs)
  sensor.start(fps)

  return {
    sensor,
    getTimeNs: () => nowNs,

    // Returns the true exposure starts of the next `durationS`.
    advanceTime (durationS) {
      const endNs = nowNs + durationS * NS_PER_S
      trueStartsNs = []
      while (timerQueue.getNextTimeNs() <= endNs) {
        nowNs = timerQueue.getNextTimeNs()
        timerQueue.runNextTimer()
      }
      nowNs = endNs
      return trueStartsNs
    }
  }
}
