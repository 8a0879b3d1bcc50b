// Simulated phones in a browser: one virtual scheduler, one in-memory network, and storage on the dev server's disk.

import { NS_PER_MS } from '#core/common/units.js'
import { CLIP_ANGLE_COUNT } from '#dev/simulator/clip-loader.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { createRandom } from '#dev/simulator/random.js'
import { createSimulatedPhone } from '#dev/simulator/simulated-phone.js'
import { initializePermissions, startApp } from '#dev/simulator/start-app.js'
import { createVirtualScheduler } from '#dev/simulator/virtual-scheduler.js'
import { createInMemoryNetwork } from '#test/fakes/in-memory-network.js'

import { fetchClip } from './fetch-clip.js'
import { createRemoteStorage } from './remote-storage.js'
import { yieldToEventLoop } from './yield-to-event-loop.js'

const YIELD_INTERVAL_NS = 4 * NS_PER_MS
const DISPLAY_NAMES = [
  'Front', 'Left', 'Right', 'Back', 'Front high', 'Left high', 'Right high', 'Back high',
  'Front low', 'Left low', 'Right low', 'Back low', 'Front wide', 'Left wide', 'Right wide', 'Back wide'
]

// A phone's name says which of the clip's angles it shows.
export const getDefaultDisplayName = (phoneIndex) => DISPLAY_NAMES[phoneIndex] ?? `Spare ${phoneIndex - DISPLAY_NAMES.length + 1}`

// A task of the event loop after every timer is too slow for 16 phones, so promise chains can lag by YIELD_INTERVAL_NS.
function createScheduler () {
  let nextYieldTimeNs = 0
  const scheduler = createVirtualScheduler({
    async flushPromises () {
      if (scheduler.getTimeNs() < nextYieldTimeNs) return
      nextYieldTimeNs = scheduler.getTimeNs() + YIELD_INTERVAL_NS
      await yieldToEventLoop()
    }
  })
  return scheduler
}

// `getUtcMs` replaces the scheduler's fixed calendar.
export function createBrowserWorld ({ seed, getUtcMs, isPreviewFrozen = false }) {
  const random = createRandom(seed)
  const virtualScheduler = createScheduler()
  const scheduler = { ...virtualScheduler, getUtcMs: getUtcMs ?? virtualScheduler.getUtcMs }
  const network = createInMemoryNetwork({ scheduler, seed: random.getUint32() })
  const storage = createRemoteStorage(`${location.origin}/files`)
  const clipsByAngle = []
  let launchCount = 0

  // Returns a simulated phone whose app has not been launched. `relaunch` sets its `platform`, `store` and `app`.
  async function createPhone ({ phoneIndex, documentsDirectory, model = PHONE_MODELS.iphone17Pro, permissions, platformOverrides, ...phoneOptions }) {
    const phoneSeed = random.getUint32()
    const angleIndex = phoneIndex % CLIP_ANGLE_COUNT
    const { clip, footage } = await (clipsByAngle[angleIndex] ??= fetchClip(angleIndex, { isFrozen: isPreviewFrozen }))
    const fileSystem = storage.createFileSystem(documentsDirectory)
    await fileSystem.makeDirectory(documentsDirectory)

    const phone = createSimulatedPhone({ scheduler, network, model, fileSystem, clip, seed: phoneSeed, displayName: getDefaultDisplayName(phoneIndex), ...phoneOptions })
    initializePermissions(phone, permissions)

    function relaunch () {
      const launchPromise = startApp(phone, platformOverrides)
      phone.app = { store: phone.store, platform: phone.platform, launchId: ++launchCount, footage, getPreviewState: phone.getPreviewState }
      return launchPromise
    }

    return Object.assign(phone, { fileSystem, documentsDirectory, relaunch })
  }

  return { scheduler, network, storage, createPhone }
}
