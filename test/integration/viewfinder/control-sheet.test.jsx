import { updateControls } from '#core/camera/camera-actions.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { dragRuler, getSpokenValue, openSolo, pressRecord, stepRuler } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

const ISO_STOP_SPACING = 20

let world, phone

const getRuler = (name) => phone.screen.getByRole('adjustable', { name })
const getAppliedText = (name) => getSpokenValue(phone.screen.getByRole('button', { name }))

async function openSheetWith (changes, controlLabel) {
  await phone.dispatch(updateControls(changes))
  await phone.press(controlLabel)
}

beforeEach(async () => {
  world = createAppWorld()
  phone = await openSolo(world, { model: PHONE_MODELS.iphone15 })
})

test('tapping a value opens its ruler', async () => {
  await phone.press('White balance')
  expect(getRuler('White balance')).toBeOnTheScreen()
})

test('a drag sets the stop under the needle, and the camera applies it', async () => {
  await openSheetWith({ iso: 100 }, 'ISO')
  await dragRuler(world, phone, 'ISO', -3 * ISO_STOP_SPACING)
  await world.advanceTime(500)
  expect(getAppliedText('ISO')).toBe('200')
})

test('a drag past the end stops at the last value', async () => {
  await phone.press('Exposure bias')
  await dragRuler(world, phone, 'Exposure bias', 5000)
  expect(getRuler('Exposure bias')).toHaveAccessibilityValue({ text: '−8.0' })
})

test('a touch without movement leaves Auto on', async () => {
  await phone.press('ISO')
  await dragRuler(world, phone, 'ISO', 1)
  expect(getSpokenValue(getRuler('ISO'))).toMatch(/Auto$/)
})

test('VoiceOver moves a ruler by one stop', async () => {
  await openSheetWith({ shutterS: 1 / 100 }, 'Shutter')
  await stepRuler(world, phone, 'Shutter', 'increment')
  expect(getRuler('Shutter')).toHaveAccessibilityValue({ text: '1/120' })
})

test('Manual starts from the stop nearest to the metered value', async () => {
  await phone.press('Shutter')
  await world.waitUntil(() => getAppliedText('Shutter') === '1/60, Auto')
  await phone.press('Manual')
  expect(getRuler('Shutter')).toHaveAccessibilityValue({ text: '1/60' })
})

test('a clamped value is shown beside the request', async () => {
  await openSheetWith({ iso: 6400 }, 'ISO')
  expect(await phone.findByText('The camera applied 2000.')).toBeOnTheScreen()
  expect(getRuler('ISO')).toHaveAccessibilityValue({ text: '6400' })
})

test('exposure bias is disabled, with the reason, while ISO and shutter are manual', async () => {
  await openSheetWith({ iso: 200, shutterS: 1 / 100 }, 'Exposure bias')
  expect(getRuler('Exposure bias')).toBeDisabled()
  expect(phone.screen.getByText('Set ISO or shutter to Auto to use bias.')).toBeOnTheScreen()
})

test('log is disabled, with the reason, on a phone without it', async () => {
  await phone.press('Format')
  expect(phone.screen.getByRole('switch', { name: 'Log profile' })).toBeDisabled()
  expect(phone.screen.getByText('Not available on this phone')).toBeOnTheScreen()
})

test('the frame rate reaches the camera', async () => {
  await phone.press('Format')
  await phone.press('60 fps')
  await phone.press('Done')
  expect(await phone.findByText(/· 60 fps$/)).toBeOnTheScreen()
})

test('the format is fixed during a take', async () => {
  await pressRecord(phone)
  await phone.press('Format')
  expect(phone.screen.queryAllByRole('switch', { disabled: false })).toEqual([])
  expect(phone.screen.getByRole('button', { name: '24 fps' })).toBeDisabled()
})

test('under parity lock, Meter again takes up a change of light', async () => {
  await openSheetWith({ parityLocked: true }, 'ISO')
  await world.advanceTime(2000)
  const heldText = getAppliedText('ISO')
  phone.setSceneEv(phone.getConditions().sceneEv - 1)
  await world.advanceTime(1000)
  expect(getAppliedText('ISO')).toBe(heldText)

  await phone.press('Meter again')
  await world.advanceTime(2000)
  expect(parseInt(getAppliedText('ISO'))).toBeGreaterThan(parseInt(heldText))
})
