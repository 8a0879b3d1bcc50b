import { createMissedTakeReport } from '#core/capture/reporter.js'
import {
  RAW_DEVICE, admitRawFollower, connectToLeader, createJoinRequest, createRejoinRequest, createTestId, joinRawLeader, sendAndWait
} from '#test/support/raw-rig.js'
import {
  createRig, findMember, getDeviceId, readLastPackage, readLastSession, readPackages, requestToJoin, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
let leader
let left

beforeEach(async () => {
  world = createTestWorld()
  ;[leader, left] = await createRig(world)
})

const getMessageTypes = (connection) => connection.receivedMessages.map(({ t }) => t)

describe('before admission', () => {
  test.each([
    ['a status', { t: 'status', status: {} }],
    ['a start', { t: 'start', sessionId: createTestId(9), atRigNs: 0 }],
    ['a message without a type', {}],
    ['null', null],
    ['a type that is an Object.prototype member', { t: 'constructor' }]
  ])('%s closes the connection without an answer', async (description, message) => {
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, message)
    expect(connection).toMatchObject({ isClosed: true, receivedMessages: [] })
  })

  test('a device id that is a path is not accepted', async () => {
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, createJoinRequest(leader, { device: { ...RAW_DEVICE, id: '../../escape' } }))
    expect(connection.isClosed).toBe(true)
  })

  test('another protocol version is told so', async () => {
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, { t: 'join', protocolVersion: 2 })
    expect(connection.receivedMessages).toEqual([{ t: 'refused', reason: 'versionMismatch' }])
  })

  test('a waiting phone receives nothing of the rig', async () => {
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, createJoinRequest(leader))
    await startRecording(world, leader, 1000)
    expect(getMessageTypes(connection)).toEqual(['waiting'])
  })

  test("a connected member's id cannot be claimed", async () => {
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, createJoinRequest(leader, { device: { ...RAW_DEVICE, id: getDeviceId(left) } }))
    expect(connection.receivedMessages).toEqual([{ t: 'refused', reason: 'duplicateDevice' }])
  })

  test('a silent connection is closed after 3 s', async () => {
    const connection = await connectToLeader(world, leader)
    await world.advanceTime(3500)
    expect(connection.isClosed).toBe(true)
  })

  test('one address that opens many connections keeps no other phone out', async () => {
    const peer = world.addRawPeer()
    const connections = []
    for (let index = 0; index < 100; index++) connections.push(await connectToLeader(world, leader, peer))
    const phone = await world.addPhone()
    await requestToJoin(world, leader, phone)
    expect(connections.filter(({ isClosed }) => !isClosed)).toHaveLength(16)
    expect(phone.getState().rig.connection).toBe('waiting')
  })
})

describe('reconnecting', () => {
  test('works with the token', async () => {
    const { token } = await admitRawFollower(world, leader)
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, createRejoinRequest(leader, token))
    expect(getMessageTypes(connection)[0]).toBe('admitted')
  })

  test('without the token is refused and leaves the member connected', async () => {
    const member = await admitRawFollower(world, leader)
    const connection = await connectToLeader(world, leader)
    await sendAndWait(world, connection, createRejoinRequest(leader, createTestId(7)))
    expect(getMessageTypes(connection)).toEqual(['refused'])
    expect(member.connection.isClosed).toBe(false)
  })
})

describe('a member', () => {
  test('that floods the leader is disconnected, and the others record on', async () => {
    const { connection } = await admitRawFollower(world, leader)
    await startRecording(world, leader, 100)
    for (let seq = 0; seq < 5000; seq++) connection.send({ t: 'clockPong', seq, followerNs: 0, sentNs: 0 })
    await stopRecording(world, leader)
    expect(connection.isClosed).toBe(true)
    expect(findMember(leader, left).sync.badge).toBe('good')
    expect(readLastPackage(world, left).readFrames()).toHaveLength(readLastPackage(world, leader).readFrames().length)
  })

  test('cannot change a package of a take that it was not in', async () => {
    await startRecording(world, leader)
    await stopRecording(world, leader)
    const session = readLastSession(world, leader)
    const { connection } = await admitRawFollower(world, leader)
    await sendAndWait(world, connection, { t: 'report', seq: 0, report: { ...createMissedTakeReport(session.id), frameCounts: { video: 5 } } })
    expect(readLastSession(world, leader)).toEqual(session)
  })
})

test('a follower creates no package for a session id that is a path', async () => {
  const phone = await world.addPhone()
  const [connection] = (await joinRawLeader(world, phone)).acceptedConnections
  const grid = { originNs: 0, periodNs: 1e9 / 30 }
  connection.send({ t: 'start', sessionId: '../escape', name: 'Take 1', startedAtUtc: '2027-01-10T14:32:05Z', grid, devices: [RAW_DEVICE], atRigNs: 0, gridIndex: 0 })
  await world.advanceTime(6000)
  expect(connection.isClosed).toBe(true)
  expect(readPackages(world, phone)).toEqual([])
})
