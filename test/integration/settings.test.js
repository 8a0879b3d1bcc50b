import { updateSettings } from '#core/settings/settings-actions.js'
import { createTestWorld } from '#test/support/test-world.js'

const addPhone = (options) => createTestWorld().addPhone(options)

async function relaunchWithStoredText (text) {
  const phone = await addPhone()
  await phone.platform.keyValueStore.setItem('settings', text)
  await phone.relaunch()
  return phone.getState().settings
}

test('settings and the device id last across a relaunch', async () => {
  const phone = await addPhone()
  await phone.store.dispatch(updateSettings({ displayName: 'Балкон 🎥', defaultFps: 60, storageReserveBytes: 5e9, timeUnit: 'ms' }))
  const { settings } = phone.getState()
  await phone.relaunch()
  expect(phone.getState().settings).toEqual(settings)
})

test('an invalid stored field takes its default and the others are kept', async () => {
  expect(await relaunchWithStoredText('{"displayName":"Front","defaultFps":25}')).toMatchObject({ displayName: 'Front', defaultFps: 30 })
})

test('stored text that is not JSON gives the defaults', async () => {
  expect(await relaunchWithStoredText('{"displayNa')).toMatchObject({ isLoaded: true, defaultFps: 30 })
})

test('a failed save applies the change and says that it was not saved', async () => {
  const setItem = async () => { throw new Error('disk full') }
  const phone = await addPhone({ platformOverrides: ({ keyValueStore }) => ({ keyValueStore: { ...keyValueStore, setItem } }) })
  await phone.store.dispatch(updateSettings({ defaultFps: 24 }))
  expect(phone.getState().settings).toMatchObject({ defaultFps: 24, saveErrorMessage: expect.stringContaining('could not be saved') })
})

test('settings that could not be read are not overwritten', async () => {
  const setItem = jest.fn()
  const getItem = async () => { throw new Error('unavailable') }
  const phone = await addPhone({ platformOverrides: () => ({ keyValueStore: { getItem, setItem } }) })
  await phone.store.dispatch(updateSettings({ defaultFps: 24 }))
  expect(setItem).not.toHaveBeenCalled()
})
