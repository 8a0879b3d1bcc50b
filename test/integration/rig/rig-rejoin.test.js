// A follower that returns to a rig that has changed meanwhile.

import { getMedian } from '#core/common/math.js'
import { NS_PER_MS } from '#core/common/units.js'
import { deleteSession, recoverSession, renameSession } from '#core/sessions/sessions-actions.js'
import {
  admitPhone, createRig, findDefects, findSyncEntry, readLastPackage, readLastSession, readPackages, setControls, setWifi, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
let leader
let left

beforeEach(async () => {
  world = createTestWorld()
  ;[leader, left] = await createRig(world)
})

// How far the follower's rig clock was from the leader's in their last take, by true time.
function measureClockErrorNs () {
  const [leaderOffsetNs, followerOffsetNs] = [leader, left].map((phone) =>
    getMedian(readLastPackage(world, phone).readFrames().map(({ rigTimeNs, hostTimeNs }) => rigTimeNs - phone.getTrueTimeNs(hostTimeNs))))
  return Math.abs(followerOffsetNs - leaderOffsetNs)
}

async function sleepLeader () {
  leader.sleep(5000)
  await world.advanceTime(9000)
}

async function joinRunningTake () {
  await startRecording(world, leader)
  await setWifi(world, left, true)
  await stopRecording(world, leader)
}

describe('after its leader has slept, a follower joins a running take on the new rig clock', () => {
  test('from idle', async () => {
    left.setWifi(false)
    await sleepLeader()
    await joinRunningTake()
    expect(measureClockErrorNs()).toBeLessThan(NS_PER_MS)
  })

  test('from a take whose stop it missed', async () => {
    await startRecording(world, leader)
    left.setWifi(false)
    await sleepLeader()
    await stopRecording(world, leader)
    await joinRunningTake()
    expect(measureClockErrorNs()).toBeLessThan(NS_PER_MS)
  })
})

test('the frames before a late start are not counted as dropped', async () => {
  await setWifi(world, left, false)
  await joinRunningTake()
  const { firstRigFrameIndex, droppedFrameCount } = findSyncEntry(readLastSession(world, leader), left)
  expect(firstRigFrameIndex).toBeGreaterThan(30)
  expect(droppedFrameCount).toBeLessThan(5)
})

describe('a follower that missed a stop and a change of frame rate', () => {
  beforeEach(async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await stopRecording(world, leader)
    await setControls(world, leader, { fps: 24 })
    await joinRunningTake()
  })

  test('numbers the frames of both takes consecutively', () => {
    const getIndexSteps = (frames) => frames.slice(1).map((frame, index) => frame.rigFrameIndex - frames[index].rigFrameIndex)
    expect(readPackages(world, left).map(({ readFrames }) => [...new Set(getIndexSteps(readFrames()))])).toEqual([[1], [1]])
  })

  test('records each take at its own rate', () => {
    expect(readPackages(world, left).map(({ session }) => session.settings.fps)).toEqual([30, 24])
  })
})

test("a late report leaves the leader's recovered package consistent", async () => {
  await startRecording(world, leader)
  await setWifi(world, left, false)
  leader.failWritesFrom(1)
  await stopRecording(world, leader)
  leader.failWritesFrom(null)
  await leader.dispatch(recoverSession(readLastPackage(world, leader).directoryName))
  const { tracks } = readLastSession(world, leader)
  await setWifi(world, left, true)
  expect(left.getState().capture.take.status).toBe('idle')
  expect(readLastSession(world, leader).tracks).toEqual(expect.arrayContaining(tracks))
  expect(await findDefects(leader, readLastPackage(world, leader))).toEqual([])
})

describe("a report that arrives after the leader's package was", () => {
  let directoryName

  beforeEach(async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await stopRecording(world, leader)
    directoryName = readLastPackage(world, leader).directoryName
  })

  test('renamed keeps the new name', async () => {
    await leader.dispatch(renameSession(directoryName, 'Hero shot'))
    await setWifi(world, left, true)
    expect(readLastSession(world, leader)).toMatchObject({ name: 'Hero shot', devices: [{}, { stopReason: 'operator' }] })
  })

  test('deleted does not create it again', async () => {
    await leader.dispatch(deleteSession(directoryName))
    await setWifi(world, left, true)
    expect(world.fs.readdirSync(`${leader.documentsDirectory}/Sessions`)).toEqual([])
  })
})

test('a follower finds a leader whose address has changed', async () => {
  const newHost = 'new-address'
  let hasAddressChanged = false
  const platformOverrides = ({ rigTransport, rigDiscovery }) => ({
    rigTransport: {
      ...rigTransport,
      connect: ({ host, port }) => hasAddressChanged && host !== newHost ? Promise.reject(new Error('unreachable')) : rigTransport.connect({ host: leader.address, port })
    },
    rigDiscovery: { ...rigDiscovery, browse: (listener) => rigDiscovery.browse((rigs) => listener(rigs.map((rig) => ({ ...rig, host: newHost })))) }
  })
  const right = await world.addPhone({ platformOverrides })
  await admitPhone(world, leader, right)
  hasAddressChanged = true
  await setWifi(world, leader, false)
  await setWifi(world, leader, true)
  expect(right.getState().rig.connection).toBe('connected')
})
