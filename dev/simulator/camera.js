// platform.camera

import { clamp } from '#core/common/math.js'
import { NS_PER_MS, NS_PER_S } from '#core/common/units.js'
import { assertBoolean, assertInRange, assertState } from './assertions.js'
import { MIN_SHUTTER_S } from './camera-controls.js'

const CONFIGURE_DELAY_MS = 150
const CONTROL_DELAY_MS = 30
const CONTROL_TIMEOUT_MS = 1000
const SHUTTER_LAG_MS = 60
const PHOTO_PROCESSING_MS = 120
const BATCH_INTERVAL_NS = 100 * NS_PER_MS
const MAX_FRAME_DURATION_NS = NS_PER_S
const FIXED_RANGES = { minShutterS: MIN_SHUTTER_S, maxShutterS: 1, minEvBias: -8, maxEvBias: 8 }

// As on a phone, the request is a preference: the frame rate counts first, then depth, then log.
function selectConfiguration ({ model, clip, request: { fps, depthOn, logProfile } }) {
  const getScore = (format) => 4 * (format.maxFps >= fps) + 2 * (format.supportsDepth === depthOn) + (format.supportsLog || !logProfile)
  const format = model.formats.reduce((best, candidate) => getScore(candidate) > getScore(best) ? candidate : best)
  const hasDepth = depthOn && format.supportsDepth
  const isLog = logProfile && format.supportsLog
  return {
    width: clip.camera.width,
    height: clip.camera.height,
    fps: Math.min(fps, format.maxFps),
    depthOn: hasDepth,
    logProfile: isLog,
    depthWidth: hasDepth ? clip.camera.depthWidth : null,
    depthHeight: hasDepth ? clip.camera.depthHeight : null,
    minFrameDurationNs: NS_PER_S / format.sensorMaxFps,
    minIso: model.minIso,
    maxIso: model.maxIso,
    ...FIXED_RANGES,
    supportsDetailShot: !isLog
  }
}

export function createCamera ({ appProcess, captureSession, controls, model, clip, fileSystem, conditions, isRecording, endGenlock }) {
  const exposureStartsEvent = appProcess.createEvent()
  let batch = []
  let batchEndNs = 0

  captureSession.onFrame(({ hostTimeNs }) => {
    batch.push(hostTimeNs)
    if (hostTimeNs < batchEndNs) return
    batchEndNs = (Math.floor(hostTimeNs / BATCH_INTERVAL_NS) + 1) * BATCH_INTERVAL_NS
    exposureStartsEvent.emit(batch)
    batch = []
  })
  captureSession.onStop(() => { batch = [] })

  function requireConfiguration (methodName) {
    const configuration = captureSession.getConfiguration()
    assertState(configuration !== null, `camera.${methodName} requires a configured camera`)
    return configuration
  }

  // A frame confirms each control, and an interrupted camera delivers none.
  const waitForControl = () => appProcess.waitMs(captureSession.isRunning() ? CONTROL_DELAY_MS : CONTROL_TIMEOUT_MS)

  async function getCapabilities () {
    const { width, height } = clip.camera
    const formats = model.formats.map(({ maxFps, supportsDepth, supportsLog }) => ({ width, height, maxFps, supportsDepth, supportsLog }))
    return { formats, supportsGenlock: model.supportsGenlock }
  }

  function stopSession () {
    endGenlock()
    captureSession.detach()
  }

  async function configure (request) {
    for (const name of ['width', 'height', 'fps']) assertInRange(name, request[name], 1)
    for (const name of ['depthOn', 'logProfile']) assertBoolean(name, request[name])
    for (const name of ['camera', 'microphone']) assertState(conditions.permissions[name] === 'granted', `camera.configure requires the ${name} permission`)
    assertState(!isRecording(), 'camera.configure was called during a take')
    stopSession()
    await appProcess.waitMs(CONFIGURE_DELAY_MS)
    const configuration = selectConfiguration({ model, clip, request })
    captureSession.start(configuration)
    return { ...configuration }
  }

  // Waits as long as `configure`, so that the two take effect in the order in which they were called.
  async function stop () {
    stopSession()
    await appProcess.waitMs(CONFIGURE_DELAY_MS)
    stopSession()
  }

  async function setExposure (exposure) {
    const { minIso, maxIso, minShutterS, maxShutterS } = requireConfiguration('setExposure')
    if (exposure !== null) {
      assertInRange('iso', exposure.iso, minIso, maxIso)
      assertInRange('shutterS', exposure.shutterS, minShutterS, maxShutterS)
    }
    await waitForControl()
    controls.setExposure(exposure)
    captureSession.sensor.setCustomShutter(exposure && exposure.shutterS * NS_PER_S)
  }

  async function setExposureBias (evBias) {
    const { minEvBias, maxEvBias } = requireConfiguration('setExposureBias')
    assertInRange('evBias', evBias, minEvBias, maxEvBias)
    await waitForControl()
    controls.setExposureBias(evBias)
  }

  async function setWhiteBalance (whiteBalance) {
    requireConfiguration('setWhiteBalance')
    if (whiteBalance !== null) {
      assertInRange('wbK', whiteBalance.wbK, 1)
      assertInRange('tint', whiteBalance.tint)
    }
    await waitForControl()
    controls.setWhiteBalance(whiteBalance)
  }

  async function setFocus (lensPosition) {
    requireConfiguration('setFocus')
    if (lensPosition !== null) assertInRange('lensPosition', lensPosition, 0, 1)
    await waitForControl()
    controls.setFocus(lensPosition)
  }

  function setFrameDuration (durationNs) {
    assertInRange('durationNs', durationNs)
    const configuration = captureSession.getConfiguration()
    if (configuration) captureSession.sensor.requestFrameDuration(clamp(durationNs, configuration.minFrameDurationNs, MAX_FRAME_DURATION_NS))
  }

  async function captureDetailShot (path) {
    assertState(requireConfiguration('captureDetailShot').supportsDetailShot, 'camera.captureDetailShot requires supportsDetailShot')
    await appProcess.waitMs(SHUTTER_LAG_MS)
    assertState(captureSession.isRunning(), 'camera.captureDetailShot requires a running camera')
    const hostTimeNs = appProcess.clock.getHostTimeNs()
    await appProcess.waitMs(PHOTO_PROCESSING_MS)
    await fileSystem.writeBytes(path, 0, clip.detailShot)
    return { hostTimeNs }
  }

  return {
    ...appProcess.guardAsyncMethods({ getCapabilities, configure, stop, setExposure, setExposureBias, setWhiteBalance, setFocus, captureDetailShot }),
    getValues: () => captureSession.getConfiguration() && controls.getValues(),
    setFrameDuration,
    onExposureStarts: exposureStartsEvent.subscribe,
    onInterruption: captureSession.onInterruption
  }
}
