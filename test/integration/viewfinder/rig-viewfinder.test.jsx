import { updateControls } from '#core/camera/camera-actions.js'
import { readoutsUpdated } from '#core/common/readouts.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { formRigOfTwo, getSpokenValue, leadRig, pressRecord, readSinglePackage, requestAdmission } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test('a leader without followers shows No data and no figures', async () => {
  const leader = await leadRig(createAppWorld())
  await leader.press('Open viewfinder')
  expect(await leader.findByLabel('Sync')).toHaveAccessibilityValue({ text: 'No data, Offset –, Jitter –, Phase –' })
})

test('in a strip that scrolls, the phones with a problem come first', async () => {
  const world = createAppWorld()
  const leader = await leadRig(world)
  await leader.press('Open viewfinder')
  const [member] = leader.getState().rig.members
  const members = Array.from({ length: 16 }, (_, index) => ({ ...member, isLeader: false, device: { ...member.device, id: String(index), displayName: `Phone ${index}` } }))
  members[9].device.thermal = 'serious'
  members[12].status = 'lost'
  members[15].sync = { ...member.sync, badge: 'poor' }

  await world.perform(() => leader.store.dispatch(readoutsUpdated({ rig: { members } })))

  const names = leader.screen.getAllByText(/^Phone \d+$/).map(({ props }) => props.children)
  expect(names.slice(0, 4)).toEqual(['Phone 12', 'Phone 15', 'Phone 9', 'Phone 0'])
})

describe('in a rig of two', () => {
  let world, leader, follower

  beforeEach(async () => {
    world = createAppWorld()
    ;({ leader, follower } = await formRigOfTwo(world, { followerOptions: { model: PHONE_MODELS.iphone15 } }))
  })

  test('the sync panel gives offset, jitter and phase with the control sheet open', async () => {
    await leader.press('Controls')
    expect(getSpokenValue(leader.screen.getByLabelText('Sync'))).toMatch(/^Good, Offset [+−]?\d+ µs, Jitter \d+ µs, Phase [+−]?\d+ µs$/)
  })

  test('the control sheet names the phone that records no log', async () => {
    await leader.press('Format')
    await leader.press('Log profile', { role: 'switch' })
    expect(await leader.findByText('1 of 2 phones can record log Not recorded on Left')).toBeOnTheScreen()
  })

  test('a join request is admitted from the viewfinder', async () => {
    const newFollower = await requestAdmission(world, leader.getState().rig.joinCode, { displayName: 'Right' })
    await leader.press('Right wants to join')
    await leader.press('Admit Right')
    expect(await newFollower.findByText('Leader connected')).toBeOnTheScreen()
  })

  test('a still counts the phone that did not deliver', async () => {
    await world.perform(() => follower.setWifi(false))
    await leader.findByText('Lost')
    await leader.press('Still')
    expect(await leader.findByText('Still saved on 1 of 2 phones')).toBeOnTheScreen()
  })

  test('between takes the leader goes back to its device list', async () => {
    await leader.press('Back to rig')
    expect(await leader.findByText('Phones 2 of 16')).toBeOnTheScreen()
  })

  test('during a take the leader is asked and stays in the viewfinder', async () => {
    await pressRecord(leader)
    await leader.press('Back to rig')
    await leader.press('Keep recording')
    expect(leader.screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen()
  })

  test('a follower shows the leader’s value and cannot change it', async () => {
    await leader.dispatch(updateControls({ iso: 400 }))
    expect(await follower.findByText('400')).toBeOnTheScreen()
    expect(follower.screen.queryByRole('button', { name: /^(ISO|Format|Controls|Record)$/ })).toBeNull()
  })

  test('a connected follower shows the take and has no Stop', async () => {
    await pressRecord(leader)
    expect(await follower.findByRole('timer', 'Recording')).toBeOnTheScreen()
    expect(follower.screen.queryByRole('button', { name: /^Stop/ })).toBeNull()
  })

  test('a follower that leaves during a take is asked, and keeps its footage', async () => {
    await pressRecord(leader)
    await world.advanceTime(500)
    await follower.press('Leave rig')
    await follower.press('Stop and leave')
    await follower.findByRole('button', 'Join a rig')
    expect(readSinglePackage(world, follower).session.state).toBe('complete')
  })
})
