import { fireEvent } from '@testing-library/react-native'

import { readoutsUpdated } from '#core/common/readouts.js'
import { BYTES_PER_GB } from '#core/common/units.js'
import { openSolo, pressRecord, readSinglePackage, rotateToLandscape } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

let world, phone

beforeEach(async () => {
  world = createAppWorld()
  phone = await openSolo(world)
})

test('the sync panel reads Standalone, with the control sheet open too', async () => {
  expect(phone.screen.getByText('Standalone')).toBeOnTheScreen()
  await phone.press('Controls')
  expect(phone.screen.getByText('Standalone')).toBeOnTheScreen()
})

test('the preview has a border only while recording', async () => {
  expect(phone.screen.queryByTestId('recording-border')).toBeNull()
  await pressRecord(phone)
  expect(phone.screen.getByTestId('recording-border')).toBeOnTheScreen()
})

test('the second tap of a double tap on Record finds no Stop', async () => {
  await phone.press('Record')
  expect(phone.screen.getByRole('button', { name: 'Starting' })).toBeDisabled()
})

test('dropped frames are counted during a take', async () => {
  await pressRecord(phone)
  phone.dropFrames(3)
  expect(await phone.findByText('Dropped 3')).toBeOnTheScreen()
})

test('a call pauses the camera, saves the take and gives the cause', async () => {
  await pressRecord(phone)
  await world.advanceTime(500)
  await world.perform(() => phone.interruptCamera('call'))
  expect(await phone.findByText('Take 1 saved')).toBeOnTheScreen()
  expect(phone.screen.getByText('Camera paused')).toBeOnTheScreen()
  expect(phone.screen.getByRole('alert', { name: /stopped recording because a call/ })).toBeOnTheScreen()
})

describe('with a heat and a storage warning', () => {
  beforeEach(async () => {
    phone.setFreeBytes(1.5 * BYTES_PER_GB)
    phone.setThermal('serious')
    await phone.findByRole('button', '1 more warning')
  })

  test('dismissing the first shows the second', async () => {
    expect(phone.screen.getByRole('alert')).toHaveTextContent(/is hot/)
    await phone.press('Dismiss')
    expect(phone.screen.getByRole('alert')).toHaveTextContent(/of storage left/)
  })

  test('Dismiss all clears the banner', async () => {
    await phone.press('1 more warning')
    await phone.press('Dismiss all')
    expect(phone.screen.queryByRole('alert')).toBeNull()
  })

  test('cancelling the pre-take check starts no take', async () => {
    await phone.press('Record')
    await phone.press('Cancel')
    await world.advanceTime(500)
    expect(phone.getState().capture.take.status).toBe('idle')
  })
})

describe('leaving during a take', () => {
  beforeEach(async () => {
    await pressRecord(phone)
    await world.advanceTime(500)
    await phone.press('Back to Capture')
  })

  test('Keep recording stays in the running take', async () => {
    await phone.press('Keep recording')
    expect(phone.screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen()
  })

  test('Stop and leave saves the take before the mode picker returns', async () => {
    await phone.press('Stop and leave')
    await phone.findByRole('button', 'Lead a rig')
    expect(readSinglePackage(world, phone).session.state).toBe('complete')
  })

  test('the question survives a rotation', async () => {
    await rotateToLandscape(world, phone)
    expect(phone.screen.getByText('Stop the take?')).toBeOnTheScreen()
  })

  test('the question is withdrawn when the take ends by itself', async () => {
    await world.perform(() => phone.interruptCamera('call'))
    await phone.findByText('Take 1 saved')
    expect(phone.screen.queryByText('Stop the take?')).toBeNull()
  })
})

test('the frame has the shape of a 16:9 format, and keeps it while the camera restarts', async () => {
  const publishApplied = (applied) => world.perform(() => phone.store.dispatch(readoutsUpdated({ camera: { applied } })))
  await world.perform(() => fireEvent(phone.screen.getByTestId('preview-frame'), 'layout', { nativeEvent: { layout: { width: 393, height: 480 } } }))
  await publishApplied({ ...phone.getState().camera.applied, width: 1920, height: 1080 })
  await publishApplied(null)
  expect(phone.screen.getByTestId('preview-frame')).toHaveStyle({ width: 270, height: 480 })
})
