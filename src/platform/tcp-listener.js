// The leader's listening socket. iOS can reclaim the sockets of a suspended app without reporting it (Apple Technical
// Note TN2277), so the socket closes in the background and reopens on the same port in the foreground.

import { createTaskQueue } from '#core/common/task-queue.js'

const ANY_FREE_PORT = 0

export function createTcpListener (net, { host, onSocket }) {
  // react-native-tcp-socket ignores close() until the server listens, so operations run in order.
  const enqueueTask = createTaskQueue()
  let server = null
  let port = null

  function openServer (requestedPort) {
    return new Promise((resolve, reject) => {
      const openingServer = net.createServer(onSocket)
      openingServer.on('error', reject)
      openingServer.listen({ host, port: requestedPort }, () => resolve(openingServer))
    })
  }

  function closeServer () {
    server?.close()
    server = null
  }

  function releasePort () {
    closeServer()
    port = null
  }

  return {
    listen: () => enqueueTask(async () => {
      releasePort()
      server = await openServer(ANY_FREE_PORT)
      port = server.address().port
      return { port }
    }),

    stopListening () {
      enqueueTask(releasePort)
    },

    handleAppStateChange (appState) {
      enqueueTask(async () => {
        if (appState === 'background') closeServer()
        if (appState === 'active' && port !== null && server === null) server = await openServer(port)
      }).catch((error) => console.warn(`Cannot reopen TCP port ${port}: ${error.message}`))
    }
  }
}
