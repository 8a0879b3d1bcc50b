import { meterAgain } from '#core/camera/camera-actions.js'
import { DEFAULT_SCENE_EV } from '#dev/simulator/camera-controls.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import {
  admitPhone, createRig, createSoloPhone, findMember, getBannerMessages, getDeviceId, getTrackKinds, pressRecord, readLastPackage, readLastSession, recordTake, setControls, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

const DARK_SCENE_EV = DEFAULT_SCENE_EV - 2

let world
beforeEach(() => { world = createTestWorld() })

const getApplied = (phone) => phone.getState().camera.applied
const getExposureProduct = (phone) => getApplied(phone).iso * getApplied(phone).shutterS
const getParityValues = (phone) => ['iso', 'wbK', 'tint'].map((name) => getApplied(phone)[name]).concat(Math.round(1 / getApplied(phone).shutterS))

async function darkenScene (...phones) {
  for (const phone of phones) phone.setSceneEv(DARK_SCENE_EV)
  await world.advanceTime(4000)
}

describe('in Solo', () => {
  test('manual values are applied and recorded', async () => {
    const phone = await createSoloPhone(world)
    await setControls(world, phone, { iso: 400, shutterS: 1 / 250, wbK: 4300, tint: 12, focus: 0.62 })
    await recordTake(world, phone)
    expect(readLastSession(world, phone)).toMatchObject({ settings: { iso: 400, shutterS: expect.closeTo(1 / 250, 4), wbK: 4300, tint: 12, focus: 0.62 }, warnings: [] })
  })

  test('a value outside the range is clamped, shown and recorded with a warning', async () => {
    const phone = await createSoloPhone(world, { model: PHONE_MODELS.iphone15 })
    await setControls(world, phone, { iso: 6400 })
    expect(getApplied(phone).iso).toBe(2000)
    await recordTake(world, phone)
    expect(readLastSession(world, phone)).toMatchObject({
      settings: { iso: 2000 },
      warnings: [{ kind: 'controlRejected', message: 'ISO on Front is 2000: it can’t reach 6400.' }]
    })
  })

  test('the warning goes when the value is in range again', async () => {
    const phone = await createSoloPhone(world, { model: PHONE_MODELS.iphone15 })
    await setControls(world, phone, { iso: 6400 })
    await setControls(world, phone, { iso: 400 })
    expect(getBannerMessages(phone)).toEqual([])
  })

  test('the shutter is clamped to the frame duration', async () => {
    const phone = await createSoloPhone(world, { model: PHONE_MODELS.iphone15 })
    await setControls(world, phone, { fps: 60, shutterS: 1 / 30 })
    expect(getBannerMessages(phone)).toEqual(['Shutter on Front is 1/60: it can’t reach 1/30.'])
  })

  test.each([['both values', {}], ['ISO under a manual shutter', { shutterS: 1 / 250 }], ['the shutter under a manual ISO', { iso: 800 }]])(
    'Auto keeps adjusting %s', async (description, controls) => {
      const phone = await createSoloPhone(world)
      await setControls(world, phone, controls)
      const exposureProduct = getExposureProduct(phone)
      await darkenScene(phone)
      expect(getExposureProduct(phone)).toBeGreaterThan(1.5 * exposureProduct)
    })

  test('the frame rate wins over depth, and the user is told before the take', async () => {
    const phone = await createSoloPhone(world)
    await setControls(world, phone, { fps: 60 })
    expect((await pressRecord(phone)).findings).toMatchObject([{ message: expect.stringContaining('Front can’t record depth at 60 fps') }])
    await recordTake(world, phone)
    expect(readLastSession(world, phone).settings).toMatchObject({ fps: 60, depthOn: false })
  })

  test('a finding about the setup is not asked twice', async () => {
    const phone = await createSoloPhone(world)
    await setControls(world, phone, { fps: 60 })
    await recordTake(world, phone)
    expect(await pressRecord(phone)).toBeNull()
  })

  test('the format cannot change during a take', async () => {
    const phone = await createSoloPhone(world)
    await startRecording(world, phone)
    await setControls(world, phone, { fps: 60, logProfile: true })
    expect(getApplied(phone)).toMatchObject({ fps: 30, logProfile: false })
  })

  test('the matte track counts exactly the frames that are flagged', async () => {
    const phone = await createSoloPhone(world)
    await setControls(world, phone, { fps: 60, matteOn: true })
    await recordTake(world, phone, 3000)
    const { session, readFrames } = readLastPackage(world, phone)
    expect(getTrackKinds(session)).toContain('matte')
    expect(session.tracks.find(({ kind }) => kind === 'matte').frameCount).toBe(readFrames().filter(({ hasMatte }) => hasMatte).length)
  })
})

describe('in a rig', () => {
  test('a control reaches every phone, and the leader sees what each applied', async () => {
    const [leader, left, right] = await createRig(world, { followers: [{}, { model: PHONE_MODELS.iphone15 }] })
    await setControls(world, leader, { iso: 3200 })
    expect([left, right].map((phone) => findMember(leader, phone).applied.iso)).toEqual([3200, 2000])
  })

  test('Auto holds its metered exposure', async () => {
    const phones = await createRig(world)
    const exposureProducts = phones.map(getExposureProduct)
    await darkenScene(...phones)
    expect(phones.map(getExposureProduct)).toEqual(exposureProducts)
  })

  test('Auto meters again on request', async () => {
    const [leader, left] = await createRig(world)
    const exposureProduct = getExposureProduct(left)
    await darkenScene(leader, left)
    await leader.dispatch(meterAgain())
    await world.advanceTime(3000)
    expect(getExposureProduct(left)).toBeGreaterThan(1.5 * exposureProduct)
  })

  test('Auto meters again when the bias changes', async () => {
    const [leader, left] = await createRig(world)
    const exposureProduct = getExposureProduct(left)
    await setControls(world, leader, { evBias: 1 })
    expect(getExposureProduct(left) / exposureProduct).toBeCloseTo(2, 0)
  })

  test('a bias that changed during a take is metered after it', async () => {
    const [leader, left] = await createRig(world)
    const exposureProduct = getExposureProduct(left)
    await startRecording(world, leader)
    await setControls(world, leader, { evBias: 1 })
    await stopRecording(world, leader)
    await world.advanceTime(2000)
    expect(getExposureProduct(left) / exposureProduct).toBeCloseTo(2, 0)
  })

  test('a metering that was interrupted is repeated', async () => {
    const [leader] = await createRig(world)
    const exposureProduct = getExposureProduct(leader)
    await leader.dispatch(meterAgain())
    await world.advanceTime(100)
    leader.interruptCamera('call')
    await world.advanceTime(5000)
    await darkenScene(leader)
    leader.resumeCamera()
    await world.advanceTime(3000)
    expect(getExposureProduct(leader)).toBeGreaterThan(1.5 * exposureProduct)
  })

  test('nothing is metered during a take', async () => {
    const [leader, left] = await createRig(world)
    await startRecording(world, leader)
    const exposureProduct = getExposureProduct(left)
    await darkenScene(leader, left)
    await leader.dispatch(meterAgain())
    await setControls(world, leader, { evBias: 1 })
    expect(getExposureProduct(left)).toBeCloseTo(exposureProduct, 1)
  })

  test("parity lock gives every phone the leader's metered values", async () => {
    const [leader, left] = await createRig(world)
    await darkenScene(left)
    await setControls(world, leader, { parityLocked: true })
    expect(getParityValues(left)).toEqual(getParityValues(leader))
  })

  test('parity lock reaches a phone that joins later', async () => {
    const [leader] = await createRig(world, { followers: [] })
    await setControls(world, leader, { parityLocked: true })
    const latePhone = await world.addPhone()
    await admitPhone(world, leader, latePhone)
    await world.advanceTime(3000)
    expect(getParityValues(latePhone)).toEqual(getParityValues(leader))
  })

  test("a phone that clamps under parity lock is recorded with its actual value in the leader's package", async () => {
    const [leader, left] = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15 }] })
    await setControls(world, leader, { parityLocked: true, iso: 32 })
    await recordTake(world, leader)
    const session = readLastSession(world, leader)
    expect(session.devices.map(({ settings }) => settings.iso)).toEqual([32, 64])
    expect(session.warnings).toMatchObject([{ kind: 'controlRejected', deviceId: getDeviceId(left) }])
  })

  test('the operator sees which phones lack log before the take', async () => {
    const [leader] = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15Pro }, { model: PHONE_MODELS.iphone15 }] })
    await setControls(world, leader, { logProfile: true })
    expect((await pressRecord(leader)).findings).toMatchObject([{ message: 'Right has no log profile and records standard colour.' }])
  })

  test('each phone of a mixed rig records the profile that it applied', async () => {
    const phones = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15 }] })
    await setControls(world, phones[0], { logProfile: true })
    await recordTake(world, phones[0])
    expect(phones.map((phone) => readLastSession(world, phone).settings.logProfile)).toEqual([true, false])
  })
})
