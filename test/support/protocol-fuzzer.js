// Sends mutated protocol messages to a real leader and a real follower, and prints a summary as JSON.
// An exception or an unhandled rejection ends the process. Usage: node protocol-fuzzer.js SEED RUN_COUNT

import { captureStill, leaveCaptureMode, startSolo } from '#core/capture/capture-actions.js'
import { createRandom } from '#dev/simulator/random.js'

import { ADMITTED_MESSAGE, admitRawFollower, connectToLeader, createJoinRequest, createRejoinRequest, createTestId, joinRawLeader } from './raw-rig.js'
import { createRig, readLastPackage, readLastSession, recordTake, setControls, startRecording, stopRecording } from './rig-helpers.js'
import { createTestWorld } from './test-world.js'

const [seed, runCount] = process.argv.slice(2).map(Number)
const random = createRandom(seed)
const { pickItem } = random

const REPLACEMENTS = [
  null, true, 0, -1, 0.5, 6e7, -6e7, 1e15, -1e15, 2 ** 53 - 1, 1e308, '', ' ', '../..', '__proto__', '\u0000', '😀'.repeat(32), 'x'.repeat(5000), [], [[]], {},
  createTestId(5), '2027-02-31T25:61:61Z', '0000-01-01T00:00:00Z'
]

// Replaces or removes one value at any depth.
function mutateValue (value) {
  const keys = value !== null && typeof value === 'object' ? Object.keys(value) : []
  if (keys.length === 0 || random.getFraction() < 0.05) return random.getFraction() < 0.1 ? undefined : pickItem(REPLACEMENTS)
  const key = pickItem(keys)
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: mutateValue(value[key]) })
}

const pickMutatedMessage = (messagesByType) => mutateValue(pickItem(pickItem(Object.values(messagesByType)))) ?? null

// The corpus is the traffic of a real take with a still, grouped by type so that rare types are drawn as often as pings.
async function recordCorpus () {
  const world = createTestWorld({ seed })
  const corpus = { leader: {}, follower: {} }
  const recordMessages = (messagesByType) => ({
    platformOverrides: ({ rigTransport }) => ({
      rigTransport: {
        ...rigTransport,
        send (connectionId, message) {
          (messagesByType[message.t] ??= []).push(message)
          rigTransport.send(connectionId, message)
        }
      }
    })
  })
  const [leader] = await createRig(world, { leader: recordMessages(corpus.leader), followers: [recordMessages(corpus.follower)] })
  await setControls(world, leader, { iso: 25 })
  await startRecording(world, leader)
  leader.store.dispatch(captureStill())
  await stopRecording(world, leader)
  world.dispose()
  return corpus
}

// The fuzzer is an admitted member of a running take.
async function fuzzLeader (messagesByType) {
  const world = createTestWorld({ seed })
  const [leader, left] = await createRig(world, { leader: { recordsMedia: false }, followers: [{ recordsMedia: false }] })
  const peer = world.addRawPeer()
  let { connection, token } = await admitRawFollower(world, leader)
  await startRecording(world, leader, 0)
  await world.advanceTime(100)
  const sessionId = readLastSession(world, leader).id
  for (let index = 0; index < runCount; index++) {
    if (connection.isClosed) {
      connection = await connectToLeader(world, leader, peer)
      const request = random.getFraction() < 0.8 ? createRejoinRequest(leader, token) : mutateValue(createJoinRequest(leader)) ?? null
      connection.send(request)
    }
    const message = pickMutatedMessage({ ...messagesByType, leave: [{ t: 'status' }] })
    connection.send(message?.report ? { ...message, seq: index, report: { ...message.report, sessionId } } : message)
    await world.advanceTime(10)
  }
  await stopRecording(world, leader)
  const takes = [leader, left].map((phone) => readLastPackage(world, phone)).map(({ session, readFrames }) => ({ state: session.state, frameCount: readFrames().length }))
  world.dispose()
  return takes
}

async function fuzzFollower (messagesByType) {
  const world = createTestWorld({ seed })
  const phone = await world.addPhone({ recordsMedia: false })
  const peer = await joinRawLeader(world, phone)
  for (let index = 0; index < runCount; index++) {
    if (peer.acceptedConnections.at(-1).isClosed) {
      await world.waitUntil(() => !peer.acceptedConnections.at(-1).isClosed)
      await world.advanceTime(10)
      peer.acceptedConnections.at(-1).send(ADMITTED_MESSAGE)
    }
    // Unchanged messages in between give the follower a clock and a camera, so that the mutated ones reach further.
    for (const type of ['clockPing', 'sync', 'settings']) peer.acceptedConnections.at(-1).send(messagesByType[type][index % messagesByType[type].length])
    const message = pickMutatedMessage(messagesByType)
    peer.acceptedConnections.at(-1).send(message?.t === 'start' && index % 2 === 0 ? { ...message, sessionId: createTestId(100 + index) } : message)
    await world.advanceTime(30)
  }
  await world.runUntilSettled(phone.store.dispatch(leaveCaptureMode()), { timeoutMs: 600000 })
  await phone.dispatch(startSolo())
  await recordTake(world, phone, 500)
  const { state } = phone.store.getState().capture.savedTake
  world.dispose()
  return state
}

const corpus = await recordCorpus()
const rigTakes = await fuzzLeader(corpus.follower)
const followerSoloTakeState = await fuzzFollower(corpus.leader)
console.log(JSON.stringify({ rigTakes, followerSoloTakeState }))
