// True time that advances only on request. Every pending promise chain runs between two timers, so a
// simulation is deterministic and as fast as the processor allows.

import { NS_PER_MS } from '#core/common/units.js'
import { createTimerQueue } from './timer-queue.js'

const START_UTC_MS = Date.UTC(2027, 0, 10, 14, 32, 5)
const DEFAULT_TIMEOUT_MS = 60000
const MAX_SIMULTANEOUS_TIMER_COUNT = 100000

// Bound at load, so that a test's fake timers do not stop the simulation.
const { setImmediate } = globalThis
const waitForImmediate = () => new Promise((resolve) => setImmediate(resolve))

// `flushPromises` resolves in a new task of the event loop. The default needs Node.
export function createVirtualScheduler ({ flushPromises = waitForImmediate } = {}) {
  const timerQueue = createTimerQueue()
  let nowNs = 0

  // Returns whether `shouldStop` returned true before `durationMs` had passed.
  async function runTimers (durationMs, shouldStop) {
    const endNs = nowNs + durationMs * NS_PER_MS
    let simultaneousTimerCount = 0
    await flushPromises()
    while (!shouldStop()) {
      const nextTimeNs = timerQueue.getNextTimeNs()
      simultaneousTimerCount = nextTimeNs > nowNs ? 0 : simultaneousTimerCount + 1
      if (simultaneousTimerCount > MAX_SIMULTANEOUS_TIMER_COUNT) throw new Error(`Livelock: ${MAX_SIMULTANEOUS_TIMER_COUNT} timers ran at ${nowNs} ns`)
      nowNs = Math.max(nowNs, Math.min(nextTimeNs, endNs))
      if (nextTimeNs > endNs) return shouldStop()
      timerQueue.runNextTimer()
      await flushPromises()
    }
    return true
  }

  async function advanceTime (durationMs) {
    await runTimers(durationMs, () => false)
  }

  // `predicate` is synchronous and is evaluated after each timer.
  async function waitUntil (predicate, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    if (!await runTimers(timeoutMs, predicate)) throw new Error(`waitUntil: still false after ${timeoutMs} ms of virtual time: ${predicate}`)
  }

  async function runUntilSettled (promise, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    let isSettled = false
    const markSettled = () => { isSettled = true }
    Promise.resolve(promise).then(markSettled, markSettled)
    if (!await runTimers(timeoutMs, () => isSettled)) throw new Error(`runUntilSettled: still pending after ${timeoutMs} ms of virtual time`)
    return promise
  }

  return {
    getTimeNs: () => nowNs,
    getUtcMs: () => START_UTC_MS + Math.floor(nowNs / NS_PER_MS),
    scheduleAt: (timeNs, callback) => timerQueue.addTimer(Math.max(timeNs, nowNs), callback),
    cancel: timerQueue.cancelTimer,
    advanceTime,
    waitUntil,
    runUntilSettled
  }
}
