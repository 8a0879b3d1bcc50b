// A follower's connection to its leader. Before admission any failure ends the request. After it, the link
// reconnects with its token until the leader refuses it, and looks the rig up again in case its address changed.

import { NS_PER_S } from '#core/common/units.js'

import { PROTOCOL_VERSION, SILENCE_TIMEOUT_NS, createMessageLimiter, parseLeaderMessage } from './protocol.js'

const REQUEST_INTERVAL_NS = NS_PER_S

// `onStatus` receives `waiting`, `connected` or `reconnecting`; `onEnd` receives the reason, once.
export function createLeaderLink ({ platform, deviceMonitor, rig, joinCode, onStatus, onMessage, onEnd }) {
  const { clock, rigTransport, rigDiscovery } = platform
  const limiter = createMessageLimiter(clock)
  let address = { host: rig.host, port: rig.port }
  let connectionId = null
  let token = null
  let isAdmitted = false
  let isConnecting = false
  let isClosed = false
  let requestedAtNs = -Infinity
  let lastSeenNs = 0
  let stopBrowsing = null

  function sendRequest () {
    const common = { protocolVersion: PROTOCOL_VERSION, rigId: rig.rigId }
    const device = deviceMonitor.getDevice()
    requestedAtNs = clock.getHostTimeNs()
    rigTransport.send(connectionId, token ? { t: 'rejoin', ...common, deviceId: device.id, token } : { t: 'join', ...common, joinCode, device })
  }

  function closeConnection () {
    if (connectionId !== null) rigTransport.close(connectionId)
    connectionId = null
    isAdmitted = false
  }

  function stopSearch () {
    stopBrowsing?.()
    stopBrowsing = null
  }

  function close () {
    isClosed = true
    closeConnection()
    stopSearch()
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }

  function endLink (reason) {
    close()
    onEnd(reason)
  }

  function handleFailure () {
    if (token === null) return endLink('unreachable')
    closeConnection()
    stopBrowsing ??= rigDiscovery.browse((rigs) => {
      const { host, port } = rigs.find(({ rigId }) => rigId === rig.rigId) ?? address
      address = { host, port }
    })
    onStatus('reconnecting')
  }

  async function connect () {
    isConnecting = true
    requestedAtNs = clock.getHostTimeNs()
    connectionId = await rigTransport.connect(address).catch(() => null)
    isConnecting = false
    if (isClosed) return closeConnection()
    if (connectionId === null) return handleFailure()
    lastSeenNs = clock.getHostTimeNs()
    sendRequest()
  }

  function handleAdmission (message) {
    token = message.token
    isAdmitted = true
    stopSearch()
    onStatus('connected', message)
  }

  // The time is read before anything else, because it is t2 of a clock exchange.
  function handleMessage (event) {
    const receivedHostTimeNs = clock.getHostTimeNs()
    if (event.connectionId !== connectionId) return
    const message = limiter.addEvent() ? parseLeaderMessage(event.message) : null
    if (message === null) return handleFailure()
    lastSeenNs = receivedHostTimeNs
    if (message.t === 'refused') endLink(message.reason)
    else if (message.t === 'admitted') handleAdmission(message)
    else if (isAdmitted && message.t !== 'waiting') onMessage(message, receivedHostTimeNs)
    else if (token === null) onStatus('waiting')
  }

  const subscriptions = [
    rigTransport.onMessage(handleMessage),
    rigTransport.onClose((event) => event.connectionId === connectionId && handleFailure())
  ]
  connect()

  return {
    close,

    // Returns false unless the leader has admitted this connection.
    send (message) {
      if (isAdmitted) rigTransport.send(connectionId, message)
      return isAdmitted
    },

    // Called four times a second.
    update () {
      if (isClosed || isConnecting) return
      const isRequestDue = clock.getHostTimeNs() - requestedAtNs >= REQUEST_INTERVAL_NS
      if (connectionId === null) {
        if (isRequestDue) connect()
      } else if (clock.getHostTimeNs() - lastSeenNs > SILENCE_TIMEOUT_NS) {
        handleFailure()
      } else if (token === null && isRequestDue) {
        sendRequest()
      }
    }
  }
}
