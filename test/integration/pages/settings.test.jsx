import { createAppWorld } from '#test/support/render-app.jsx'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

async function openSettings (phoneOptions) {
  const world = createAppWorld()
  const phone = await world.addPhone({ displayName: 'Front', ...phoneOptions })
  await phone.press('Settings')
  return { world, phone }
}

async function reopenSettings (phone) {
  await phone.relaunchApp()
  await phone.press('Settings')
}

test('a typed display name is saved without leaving the field', async () => {
  const { phone } = await openSettings()
  await phone.typeText('Display name', 'Balcony / 左 🎥')
  await reopenSettings(phone)
  expect(phone.screen.getByLabelText('Display name')).toHaveDisplayValue('Balcony / 左 🎥')
})

test('a space typed between two words stays in the field', async () => {
  const { phone } = await openSettings()
  await phone.typeText('Display name', 'Front ')
  expect(phone.screen.getByLabelText('Display name').props.value).toBe('Front ')
})

test.each([
  ['', /Enter a name/],
  ['x'.repeat(33), /32 characters or fewer/]
])('the display name %p stays in the field with its error and is not saved', async (name, expectedError) => {
  const { phone } = await openSettings()
  await phone.typeText('Display name', name)
  expect(phone.screen.getByRole('alert')).toHaveTextContent(expectedError)
  expect(phone.screen.getByLabelText('Display name').props.value).toBe(name)
  expect(phone.getState().settings.displayName).toBe('Front')
})

test('clearing the display name letter by letter keeps the whole previous name', async () => {
  const { phone } = await openSettings()
  for (const draftName of ['Fr', 'F', '']) await phone.typeText('Display name', draftName)
  expect(phone.getState().settings.displayName).toBe('Front')
})

test.each(['60 fps', 'Milliseconds'])('the choice %p is kept after a relaunch', async (name) => {
  const { phone } = await openSettings()
  await phone.press(name)
  await reopenSettings(phone)
  expect(phone.screen.getByRole('button', { name })).toBeSelected()
})

test('the storage reserve is chosen from a sheet', async () => {
  const { phone } = await openSettings()
  await phone.press('Storage reserve, 2 GB')
  await phone.press('10 GB')
  expect(phone.screen.getByRole('button', { name: 'Storage reserve, 10 GB' })).toBeOnTheScreen()
})

test('a failed save is shown', async () => {
  const setItem = () => Promise.reject(new Error('ENOSPC'))
  const { phone } = await openSettings({ platformOverrides: ({ keyValueStore }) => ({ keyValueStore: { ...keyValueStore, setItem } }) })
  await phone.press('24 fps')
  expect(phone.screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen()
})

test('a phone without genlock says how it aligns instead', async () => {
  const { phone } = await openSettings({ model: PHONE_MODELS.iphone13 })
  expect(await phone.findByLabel(/^Accessory, Unsupported, .*software/)).toBeOnTheScreen()
})

test('the genlock status follows the accessory', async () => {
  const { world, phone } = await openSettings()
  await phone.findByLabel(/^Accessory, Not connected/)
  await world.perform(() => phone.setGenlockSignal({ fps: 30 }))
  expect(await phone.findByLabel(/^Accessory, Connected/)).toBeOnTheScreen()
})
