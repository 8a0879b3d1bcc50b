import { leaveCaptureMode, stopTake } from '#core/capture/capture-actions.js'
import { removeDevice } from '#core/rig/rig-actions.js'
import {
  admitPhone, createRig, findMember, getDeviceId, readLastPackage, readLastSession, readPackages, recordTake, setWifi, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
let leader
let left

beforeEach(async () => {
  world = createTestWorld()
  ;[leader, left] = await createRig(world)
})

const getFrameCount = (phone) => readLastPackage(world, phone).readFrames().length
const getStopReasons = () => readLastSession(world, leader).devices.map(({ stopReason }) => stopReason)

describe('a follower without Wi-Fi', () => {
  test('is lost after 3 s and not before', async () => {
    await setWifi(world, left, false, 2800)
    expect(findMember(leader, left).status).toBe('admitted')
    await world.advanceTime(500)
    expect(findMember(leader, left).status).toBe('lost')
  })

  test('reconnects without a new admission', async () => {
    await setWifi(world, left, false)
    await setWifi(world, left, true)
    expect(findMember(leader, left)).toMatchObject({ status: 'admitted', sync: { badge: 'good' } })
  })

  test('loses no frame during a dropout', async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await setWifi(world, left, true)
    await stopRecording(world, leader)
    expect(getFrameCount(left)).toBe(getFrameCount(leader))
  })

  test('has its gap saved in both packages', async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await setWifi(world, left, true)
    await stopRecording(world, leader)
    for (const phone of [leader, left]) {
      const [gap, ...otherGaps] = readLastSession(world, phone).gaps
      expect([gap.deviceId, otherGaps]).toEqual([getDeviceId(left), []])
      expect(gap.endRigTimeNs - gap.startRigTimeNs).toBeGreaterThan(5e9)
    }
  })

  test('receives the stop that it missed and delivers its report', async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await stopRecording(world, leader)
    await setWifi(world, left, true)
    expect(readLastSession(world, left).state).toBe('complete')
    expect(getStopReasons()).toEqual(['operator', 'operator'])
  })

  test('ends the take that it was in and joins the one that is running', async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await stopRecording(world, leader)
    await startRecording(world, leader)
    await setWifi(world, left, true)
    await stopRecording(world, leader)
    expect(readPackages(world, left).map(({ session }) => [session.name, session.state])).toEqual([['Take 1', 'complete'], ['Take 2', 'complete']])
  })

  test('is listed as not started in a take that it missed completely', async () => {
    await setWifi(world, left, false)
    await recordTake(world, leader)
    await setWifi(world, left, true)
    expect(getStopReasons()).toEqual(['operator', 'startFailed'])
    expect(readPackages(world, left)).toEqual([])
  })

  test('can stop locally, and reports that when it returns', async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await left.dispatch(stopTake())
    await setWifi(world, left, true)
    await stopRecording(world, leader)
    expect(getStopReasons()).toEqual(['operator', 'localStop'])
  })

  test('shows no warning about its own local stop', async () => {
    await startRecording(world, leader)
    await setWifi(world, left, false)
    await stopRecording(world, left)
    expect(left.getState().capture.warnings).toEqual([])
  })

  test('learns on its return that it was removed', async () => {
    await setWifi(world, left, false)
    leader.store.dispatch(removeDevice(getDeviceId(left)))
    await setWifi(world, left, true)
    expect(left.getState().rig.connection).toBe('removed')
  })
})

describe("a follower's footage is complete after", () => {
  beforeEach(() => startRecording(world, leader))

  test('a leader crash and a local stop', async () => {
    leader.forceQuit()
    await world.advanceTime(10000)
    expect(left.getState()).toMatchObject({ rig: { connection: 'reconnecting' }, capture: { take: { status: 'recording' } } })
    await stopRecording(world, left)
    expect(readLastSession(world, left)).toMatchObject({ state: 'complete', stopReason: 'localStop' })
  })

  test('its removal', async () => {
    leader.store.dispatch(removeDevice(getDeviceId(left)))
    await world.advanceTime(2000)
    expect(readLastSession(world, left)).toMatchObject({ state: 'complete', stopReason: 'removed' })
  })

  test('the rig is closed', async () => {
    await leader.dispatch(leaveCaptureMode())
    await world.advanceTime(1000)
    expect(left.getState().rig.connection).toBe('closed')
    expect(getFrameCount(left)).toBe(getFrameCount(leader))
  })

  test('it leaves the rig', async () => {
    await left.dispatch(leaveCaptureMode())
    await world.advanceTime(1000)
    expect(readLastSession(world, left).state).toBe('complete')
    expect(findMember(leader, left)).toBeUndefined()
  })
})

test('a follower that crashed joins again and replaces its own entry', async () => {
  await left.relaunch()
  await world.advanceTime(4000)
  await admitPhone(world, leader, left)
  await world.advanceTime(1000)
  expect(leader.getState().rig.members.map(({ status }) => status)).toEqual(['admitted', 'admitted'])
})

test.each(['leader', 'follower'])('the clocks agree again after the %s has slept', async (role) => {
  (role === 'leader' ? leader : left).sleep(20000)
  await world.advanceTime(32000)
  expect(findMember(leader, left)).toMatchObject({ sync: { badge: 'good' }, phaseStatus: 'aligned' })
})

test("a follower's frame times stay continuous while its leader sleeps during a take", async () => {
  await startRecording(world, leader)
  leader.sleep(5000)
  await world.advanceTime(12000)
  await stopRecording(world, leader)
  const frames = readLastPackage(world, left).readFrames()
  expect(frames.map(({ rigFrameIndex }) => rigFrameIndex)).toEqual(frames.map(({ index }) => index))
})
