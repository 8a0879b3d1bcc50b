import { useSelector } from 'react-redux'

import { startSolo } from '#core/capture/capture-actions.js'
import { startRecording } from '#dev/screenshots/scenario-steps.js'
import { createAppWorld } from '#test/support/render-app.jsx'

let world, phone, isPreviewBroken, errorLog

function CameraPreview () {
  const isBroken = useSelector(() => isPreviewBroken)
  if (isBroken) throw new Error('preview failed')
  return null
}

beforeEach(async () => {
  isPreviewBroken = false
  // React logs each error that a boundary catches.
  errorLog = jest.spyOn(console, 'error').mockImplementation(() => {})
  world = createAppWorld()
  phone = await world.addPhone({ platformOverrides: () => ({ CameraPreview }) })
  await phone.dispatch(startSolo())
  await startRecording(world, phone, 500)
  isPreviewBroken = true
  await phone.findByText('This screen failed')
})

afterEach(() => errorLog.mockRestore())

test('a rendering error leaves the take recording, and says so', async () => {
  const { frameCount } = phone.platform.recorder.getProgress()
  await world.advanceTime(1000)
  expect(phone.platform.recorder.getProgress().frameCount).toBeGreaterThan(frameCount)
  expect(phone.screen.getByText('Your take is still recording.')).toBeOnTheScreen()
})

test('Stop on the recovery screen saves a complete take', async () => {
  await phone.press('Stop take')
  await phone.findByText(/No take is running/)
  expect(phone.getState().capture.savedTake.state).toBe('complete')
})

test('reloading returns to the viewfinder of the running take', async () => {
  isPreviewBroken = false
  await phone.press('Reload screen')
  expect(await phone.findByRole('button', /^Stop/)).toBeOnTheScreen()
  expect(phone.getState().capture.take.status).toBe('recording')
})
