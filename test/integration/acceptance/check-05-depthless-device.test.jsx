import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { openSolo, pressRecord, pressStop, readSinglePackage } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test('check 5: depth on a phone without a depth sensor gives a session with no depth track and no error', async () => {
  const world = createAppWorld()
  const phone = await openSolo(world, { model: PHONE_MODELS.iphone15, recordsMedia: true })
  await phone.press('Controls')
  // Depth starts on, so the first press turns it off.
  await phone.press('Depth', { role: 'switch' })
  await phone.press('Depth', { role: 'switch' })
  expect(phone.screen.getByRole('switch', { name: 'Depth' })).toBeChecked()
  expect(phone.screen.getByText('No effect: this phone has no depth sensor')).toBeOnTheScreen()
  await phone.press('Done')

  await pressRecord(phone)
  await world.advanceTime(1000)
  await pressStop(phone)

  const { session } = readSinglePackage(world, phone)
  expect(session).toMatchObject({ state: 'complete', warnings: [] })
  expect(session.tracks.map(({ kind }) => kind).sort()).toEqual(['audio', 'video'])
  expect(phone.screen.queryByRole('alert')).toBeNull()
})
