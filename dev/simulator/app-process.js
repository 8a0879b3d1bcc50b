// One launch of the app. Every timer, event and delayed result enters the app's JavaScript through `runAt`,
// which holds it while the phone sleeps and discards it after a force quit.

import { createEmitter } from '#core/common/emitter.js'
import { NS_PER_MS } from '#core/common/units.js'

const createPendingPromise = () => new Promise(() => {})

export function createAppProcess ({ scheduler, hostClock }) {
  const quitEmitter = createEmitter()
  const timersById = new Map()
  let nextTimerId = 1
  let isRunning = true

  function runAt (timeNs, callback) {
    const task = { timer: null }
    function runTask () {
      if (!isRunning) return
      if (scheduler.getTimeNs() < hostClock.getWakeTimeNs()) task.timer = scheduler.scheduleAt(hostClock.getWakeTimeNs(), runTask)
      else callback()
    }
    task.timer = scheduler.scheduleAt(timeNs, runTask)
    return task
  }

  const runAfter = (delayMs, callback) => runAt(scheduler.getTimeNs() + delayMs * NS_PER_MS, callback)

  function startTimer ({ callback, delayMs = 0, isRepeating }) {
    if (typeof callback !== 'function') throw new TypeError(`A timer's callback must be a function, not ${callback}`)
    const timerId = nextTimerId++
    function armTimer () {
      timersById.set(timerId, runAfter(Math.max(delayMs || 0, isRepeating ? 1 : 0), () => {
        if (isRepeating) armTimer()
        else timersById.delete(timerId)
        callback()
      }))
    }
    armTimer()
    return timerId
  }

  function clearTimer (timerId) {
    scheduler.cancel(timersById.get(timerId)?.timer)
    timersById.delete(timerId)
  }

  // As a native event: listeners run later, never inside the call that caused the event.
  function createEvent () {
    const emitter = createEmitter()
    return { subscribe: emitter.subscribe, emit: (event) => { runAfter(0, () => emitter.emit(event)) } }
  }

  // After a force quit the returned function does nothing, and no call of it settles.
  const guardAsync = (method) => async (...parameters) => {
    if (!isRunning) return createPendingPromise()
    try {
      return await method(...parameters)
    } finally {
      if (!isRunning) await createPendingPromise()
    }
  }

  function quit () {
    if (!isRunning) return
    isRunning = false
    quitEmitter.emit()
  }

  return {
    clock: {
      getHostTimeNs: hostClock.getHostTimeNs,
      getSleepTimeNs: hostClock.getSleepTimeNs,
      getUtcMs: scheduler.getUtcMs,
      setTimeout: (callback, delayMs) => startTimer({ callback, delayMs, isRepeating: false }),
      setInterval: (callback, delayMs) => startTimer({ callback, delayMs, isRepeating: true }),
      clearTimeout: clearTimer,
      clearInterval: clearTimer
    },
    isRunning: () => isRunning,
    runAfter,
    waitMs: (delayMs) => new Promise((resolve) => runAfter(delayMs, resolve)),
    createEvent,
    guardAsyncMethods: (methods) => Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, guardAsync(method)])),
    onQuit: quitEmitter.subscribe,
    quit
  }
}
