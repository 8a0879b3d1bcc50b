// What a scenario receives. Time is virtual: it passes only inside these functions. docs/simulator.md describes them.

import { createBrowserWorld } from '#dev/browser/platform/browser-world.js'
import { createPolling } from '#dev/simulator/polling.js'

const STEP_MS = 50
const DEFAULT_TIMEOUT_MS = 20000
const INTERACTION_DURATION_MS = 300

export function createScenarioApi ({ rootDirectory, driver, showPhone }) {
  const world = createBrowserWorld({ seed: 1, isPreviewFrozen: true })
  let phoneCount = 0
  let shownPhone = null

  // Storage takes no virtual time: each step waits for the calls that it started.
  async function advanceTime (durationMs) {
    await world.storage.waitUntilIdle()
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await world.scheduler.advanceTime(Math.min(STEP_MS, durationMs - elapsedMs))
      await world.storage.waitUntilIdle()
    }
  }

  const { waitUntil, runUntilSettled } = createPolling({ advanceTime, stepMs: STEP_MS, defaultTimeoutMs: DEFAULT_TIMEOUT_MS })

  function show (phone) {
    shownPhone = phone
    showPhone(phone)
  }

  // The first phone is the one on screen until `show` names another.
  async function addPhone (options) {
    const phoneIndex = phoneCount++
    const phone = await world.createPhone({ phoneIndex, documentsDirectory: `${rootDirectory}/phone-${phoneIndex + 1}`, ...options })
    const startApp = phone.relaunch
    phone.dispatch = (action) => runUntilSettled(phone.store.dispatch(action))
    phone.getState = () => phone.store.getState()
    phone.relaunch = async () => {
      await runUntilSettled(startApp())
      if (shownPhone === null || shownPhone === phone) show(phone)
    }
    await phone.relaunch()
    return phone
  }

  const createInteraction = (command) => async (...parameters) => {
    await driver(command, ...parameters)
    await advanceTime(INTERACTION_DURATION_MS)
  }

  return {
    network: world.network,
    addPhone,
    show,
    advanceTime,
    waitUntil,
    runUntilSettled,
    tap: createInteraction('tap'),
    type: createInteraction('type'),
    async capture (name, options = {}) {
      show(shownPhone)
      await driver('capture', name, options)
    }
  }
}
