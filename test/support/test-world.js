// Simulated phones that run the real store on one in-memory network, in virtual time.
// Time passes only inside `advanceTime`, `waitUntil` and `runUntilSettled`.

import { memfs } from 'memfs'

import { createNodeFileSystem } from '#cli/node-file-system.js'
import { readClip } from '#dev/simulate/read-clip.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { createRandom } from '#dev/simulator/random.js'
import { createSimulatedPhone } from '#dev/simulator/simulated-phone.js'
import { initializePermissions, startApp } from '#dev/simulator/start-app.js'
import { createVirtualScheduler } from '#dev/simulator/virtual-scheduler.js'
import { createInMemoryNetwork } from '#test/fakes/in-memory-network.js'
import { createRawPeer } from '#test/fakes/raw-peer.js'

// `networkProfile` is a value of NETWORK_PROFILES. With node:fs as `fs`, pass a temporary `rootDirectory`.
export function createTestWorld ({ seed = 1, networkProfile, fs = memfs().fs, rootDirectory = '/phones' } = {}) {
  const random = createRandom(seed)
  const scheduler = createVirtualScheduler()
  const network = createInMemoryNetwork({ scheduler, seed: random.getUint32(), profile: networkProfile })
  const phones = []
  let nextPhoneIndex = 0

  // A phone on which no app runs yet. `phoneOptions` go to createSimulatedPhone.
  async function createPhone ({ model = PHONE_MODELS.iphone17Pro, permissions, ...phoneOptions } = {}) {
    const phoneIndex = nextPhoneIndex++
    const documentsDirectory = `${rootDirectory}/phone-${phoneIndex + 1}`
    fs.mkdirSync(documentsDirectory, { recursive: true })
    const fileSystem = createNodeFileSystem({ fs, documentsDirectory })
    // The first phone's clock is the reference against which the others drift.
    const skewRampPpmPerMinute = phoneIndex === 0 ? 0 : networkProfile?.skewRampPpmPerMinute
    const clip = await readClip(phoneIndex)
    const phone = createSimulatedPhone({ scheduler, network, model, fileSystem, clip, skewRampPpmPerMinute, seed: random.getUint32(), ...phoneOptions })
    initializePermissions(phone, permissions)
    phones.push(phone)
    return Object.assign(phone, { documentsDirectory })
  }

  // A phone with the app launched. `platformOverrides` goes to startApp.
  async function addPhone ({ platformOverrides, ...options } = {}) {
    const phone = await createPhone(options)
    phone.relaunch = () => scheduler.runUntilSettled(startApp(phone, platformOverrides))
    phone.dispatch = (action) => scheduler.runUntilSettled(phone.store.dispatch(action))
    phone.getState = () => phone.store.getState()
    await phone.relaunch()
    return phone
  }

  return {
    scheduler,
    network,
    fs,
    createPhone,
    addPhone,
    addRawPeer: () => createRawPeer(network),
    advanceTime: scheduler.advanceTime,
    waitUntil: scheduler.waitUntil,
    runUntilSettled: scheduler.runUntilSettled,
    dispose: () => phones.forEach((phone) => phone.forceQuit())
  }
}
