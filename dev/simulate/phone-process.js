// One phone of `npm run simulate`: the app's store on simulated hardware, with the shipped TCP adapter on loopback.
// It exits when its parent does, so it is never orphaned.

import fs from 'node:fs'
import net from 'node:net'

import { createNodeFileSystem } from '#cli/node-file-system.js'
import { createStore } from '#core/store.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { createRealTimeScheduler } from '#dev/simulator/real-time-scheduler.js'
import { createSimulatedPhone } from '#dev/simulator/simulated-phone.js'
import { createTcpTransport } from '#platform/tcp-transport.js'
import { createFixedDiscovery } from '#test/fakes/fixed-discovery.js'
import { createInMemoryNetwork } from '#test/fakes/in-memory-network.js'
import { createPhoneCommands } from './phone-commands.js'
import { readClip } from './read-clip.js'

const LOOPBACK_ADDRESS = '127.0.0.1'

// The page cache outlives SIGKILL, and an fsync for each frame would stall the phone's only thread.
const fsWithoutSync = { ...fs, fsyncSync () {} }

async function createCommands ({ phoneIndex, displayName, documentsDirectory, seed }) {
  fs.mkdirSync(documentsDirectory, { recursive: true })
  const models = Object.values(PHONE_MODELS)
  const scheduler = createRealTimeScheduler()
  const phone = createSimulatedPhone({
    scheduler,
    network: createInMemoryNetwork({ scheduler }),
    model: models[phoneIndex % models.length],
    fileSystem: createNodeFileSystem({ fs: fsWithoutSync, documentsDirectory }),
    clip: await readClip(phoneIndex),
    seed,
    displayName
  })
  let advertisedRig = null
  const platform = {
    ...phone.launch(),
    rigTransport: createTcpTransport(net, { host: LOOPBACK_ADDRESS }),
    rigDiscovery: createFixedDiscovery({ onAdvertise: (rig) => { advertisedRig = { ...rig, host: LOOPBACK_ADDRESS } } })
  }
  return createPhoneCommands({ platform, store: createStore(platform), getAdvertisedRig: () => advertisedRig })
}

const commandsPromise = createCommands(JSON.parse(process.argv[2]))

process.on('disconnect', () => process.exit())
// The parent can exit while this module's imports load.
if (!process.connected) process.exit()

process.on('message', async ({ commandName, parameter }) => {
  try {
    const commands = await commandsPromise
    process.send({ result: await commands[commandName](parameter) })
  } catch (error) {
    process.send({ errorMessage: error.message })
  }
})
