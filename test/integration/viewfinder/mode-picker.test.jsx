import { createAppWorld } from '#test/support/render-app.jsx'

const UNDETERMINED = { camera: 'undetermined', microphone: 'undetermined' }

const getEnabledModes = (phone) => phone.screen.getAllByRole('button', { name: /^(Lead a rig|Join a rig|Solo)$/, disabled: false }).map(({ props }) => props.accessibilityLabel)

test('without Wi-Fi only Solo is enabled, with a hint', async () => {
  const world = createAppWorld()
  const phone = await world.addPhone()
  await world.perform(() => phone.setWifi(false))
  expect(await phone.findByText('Connect to Wi-Fi to use a rig')).toBeOnTheScreen()
  expect(getEnabledModes(phone)).toEqual(['Solo'])
})

describe('with local network access denied', () => {
  let phone

  beforeEach(async () => {
    phone = await createAppWorld().addPhone({ permissions: { localNetwork: 'denied' } })
    await phone.press('Join a rig')
    await phone.findByText('Local network access is off')
    await phone.press('Back to Capture')
  })

  test('only Solo is enabled', () => {
    expect(getEnabledModes(phone)).toEqual(['Solo'])
  })

  test('the notice links to system settings', async () => {
    await phone.press('Open Settings')
    expect(phone.getConditions().settingsOpenCount).toBe(1)
  })

  test('Check again enables the rig options once access is granted', async () => {
    phone.setPermission('localNetwork', 'granted')
    await phone.press('Check again')
    await phone.press('Lead a rig')
    expect(await phone.findByLabel('Rig name')).toBeOnTheScreen()
  })
})

test('the permissions are explained before the system asks', async () => {
  const phone = await createAppWorld().addPhone({ permissions: UNDETERMINED })
  await phone.press('Solo')
  expect(await phone.findByText('Records video, depth and stills.')).toBeOnTheScreen()
  expect(phone.getConditions().permissions).toMatchObject(UNDETERMINED)
})

test.each([['Solo', 'Standalone'], ['Lead a rig', 'Open rig'], ['Join a rig', 'Looking for rigs']])('granting the permissions continues to %s', async (mode, expectedText) => {
  const phone = await createAppWorld().addPhone({ permissions: UNDETERMINED })
  await phone.press(mode)
  await phone.press('Continue')
  expect(await phone.findByText(expectedText)).toBeOnTheScreen()
})

test.each(['camera', 'microphone'])('a denied %s is named, with a link to system settings', async (name) => {
  const phone = await createAppWorld().addPhone({ permissions: { [name]: 'denied' } })
  await phone.press('Solo')
  expect(await phone.findByText(`Phaseline can’t use the ${name}`)).toBeOnTheScreen()
  await phone.press('Open Settings')
  expect(phone.getConditions().settingsOpenCount).toBe(1)
})
