// A Wi-Fi network in memory: hosts, their sockets and their advertisements. It loads in Node and in a browser.
// An offline host is silent: nothing closes, and what was sent meanwhile arrives when it returns.

import { createEmitter } from '#core/common/emitter.js'
import { NS_PER_MS } from '#core/common/units.js'
import { IDLE_NETWORK_PROFILE, RETRANSMIT_DELAY_NS, sampleLinkDelayNs } from '#dev/simulator/network-profiles.js'
import { createRandom } from '#dev/simulator/random.js'
import { CONNECT_TIMEOUT_MS } from '#platform/tcp-transport.js'
import { createInMemoryDiscovery } from './in-memory-discovery.js'
import { createSocketPair } from './in-memory-socket.js'
import { createInMemoryTransport } from './in-memory-transport.js'

const FIRST_PORT = 49152

export function createInMemoryNetwork ({ scheduler, seed = 1, profile = IDLE_NETWORK_PROFILE }) {
  const random = createRandom(seed)
  const hostsByAddress = new Map()
  const rigsEmitter = createEmitter()
  let nextPort = FIRST_PORT

  const getDelayNs = (firstHost, secondHost, isUplink) =>
    sampleLinkDelayNs({ profile, isUplink, sentNs: scheduler.getTimeNs(), random }) + firstHost.latencyNs + secondHost.latencyNs

  const getRigs = () => [...hostsByAddress.values()].filter(({ isOnline, rig }) => isOnline && rig !== null).map(({ rig, address }) => ({ ...rig, host: address }))

  // Calls `onConnect(socket)` or `onError(error)` once, after a round trip or at the timeout.
  function connect (clientHost, { host: address, port, onConnect, onError }) {
    const serverHost = hostsByAddress.get(address)
    const timeoutNs = scheduler.getTimeNs() + CONNECT_TIMEOUT_MS * NS_PER_MS
    const failAtTimeout = () => scheduler.scheduleAt(timeoutNs, () => onError(new Error(`Connecting to ${address}:${port} timed out`)))
    if (!serverHost) return failAtTimeout()
    const handshakeEndNs = scheduler.getTimeNs() + getDelayNs(clientHost, serverHost, true) + getDelayNs(clientHost, serverHost, false)
    if (handshakeEndNs > timeoutNs) return failAtTimeout()
    scheduler.scheduleAt(handshakeEndNs, () => {
      if (!clientHost.isOnline || !serverHost.isOnline) return failAtTimeout()
      const acceptSocket = serverHost.acceptorsByPort.get(port)
      if (!acceptSocket) return onError(new Error(`Connection to ${address}:${port} refused`))
      const { client, server } = createSocketPair({ scheduler, clientHost, serverHost, getDelayNs: (isUplink) => getDelayNs(clientHost, serverHost, isUplink) })
      for (const host of [clientHost, serverHost]) host.sockets.push(client, server)
      acceptSocket(server)
      onConnect(client)
    })
  }

  function addHost () {
    const address = `192.0.2.${hostsByAddress.size + 1}`
    // `sockets` holds both ends of each of the host's connections.
    const host = { address, isOnline: true, latencyNs: 0, heldUntilNs: 0, rig: null, acceptorsByPort: new Map(), sockets: [] }
    hostsByAddress.set(address, host)

    const deliverPacketsAt = (timeNs) => scheduler.scheduleAt(timeNs, () => host.sockets.forEach((socket) => socket.deliverDuePackets()))

    const networkHost = {
      address,
      listen (acceptSocket) {
        const port = nextPort++
        host.acceptorsByPort.set(port, acceptSocket)
        return { port, close: () => host.acceptorsByPort.delete(port) }
      },
      connect: (options) => connect(host, options),
      advertise (rig) {
        host.rig = rig
        rigsEmitter.emit()
      },
      getVisibleRigs: () => host.isOnline ? getRigs() : [],
      onRigsChange: rigsEmitter.subscribe,

      setOnline (isOnline) {
        if (isOnline === host.isOnline) return
        host.isOnline = isOnline
        if (isOnline) deliverPacketsAt(scheduler.getTimeNs() + RETRANSMIT_DELAY_NS)
        rigsEmitter.emit()
      },
      // Added to each packet to or from this host.
      setLatencyMs (latencyMs) { host.latencyNs = latencyMs * NS_PER_MS },
      // Holds all packets to or from this host for `durationMs`.
      delayDelivery (durationMs) {
        host.heldUntilNs = scheduler.getTimeNs() + durationMs * NS_PER_MS
        deliverPacketsAt(host.heldUntilNs)
      },
      // Both ends see the close at once, and packets in flight are lost.
      dropConnections: () => host.sockets.splice(0).forEach((socket) => socket.destroy()),

      createServices: (appProcess) => ({
        rigTransport: createInMemoryTransport({ networkHost, appProcess }),
        rigDiscovery: createInMemoryDiscovery({ networkHost, appProcess })
      })
    }
    return networkHost
  }

  return { addHost, getRigs }
}
