const POLL_INTERVAL_MS = 20

export const delay = (clock, durationMs) => new Promise((resolve) => clock.setTimeout(resolve, durationMs))

// Resolves true as soon as `isDone()` holds, or false after `timeoutMs`.
export async function waitUntil (clock, isDone, timeoutMs) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs && !isDone(); elapsedMs += POLL_INTERVAL_MS) {
    await delay(clock, POLL_INTERVAL_MS)
  }
  return isDone()
}

// Settles as `promise` does, or resolves undefined after `timeoutMs`.
export function limitWait (clock, promise, timeoutMs) {
  let timerId
  const timeout = new Promise((resolve) => { timerId = clock.setTimeout(resolve, timeoutMs) })
  return Promise.race([promise, timeout]).finally(() => clock.clearTimeout(timerId))
}
