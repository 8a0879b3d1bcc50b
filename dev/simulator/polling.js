// `waitUntil` and `runUntilSettled` for a world whose `advanceTime` also waits for rendering or storage,
// and which therefore polls every `stepMs` of virtual time and not after each timer.

export function createPolling ({ advanceTime, stepMs, defaultTimeoutMs }) {
  async function waitUntil (predicate, { timeoutMs = defaultTimeoutMs } = {}) {
    for (let elapsedMs = 0; !predicate(); elapsedMs += stepMs) {
      if (elapsedMs >= timeoutMs) throw new Error(`waitUntil: still false after ${timeoutMs} ms of virtual time: ${predicate}`)
      await advanceTime(stepMs)
    }
  }

  async function runUntilSettled (promise, waitOptions) {
    let isSettled = false
    Promise.allSettled([promise]).then(() => { isSettled = true })
    await advanceTime(0)
    await waitUntil(() => isSettled, waitOptions)
    return promise
  }

  return { waitUntil, runUntilSettled }
}
