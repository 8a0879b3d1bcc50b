import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { createTestWorld } from '#test/support/test-world.js'

const CONFIGURATION = { width: 480, height: 360, fps: 30, depthOn: true, logProfile: false }
const PERIOD_NS = 1e9 / 30

async function startCamera ({ world = createTestWorld(), model } = {}) {
  const phone = await world.createPhone({ model })
  const platform = phone.launch()
  await world.runUntilSettled(platform.camera.configure(CONFIGURATION))
  return { world, phone, ...platform }
}

async function startRecording () {
  const context = await startCamera()
  const { world, phone, clock, recorder } = context
  const takeEnds = []
  const startHostTimeNs = clock.getHostTimeNs() + 300e6
  const takeOptions = { directory: phone.documentsDirectory, startHostTimeNs, bitsPerSecond: 1e7, matteOn: false }
  recorder.onTakeEnd((takeEnd) => takeEnds.push(takeEnd))
  recorder.setTiming({ hostAnchorNs: startHostTimeNs, rigAnchorNs: 0, rate: 1, gridOriginNs: PERIOD_NS / 2, periodNs: PERIOD_NS })
  await world.runUntilSettled(recorder.startTake(takeOptions))
  await world.advanceTime(800)

  async function waitForTakeEnd () {
    await world.waitUntil(() => takeEnds.length > 0)
    return takeEnds[0]
  }

  return { ...context, takeOptions, waitForTakeEnd }
}

describe('camera', () => {
  test('an ISO outside the range is rejected', async () => {
    const { camera } = await startCamera({ model: PHONE_MODELS.iphone15 })
    await expect(camera.setExposure({ iso: 3200, shutterS: 0.01 })).rejects.toThrow('iso must be')
  })

  test('the frame rate wins over depth', async () => {
    const { world, camera } = await startCamera()
    expect(await world.runUntilSettled(camera.configure({ ...CONFIGURATION, fps: 60 }))).toMatchObject({ fps: 60, depthOn: false })
  })

  test('auto exposure doubles the ISO for one stop less light, after a settling time', async () => {
    const { world, phone, camera } = await startCamera()
    await world.advanceTime(1000)
    const { iso } = camera.getValues()
    phone.setSceneEv(phone.getConditions().sceneEv - 1)
    await world.advanceTime(100)
    expect(camera.getValues().isAdjusting).toBe(true)
    await world.advanceTime(1000)
    expect(camera.getValues()).toMatchObject({ iso: expect.closeTo(2 * iso), isAdjusting: false })
  })

  test('configure is rejected during a take', async () => {
    const { camera } = await startRecording()
    await expect(camera.configure(CONFIGURATION)).rejects.toThrow('during a take')
  })
})

describe('recorder', () => {
  test('a take holds the frames between its start and stop times, and counts those that were dropped', async () => {
    const { phone, recorder, takeOptions, waitForTakeEnd } = await startRecording()
    phone.dropFrames(3)
    phone.dropDepthFrames(2)
    recorder.stopTake(takeOptions.startHostTimeNs + 30 * PERIOD_NS)
    expect(await waitForTakeEnd())
      .toMatchObject({ endReason: 'stopped', frameCount: 27, droppedFrameCount: 3, depthFrameCount: 25, firstRigFrameIndex: 0, lastRigFrameIndex: 29 })
  })

  test('an interruption ends the take with its reason', async () => {
    const { phone, waitForTakeEnd } = await startRecording()
    phone.interruptCamera('call')
    expect(await waitForTakeEnd()).toMatchObject({ endReason: 'call' })
  })

  test('a take ends with a writer error when it has used the free space', async () => {
    const { phone, waitForTakeEnd } = await startRecording()
    phone.setFreeBytes(200000)
    expect(await waitForTakeEnd()).toMatchObject({ endReason: 'writerError', errorMessage: expect.stringContaining('ENOSPC') })
  })

  test('a new take is rejected until the previous one is released', async () => {
    const { phone, recorder, takeOptions, waitForTakeEnd } = await startRecording()
    phone.failWriter()
    await waitForTakeEnd()
    await expect(recorder.startTake(takeOptions)).rejects.toThrow('released')
  })
})

describe('genlock', () => {
  test('phones on one signal expose together', async () => {
    const world = createTestWorld()
    const lastStartsNs = []
    for (const index of [0, 1]) {
      const { phone, genlock } = await startCamera({ world })
      phone.onTrueExposureStart(({ trueTimeNs }) => { lastStartsNs[index] = trueTimeNs })
      phone.setGenlockSignal({ fps: 30 })
      await genlock.follow(30)
    }
    await world.advanceTime(2000)
    expect(lastStartsNs).toEqual([expect.any(Number), lastStartsNs[0]])
  })

  test('a signal of another rate stops the camera', async () => {
    const { world, phone, camera, genlock } = await startCamera()
    phone.setGenlockSignal({ fps: 25 })
    await genlock.follow(30)
    await world.waitUntil(() => genlock.getStatus() === 'signalMismatch')
    expect(camera.getValues()).toBeNull()
  })
})

describe('faults', () => {
  test('after a force quit nothing is written and no call settles', async () => {
    const { world, phone, fileSystem } = await startRecording()
    phone.forceQuit()
    const writeCount = phone.getWriteCount()
    await expect(world.runUntilSettled(fileSystem.appendText('/file', 'text'), { timeoutMs: 1000 })).rejects.toThrow('still pending')
    expect(phone.getWriteCount()).toBe(writeCount)
  })

  test('the host clock pauses during sleep', async () => {
    const { world, phone, clock } = await startCamera()
    const hostTimeNs = clock.getHostTimeNs()
    phone.sleep(5000)
    await world.advanceTime(5000)
    expect([clock.getHostTimeNs(), clock.getSleepTimeNs()]).toEqual([hostTimeNs, 5e9])
  })

  test('failWritesFrom fails that write and the later ones', async () => {
    const { phone, fileSystem } = await startCamera()
    phone.failWritesFrom(2)
    const results = await Promise.allSettled([1, 2, 3].map(() => fileSystem.appendText(`${phone.documentsDirectory}/file`, 'text')))
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected'])
  })
})
