import { leaveCaptureMode } from '#core/capture/capture-actions.js'
import { admitDevice, declineDevice, openRig, searchForRigs } from '#core/rig/rig-actions.js'
import { admitPhone, createLeader, findAdvertisedRig, getDeviceId, requestToJoin } from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
let leader
let phone

beforeEach(async () => {
  world = createTestWorld()
  leader = await createLeader(world)
  phone = await world.addPhone({ displayName: 'Left' })
})

const getWrongCode = () => leader.getState().rig.joinCode === '0000' ? '0001' : '0000'

async function admitPhones (count) {
  for (let index = 0; index < count; index++) await admitPhone(world, leader, await world.addPhone())
}

test('a search finds the rig by its name', async () => {
  phone.store.dispatch(searchForRigs())
  await world.advanceTime(1000)
  expect(phone.getState().rig.foundRigs).toMatchObject([{ rigName: 'Studio A', isCompatible: true }])
})

test('the advertisement does not hold the join code', () => {
  expect(Object.keys(findAdvertisedRig(world, leader)).sort()).toEqual(['host', 'port', 'protocolVersion', 'rigId', 'rigName'])
})

test('each rig has its own join code', async () => {
  const joinCodes = new Set()
  for (let index = 0; index < 5; index++) {
    await leader.dispatch(leaveCaptureMode())
    await leader.dispatch(openRig('Studio A'))
    joinCodes.add(leader.getState().rig.joinCode)
  }
  expect(joinCodes.size).toBe(5)
})

test('a phone with the right code waits as long as the operator takes', async () => {
  await requestToJoin(world, leader, phone)
  await world.advanceTime(20000)
  expect(phone.getState().rig.connection).toBe('waiting')
  expect(leader.getState().rig.requests).toMatchObject([{ displayName: 'Left' }])
})

test('a wrong code is refused and never shown to the operator', async () => {
  await requestToJoin(world, leader, phone, getWrongCode())
  await world.advanceTime(500)
  expect(phone.getState().rig).toMatchObject({ connection: 'idle', joinError: 'wrongCode' })
  expect(leader.getState().rig.requests).toEqual([])
})

describe('after five wrong codes', () => {
  beforeEach(async () => {
    for (let attempt = 0; attempt < 5; attempt++) await requestToJoin(world, leader, phone, getWrongCode())
  })

  test('even the right code is refused', async () => {
    await requestToJoin(world, leader, phone)
    expect(phone.getState().rig.joinError).toBe('rateLimited')
  })

  test('the phone can join a minute later', async () => {
    await world.advanceTime(60000)
    await requestToJoin(world, leader, phone)
    expect(phone.getState().rig.connection).toBe('waiting')
  })

  test('another phone can join', async () => {
    const otherPhone = await world.addPhone()
    await requestToJoin(world, leader, otherPhone)
    expect(otherPhone.getState().rig.connection).toBe('waiting')
  })
})

test('the screen stays on while a phone waits, and not after it is declined', async () => {
  await requestToJoin(world, leader, phone)
  expect(phone.getConditions().isKeptAwake).toBe(true)
  await leader.dispatch(declineDevice(getDeviceId(phone)))
  await world.advanceTime(500)
  expect(phone.getConditions().isKeptAwake).toBe(false)
})

test('a declined phone is told so', async () => {
  await requestToJoin(world, leader, phone)
  leader.store.dispatch(declineDevice(getDeviceId(phone)))
  await world.advanceTime(500)
  expect(phone.getState().rig.joinError).toBe('declined')
})

test('a withdrawn request leaves the list', async () => {
  await requestToJoin(world, leader, phone)
  await phone.dispatch(leaveCaptureMode())
  await world.advanceTime(500)
  expect(leader.getState().rig.requests).toEqual([])
})

test('a waiting phone learns that the leader is gone', async () => {
  await requestToJoin(world, leader, phone)
  leader.setWifi(false)
  await world.advanceTime(4000)
  expect(phone.getState().rig.joinError).toBe('unreachable')
})

test('a seventeenth phone is told that the rig is full', async () => {
  await admitPhones(15)
  await requestToJoin(world, leader, phone)
  expect(phone.getState().rig.joinError).toBe('full')
})

test('a phone that was waiting cannot be admitted once the rig is full', async () => {
  await requestToJoin(world, leader, phone)
  await admitPhones(15)
  leader.store.dispatch(admitDevice(getDeviceId(phone)))
  await world.advanceTime(500)
  expect(leader.getState().rig.members).toHaveLength(16)
})

test('a rig does not open without local-network access', async () => {
  phone.setPermission('localNetwork', 'denied')
  expect(await phone.dispatch(openRig('Studio B'))).toBe(false)
})

test('new phones of one model get different names', async () => {
  const newPhones = [await world.addPhone(), await world.addPhone()]
  const [firstName, secondName] = newPhones.map((newPhone) => newPhone.getState().settings.displayName)
  expect(firstName).toMatch(/^iPhone 17 Pro [0-9A-F]{4}$/)
  expect(secondName).not.toBe(firstName)
})
