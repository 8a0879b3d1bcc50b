// What happens between the operator's last change and the start of a take.

import { updateControls } from '#core/camera/camera-actions.js'
import { confirmTake, leaveCaptureMode, startTake, stopTake } from '#core/capture/capture-actions.js'
import { delay } from '#core/common/waiting.js'
import { createRig, pressRecord, readLastPackage, readPackages, recordTake, setControls, startRecording, stopRecording } from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world

beforeEach(() => { world = createTestWorld() })

test('"Record anyway" does not ask again about a finding that went and returned', async () => {
  const [leader, left, right] = await createRig(world, { followers: [{}, {}] })
  async function setHotPhone (hotPhone) {
    for (const phone of [left, right]) phone.setThermal(phone === hotPhone ? 'serious' : 'nominal')
    await world.advanceTime(2000)
  }
  await setHotPhone(left)
  await pressRecord(leader)
  await setHotPhone(right)
  await leader.dispatch(confirmTake())
  expect(leader.getState().capture.preTakeCheck.findings).toMatchObject([{ message: 'Right is hot and may stop early.' }])
  await setHotPhone(left)
  await leader.dispatch(confirmTake())
  expect(leader.getState().capture).toMatchObject({ preTakeCheck: null, take: { status: 'starting' } })
})

test('the pre-take check names a follower that is still saving the last take', async () => {
  const slowMeasurement = ({ clock, fileSystem }) =>
    ({ fileSystem: { ...fileSystem, measureDirectory: (path) => delay(clock, 10000).then(() => fileSystem.measureDirectory(path)) } })
  const [leader] = await createRig(world, { followers: [{ platformOverrides: slowMeasurement }] })
  await recordTake(world, leader)
  expect((await pressRecord(leader))?.findings).toMatchObject([{ message: 'Left is still saving the last take.' }])
})

test("the frame grid follows a change of frame rate while the leader's camera is interrupted", async () => {
  const [leader, left] = await createRig(world)
  leader.interruptCamera('call')
  await world.advanceTime(100)
  await setControls(world, leader, { fps: 60 })
  await startRecording(world, leader)
  await stopRecording(world, leader)
  const frames = readLastPackage(world, left).readFrames()
  expect(frames.map(({ rigFrameIndex }) => rigFrameIndex)).toEqual(frames.map(({ index }) => index))
})

test('closing the rig while Record waits for the cameras starts no take', async () => {
  const [leader, left] = await createRig(world)
  leader.store.dispatch(updateControls({ fps: 24 }))
  leader.store.dispatch(startTake())
  await leader.dispatch(leaveCaptureMode())
  await world.advanceTime(5000)
  expect([leader, left].flatMap((phone) => readPackages(world, phone))).toEqual([])
})

test('the format stays fixed until the stop frame on a leader whose own recording has ended', async () => {
  const [leader] = await createRig(world)
  await startRecording(world, leader)
  leader.failWriter()
  await world.advanceTime(2000)
  leader.store.dispatch(stopTake())
  leader.store.dispatch(updateControls({ fps: 60 }))
  expect(leader.getState()).toMatchObject({ camera: { controls: { fps: 30 } }, capture: { take: { status: 'stopping' } } })
})
