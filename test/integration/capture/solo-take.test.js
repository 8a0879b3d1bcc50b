import { leaveCaptureMode, startSolo, startTake, stopTake } from '#core/capture/capture-actions.js'
import { delay } from '#core/common/waiting.js'
import { recoverSession, verifySession } from '#core/sessions/sessions-actions.js'
import { updateSettings } from '#core/settings/settings-actions.js'
import {
  createSoloPhone, findDefects, findSyncEntry, getBannerMessages, getTrackKinds, pressRecord, readLastPackage, readLastSession, readPackages, recordTake, startRecording, stopRecording
} from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

let world
let phone

beforeEach(async () => {
  world = createTestWorld()
  phone = await createSoloPhone(world)
})

describe('a Solo take', () => {
  test('gives a complete package that passes verification', async () => {
    await recordTake(world, phone, 2000)
    const savedPackage = readLastPackage(world, phone)
    expect(savedPackage.session).toMatchObject({ name: 'Take 1', state: 'complete', stopReason: 'operator', rigId: null, warnings: [] })
    expect(getTrackKinds(savedPackage.session)).toEqual(['video', 'depth', 'audio'])
    expect(await findDefects(phone, savedPackage)).toEqual([])
  })

  test('numbers its frames from zero without a gap, although the sensor is not steered', async () => {
    await recordTake(world, phone, 20000)
    const frames = readLastPackage(world, phone).readFrames()
    expect(frames.map(({ rigFrameIndex }) => rigFrameIndex)).toEqual(frames.map(({ index }) => index))
  })

  test('counts dropped frames in the readout and the sync report', async () => {
    await startRecording(world, phone)
    phone.dropFrames(3)
    await world.advanceTime(1000)
    expect(phone.getState().capture.take.droppedFrameCount).toBe(3)
    await stopRecording(world, phone)
    expect(findSyncEntry(readLastSession(world, phone), phone).droppedFrameCount).toBe(3)
  })

  test('continues the take numbers after a relaunch', async () => {
    await recordTake(world, phone)
    await phone.relaunch()
    await phone.dispatch(startSolo())
    await recordTake(world, phone)
    expect(readPackages(world, phone).map(({ session }) => session.name)).toEqual(['Take 1', 'Take 2'])
  })

  test('uses the default frame rate', async () => {
    await phone.dispatch(leaveCaptureMode())
    await phone.dispatch(updateSettings({ defaultFps: 24 }))
    await phone.dispatch(startSolo())
    await recordTake(world, phone)
    expect(readLastSession(world, phone).settings.fps).toBe(24)
  })

  test('keeps at least one frame when Stop follows Record at once', async () => {
    await pressRecord(phone)
    await stopRecording(world, phone)
    expect(readLastPackage(world, phone).readFrames()).toHaveLength(1)
  })

  test('starts once when Record is pressed twice', async () => {
    phone.store.dispatch(startTake())
    await recordTake(world, phone)
    expect(readPackages(world, phone)).toHaveLength(1)
  })

  test('does not start when Stop is pressed while the camera is being prepared', async () => {
    phone.store.dispatch(startTake())
    phone.store.dispatch(stopTake())
    await world.advanceTime(2000)
    expect(readPackages(world, phone)).toEqual([])
  })

  test('is saved when the user leaves the viewfinder', async () => {
    await startRecording(world, phone)
    await phone.dispatch(leaveCaptureMode())
    expect(readLastSession(world, phone)).toMatchObject({ state: 'complete', stopReason: 'operator' })
  })

  test('keeps the screen on until the user leaves', async () => {
    expect(phone.getConditions().isKeptAwake).toBe(true)
    await phone.dispatch(leaveCaptureMode())
    expect(phone.getConditions().isKeptAwake).toBe(false)
  })
})

test('the screen stays on during work on a package, and not after it', async () => {
  await recordTake(world, phone)
  await phone.dispatch(leaveCaptureMode())
  const verification = phone.store.dispatch(verifySession(readLastPackage(world, phone).directoryName))
  expect(phone.getConditions().isKeptAwake).toBe(true)
  await world.runUntilSettled(verification)
  expect(phone.getConditions().isKeptAwake).toBe(false)
})

describe.each([
  ['call', () => phone.interruptCamera('call'), 'a call interrupted the camera'],
  ['background', () => phone.setAppState('background'), 'Phaseline went to the background'],
  ['cameraError', () => phone.interruptCamera('error'), 'the camera reported an error'],
  ['thermal', () => phone.setThermal('critical'), 'the phone was too hot'],
  ['storage', () => phone.setFreeBytes(90e6), 'storage was nearly full'],
  ['writerError', () => phone.failWriter(), 'the video could not be written']
])('a take that ends with the stop reason %s', (stopReason, injectFault, cause) => {
  beforeEach(async () => {
    await startRecording(world, phone, 2000)
    injectFault()
    await world.advanceTime(3000)
  })

  test('has a complete package', async () => {
    const savedPackage = readLastPackage(world, phone)
    expect(savedPackage.session).toMatchObject({ state: 'complete', stopReason })
    expect(await findDefects(phone, savedPackage)).toEqual([])
  })

  test('tells the user why', () => {
    expect(phone.getState().capture.take.status).toBe('idle')
    expect(getBannerMessages(phone)).toContain(`Front stopped recording because ${cause}.`)
  })
})

describe('after a fault', () => {
  test('the camera restarts by itself following an error', async () => {
    phone.interruptCamera('error')
    await world.advanceTime(4000)
    expect(phone.getState().camera.status).toBe('running')
  })

  test('the camera restarts following an error that arrives before its configuration has resolved', async () => {
    phone = await world.addPhone({ platformOverrides: ({ camera, clock }) => ({ camera: { ...camera, configure: (request) => camera.configure(request).finally(() => delay(clock, 200)) } }) })
    await phone.dispatch(startSolo())
    await world.waitUntil(() => phone.getPreviewState() !== null)
    phone.interruptCamera('error')
    await world.advanceTime(5000)
    expect(phone.getPreviewState()).not.toBeNull()
  })

  test.each(['call', 'background'])('a %s interruption that the system never ends is cleared when the app becomes active', async (reason) => {
    let emitInterruption
    const onInterruption = (listener) => {
      emitInterruption = listener
      return () => {}
    }
    phone = await createSoloPhone(world, { platformOverrides: ({ camera }) => ({ camera: { ...camera, onInterruption } }) })
    phone.setAppState('inactive')
    emitInterruption({ isInterrupted: true, reason })
    phone.setAppState('active')
    await world.advanceTime(3000)
    expect(phone.getState().camera.status).toBe('running')
  })

  test('a take whose last writes failed is recoverable without a relaunch', async () => {
    await startRecording(world, phone, 2000)
    phone.failWritesFrom(1)
    await world.advanceTime(2000)
    phone.failWritesFrom(null)
    await phone.dispatch(recoverSession(readLastPackage(world, phone).directoryName))
    expect(readLastSession(world, phone).state).toBe('recovered')
  })

  test('a start that cannot create its package says so and returns to idle', async () => {
    phone.failWritesFrom(1)
    await startRecording(world, phone)
    expect(phone.getState().capture.take.status).toBe('idle')
    expect(getBannerMessages(phone)[0]).toMatch(/^Front could not start recording\./)
  })
})

describe('the pre-take check in Solo', () => {
  test.each([
    ['critical heat', () => phone.setThermal('critical'), true, 'Front is too hot to record. Let it cool down.'],
    ['serious heat', () => phone.setThermal('serious'), false, 'Front is hot and may stop early.'],
    ['storage under 5 minutes', () => phone.setFreeBytes(150e6), false, 'Front has 150 MB of storage left, less than 5 minutes of recording.'],
    ['storage under the reserve', () => phone.setFreeBytes(1.5e9), false, 'Front has 1.5 GB of storage left, below its 2 GB reserve.'],
    ['full storage', () => phone.setFreeBytes(50e6), true, 'Front has 50 MB of storage left, too little to record. Delete or export some takes.'],
    ['a low battery', () => phone.setBatteryPct(19), false, 'Front has 19% battery. Plug it in.'],
    ['an interrupted camera', () => phone.interruptCamera('otherApp'), true, 'The camera on Front is not running.']
  ])('reports %s before any package exists', async (description, injectFault, isBlocked, message) => {
    injectFault()
    await world.advanceTime(100)
    expect(await pressRecord(phone)).toMatchObject({ isBlocked, findings: [{ message }] })
    expect(readPackages(world, phone)).toEqual([])
  })

  test('cannot be overridden when it blocks', async () => {
    phone.setThermal('critical')
    await startRecording(world, phone)
    expect(readPackages(world, phone)).toEqual([])
  })

  test('stores an accepted warning in the package', async () => {
    phone.setThermal('serious')
    await recordTake(world, phone)
    expect(readLastSession(world, phone).warnings).toMatchObject([{ kind: 'thermal' }])
  })

  test('asks about heat again before the next take', async () => {
    phone.setThermal('serious')
    await recordTake(world, phone)
    expect(await pressRecord(phone)).not.toBeNull()
  })
})
