import { once } from 'node:events'
import net from 'node:net'
import { setImmediate as waitForIo } from 'node:timers/promises'

import { createEmitter } from '#core/common/emitter.js'
import { MAX_LINE_BYTES, createTcpTransport } from '#platform/tcp-transport.js'

const HOST = '127.0.0.1'
const WAIT_TIMEOUT_MS = 10000

let cleanups = []

afterEach(() => {
  cleanups.forEach((cleanUp) => cleanUp())
  cleanups = []
})

async function waitUntil (predicate) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS
  while (!predicate()) {
    if (Date.now() > deadlineMs) throw new Error(`${predicate} was still false after ${WAIT_TIMEOUT_MS} ms`)
    await waitForIo()
  }
}

function createPeer () {
  const appStateEmitter = createEmitter()
  const transport = createTcpTransport(net, { host: HOST, onAppStateChange: appStateEmitter.subscribe })
  const peer = { transport, setAppState: appStateEmitter.emit, connections: [], messages: [], closedIds: [] }
  transport.onConnection((connection) => peer.connections.push(connection))
  transport.onMessage(({ message }) => peer.messages.push(message))
  transport.onClose(({ connectionId }) => peer.closedIds.push(connectionId))
  cleanups.push(() => transport.stopListening())
  return peer
}

async function createLeader () {
  const leader = createPeer()
  return { ...leader, ...await leader.transport.listen() }
}

async function acceptConnection (leader, connect) {
  const connectionIndex = leader.connections.length
  const result = await connect({ host: HOST, port: leader.port })
  await waitUntil(() => leader.connections.length > connectionIndex)
  return [result, leader.connections[connectionIndex].connectionId]
}

async function connectFollower (leader) {
  const follower = createPeer()
  const [connectionId, leaderConnectionId] = await acceptConnection(leader, follower.transport.connect)
  cleanups.push(() => follower.transport.close(connectionId))
  return { ...follower, connectionId, leaderConnectionId }
}

// A socket that writes what the test gives it and reads nothing.
async function connectRawSocket (leader) {
  const [socket, leaderConnectionId] = await acceptConnection(leader, (address) => net.connect({ ...address, noDelay: true }).on('error', () => {}))
  cleanups.push(() => socket.destroy())
  return { socket, leaderConnectionId }
}

async function expectRefusal (port) {
  await waitForIo()
  await expect(createPeer().transport.connect({ host: HOST, port })).rejects.toThrow(`Cannot connect to ${HOST}:${port}`)
}

describe('messages', () => {
  test('an accepted connection reports the address of its peer', async () => {
    const leader = await createLeader()
    await connectFollower(leader)
    expect(leader.connections).toEqual([{ connectionId: expect.anything(), address: HOST }])
  })

  test('messages arrive in order', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    const expectedMessages = Array.from({ length: 500 }, (_, seq) => ({ t: 'clockPing', seq }))
    expectedMessages.forEach((message) => leader.transport.send(follower.leaderConnectionId, message))
    await waitUntil(() => follower.messages.length === expectedMessages.length)
    expect(follower.messages).toEqual(expectedMessages)
  })

  test('a newline inside a string does not end the message', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    follower.transport.send(follower.connectionId, { name: 'a\nb' })
    await waitUntil(() => leader.messages.length > 0)
    expect(leader.messages).toEqual([{ name: 'a\nb' }])
  })

  test('UTF-8 that arrives one byte at a time is intact', async () => {
    const leader = await createLeader()
    const { socket } = await connectRawSocket(leader)
    for (const byte of Buffer.from('{"name":"左🎥é"}\n')) {
      socket.write(Buffer.of(byte))
      await waitForIo()
    }
    await waitUntil(() => leader.messages.length > 0)
    expect(leader.messages).toEqual([{ name: '左🎥é' }])
  })

  test('a line of exactly MAX_LINE_BYTES is delivered', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    const text = 'x'.repeat(MAX_LINE_BYTES - '""'.length)
    follower.transport.send(follower.connectionId, text)
    await waitUntil(() => leader.messages.length > 0)
    expect(leader.messages).toEqual([text])
  })

  test('a peer that keeps reading can receive more than the send buffer holds', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    for (let messageCount = 1; messageCount <= 20; messageCount++) {
      leader.transport.send(follower.leaderConnectionId, 'x'.repeat(60000))
      await waitUntil(() => follower.messages.length === messageCount)
    }
    expect(leader.closedIds).toEqual([])
  })
})

describe('bad peers', () => {
  test.each([
    ['an unfinished line over MAX_LINE_BYTES', 'x'.repeat(MAX_LINE_BYTES + 1)],
    ['a line that is not JSON', '{"t":\n'],
    ['an empty line', '\n']
  ])('%s closes the connection', async (_, text) => {
    const leader = await createLeader()
    const { socket, leaderConnectionId } = await connectRawSocket(leader)
    socket.write(text)
    await waitUntil(() => leader.closedIds.length > 0)
    expect(leader.closedIds).toEqual([leaderConnectionId])
  })

  test('nothing after a bad line is delivered', async () => {
    const leader = await createLeader()
    const { socket } = await connectRawSocket(leader)
    socket.write('1\nbad\n2\n')
    await waitUntil(() => leader.closedIds.length > 0)
    expect(leader.messages).toEqual([1])
  })

  test('a peer that stops reading loses its own connection and no other', async () => {
    const leader = await createLeader()
    const slowPeer = await connectRawSocket(leader)
    const follower = await connectFollower(leader)
    await waitUntil(() => {
      leader.transport.send(slowPeer.leaderConnectionId, 'x'.repeat(60000))
      return leader.closedIds.length > 0
    })
    leader.transport.send(follower.leaderConnectionId, 'next')
    await waitUntil(() => follower.messages.length > 0)
    expect(leader.closedIds).toEqual([slowPeer.leaderConnectionId])
  })

  test('a reset is reported once', async () => {
    const leader = await createLeader()
    const { socket, leaderConnectionId } = await connectRawSocket(leader)
    socket.resetAndDestroy()
    await waitUntil(() => leader.closedIds.length > 0)
    await waitForIo()
    expect(leader.closedIds).toEqual([leaderConnectionId])
  })
})

describe('close', () => {
  test('delivers what was already sent', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    const expectedMessages = ['a', 'b', 'c', 'd'].map((letter) => letter.repeat(60000))
    expectedMessages.forEach((message) => leader.transport.send(follower.leaderConnectionId, message))
    leader.transport.close(follower.leaderConnectionId)
    await waitUntil(() => follower.closedIds.length > 0)
    expect(follower.messages).toEqual(expectedMessages)
  })

  test('is not reported to the side that called it', async () => {
    const leader = await createLeader()
    const { socket, leaderConnectionId } = await connectRawSocket(leader)
    leader.transport.close(leaderConnectionId)
    await once(socket.resume(), 'close')
    await waitForIo()
    expect(leader.closedIds).toEqual([])
  })

  test('inside a message listener drops the rest of the chunk', async () => {
    const leader = await createLeader()
    leader.transport.onMessage(({ connectionId }) => leader.transport.close(connectionId))
    const { socket } = await connectRawSocket(leader)
    socket.write('1\n2\n')
    await once(socket.resume(), 'close')
    expect(leader.messages).toEqual([1])
  })

  test('makes later sends do nothing', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    follower.transport.close(follower.connectionId)
    follower.transport.send(follower.connectionId, 'late')
    await waitUntil(() => leader.closedIds.length > 0)
    expect(leader.messages).toEqual([])
  })
})

describe('listening', () => {
  test('stopListening refuses new connections', async () => {
    const leader = await createLeader()
    leader.transport.stopListening()
    await expectRefusal(leader.port)
  })

  test('stopListening cancels a listen that has not resolved', async () => {
    const { transport } = createPeer()
    const listening = transport.listen()
    transport.stopListening()
    await expectRefusal((await listening).port)
  })

  test('open connections outlive stopListening', async () => {
    const leader = await createLeader()
    const follower = await connectFollower(leader)
    leader.transport.stopListening()
    await waitForIo()
    follower.transport.send(follower.connectionId, 'next')
    await waitUntil(() => leader.messages.length > 0)
    expect(leader.messages).toEqual(['next'])
  })

  test('the port is closed in the background', async () => {
    const leader = await createLeader()
    leader.setAppState('background')
    await expectRefusal(leader.port)
  })

  test('the same port reopens in the foreground', async () => {
    const leader = await createLeader()
    leader.setAppState('background')
    leader.setAppState('active')
    await waitForIo()
    await connectFollower(leader)
    expect(leader.connections).toHaveLength(1)
  })

  test('a port that was stopped in the background stays closed', async () => {
    const leader = await createLeader()
    leader.setAppState('background')
    leader.transport.stopListening()
    leader.setAppState('active')
    await expectRefusal(leader.port)
  })
})
