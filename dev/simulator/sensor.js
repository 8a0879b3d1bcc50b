// An image sensor's frame timing, in true time. The step, delay and noise are the iPhone 16 measurements in
// Eyevinn/tallycam, docs/GENLOCK.md.

import { NS_PER_MS, NS_PER_S } from '#core/common/units.js'
import { createRandom } from './random.js'

const MAX_RATE_ERROR = 100e-6
const TIMESTAMP_NOISE_NS = 47000
const DELIVERY_LATENCY_NS = 24 * NS_PER_MS

// At 60 fps a sensor reads its lines twice as fast, and a frame is a whole number of lines.
const getDurationStepNs = (fps) => fps > 30 ? 4800 : 9600

// `onFrame` receives `{ startNs, timestampNs }`: the true exposure start, and the same with measurement noise.
export function createSensor ({ scheduler, seed, onFrame }) {
  const random = createRandom(seed)
  const rateError = random.getUniform(-MAX_RATE_ERROR, MAX_RATE_ERROR)
  const controlDelayFrameCount = random.getFraction() < 0.5 ? 3 : 4
  let nominalDurationNs, durationStepNs, requestedDurationNs, pendingDurationsNs, frameTimer
  let customShutterNs = null
  let signalPeriodNs = null
  let isResponsive = true

  // A shutter that is longer than the requested duration lengthens the frame.
  const getEffectiveDurationNs = () => customShutterNs !== null && isResponsive ? Math.max(requestedDurationNs, customShutterNs) : nominalDurationNs

  // All genlock signals share true time zero, as outputs of one generator.
  function getNextStartNs (startNs) {
    pendingDurationsNs.push(getEffectiveDurationNs())
    const durationNs = Math.round(pendingDurationsNs.shift() / durationStepNs) * durationStepNs * (1 + rateError)
    return signalPeriodNs === null ? startNs + durationNs : (Math.round(startNs / signalPeriodNs) + 1) * signalPeriodNs
  }

  function scheduleFrame (startNs) {
    frameTimer = scheduler.scheduleAt(startNs + DELIVERY_LATENCY_NS, () => {
      scheduleFrame(getNextStartNs(startNs))
      onFrame({ startNs, timestampNs: startNs + random.getGaussian() * TIMESTAMP_NOISE_NS })
    })
  }

  const stop = () => scheduler.cancel(frameTimer)

  // Each start has a new, random phase.
  function start (fps) {
    stop()
    nominalDurationNs = NS_PER_S / fps
    durationStepNs = getDurationStepNs(fps)
    requestedDurationNs = nominalDurationNs
    // A request that follows the delivery of frame n sets the duration of frame n + controlDelayFrameCount.
    pendingDurationsNs = Array(controlDelayFrameCount - 1).fill(nominalDurationNs)
    scheduleFrame(scheduler.getTimeNs() + random.getFraction() * nominalDurationNs)
  }

  return {
    start,
    stop,
    requestFrameDuration (durationNs) { requestedDurationNs = durationNs },
    // Null selects auto exposure, under which the sensor ignores `requestFrameDuration`.
    setCustomShutter (shutterNs) { customShutterNs = shutterNs },
    setSignalPeriod (periodNs) { signalPeriodNs = periodNs },
    setResponsive (value) { isResponsive = value }
  }
}
