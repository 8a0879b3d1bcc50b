import { updateControls } from '#core/camera/camera-actions.js'
import { leaveCaptureMode, startSolo } from '#core/capture/capture-actions.js'
import { startRecording } from '#dev/screenshots/scenario-steps.js'
import { createAppWorld } from '#test/support/render-app.jsx'
import { getSessionsDirectory, listPackageNames, openSession, readSessionFile, recordAndLeave, recordSoloTake, takeStill } from '#test/support/session-flows.js'

let world, phone

beforeEach(async () => {
  world = createAppWorld()
  phone = await world.addPhone()
})

test('the video track shows the frame count of the package', async () => {
  const directory = await recordSoloTake(world, phone)
  const { frameCount } = readSessionFile(world, directory).tracks.find(({ kind }) => kind === 'video')
  await openSession(phone)
  expect(await phone.findByLabel(`Video, HEVC, ${frameCount} frames`)).toBeOnTheScreen()
})

test('the camera section shows the applied settings', async () => {
  await phone.dispatch(startSolo())
  await phone.dispatch(updateControls({ iso: 200, shutterS: 1 / 250 }))
  await recordAndLeave(world, phone)
  await openSession(phone)
  expect(await phone.findByLabel('ISO, 200')).toBeOnTheScreen()
  expect(phone.screen.getByLabelText('Shutter, 1/250')).toBeOnTheScreen()
})

test.each([
  ['dropFrames', 'Dropped frames, 3'],
  ['dropDepthFrames', 'Frames without depth, 3']
])('the timeline counts the effect of %s', async (faultName, expectedLabel) => {
  await phone.dispatch(startSolo())
  await phone.dispatch(updateControls({ depthOn: true }))
  await recordAndLeave(world, phone, { duringTake: () => phone[faultName](3) })
  await openSession(phone)
  expect(await phone.findByLabel(expectedLabel)).toBeOnTheScreen()
})

test('a take that a call ended says so', async () => {
  await phone.dispatch(startSolo())
  await startRecording(world, phone, 1000)
  await world.perform(() => phone.interruptCamera('call'))
  await world.waitUntil(() => phone.getState().capture.savedTake !== null)
  await phone.dispatch(leaveCaptureMode())
  await openSession(phone)
  expect(await phone.findByRole('alert', /ended early\. Stopped because a call interrupted the camera/)).toBeOnTheScreen()
})

test('a warning of the take is listed', async () => {
  const directory = await recordSoloTake(world, phone, {
    async duringTake () {
      phone.setThermal('serious')
      await world.advanceTime(1500)
    }
  })
  await openSession(phone)
  expect(await phone.findByText(readSessionFile(world, directory).warnings[0].message)).toBeOnTheScreen()
})

test('a take without a readable frame fails to recover, with the reason', async () => {
  await phone.dispatch(startSolo())
  await startRecording(world, phone, 500)
  phone.forceQuit()
  world.fs.truncateSync(`${getSessionsDirectory(phone)}/${listPackageNames(world, phone)[0]}/${phone.getState().settings.deviceId}/video.mov`, 0)
  await phone.relaunchApp()
  await openSession(phone)
  await phone.press('Recover')
  expect(await phone.findByRole('alert', /^This take has no playable video\. \w+/)).toBeOnTheScreen()
})

describe('the still viewer', () => {
  test('shows each image’s distance from the trigger time', async () => {
    const directory = await recordSoloTake(world, phone, { duringTake: () => takeStill(world, phone) })
    const [{ triggerRigTimeNs, syncCaptureNs, detailCaptureNs }] = readSessionFile(world, directory).stills
    const readDistanceUs = (name) => Number(phone.screen.getByRole('button', { name }).props.accessibilityLabel.replace('−', '-').replace(/[^\d-]/g, ''))
    await openSession(phone)
    await phone.press('Still 1')
    expect(readDistanceUs(/^Sync frame/)).toBeCloseTo((syncCaptureNs - triggerRigTimeNs) / 1000, -0.5)
    expect(readDistanceUs(/^Detail shot/)).toBeCloseTo((detailCaptureNs - triggerRigTimeNs) / 1000, -0.5)
  })

  test('steps to the next still', async () => {
    await recordSoloTake(world, phone, {
      async duringTake () {
        await takeStill(world, phone)
        await takeStill(world, phone)
        await world.advanceTime(1000)
      }
    })
    await openSession(phone)
    await phone.press('Still 1')
    await phone.press('Next')
    expect(phone.screen.getByText('Still 2 of 2')).toBeOnTheScreen()
  })
})
