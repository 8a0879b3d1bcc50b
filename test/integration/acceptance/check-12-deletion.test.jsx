import { createAppWorld } from '#test/support/render-app.jsx'
import { openSession, recordSoloTake } from '#test/support/session-flows.js'

test('check 12: deleting a session removes it from the list, and its folder no longer exists', async () => {
  const world = createAppWorld()
  const phone = await world.addPhone()
  const deletedDirectory = await recordSoloTake(world, phone)
  const keptDirectory = await recordSoloTake(world, phone)
  await openSession(phone, /^Take 1,/)

  await phone.press('Delete')
  expect(phone.screen.getByText(/“Take 1” and all its files are removed/)).toBeOnTheScreen()
  await phone.press('Delete')

  expect(await phone.findByRole('button', /^Take 2,/)).toBeOnTheScreen()
  expect(phone.screen.queryByText('Take 1')).toBeNull()
  expect(world.fs.existsSync(deletedDirectory)).toBe(false)
  expect(world.fs.existsSync(keptDirectory)).toBe(true)
})
