import { updateControls } from '#core/camera/camera-actions.js'
import { captureStill } from '#core/capture/capture-actions.js'
import { deleteSession } from '#core/sessions/sessions-actions.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import {
  createRig, createSoloPhone, findDefects, findMember, getBannerMessages, readLastPackage, readLastSession, readPackages, recordTake, setControls, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
beforeEach(() => { world = createTestWorld() })

async function takeStill (phone) {
  phone.store.dispatch(captureStill())
  await world.waitUntil(() => phone.getState().capture.still?.status === 'done')
}

test('stills between takes share one complete stills-only session', async () => {
  const phone = await createSoloPhone(world)
  await takeStill(phone)
  await takeStill(phone)
  const [savedPackage, ...otherPackages] = readPackages(world, phone)
  expect(otherPackages).toEqual([])
  expect(savedPackage.session).toMatchObject({ kind: 'stills', state: 'complete', stills: [{}, {}] })
  expect(await findDefects(phone, savedPackage)).toEqual([])
})

test('a take ends the stills-only session', async () => {
  const phone = await createSoloPhone(world)
  await takeStill(phone)
  await recordTake(world, phone)
  await takeStill(phone)
  expect(readPackages(world, phone).map(({ session }) => session.kind)).toEqual(['stills', 'take', 'stills'])
})

test('a still is saved after its stills-only session was deleted', async () => {
  const phone = await createSoloPhone(world)
  await takeStill(phone)
  await phone.dispatch(deleteSession(readLastPackage(world, phone).directoryName))
  await takeStill(phone)
  expect(readLastSession(world, phone).stills).toHaveLength(1)
})

test('a still during a take is stored in that take, on one of its frames', async () => {
  const phone = await createSoloPhone(world)
  await startRecording(world, phone)
  await takeStill(phone)
  await stopRecording(world, phone)
  const { session, readFrames } = readLastPackage(world, phone)
  expect(readFrames().map(({ rigTimeNs }) => rigTimeNs)).toContain(session.stills[0].syncCaptureNs)
})

test('a still that arrives together with its start is stored in that take', async () => {
  const [leader, left] = await createRig(world)
  left.delayDelivery(1000)
  await startRecording(world, leader, 400)
  await takeStill(leader)
  await stopRecording(world, leader)
  expect(readPackages(world, left).map(({ session }) => [session.kind, session.stills.length])).toEqual([['take', 1]])
})

test('every phone saves the grid frame of the trigger, and a later detail shot', async () => {
  const phones = await createRig(world, { followers: [{}, { model: PHONE_MODELS.iphone15 }] })
  await takeStill(phones[0])
  for (const phone of phones) {
    const { triggerRigTimeNs, syncCaptureNs, detailCaptureNs } = readLastSession(world, phone).stills[0]
    expect(Math.abs(syncCaptureNs - triggerRigTimeNs)).toBeLessThan(500e3)
    expect(detailCaptureNs).toBeGreaterThan(syncCaptureNs)
  }
})

test("the leader's package lists each phone's still, with depth where the phone has it", async () => {
  const [leader] = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15 }] })
  await takeStill(leader)
  await world.advanceTime(500)
  expect(readLastSession(world, leader).stills.map(({ syncDepthFile }) => syncDepthFile !== null).sort()).toEqual([false, true])
})

test('the confirmation counts only the phones that delivered', async () => {
  const [leader, left] = await createRig(world, { followers: [{}, {}] })
  left.interruptCamera('call')
  await takeStill(leader)
  expect(leader.getState().capture.still).toMatchObject({ deliveredCount: 2, expectedCount: 3 })
})

test('the confirmation does not wait for a phone that is lost', async () => {
  const [leader, left] = await createRig(world)
  left.setWifi(false)
  leader.store.dispatch(captureStill())
  await world.advanceTime(3500)
  expect(leader.getState().capture.still).toMatchObject({ status: 'done', deliveredCount: 1 })
})

test('a change of frame rate right after the trigger does not cost any phone its sync frame', async () => {
  const phones = await createRig(world)
  phones[0].store.dispatch(captureStill())
  phones[0].store.dispatch(updateControls({ fps: 60 }))
  await world.advanceTime(3000)
  for (const phone of phones) {
    const [{ triggerRigTimeNs, syncCaptureNs, detailMissingReason }] = readLastSession(world, phone).stills
    expect(Math.abs(syncCaptureNs - triggerRigTimeNs)).toBeLessThan(500e3)
    expect(detailMissingReason).toBeNull()
  }
})

describe('on a phone that takes no detail shot in log', () => {
  let leader
  let left

  beforeEach(async () => {
    [leader, left] = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15Pro }] })
    await setControls(world, leader, { logProfile: true })
  })

  test('the camera leaves log for the detail shot between takes', async () => {
    await takeStill(leader)
    expect(readLastSession(world, left).stills).toMatchObject([{ detailFile: expect.any(String), detailMissingReason: null }])
  })

  test('the camera returns to log and aligns again', async () => {
    await takeStill(leader)
    await world.advanceTime(4000)
    expect(findMember(leader, left)).toMatchObject({ applied: { logProfile: true }, phaseStatus: 'aligned' })
  })

  test('during a take the detail shot is recorded as missing, and the operator is told', async () => {
    await startRecording(world, leader)
    await takeStill(leader)
    await stopRecording(world, leader)
    expect(readLastSession(world, left).stills).toMatchObject([{ detailFile: null, detailMissingReason: 'logProfile' }])
    expect(getBannerMessages(leader)).toContain('Left saved the sync frame only: it can’t take a detail shot while recording log.')
  })
})
