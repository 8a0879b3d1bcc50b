import { formRigOfTwo } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'
import { listPackageNames } from '#test/support/session-flows.js'

test('check 10: a follower in the critical thermal state blocks Record, and the message names it', async () => {
  const world = createAppWorld()
  const { leader, follower } = await formRigOfTwo(world)
  follower.setThermal('critical')
  await leader.findByText('Too hot')

  await leader.press('Record')

  await leader.findByText('Can’t record yet')
  expect(leader.screen.getByText(/^Left is too hot to record/)).toBeOnTheScreen()
  expect(leader.screen.queryByRole('button', { name: 'Record anyway' })).toBeNull()
  await world.advanceTime(1000)
  expect([leader, follower].flatMap((phone) => listPackageNames(world, phone))).toEqual([])
})
