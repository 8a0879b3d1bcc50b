// The leader's connections that belong to no member. Such a connection can only ask to join or rejoin;
// anything else closes it. A phone that waits repeats its request, so that silence shows on both sides.

import { createJoinCode } from './join-code.js'
import { MAX_DEVICE_COUNT, SILENCE_TIMEOUT_NS, createMessageLimiter, isOtherVersionRequest, parseRequest } from './protocol.js'

const MAX_PENDING_CONNECTION_COUNT = 64
const MAX_PENDING_CONNECTIONS_PER_ADDRESS = MAX_DEVICE_COUNT

export function createAdmission ({ platform, rigId, roster, publishReadouts }) {
  const { clock, rigTransport } = platform
  const joinCode = createJoinCode(platform)
  // By connection id: { connectionId, address, limiter, lastSeenNs, device }. `device` is set once the code is right.
  const connections = new Map()

  const getRequests = () => [...connections.values()].filter(({ device }) => device !== null)
  const findRequest = (deviceId) => getRequests().find(({ device }) => device.id === deviceId)

  function closeConnection ({ connectionId }) {
    connections.delete(connectionId)
    rigTransport.close(connectionId)
  }

  function refuseConnection (connection, reason) {
    rigTransport.send(connection.connectionId, { t: 'refused', reason })
    closeConnection(connection)
  }

  function findJoinRefusal (connection, { joinCode: code, device }) {
    const codeRefusal = joinCode.checkCode(connection.address, code)
    if (codeRefusal) return codeRefusal
    if (roster.isConnected(device.id)) return 'duplicateDevice'
    return roster.hasRoomFor(device.id) && getRequests().length < MAX_DEVICE_COUNT ? null : 'full'
  }

  function handleJoin (connection, request) {
    if (connection.device === null) {
      const reason = findJoinRefusal(connection, request)
      if (reason) return refuseConnection(connection, reason)
      const earlierRequest = findRequest(request.device.id)
      if (earlierRequest) refuseConnection(earlierRequest, 'duplicateDevice')
      connection.device = request.device
    }
    rigTransport.send(connection.connectionId, { t: 'waiting' })
  }

  function handleRejoin (connection, { deviceId, token }) {
    if (!roster.isTokenValid(deviceId, token)) return refuseConnection(connection, 'removed')
    connections.delete(connection.connectionId)
    roster.reconnectMember(deviceId, connection.connectionId)
  }

  function handleMessage (connectionId, message) {
    const connection = connections.get(connectionId)
    if (connection === undefined) return
    if (isOtherVersionRequest(message)) return refuseConnection(connection, 'versionMismatch')
    const request = connection.limiter.addEvent() ? parseRequest(message) : null
    if (request === null) return closeConnection(connection)
    if (request.rigId !== rigId) return refuseConnection(connection, 'closed')
    connection.lastSeenNs = clock.getHostTimeNs()
    if (request.t === 'join') handleJoin(connection, request)
    else handleRejoin(connection, request)
  }

  function addConnection ({ connectionId, address }) {
    const addressCount = [...connections.values()].filter((connection) => connection.address === address).length
    if (connections.size >= MAX_PENDING_CONNECTION_COUNT || addressCount >= MAX_PENDING_CONNECTIONS_PER_ADDRESS) rigTransport.close(connectionId)
    else connections.set(connectionId, { connectionId, address, limiter: createMessageLimiter(clock), lastSeenNs: clock.getHostTimeNs(), device: null })
  }

  return {
    joinCode: joinCode.code,
    addConnection,
    handleMessage,
    removeConnection: (connectionId) => connections.delete(connectionId),
    getWaitingDevices: () => getRequests().map(({ device }) => device),

    admitDevice (deviceId) {
      const request = findRequest(deviceId)
      if (request === undefined || !roster.hasRoomFor(deviceId)) return
      connections.delete(request.connectionId)
      roster.addMember(request.device, request.connectionId)
      publishReadouts()
    },

    declineDevice (deviceId) {
      const request = findRequest(deviceId)
      if (request !== undefined) refuseConnection(request, 'declined')
      publishReadouts()
    },

    closeSilentConnections () {
      for (const connection of connections.values()) {
        if (clock.getHostTimeNs() - connection.lastSeenNs > SILENCE_TIMEOUT_NS) closeConnection(connection)
      }
    },

    close () {
      for (const connection of connections.values()) refuseConnection(connection, 'closed')
    }
  }
}
