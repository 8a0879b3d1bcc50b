import { BYTES_PER_MB } from '#core/common/units.js'
import { openSolo } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'
import { listPackageNames } from '#test/support/session-flows.js'

test('check 9: with less than 5 minutes of storage, Record shows the storage warning before the take starts', async () => {
  const world = createAppWorld()
  const phone = await openSolo(world)
  phone.setFreeBytes(300 * BYTES_PER_MB)

  await phone.press('Record')

  await phone.findByText('Before you record')
  expect(phone.screen.getByText(/^Front has 300 MB of storage left, less than 5 minutes/)).toBeOnTheScreen()
  await world.advanceTime(1000)
  expect(listPackageNames(world, phone)).toEqual([])

  await phone.press('Record anyway')
  expect(await phone.findByRole('button', 'Stop')).toBeOnTheScreen()
})
