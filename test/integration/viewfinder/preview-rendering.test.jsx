import { formRigOfTwo, pressRecord, rotateToLandscape } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

let world, leader, CameraPreview

// A remount calls the component too, so one call rules out both.
beforeEach(async () => {
  CameraPreview = jest.fn(() => null)
  world = createAppWorld()
  ;({ leader } = await formRigOfTwo(world, { leaderOptions: { platformOverrides: () => ({ CameraPreview }) } }))
})

test('the readouts of a take do not render the preview again', async () => {
  await pressRecord(leader)
  await leader.findByText('00:00:02')
  expect(CameraPreview).toHaveBeenCalledTimes(1)
})

test('opening the control sheet does not render the preview again', async () => {
  await leader.press('Controls')
  await leader.press('Done')
  expect(CameraPreview).toHaveBeenCalledTimes(1)
})

test('a rotation changes the layout and does not render the preview again', async () => {
  const portraitPanel = leader.screen.getByLabelText('Sync')
  await rotateToLandscape(world, leader)
  expect(portraitPanel).not.toBeOnTheScreen()
  expect(CameraPreview).toHaveBeenCalledTimes(1)
})
