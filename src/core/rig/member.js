// One admitted phone, as the leader sees it. It outlives its connections: a message that is invalid or over
// the rate limit closes the connection, and the phone can return with its token.

import { createId } from '#core/common/ids.js'
import { NS_PER_S } from '#core/common/units.js'

import { createClockPinger } from './clock-pinger.js'
import { PING_INTERVAL_MS, SILENCE_TIMEOUT_NS, createMessageLimiter, parseFollowerMessage } from './protocol.js'

const MAX_STATUS_AGE_NS = 1.5 * NS_PER_S

const createInitialStatus = (device) => ({
  device,
  cameraStatus: 'starting',
  settledRevision: null,
  applied: null,
  rejections: [],
  minFrameDurationNs: null,
  storageReserveBytes: 0,
  estimatedBytesPerS: 0,
  syncMethod: 'software',
  isSensorUnresponsive: false,
  gridErrorNs: null,
  takeStatus: 'idle',
  droppedFrameCount: 0
})

export function createMember ({ platform, device, getRigTimeNs, getClockEpoch, onReport, onLeave }) {
  const { clock, rigTransport } = platform
  const pinger = createClockPinger({ getRigTimeNs, getClockEpoch, send })
  const limiter = createMessageLimiter(clock)
  let status = createInitialStatus(device)
  let statusRigTimeNs = getRigTimeNs()
  let lastSeenRigTimeNs = getRigTimeNs()
  let connectionId = null
  let pingTimerId = null
  let reportCount = 0
  let isLost = false

  // Returns false without a connection.
  function send (message) {
    if (connectionId !== null) rigTransport.send(connectionId, message)
    return connectionId !== null
  }

  function disconnect () {
    if (connectionId === null) return
    clock.clearInterval(pingTimerId)
    rigTransport.close(connectionId)
    connectionId = null
  }

  // Each member has its own ping timer, so that its pong does not wait behind the pings to the others.
  function connect (nextConnectionId) {
    disconnect()
    connectionId = nextConnectionId
    lastSeenRigTimeNs = getRigTimeNs()
    isLost = false
    pingTimerId = clock.setInterval(pinger.sendPing, PING_INTERVAL_MS)
  }

  const handlers = {
    clockPong: pinger.handlePong,
    status (message, receivedNs) {
      status = { ...message.status, device: { ...message.status.device, id: device.id } }
      statusRigTimeNs = receivedNs
    },
    // A follower sends a report again until it is acknowledged.
    report ({ seq, report }) {
      if (seq < reportCount) return
      reportCount = seq + 1
      onReport(report)
    },
    join () {},
    leave: onLeave
  }

  function handleMessage (rawMessage, receivedNs) {
    const message = limiter.addEvent() ? parseFollowerMessage(rawMessage) : null
    if (message === null) return disconnect()
    lastSeenRigTimeNs = receivedNs
    handlers[message.t](message, receivedNs)
  }

  // Returns true when the member has just become lost.
  function markLostIfSilent () {
    if (isLost || getRigTimeNs() - lastSeenRigTimeNs <= SILENCE_TIMEOUT_NS) return false
    isLost = true
    disconnect()
    return true
  }

  return {
    id: device.id,
    token: createId(platform.device),
    send,
    connect,
    disconnect,
    handleMessage,
    markLostIfSilent,
    sendPing: pinger.sendPing,
    getMeasurement: pinger.getMeasurement,
    getConnectionId: () => connectionId,
    getStatus: () => status,
    getReportCount: () => reportCount,
    getLastSeenRigTimeNs: () => lastSeenRigTimeNs,
    getGridErrorNs: () => getRigTimeNs() - statusRigTimeNs > MAX_STATUS_AGE_NS ? null : status.gridErrorNs,
    isLost: () => isLost
  }
}
