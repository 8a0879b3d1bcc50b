// platform.camera. VisionCamera owns the session, the preview and the detail shot; the native module supplies the
// video and depth outputs. Each configuration starts from a stopped session with new outputs.

import { createEmitter } from '#core/common/emitter.js'
import { createTaskQueue } from '#core/common/task-queue.js'
import { createCameraControls } from '#platform/camera-controls.js'
import { getConstraints, selectDevice, toPlatformFormat } from '#platform/camera-formats.js'

// Only `speed` keeps manual exposure in a photo.
const PHOTO_OPTIONS = { targetResolution: { width: 4032, height: 3024 }, containerFormat: 'jpeg', quality: 0.95, qualityPrioritization: 'speed' }
const PHOTO_SETTINGS = { flashMode: 'off', enableShutterSound: false, enableRedEyeReduction: false, enableDistortionCorrection: false }
const ORIENTATIONS_BY_ROTATION_DEGREES = { 0: 'left', 90: 'up', 180: 'right', 270: 'down' }

// VisionCamera converts a shutter to whole microseconds after its range check. A result outside the range ends the app.
const SHUTTER_MARGIN_S = 1e-6

const toConfiguration = (selected) => ({
  ...selected,
  depthWidth: selected.depthWidth ?? null,
  depthHeight: selected.depthHeight ?? null,
  minShutterS: selected.minShutterS + SHUTTER_MARGIN_S,
  maxShutterS: selected.maxShutterS - SHUTTER_MARGIN_S
})

export function createCamera ({ cameraFactory, captureModule, previewOutput }) {
  const exposureStarts = createEmitter()
  const interruptions = createEmitter()
  const enqueueTask = createTaskQueue()
  let session = null
  let runningCamera = null

  captureModule.setExposureStartsListener(exposureStarts.emit)
  captureModule.setInterruptionListener((reason) => interruptions.emit({ isInterrupted: reason !== undefined, reason: reason ?? null }))

  function requireRunningCamera () {
    if (runningCamera === null) throw new Error('The camera is not running.')
    return runningCamera
  }

  async function getCapabilities () {
    const nativeFormats = await captureModule.getCameraFormats()
    return { formats: nativeFormats.map(toPlatformFormat), supportsGenlock: captureModule.getGenlockStatus() !== 'unsupported' }
  }

  async function stopSession () {
    runningCamera = null
    await session?.stop()
    await captureModule.detachCamera()
  }

  async function startSession (request) {
    const { deviceId, deviceFormats, hasDepth } = selectDevice(await captureModule.getCameraFormats(), request.depthOn)
    const deviceFactory = await cameraFactory.createDeviceFactory()
    const videoOutput = captureModule.createVideoOutput(request.width, request.height)
    const depthOutput = hasDepth ? captureModule.createDepthOutput() : null
    const photoOutput = cameraFactory.createPhotoOutput(PHOTO_OPTIONS)
    const outputs = [previewOutput, videoOutput, depthOutput, photoOutput].filter((output) => output !== null)

    session ??= await cameraFactory.createCameraSession(false)
    const [controller] = await session.configure([{
      input: deviceFactory.getCameraForId(deviceId),
      outputs: outputs.map((output) => ({ output, mirrorMode: 'off' })),
      constraints: getConstraints({ request, deviceFormats, videoOutput, photoOutput })
    }])
    await captureModule.attachCamera(controller, previewOutput)
    await session.start()
    runningCamera = { controller, photoOutput }
  }

  async function configure (request) {
    await stopSession()
    await startSession(request)
    return toConfiguration(captureModule.getCameraConfiguration())
  }

  async function captureDetailShot (path) {
    const { photoOutput } = requireRunningCamera()
    // Read now, not at configuration: capturing without an active photo connection ends the app.
    if (!captureModule.getCameraConfiguration().supportsDetailShot) throw new Error('supportsDetailShot is false for this configuration.')
    photoOutput.outputOrientation = ORIENTATIONS_BY_ROTATION_DEGREES[captureModule.getRotationDegrees()]
    const photo = await photoOutput.capturePhoto(PHOTO_SETTINGS, {})
    try {
      const hostTimeNs = captureModule.convertToHostTimeNs(photo.timestamp)
      await photo.saveToFileAsync(path)
      return { hostTimeNs }
    } finally {
      photo.dispose()
    }
  }

  return {
    ...createCameraControls({ captureModule, requireController: () => requireRunningCamera().controller }),
    getCapabilities,
    configure: (request) => enqueueTask(() => configure(request)),
    stop: () => enqueueTask(stopSession),
    getValues: () => runningCamera === null ? null : captureModule.getCameraValues(),
    setFrameDuration: (durationNs) => captureModule.setFrameDuration(durationNs),
    captureDetailShot,
    onExposureStarts: exposureStarts.subscribe,
    onInterruption: interruptions.subscribe
  }
}
