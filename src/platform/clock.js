// platform.clock. The native module reads the host clock, so that JavaScript and the camera's frames share one origin.

export function createClock (captureModule) {
  return {
    getHostTimeNs: () => captureModule.getHostTimeNs(),
    getSleepTimeNs: () => captureModule.getSleepTimeNs(),
    getUtcMs: () => Date.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timerId) => clearTimeout(timerId),
    setInterval: (callback, intervalMs) => setInterval(callback, intervalMs),
    clearInterval: (timerId) => clearInterval(timerId)
  }
}
