// Listens for followers and advertises the rig. iOS can close a suspended app's listening socket,
// so both are renewed when the app returns from the background.

import { createTaskQueue } from '#core/common/task-queue.js'

import { PROTOCOL_VERSION } from './protocol.js'

const RETRY_DELAY_MS = 1000

// Resolves with the function that stops both.
export async function startRigListener ({ clock, device, rigTransport, rigDiscovery }, rig) {
  const enqueueTask = createTaskQueue()
  let wasInBackground = false
  let isStopped = false

  async function listen () {
    const { port } = await rigTransport.listen()
    rigDiscovery.advertise({ rigId: rig.id, rigName: rig.name, port, protocolVersion: PROTOCOL_VERSION })
  }

  function stopListening () {
    rigDiscovery.stopAdvertising()
    rigTransport.stopListening()
  }

  function renew () {
    enqueueTask(async () => {
      if (isStopped) return
      stopListening()
      await listen()
    }).catch(() => clock.setTimeout(renew, RETRY_DELAY_MS))
  }

  await listen()
  const unsubscribe = device.onAppStateChange((appState) => {
    if (appState === 'active' && wasInBackground) renew()
    if (appState !== 'inactive') wasInBackground = appState === 'background'
  })

  return function stopRigListener () {
    isStopped = true
    unsubscribe()
    return enqueueTask(stopListening)
  }
}
