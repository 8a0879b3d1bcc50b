// platform.recorder. A take is `preparing`, `recording`, `finishing`, then `ended` until the app releases it.

import { NS_PER_S } from '#core/common/units.js'
import { assertBoolean, assertInRange, assertState } from './assertions.js'
import { getClipFrameIndex } from './clip-loader.js'
import { SAMPLE_RATE_HZ, getLevelDb } from './microphone.js'
import { createTakeFiles } from './take-files.js'
import { createTakeWriter } from './take-writer.js'

const PREPARE_DELAY_MS = 60
const FINISH_DELAY_MS = 40
const FRAME_TIMEOUT_NS = NS_PER_S
const AUDIO_BUFFER_NS = 1024 / SAMPLE_RATE_HZ * NS_PER_S
const MAX_CLOCK_RATE = 2
const TIMING_FIELDS = ['hostAnchorNs', 'rigAnchorNs', 'rate', 'gridOriginNs', 'periodNs']

export function createRecorder ({ scheduler, hostClock, appProcess, captureSession, clip, fileSystem, random, recordsMedia }) {
  const takeEndEvent = appProcess.createEvent()
  let timing = null
  let take = null
  let meteredBufferIndex = null

  const scheduleFrameTimeout = (hostTimeNs, callback) => scheduler.scheduleAt(hostClock.toTrueTimeNs(hostTimeNs + FRAME_TIMEOUT_NS), callback)
  const isRecording = () => take?.state === 'preparing' || take?.state === 'recording'

  async function assertDirectory (directory) {
    assertState((await fileSystem.stat(directory))?.isDirectory, `directory does not exist: ${directory}`)
  }

  function setTiming (newTiming) {
    for (const name of TIMING_FIELDS) assertInRange(name, newTiming[name], Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER)
    assertInRange('rate', newTiming.rate, Number.MIN_VALUE, MAX_CLOCK_RATE)
    timing = { ...newTiming }
  }

  async function endTake (endReason) {
    if (take?.state !== 'recording') return
    take.state = 'finishing'
    scheduler.cancel(take.stopTimer)
    const summary = take.writer.finish()
    const writeError = await take.files.waitForWrites()
    await appProcess.waitMs(FINISH_DELAY_MS)
    take.state = 'ended'
    takeEndEvent.emit({ endReason: writeError ? 'writerError' : endReason, errorMessage: writeError?.message ?? null, ...summary })
  }

  async function prepareTake ({ directory, startHostTimeNs, matteOn }) {
    await assertDirectory(directory)
    assertState(await fileSystem.stat(`${directory}/video.mov`) === null, `directory already holds video.mov: ${directory}`)
    await appProcess.waitMs(PREPARE_DELAY_MS)
    assertState(captureSession.isRunning(), 'The camera stopped while recorder.startTake was preparing the writers')
    const configuration = captureSession.getConfiguration()
    take.files = createTakeFiles({ fileSystem, directory, recordsMedia, onError: () => endTake('writerError') })
    take.writer = createTakeWriter({ files: take.files, clip, configuration, matteOn, recordsMedia, startHostTimeNs, getTiming: () => timing, random })
    take.state = 'recording'
    if (take.stopHostTimeNs !== Infinity) scheduleStopTimeout()
  }

  async function startTake ({ directory, startHostTimeNs, bitsPerSecond, matteOn }) {
    assertInRange('startHostTimeNs', startHostTimeNs)
    assertInRange('bitsPerSecond', bitsPerSecond, 1)
    assertBoolean('matteOn', matteOn)
    assertState(take === null, 'recorder.startTake was called before the previous take was released')
    assertState(captureSession.isRunning(), 'recorder.startTake requires a running camera')
    assertState(timing !== null, 'recorder.startTake was called before recorder.setTiming')
    take = { state: 'preparing', startHostTimeNs, stopHostTimeNs: Infinity }
    try {
      await prepareTake({ directory, startHostTimeNs, matteOn })
    } catch (error) {
      take = null
      throw error
    }
  }

  function scheduleStopTimeout () {
    scheduler.cancel(take.stopTimer)
    take.stopTimer = scheduleFrameTimeout(take.stopHostTimeNs, () => endTake('stopped'))
  }

  function stopTake (stopHostTimeNs) {
    assertInRange('stopHostTimeNs', stopHostTimeNs)
    if (!isRecording() || stopHostTimeNs >= take.stopHostTimeNs) return
    take.stopHostTimeNs = stopHostTimeNs
    if (take.state === 'recording') scheduleStopTimeout()
  }

  function releaseTake () {
    if (take?.state === 'ended') take = null
  }

  const waitForFrame = (hostTimeNs) => new Promise((resolve, reject) => {
    const timer = scheduleFrameTimeout(Math.max(hostTimeNs, hostClock.getHostTimeNs()), () => {
      unsubscribe()
      reject(new Error(`No frame arrived within 1 s of hostTimeNs ${hostTimeNs}`))
    })
    const unsubscribe = captureSession.onFrame((frame) => {
      if (frame.hostTimeNs < hostTimeNs) return
      unsubscribe()
      scheduler.cancel(timer)
      resolve(frame)
    })
  })

  async function captureSyncFrame ({ directory, hostTimeNs }) {
    assertInRange('hostTimeNs', hostTimeNs)
    assertState(captureSession.getConfiguration() !== null, 'recorder.captureSyncFrame requires a configured camera')
    const frame = await waitForFrame(hostTimeNs)
    await assertDirectory(directory)
    const clipFrameIndex = getClipFrameIndex(clip, frame.trueTimeNs)
    await fileSystem.writeBytes(`${directory}/sync.jpg`, 0, clip.syncFrames[clipFrameIndex])
    if (frame.hasDepth) await fileSystem.writeBytes(`${directory}/depth.exr`, 0, clip.depthFrames[clipFrameIndex])
    return { hostTimeNs: frame.hostTimeNs, hasDepth: frame.hasDepth }
  }

  // Null unless an audio buffer has arrived since the last call.
  function getAudioLevelDb () {
    const previousBufferIndex = meteredBufferIndex
    meteredBufferIndex = Math.floor(scheduler.getTimeNs() / AUDIO_BUFFER_NS)
    return captureSession.isRunning() && meteredBufferIndex !== previousBufferIndex ? getLevelDb(scheduler.getTimeNs()) : null
  }

  captureSession.onStop(endTake)
  captureSession.onFrame((frame) => {
    if (take?.state !== 'recording') return
    if (frame.hostTimeNs >= take.stopHostTimeNs) endTake('stopped')
    else if (frame.hostTimeNs >= take.startHostTimeNs) take.writer.addFrame(frame)
  })

  return {
    recorder: {
      ...appProcess.guardAsyncMethods({ startTake, captureSyncFrame }),
      setTiming,
      stopTake,
      releaseTake,
      onTakeEnd: takeEndEvent.subscribe,
      getProgress: () => take?.state === 'recording' ? take.writer.getProgress() : null,
      getAudioLevelDb
    },
    isRecording,
    failWriter () {
      if (take?.state === 'recording') take.files.fail(new Error('The video encoder failed.'))
    }
  }
}
