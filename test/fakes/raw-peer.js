// A host on the in-memory network that runs no app, for tests that send the protocol's lines themselves.

function createRawConnection (socket) {
  const connection = {
    receivedMessages: [],
    isClosed: false,
    sendLine: socket.write,
    send: (message) => socket.write(JSON.stringify(message)),
    close: socket.end
  }
  socket.onLine = (line) => connection.receivedMessages.push(JSON.parse(line))
  socket.onClose = () => { connection.isClosed = true }
  return connection
}

export function createRawPeer (network) {
  const networkHost = network.addHost()
  const acceptedConnections = []
  return {
    ...networkHost,
    acceptedConnections,
    connect: ({ host, port }) => new Promise((resolve, reject) => {
      networkHost.connect({ host, port, onConnect: (socket) => resolve(createRawConnection(socket)), onError: reject })
    }),
    listen: () => networkHost.listen((socket) => acceptedConnections.push(createRawConnection(socket)))
  }
}
