import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import {
  createRig, createSoloPhone, findMember, findSyncEntry, getBannerMessages, getDeviceId, pressRecord, readLastPackage, readLastSession, recordTake, setControls, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
beforeEach(() => { world = createTestWorld() })

async function setSignal (phones, signal) {
  for (const phone of phones) phone.setGenlockSignal(signal)
  await world.advanceTime(7000)
}

const getMethods = (session, phone) => findSyncEntry(session, phone).syncMethods.map(({ method }) => method)
const getFindingMessages = async (leader) => (await pressRecord(leader)).findings.map(({ message }) => message)

describe('software alignment', () => {
  test('brings a follower onto the leader before a take', async () => {
    const [leader, left] = await createRig(world)
    expect(Math.abs(findMember(leader, left).sync.phaseErrorUs)).toBeLessThan(100)
  })

  test('recovers after a change of frame rate, also on a sensor that cannot run faster', async () => {
    const [leader, left] = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone13 }] })
    await setControls(world, leader, { fps: 60 })
    await world.advanceTime(5000)
    expect(findMember(leader, left)).toMatchObject({ phaseStatus: 'aligned', applied: { fps: 60 } })
  })

  test('names a phone whose sensor ignores requests', async () => {
    const [leader, left] = await createRig(world)
    left.setSensorResponsive(false)
    await world.advanceTime(30000)
    expect(await getFindingMessages(leader)).toEqual(['Left is not aligned: its camera ignores timing changes.'])
  })

  test('aligns the followers to a leader whose sensor ignores requests', async () => {
    const [leader, left] = await createRig(world)
    leader.setSensorResponsive(false)
    await world.advanceTime(30000)
    expect(findMember(leader, left).phaseStatus).toBe('aligned')
  })

  test('stores the measured error in the sync report of both packages', async () => {
    const [leader, left] = await createRig(world)
    await recordTake(world, leader)
    for (const phone of [leader, left]) {
      expect(findSyncEntry(readLastSession(world, phone), left)).toMatchObject({ phaseErrorUs: expect.any(Number), syncMethods: [{ method: 'software' }] })
    }
  })
})

describe('genlock', () => {
  test('locks in Solo when the accessory is attached', async () => {
    const phone = await createSoloPhone(world)
    await setSignal([phone], { fps: 30 })
    expect(phone.getState().device.genlockStatus).toBe('locked')
  })

  test('takes precedence over software alignment', async () => {
    const phones = await createRig(world)
    await setSignal(phones, { fps: 30 })
    await recordTake(world, phones[0])
    const session = readLastSession(world, phones[0])
    expect(phones.map((phone) => getMethods(session, phone))).toEqual([['genlock'], ['genlock']])
  })

  test('on the leader alone aligns the other phones to its frames', async () => {
    const [leader, left] = await createRig(world)
    await setSignal([leader], { fps: 30 })
    expect(findMember(leader, left)).toMatchObject({ syncMethod: 'software', phaseStatus: 'aligned' })
  })

  test('on a leader that sleeps during a take does not move the frames of its followers', async () => {
    const [leader, left] = await createRig(world)
    await setControls(world, leader, { depthOn: false })
    await setSignal([leader], { fps: 30 })
    await startRecording(world, leader)
    leader.sleep(515)
    await world.advanceTime(5000)
    await stopRecording(world, leader)
    const frames = readLastPackage(world, left).readFrames()
    const durationsNs = frames.slice(1).map((frame, index) => frame.rigTimeNs - frames[index].rigTimeNs)
    expect(Math.max(...durationsNs) - Math.min(...durationsNs)).toBeLessThan(500e3)
  })

  test('on the leader alone warns about a phone that cannot shorten its frames', async () => {
    const [leader] = await createRig(world)
    await setSignal([leader], { fps: 30 })
    expect(await getFindingMessages(leader)).toEqual([expect.stringContaining('Left is at its highest frame rate')])
  })

  test('on the leader alone asks nothing about a phone that can', async () => {
    const [leader] = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15 }] })
    await setSignal([leader], { fps: 30 })
    expect(await pressRecord(leader)).toBeNull()
  })

  test('on a follower alone gets a warning before the take', async () => {
    const [leader, left] = await createRig(world)
    await setSignal([left], { fps: 30 })
    expect(await getFindingMessages(leader)).toEqual([expect.stringContaining('Left follows genlock but the leader does not')])
  })

  test('is not started during a take', async () => {
    const phone = await createSoloPhone(world)
    await startRecording(world, phone)
    await setSignal([phone], { fps: 30 })
    expect(phone.getState().device.genlockStatus).toBe('ready')
  })

  test('is started after the take during which it was attached', async () => {
    const phone = await createSoloPhone(world)
    await startRecording(world, phone)
    await setSignal([phone], { fps: 30 })
    await stopRecording(world, phone)
    expect(phone.getState().device.genlockStatus).toBe('locked')
  })

  test('with a signal of another rate gives a message and a working camera', async () => {
    const phone = await createSoloPhone(world)
    await setSignal([phone], { fps: 25 })
    expect(getBannerMessages(phone)).toEqual([expect.stringContaining('The genlock signal on Front is not 30 fps')])
    await recordTake(world, phone)
    expect(readLastSession(world, phone).state).toBe('complete')
  })

  test('with a signal of another rate does not end a take that starts as following begins', async () => {
    const phone = await createSoloPhone(world)
    phone.setGenlockSignal({ fps: 25 })
    await world.waitUntil(() => phone.platform.genlock.getStatus() === 'calibrating')
    await recordTake(world, phone, 3000)
    expect(readLastSession(world, phone)).toMatchObject({ state: 'complete', stopReason: 'operator' })
  })

  test('with a signal of another rate leaves a working camera when a control changes at the same time', async () => {
    const phone = await createSoloPhone(world)
    phone.setGenlockSignal({ fps: 25 })
    await world.waitUntil(() => phone.platform.genlock.getStatus() === 'calibrating')
    await world.advanceTime(900)
    await setControls(world, phone, { parityLocked: true })
    await world.advanceTime(5000)
    expect(phone.getPreviewState()).not.toBeNull()
  })

  test('aligns a sensor that ignores requests', async () => {
    const [leader, left] = await createRig(world)
    left.setSensorResponsive(false)
    await world.waitUntil(() => findMember(leader, left).phaseStatus === 'unresponsive', { timeoutMs: 60000 })
    await setSignal([leader, left], { fps: 30 })
    expect(findMember(leader, left).phaseStatus).toBe('aligned')
  })

  test('locks once the frame rate matches a signal that did not', async () => {
    const phone = await createSoloPhone(world)
    await setSignal([phone], { fps: 24 })
    await setControls(world, phone, { fps: 24 })
    expect(phone.getState().device.genlockStatus).toBe('locked')
  })

  test('shows a lost signal as lost', async () => {
    const phone = await createSoloPhone(world)
    await setSignal([phone], { fps: 30 })
    await setSignal([phone], { fps: null })
    expect(phone.getState().device.genlockStatus).toBe('signalLost')
  })

  test('locks again when the signal returns', async () => {
    const phone = await createSoloPhone(world)
    await setSignal([phone], { fps: 30 })
    await setSignal([phone], { fps: null })
    await setSignal([phone], { fps: 30 })
    expect(phone.getState().device.genlockStatus).toBe('locked')
  })

  describe.each([['removed', null], ['without its signal', { fps: null }]])('%s during a take', (description, signal) => {
    let leader
    let left

    beforeEach(async () => {
      [leader, left] = await createRig(world)
      await setSignal([leader, left], { fps: 30 })
      await startRecording(world, leader)
      await setSignal([left], signal)
      await stopRecording(world, leader)
    })

    test('raises genlockLost', () => {
      expect(readLastSession(world, leader).warnings).toMatchObject([{ kind: 'genlockLost', deviceId: getDeviceId(left) }])
    })

    test('continues under software alignment with the same frames as the leader', () => {
      expect(getMethods(readLastSession(world, leader), left)).toEqual(['genlock', 'software'])
      expect(readLastPackage(world, left).readFrames()).toHaveLength(readLastPackage(world, leader).readFrames().length)
    })
  })
})
