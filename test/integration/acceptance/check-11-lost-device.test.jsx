import { formRigOfTwo, pressRecord, pressStop, readSinglePackage } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

let world, leader, follower

beforeEach(async () => {
  world = createAppWorld()
  ;({ leader, follower } = await formRigOfTwo(world))
  await pressRecord(leader)
  await world.advanceTime(500)
  await world.perform(() => follower.setWifi(false))
})

test('check 11: a follower without Wi-Fi is marked lost after 3 s', async () => {
  await world.advanceTime(2800)
  expect(leader.screen.queryByText('Lost')).toBeNull()

  expect(await leader.findByText('Lost', { timeoutMs: 700 })).toBeOnTheScreen()
  expect(leader.screen.getByRole('alert', { name: /^Left is not responding/ })).toBeOnTheScreen()
})

test('check 11: the lost follower completes its file when the leader’s Stop reaches it', async () => {
  await leader.findByText('Lost')
  await pressStop(leader)

  await world.perform(() => follower.setWifi(true))

  await follower.findByText('Take 1 saved')
  expect(readSinglePackage(world, follower).session).toMatchObject({ state: 'complete', stopReason: 'operator' })
})

test('check 11: the lost follower completes its file after its own Stop', async () => {
  await follower.findByText('Leader unreachable')

  await follower.press('Stop this phone')

  await follower.findByText('Take 1 saved')
  expect(readSinglePackage(world, follower).session).toMatchObject({ state: 'complete', stopReason: 'localStop' })
})
