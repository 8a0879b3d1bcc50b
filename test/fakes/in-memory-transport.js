// RigTransport over the in-memory network, with the limits of the TCP adapter. Each message travels as JSON text.

import { Buffer } from 'buffer'

import { createEmitter } from '#core/common/emitter.js'
import { MAX_LINE_BYTES, MAX_SEND_BUFFER_BYTES } from '#platform/tcp-transport.js'

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

const isTooLong = (line) => line.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_LINE_BYTES && Buffer.byteLength(line) > MAX_LINE_BYTES

// Returns undefined for a line that must close its connection.
function parseLine (line) {
  try {
    return isTooLong(line) ? undefined : JSON.parse(line)
  } catch {
    return undefined
  }
}

export function createInMemoryTransport ({ networkHost, appProcess }) {
  const socketsById = new Map()
  const connectionEvent = appProcess.createEvent()
  const messageEmitter = createEmitter()
  const closeEmitter = createEmitter()
  let nextConnectionId = 1
  let listener = null

  function receiveLine (connectionId, line) {
    if (!socketsById.has(connectionId)) return
    const message = parseLine(line)
    if (message !== undefined) return messageEmitter.emit({ connectionId, message })
    socketsById.get(connectionId).destroy()
    reportClose(connectionId)
  }

  function reportClose (connectionId) {
    if (socketsById.delete(connectionId)) closeEmitter.emit({ connectionId })
  }

  function addSocket (socket) {
    const connectionId = nextConnectionId++
    socketsById.set(connectionId, socket)
    socket.onLine = (line) => appProcess.runAfter(0, () => receiveLine(connectionId, line))
    socket.onClose = () => appProcess.runAfter(0, () => reportClose(connectionId))
    if (!appProcess.isRunning()) close(connectionId)
    return connectionId
  }

  function stopListening () {
    listener?.close()
    listener = null
  }

  function listen () {
    stopListening()
    listener = networkHost.listen((socket) => connectionEvent.emit({ connectionId: addSocket(socket), address: socket.remoteAddress }))
    return { port: listener.port }
  }

  const connect = ({ host, port }) => new Promise((resolve, reject) => networkHost.connect({
    host,
    port,
    onConnect (socket) {
      const connectionId = addSocket(socket)
      appProcess.runAfter(0, () => resolve(connectionId))
    },
    onError: (error) => appProcess.runAfter(0, () => reject(error))
  }))

  function send (connectionId, message) {
    const socket = socketsById.get(connectionId)
    if (!socket) return
    socket.write(JSON.stringify(message))
    if (socket.getBufferedLength() > MAX_SEND_BUFFER_BYTES) socket.destroy()
  }

  function close (connectionId) {
    socketsById.get(connectionId)?.end()
    socketsById.delete(connectionId)
  }

  appProcess.onQuit(() => {
    stopListening()
    for (const connectionId of socketsById.keys()) close(connectionId)
  })

  return {
    ...appProcess.guardAsyncMethods({ listen, connect }),
    stopListening,
    send,
    close,
    onConnection: connectionEvent.subscribe,
    onMessage: messageEmitter.subscribe,
    onClose: closeEmitter.subscribe
  }
}
