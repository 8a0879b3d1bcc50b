// A pair of connected sockets that carry lines as TCP does: in order, without loss, and late after an outage.
// The owner of a socket assigns `onLine(line)` and `onClose()`.

const END_OF_STREAM = null

// One direction. Its packets wait while either host is offline, and each waits for those before it.
function createStream ({ scheduler, sender, receiver, getDelayNs, deliver }) {
  const packets = []
  let bufferedLength = 0

  function deliverDuePackets () {
    const nowNs = scheduler.getTimeNs()
    if (!sender.isOnline || !receiver.isOnline || nowNs < Math.max(sender.heldUntilNs, receiver.heldUntilNs)) return
    while (packets.length > 0 && packets[0].arrivalNs <= nowNs) {
      const { line } = packets.shift()
      bufferedLength -= line?.length ?? 0
      deliver(line)
    }
  }

  function sendPacket (line) {
    const arrivalNs = scheduler.getTimeNs() + getDelayNs()
    packets.push({ line, arrivalNs })
    bufferedLength += line?.length ?? 0
    scheduler.scheduleAt(arrivalNs, deliverDuePackets)
  }

  return { sendPacket, deliverDuePackets, discardPackets () { packets.length = 0 }, getBufferedLength: () => bufferedLength }
}

function createSocket ({ scheduler, host, peerHost, getDelayNs, getPeer }) {
  const stream = createStream({ scheduler, sender: host, receiver: peerHost, getDelayNs, deliver: (line) => getPeer().receive(line) })
  let isOpen = true

  const socket = {
    remoteAddress: peerHost.address,
    onLine: null,
    onClose: null,
    getBufferedLength: stream.getBufferedLength,
    deliverDuePackets: stream.deliverDuePackets,
    write (line) {
      if (isOpen) stream.sendPacket(line)
    },
    // Closes after the lines that were already written.
    end () {
      if (isOpen) stream.sendPacket(END_OF_STREAM)
      isOpen = false
    },
    // Closes at once and discards the lines that have not arrived.
    destroy () {
      stream.discardPackets()
      stream.sendPacket(END_OF_STREAM)
      socket.receive(END_OF_STREAM)
    },
    receive (line) {
      if (!isOpen) return
      if (line !== END_OF_STREAM) return socket.onLine(line)
      isOpen = false
      socket.onClose()
    }
  }
  return socket
}

// `getDelayNs(isUplink)` samples one packet's delay; the uplink runs from the client to the server.
export function createSocketPair ({ scheduler, clientHost, serverHost, getDelayNs }) {
  const client = createSocket({ scheduler, host: clientHost, peerHost: serverHost, getDelayNs: () => getDelayNs(true), getPeer: () => server })
  const server = createSocket({ scheduler, host: serverHost, peerHost: clientHost, getDelayNs: () => getDelayNs(false), getPeer: () => client })
  return { client, server }
}
