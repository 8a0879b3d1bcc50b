import { startTake, stopTake } from '#core/capture/capture-actions.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import {
  admitPhone, createRig, findDefects, findMember, findSyncEntry, getBannerMessages, getDeviceId, pressRecord, readLastPackage, readLastSession, readPackages, recordTake, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
let phones
let leader
let left
let right

beforeEach(async () => {
  world = createTestWorld()
  phones = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15Pro }, { model: PHONE_MODELS.iphone13 }] })
  ;[leader, left, right] = phones
})

const getFrameIndexes = (phone) => readLastPackage(world, phone).readFrames().map(({ rigFrameIndex }) => rigFrameIndex)

describe('a rig take', () => {
  test('starts without a question when every phone is ready', async () => {
    expect(await pressRecord(leader)).toBeNull()
  })

  test('has one id, name and start time on every phone', async () => {
    await recordTake(world, leader)
    const { id, name, startRigTimeNs, startedAtUtc } = readLastSession(world, leader)
    for (const phone of [left, right]) expect(readLastSession(world, phone)).toMatchObject({ id, name, startRigTimeNs, startedAtUtc, state: 'complete' })
  })

  test('has the same frames on every phone', async () => {
    await recordTake(world, leader, 3000)
    expect(getFrameIndexes(leader)[0]).toBe(0)
    expect([left, right].map(getFrameIndexes)).toEqual([getFrameIndexes(leader), getFrameIndexes(leader)])
  })

  test('passes verification on every phone', async () => {
    await recordTake(world, leader)
    for (const phone of phones) expect(await findDefects(phone, readLastPackage(world, phone))).toEqual([])
  })

  test("lists every member's tracks in the leader's package", async () => {
    await recordTake(world, leader)
    const { tracks } = readLastSession(world, leader)
    for (const phone of [left, right]) expect(tracks).toEqual(expect.arrayContaining(readLastSession(world, phone).tracks))
  })

  test("stores each follower's measured clock in the leader's sync report", async () => {
    await recordTake(world, leader)
    const figures = { clockOffsetUs: expect.any(Number), offsetBoundUs: expect.any(Number), jitterUs: expect.any(Number) }
    expect(findSyncEntry(readLastSession(world, leader), left)).toMatchObject({ badge: 'good', lateCommands: [], ...figures })
  })

  test("stores a follower's raw clock samples", async () => {
    await recordTake(world, leader, 3000)
    expect(readLastPackage(world, left).readLines('clock.jsonl').length).toBeGreaterThanOrEqual(20)
  })

  test('does not include a phone admitted meanwhile, which joins the next one', async () => {
    await startRecording(world, leader)
    const latePhone = await world.addPhone()
    await admitPhone(world, leader, latePhone)
    await stopRecording(world, leader)
    await recordTake(world, leader)
    expect(readPackages(world, latePhone).map(({ session }) => session.name)).toEqual(['Take 2'])
  })
})

describe('a late command', () => {
  test('to start begins at the next frame and is marked in the sync report', async () => {
    left.delayDelivery(800)
    await recordTake(world, leader)
    expect(getFrameIndexes(left)).toEqual(getFrameIndexes(leader).slice(getFrameIndexes(left)[0]))
    expect(findSyncEntry(readLastSession(world, leader), left).lateCommands).toMatchObject([{ command: 'start' }])
  })

  test('to stop keeps its extra frames', async () => {
    await startRecording(world, leader)
    left.delayDelivery(800)
    await stopRecording(world, leader)
    expect(getFrameIndexes(left).length).toBeGreaterThan(getFrameIndexes(leader).length)
    expect(findSyncEntry(readLastSession(world, leader), left).lateCommands).toMatchObject([{ command: 'stop' }])
  })

  test("reaches the leader's banner", async () => {
    left.delayDelivery(800)
    await startRecording(world, leader)
    expect(getBannerMessages(leader)).toEqual([expect.stringMatching(/^Left was \d+ ms late for the start\.$/)])
  })
})

describe('the pre-take check names a follower that', () => {
  test.each([
    ['is at critical heat', () => left.setThermal('critical'), true, 'Left is too hot to record'],
    ['is low on storage', () => left.setFreeBytes(150e6), false, 'Left has 150 MB of storage left'],
    ['is under 20% battery', () => left.setBatteryPct(12), false, 'Left has 12% battery'],
    ['is lost', () => left.setWifi(false), false, 'Left is not responding'],
    ['has no running camera', () => left.interruptCamera('call'), false, 'The camera on Left is not running']
  ])('%s', async (description, injectFault, isBlocked, text) => {
    injectFault()
    await world.advanceTime(4000)
    expect(await pressRecord(leader)).toMatchObject({ isBlocked, findings: [{ deviceId: getDeviceId(left), message: expect.stringContaining(text) }] })
  })

  test('is too far from the access point to start on time', async () => {
    left.setLatencyMs(400)
    await world.advanceTime(8000)
    expect((await pressRecord(leader)).findings).toMatchObject([{ message: expect.stringContaining('Left has slow Wi-Fi') }])
  })

  test('has no clock data', async () => {
    left.setWifi(false)
    await world.advanceTime(2000)
    expect((await pressRecord(leader)).findings).toMatchObject([{ message: expect.stringContaining('Left has no clock data') }])
  })
})

describe("the leader's banner shows", () => {
  test('a follower that gets hot during a take', async () => {
    await startRecording(world, leader)
    right.setThermal('serious')
    await world.advanceTime(2000)
    expect(getBannerMessages(leader)).toEqual(['Right is hot and may stop early.'])
  })

  test('a follower that fails to start', async () => {
    left.failWritesFrom(1)
    await startRecording(world, leader)
    expect(getBannerMessages(leader)).toEqual([expect.stringContaining('Left could not start recording')])
  })
})

describe('an interruption', () => {
  test('of a follower ends only its recording', async () => {
    await startRecording(world, leader)
    left.interruptCamera('call')
    await world.advanceTime(1000)
    await stopRecording(world, leader)
    expect(readLastSession(world, leader).devices.map(({ stopReason }) => stopReason)).toEqual(['operator', 'call', 'operator'])
  })

  test('of the leader ends only its recording', async () => {
    await startRecording(world, leader)
    leader.interruptCamera('call')
    await world.advanceTime(1000)
    expect(leader.getState().capture.take).toMatchObject({ status: 'recording', isLocalRecording: false })
    await stopRecording(world, leader)
    expect(readLastSession(world, leader).devices.map(({ stopReason }) => stopReason)).toEqual(['call', 'operator', 'operator'])
  })

  test('of every phone ends the take', async () => {
    await startRecording(world, leader)
    for (const phone of phones) phone.interruptCamera('systemPressure')
    await world.advanceTime(2000)
    expect(leader.getState().capture.take.status).toBe('idle')
  })
})

test('the readout shows no data once a follower has been silent, not its last value', async () => {
  left.setWifi(false)
  await world.advanceTime(2000)
  const noData = { badge: 'noData', clockOffsetUs: null, jitterUs: null, phaseErrorUs: null }
  expect(findMember(leader, left).sync).toMatchObject(noData)
  expect(left.getState().rig.sync).toMatchObject(noData)
})

test('the store changes at most four times a second during a take', async () => {
  await startRecording(world, leader)
  let changeCount = 0
  leader.store.subscribe(() => changeCount++)
  await world.advanceTime(5000)
  expect(changeCount).toBeLessThanOrEqual(20)
})

test('a take right after another starts on time on every phone', async () => {
  await startRecording(world, leader)
  leader.store.dispatch(stopTake())
  await world.waitUntil(() => leader.getState().capture.take.status === 'idle')
  await leader.dispatch(startTake())
  await world.advanceTime(1000)
  await stopRecording(world, leader)
  expect(phones.map((phone) => getFrameIndexes(phone)[0])).toEqual([0, 0, 0])
})
