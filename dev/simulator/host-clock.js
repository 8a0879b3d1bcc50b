// One launch's host clock: true time with an offset and a skew that can ramp, paused while the phone sleeps.

import { NS_PER_S } from '#core/common/units.js'

export function createHostClock ({ scheduler, initialHostTimeNs, skew, skewRampPpmPerMinute }) {
  const rate = 1 + skew
  const skewRampPerNs = skewRampPpmPerMinute * 1e-6 / (60 * NS_PER_S)
  // Each segment is an interval in which the phone is awake. The last one can start in the future, at the wake time.
  const segments = [{ trueStartNs: scheduler.getTimeNs(), awakeStartNs: 0, sleepTimeNs: 0 }]
  let lastSegment = segments[0]

  // For true times since the last wake. An earlier time counts as the time at which the clock paused.
  const getAwakeTimeNs = (trueTimeNs) => lastSegment.awakeStartNs + Math.max(0, trueTimeNs - lastSegment.trueStartNs)

  function toHostTimeNs (trueTimeNs) {
    const awakeTimeNs = getAwakeTimeNs(trueTimeNs)
    return Math.round(initialHostTimeNs + awakeTimeNs * (rate + skewRampPerNs * awakeTimeNs / 2))
  }

  function toTrueTimeNs (hostTimeNs) {
    const elapsedNs = hostTimeNs - initialHostTimeNs
    // The root of the quadratic in `toHostTimeNs`, in the form that also holds without a ramp.
    const awakeTimeNs = 2 * elapsedNs / (rate + Math.sqrt(rate ** 2 + 2 * skewRampPerNs * elapsedNs))
    const segment = segments.findLast(({ awakeStartNs }) => awakeStartNs <= awakeTimeNs) ?? segments[0]
    return segment.trueStartNs + awakeTimeNs - segment.awakeStartNs
  }

  function pause (durationNs) {
    const nowNs = scheduler.getTimeNs()
    lastSegment = {
      trueStartNs: Math.max(nowNs, lastSegment.trueStartNs) + durationNs,
      awakeStartNs: getAwakeTimeNs(nowNs),
      sleepTimeNs: lastSegment.sleepTimeNs + durationNs
    }
    segments.push(lastSegment)
  }

  return {
    getHostTimeNs: () => toHostTimeNs(scheduler.getTimeNs()),
    toHostTimeNs,
    toTrueTimeNs,
    pause,
    getWakeTimeNs: () => lastSegment.trueStartNs,
    getSleepTimeNs: () => Math.round(lastSegment.sleepTimeNs - Math.max(0, lastSegment.trueStartNs - scheduler.getTimeNs()))
  }
}
