// One launch's host clock: true time with an offset and a skew, paused while the phone sleeps.

export function createHostClock ({ scheduler, initialHostTimeNs, skew }) {
  const rate = 1 + skew
  // Each segment is an interval in which the clock runs. The last one can start in the future, at the wake time.
  const segments = [{ trueStartNs: scheduler.getTimeNs(), hostStartNs: initialHostTimeNs, sleepTimeNs: 0 }]
  let lastSegment = segments[0]

  // For true times since the last wake. An earlier time gives the host time at which the clock paused.
  const toHostTimeNs = (trueTimeNs) => Math.round(lastSegment.hostStartNs + Math.max(0, trueTimeNs - lastSegment.trueStartNs) * rate)
  const getHostTimeNs = () => toHostTimeNs(scheduler.getTimeNs())

  function toTrueTimeNs (hostTimeNs) {
    const segment = segments.findLast(({ hostStartNs }) => hostStartNs <= hostTimeNs) ?? segments[0]
    return segment.trueStartNs + (hostTimeNs - segment.hostStartNs) / rate
  }

  function pause (durationNs) {
    lastSegment = {
      trueStartNs: Math.max(scheduler.getTimeNs(), lastSegment.trueStartNs) + durationNs,
      hostStartNs: getHostTimeNs(),
      sleepTimeNs: lastSegment.sleepTimeNs + durationNs
    }
    segments.push(lastSegment)
  }

  return {
    getHostTimeNs,
    toHostTimeNs,
    toTrueTimeNs,
    pause,
    getWakeTimeNs: () => lastSegment.trueStartNs,
    getSleepTimeNs: () => Math.round(lastSegment.sleepTimeNs - Math.max(0, lastSegment.trueStartNs - scheduler.getTimeNs()))
  }
}
