import { createTestWorld } from '#test/support/test-world.js'

test('a phone keeps its settings across a relaunch', async () => {
  const phone = await createTestWorld().addPhone({ displayName: 'Front' })
  const { deviceId } = phone.store.getState().settings
  await phone.relaunch()
  expect(phone.store.getState().settings).toMatchObject({ deviceId, displayName: 'Front' })
})

test('equal seeds give equal phones, and different seeds different ones', async () => {
  const getDeviceId = async (seed) => (await createTestWorld({ seed }).addPhone()).store.getState().settings.deviceId
  expect(await getDeviceId(7)).toBe(await getDeviceId(7))
  expect(await getDeviceId(7)).not.toBe(await getDeviceId(8))
})
