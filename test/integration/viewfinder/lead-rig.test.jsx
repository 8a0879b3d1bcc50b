import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'
import { readoutsUpdated } from '#core/common/readouts.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { getSpokenValue, leadRig, readJoinCode, requestAdmission } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test.each([['   ', 'Enter a name.'], ['x'.repeat(33), 'Use 32 characters or fewer.']])('the rig name "%s" is refused', async (name, error) => {
  const phone = await createAppWorld().addPhone()
  await phone.press('Lead a rig')
  await phone.typeText('Rig name', name)
  await phone.press('Open rig')
  expect(phone.screen.getByText(error)).toBeOnTheScreen()
  expect(phone.getState().capture.mode).toBeNull()
})

test('a rig that cannot be opened says why and keeps the typed name', async () => {
  const listen = () => Promise.reject(new Error('no free port'))
  const phone = await createAppWorld().addPhone({ platformOverrides: ({ rigTransport }) => ({ rigTransport: { ...rigTransport, listen } }) })
  await phone.press('Lead a rig')
  await phone.typeText('Rig name', 'Studio A')
  await phone.press('Open rig')
  expect(await phone.findByText(/could not be opened \(no free port\)/)).toBeOnTheScreen()
  expect(phone.screen.getByLabelText('Rig name')).toHaveDisplayValue('Studio A')
})

test('the Capture tab shows the open rig instead of the mode picker', async () => {
  const leader = await leadRig(createAppWorld())
  await leader.press('Sessions')
  await leader.press('Capture')
  expect(leader.screen.getByText('Phones 1 of 16')).toBeOnTheScreen()
  expect(leader.screen.queryByText('Solo', { includeHiddenElements: true })).toBeNull()
})

test('a full rig cannot admit a waiting phone', async () => {
  const world = createAppWorld()
  const leader = await leadRig(world)
  await requestAdmission(world, readJoinCode(leader))
  await leader.findByRole('button', 'Admit Left')
  const [member] = leader.getState().rig.members
  const members = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) => ({ ...member, device: { ...member.device, id: String(index) } }))

  await world.perform(() => leader.store.dispatch(readoutsUpdated({ rig: { members } })))

  expect(leader.screen.getByText(/^The rig is full/)).toBeOnTheScreen()
  expect(leader.screen.getByRole('button', { name: 'Admit Left' })).toBeDisabled()
})

describe('with an admitted phone', () => {
  let world, leader, follower

  beforeEach(async () => {
    world = createAppWorld()
    leader = await leadRig(world)
    follower = await requestAdmission(world, readJoinCode(leader), { model: PHONE_MODELS.iphone15 })
    await leader.press('Admit Left')
    await leader.findByText('Good')
  })

  test('its row gives the badge, offset, model, depth, battery, storage and heat', () => {
    expect(getSpokenValue(leader.screen.getByRole('button', { name: 'Left' }))).toMatch(/^Good, [+−]?\d+ µs, iPhone 15, No depth, Battery 86%, 96 GB, Normal$/)
  })

  test('its detail gives the offset with its bound', async () => {
    await leader.press('Left')
    expect(await leader.findByLabel(/^Clock offset, [+−]?\d+ µs, Accurate to ±[\d,]+ µs/)).toBeOnTheScreen()
  })

  test('cancelling Remove keeps it in the rig', async () => {
    await leader.press('Left')
    await leader.press('Remove Left')
    await leader.press('Cancel')
    await leader.press('Done')
    expect(leader.screen.getByText('Phones 2 of 16')).toBeOnTheScreen()
  })

  test('confirming Remove tells both phones', async () => {
    await leader.press('Left')
    await leader.press('Remove Left')
    await leader.press('Remove')
    expect(await leader.findByText('Phones 1 of 16')).toBeOnTheScreen()
    expect(await follower.findByText('Removed from the rig')).toBeOnTheScreen()
  })

  test('closing the rig returns both phones to the mode picker', async () => {
    await leader.press('Close rig')
    await leader.findByText('Close the rig?')
    await leader.press('Close rig')
    await follower.findByText('The rig was closed')
    await follower.press('Done')
    expect(await leader.findByRole('button', 'Solo')).toBeOnTheScreen()
    expect(await follower.findByRole('button', 'Solo')).toBeOnTheScreen()
  })
})
