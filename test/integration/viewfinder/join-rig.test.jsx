import { PROTOCOL_VERSION } from '#core/rig/protocol.js'
import { rigChanged } from '#core/rig/rig-slice.js'
import { createFixedDiscovery } from '#test/fakes/fixed-discovery.js'
import { RIG_NAME, leadRig, openCodeEntry, readJoinCode, requestAdmission, submitJoinCode } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

const ABSENT_RIG = { rigId: '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b', rigName: RIG_NAME, host: '127.0.0.1', port: 9, protocolVersion: PROTOCOL_VERSION }

const createDiscoveryOptions = (rig) => ({ platformOverrides: () => ({ rigDiscovery: createFixedDiscovery({ rigs: [rig] }) }) })

test('a search that finds nothing says so and keeps searching', async () => {
  const world = createAppWorld()
  const phone = await world.addPhone()
  await phone.press('Join a rig')
  await phone.findByText('No rigs found')
  await leadRig(world)
  expect(await phone.findByRole('button', RIG_NAME)).toBeOnTheScreen()
})

test('a rig of another protocol version cannot be chosen', async () => {
  const phone = await createAppWorld().addPhone(createDiscoveryOptions({ ...ABSENT_RIG, protocolVersion: PROTOCOL_VERSION + 1 }))
  await phone.press('Join a rig')
  expect(await phone.findByText('Other app version')).toBeOnTheScreen()
  expect(phone.screen.queryByRole('button', { name: new RegExp(RIG_NAME) })).toBeNull()
})

test('an incomplete code is not sent', async () => {
  const phone = await openCodeEntry(createAppWorld(), createDiscoveryOptions(ABSENT_RIG))
  await submitJoinCode(phone, '12a')
  expect(phone.screen.getByText('Enter the 4 digits shown on the leader.')).toBeOnTheScreen()
  expect(phone.getState().rig.connection).toBe('idle')
})

test('a leader that does not answer is reported', async () => {
  const phone = await openCodeEntry(createAppWorld(), createDiscoveryOptions(ABSENT_RIG))
  await submitJoinCode(phone, '1234')
  expect(await phone.findByText('Can’t reach the leader')).toBeOnTheScreen()
})

test.each([
  ['rateLimited', 'Too many wrong codes'],
  ['full', 'The rig is full'],
  ['versionMismatch', 'Other app version'],
  ['duplicateDevice', 'Already in the rig'],
  ['closed', 'The rig was closed']
])('the refusal %s reads "%s"', async (joinError, title) => {
  const phone = await openCodeEntry(createAppWorld(), createDiscoveryOptions(ABSENT_RIG))
  await phone.dispatch(rigChanged({ joinError }))
  expect(phone.screen.getByText(title)).toBeOnTheScreen()
})

describe('with an open rig', () => {
  let world, leader, joinCode

  beforeEach(async () => {
    world = createAppWorld()
    leader = await leadRig(world)
    joinCode = readJoinCode(leader)
  })

  test('a wrong code stays on the join screen, where the right one then works', async () => {
    const follower = await openCodeEntry(world)
    await submitJoinCode(follower, joinCode === '0000' ? '1111' : '0000')
    await follower.findByText(/^Wrong code/)
    await submitJoinCode(follower, joinCode)
    expect(await follower.findByText('Waiting for leader')).toBeOnTheScreen()
  })

  test('a declined phone returns to its typed code', async () => {
    const follower = await requestAdmission(world, joinCode)
    await leader.press('Decline Left')
    expect(await follower.findByText('Request declined')).toBeOnTheScreen()
    expect(follower.screen.getByLabelText('Join code')).toHaveDisplayValue(joinCode)
  })

  test.each(['Cancel', 'Back to Rigs'])('%s withdraws the request', async (buttonName) => {
    const follower = await requestAdmission(world, joinCode)
    await leader.findByText('Waiting to join')
    await follower.press(buttonName)
    await world.advanceTime(500)
    expect(leader.screen.queryByText('Waiting to join')).toBeNull()
  })

  test('admission opens the viewfinder from another tab', async () => {
    const follower = await requestAdmission(world, joinCode)
    await follower.press('Settings')
    await leader.press('Admit Left')
    expect(await follower.findByText('Leader connected')).toBeOnTheScreen()
  })
})
