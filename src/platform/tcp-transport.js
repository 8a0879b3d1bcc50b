// RigTransport as newline-delimited JSON over TCP. `net` is react-native-tcp-socket or node:net.
// A peer that breaks a limit or the framing loses its own connection and affects no other.

import { Buffer } from 'buffer'

import { createEmitter } from '#core/common/emitter.js'
import { createLineSplitter } from '#platform/line-splitter.js'
import { createTcpListener } from '#platform/tcp-listener.js'

export const MAX_LINE_BYTES = 64 * 1024
export const MAX_SEND_BUFFER_BYTES = 256 * 1024
export const CONNECT_TIMEOUT_MS = 3000
export const CLOSE_TIMEOUT_MS = 3000

// `host` is the listen address. `onAppStateChange` is given where the system can suspend the process.
export function createTcpTransport (net, { host, onAppStateChange }) {
  const connections = new Map()
  const connectionEmitter = createEmitter()
  const messageEmitter = createEmitter()
  const closeEmitter = createEmitter()
  let nextConnectionId = 1

  const listener = createTcpListener(net, { host, onSocket: acceptSocket })
  onAppStateChange?.(listener.handleAppStateChange)

  function acceptSocket (socket) {
    connectionEmitter.emit({ connectionId: addConnection(socket), address: socket.remoteAddress })
  }

  function addConnection (socket) {
    const connectionId = nextConnectionId++
    const connection = { connectionId, socket, isOpen: true, sendBufferBytes: 0, splitLines: createLineSplitter(MAX_LINE_BYTES) }
    connections.set(connectionId, connection)

    // Nagle's algorithm would delay clock samples by up to a round trip.
    socket.setNoDelay(true)
    socket.on('data', (chunk) => receiveChunk(connection, chunk))
    socket.on('error', () => reportClose(connection))
    socket.on('close', () => reportClose(connection))
    return connectionId
  }

  function reportClose (connection) {
    connection.isOpen = false
    if (connections.delete(connection.connectionId)) closeEmitter.emit({ connectionId: connection.connectionId })
  }

  // The socket's close event reports it later, so `send` never re-enters its caller.
  function abortConnection (connection) {
    connection.isOpen = false
    connection.socket.destroy()
  }

  function receiveChunk (connection, chunk) {
    if (!connection.isOpen) return
    const { lines, isOverLimit } = connection.splitLines(chunk)
    for (const line of lines) {
      receiveLine(connection, line)
      if (!connection.isOpen) return
    }
    if (isOverLimit) abortConnection(connection)
  }

  function receiveLine (connection, line) {
    let message
    try {
      message = JSON.parse(line)
    } catch {
      abortConnection(connection)
      return
    }
    messageEmitter.emit({ connectionId: connection.connectionId, message })
  }

  function connect ({ host, port }) {
    return new Promise((resolve, reject) => {
      const socket = net.createConnection({ host, port })
      const timeoutId = setTimeout(() => failConnect(new Error(`no answer within ${CONNECT_TIMEOUT_MS} ms`)), CONNECT_TIMEOUT_MS)

      function failConnect (error) {
        clearTimeout(timeoutId)
        // react-native-tcp-socket can still deliver a connect event that was queued before destroy().
        socket.off('connect', completeConnect)
        socket.destroy()
        reject(new Error(`Cannot connect to ${host}:${port}: ${error.message}`))
      }

      function completeConnect () {
        clearTimeout(timeoutId)
        socket.off('error', failConnect)
        resolve(addConnection(socket))
      }

      socket.on('error', failConnect)
      socket.on('connect', completeConnect)
    })
  }

  function send (connectionId, message) {
    const connection = connections.get(connectionId)
    if (!connection?.isOpen) return

    const bytes = Buffer.from(`${JSON.stringify(message)}\n`)
    connection.sendBufferBytes += bytes.length
    if (connection.sendBufferBytes > MAX_SEND_BUFFER_BYTES) {
      abortConnection(connection)
      return
    }
    connection.socket.write(bytes, undefined, () => { connection.sendBufferBytes -= bytes.length })
  }

  function close (connectionId) {
    const connection = connections.get(connectionId)
    connections.delete(connectionId)
    if (!connection?.isOpen) return

    connection.isOpen = false
    // end() waits without limit for a peer that does not read.
    const timeoutId = setTimeout(() => connection.socket.destroy(), CLOSE_TIMEOUT_MS)
    connection.socket.on('close', () => clearTimeout(timeoutId))
    connection.socket.end()
  }

  return {
    listen: listener.listen,
    stopListening: listener.stopListening,
    connect,
    send,
    close,
    onConnection: connectionEmitter.subscribe,
    onMessage: messageEmitter.subscribe,
    onClose: closeEmitter.subscribe
  }
}
