// True time that follows the machine's monotonic clock. After a stall, overdue timers run in time order.

import { NS_PER_MS } from '#core/common/units.js'
import { createTimerQueue } from './timer-queue.js'

export function createRealTimeScheduler () {
  const timerQueue = createTimerQueue()
  const getTimeNs = () => performance.now() * NS_PER_MS
  let wakeTimeNs = Infinity
  let wakeTimeout

  function scheduleWake () {
    const nextTimeNs = timerQueue.getNextTimeNs()
    if (nextTimeNs >= wakeTimeNs) return
    clearTimeout(wakeTimeout)
    wakeTimeNs = nextTimeNs
    wakeTimeout = setTimeout(runDueTimers, Math.max(0, Math.ceil((nextTimeNs - getTimeNs()) / NS_PER_MS)))
  }

  function runDueTimers () {
    try {
      while (timerQueue.getNextTimeNs() <= getTimeNs()) timerQueue.runNextTimer()
    } finally {
      wakeTimeNs = Infinity
      scheduleWake()
    }
  }

  function scheduleAt (timeNs, callback) {
    const timer = timerQueue.addTimer(timeNs, callback)
    if (timeNs < wakeTimeNs) scheduleWake()
    return timer
  }

  return { getTimeNs, getUtcMs: Date.now, scheduleAt, cancel: timerQueue.cancelTimer }
}
