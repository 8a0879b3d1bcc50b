// Advances virtual time at the pace of the browser's clock. A slow render therefore delays the simulation as a whole,
// and does not appear as jitter in the clock readouts.

const STEP_MS = 16
const MAX_STEP_MS = 100
const MAX_BACKLOG_MS = 1000
const MAX_STORAGE_WAIT_MS = 250

const waitMs = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

export async function runInRealTime ({ scheduler, storage }) {
  let simulatedUntilMs = performance.now()
  while (true) {
    simulatedUntilMs = Math.max(simulatedUntilMs, performance.now() - MAX_BACKLOG_MS)
    const backlogMs = performance.now() - simulatedUntilMs
    if (backlogMs < STEP_MS) await waitMs(STEP_MS - backlogMs)

    const stepMs = Math.min(MAX_STEP_MS, performance.now() - simulatedUntilMs)
    simulatedUntilMs += stepMs
    await scheduler.advanceTime(stepMs).catch(reportError)
    // A phone's storage answers in far less than a round trip to the dev server.
    await Promise.race([storage.waitUntilIdle(), waitMs(MAX_STORAGE_WAIT_MS)])
  }
}
