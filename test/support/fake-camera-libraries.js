// Stand-ins for VisionCamera 5.2.3 and the native module, with the checks of their Swift sources. A call for which
// AVFoundation raises an exception, and so ends the app, is added to `exceptions`.

const WIDE_CAMERA = { deviceId: 'wide', width: 1920, height: 1440, maxDepthFps: undefined, supportsLog: false }

export const NATIVE_FORMATS = {
  wide30: { ...WIDE_CAMERA, maxFps: 30 },
  wide60: { ...WIDE_CAMERA, maxFps: 60 },
  log30: { ...WIDE_CAMERA, maxFps: 30, supportsLog: true },
  lidar60: { ...WIDE_CAMERA, deviceId: 'lidar', maxFps: 60, maxDepthFps: 30 }
}

const RANGES = { minIso: 50, maxIso: 3000, minShutterS: 1 / 71000, maxShutterS: 1, minEvBias: -8, maxEvBias: 8 }
const MAX_WHITE_BALANCE_GAIN = 4

function assertRange (name, value, minimum, maximum) {
  if (!(value >= minimum && value <= maximum)) throw new Error(`\`${name}\` is not within the range`)
}

function createController ({ device, state }) {
  // The promise resolves with the first frame that shows the change.
  function applyControl (name, value, isSupported = true) {
    if (!isSupported) state.exceptions.push(`${name} is unsupported`)
    state.controls[name] = value
    return state.isDeliveringFrames ? Promise.resolve() : new Promise(() => {})
  }

  return {
    device,
    async setExposureLocked (duration, iso) {
      assertRange('duration', duration, RANGES.minShutterS, RANGES.maxShutterS)
      assertRange('iso', iso, RANGES.minIso, RANGES.maxIso)
      if (Math.trunc(duration * 1e6) / 1e6 < RANGES.minShutterS) state.exceptions.push('duration is out of range as CMTime')
      return applyControl('exposure', { duration, iso }, device.supportsExposureLocking)
    },
    async setExposureBias (exposure) {
      assertRange('exposure', exposure, RANGES.minEvBias, RANGES.maxEvBias)
      return applyControl('exposureBias', exposure)
    },
    convertWhiteBalanceTemperatureAndTintValues: ({ temperature, tint }) => ({ redGain: temperature / 2500, greenGain: 1 + tint / 100, blueGain: 10000 / temperature }),
    async setWhiteBalanceLocked (gains) {
      for (const [name, gain] of Object.entries(gains)) assertRange(name, gain, 1, MAX_WHITE_BALANCE_GAIN)
      return applyControl('whiteBalance', gains, device.supportsWhiteBalanceLocking)
    },
    async setFocusLocked (lensPosition) {
      assertRange('lensPosition', lensPosition, 0, 1)
      return applyControl('focus', lensPosition, device.supportsFocusLocking)
    }
  }
}

function createPhotoOutput (state) {
  const photoOutput = {
    kind: 'photo',
    outputOrientation: 'up',
    async capturePhoto () {
      if (state.isLog) state.exceptions.push('the photo connection is inactive')
      const photo = { orientation: photoOutput.outputOrientation, path: null, isDisposed: false }
      state.photos.push(photo)
      return {
        timestamp: 1000.25,
        async saveToFileAsync (path) {
          if (state.isDiskFull) throw new Error('No space left on device')
          photo.path = path
        },
        dispose () { photo.isDisposed = true }
      }
    }
  }
  return photoOutput
}

function createCameraFactory ({ state, deviceFlags }) {
  const session = {
    async configure ([connection]) {
      if (!state.hasPermission) throw new Error('Camera Permission not yet granted!')
      if (state.isRunning) state.exceptions.push('intrinsics delivery was enabled on a running session')
      state.steps.push('configure')
      state.connection = connection
      state.isLog = connection.constraints.some((constraint) => constraint.videoDynamicRange?.colorSpace === 'apple-log')
      return [createController({ device: connection.input, state })]
    },
    async start () {
      state.steps.push('start')
      state.isRunning = true
    },
    async stop () {
      state.steps.push('stop')
      state.isRunning = false
    }
  }
  const getCameraForId = (id) => ({
    id,
    supportsExposureLocking: true,
    supportsWhiteBalanceLocking: true,
    supportsFocusLocking: true,
    maxWhiteBalanceGain: MAX_WHITE_BALANCE_GAIN,
    ...deviceFlags
  })
  return {
    createCameraSession: async () => session,
    createDeviceFactory: async () => ({ getCameraForId }),
    createPreviewOutput: () => ({ kind: 'preview' }),
    createPhotoOutput: () => createPhotoOutput(state)
  }
}

function createCaptureModule ({ state, formats }) {
  // Nitro throws a Swift error synchronously, also from a method that returns a promise.
  function assertAttached () {
    if (!state.isAttached) throw new Error('The camera is not running.')
  }

  function enableAutoMode (name) {
    assertAttached()
    state.controls[name] = 'auto'
    return Promise.resolve()
  }

  function getCameraConfiguration () {
    assertAttached()
    const depthOn = state.connection.outputs.some(({ output }) => output.kind === 'depth')
    const depthSize = depthOn ? { depthWidth: 320, depthHeight: 240 } : { depthWidth: undefined, depthHeight: undefined }
    return { width: 1920, height: 1440, fps: 30, depthOn, logProfile: state.isLog, ...depthSize, minFrameDurationNs: 1e9 / 60, ...RANGES, supportsDetailShot: !state.isLog }
  }

  return {
    getCameraFormats: async () => formats,
    createVideoOutput: (width, height) => ({ kind: 'video', width, height }),
    createDepthOutput: () => ({ kind: 'depth' }),
    async attachCamera () {
      state.steps.push('attach')
      state.isAttached = true
    },
    async detachCamera () {
      if (state.isAttached) state.steps.push('detach')
      state.isAttached = false
    },
    getCameraConfiguration,
    getCameraValues: () => state.isAttached ? { iso: 100 } : undefined,
    getRotationDegrees: () => state.rotationDegrees,
    convertToHostTimeNs: (sessionTimeS) => (sessionTimeS - 1000) * 1e9,
    setAutoExposure: () => enableAutoMode('exposure'),
    setAutoWhiteBalance: () => enableAutoMode('whiteBalance'),
    setAutoFocus: () => enableAutoMode('focus'),
    startTake: assertAttached,
    captureSyncFrame: assertAttached,
    followGenlock: assertAttached,
    getTakeProgress: () => undefined,
    getAudioLevelDb: () => undefined,
    getGenlockStatus: () => state.genlockStatus,
    setExposureStartsListener (listener) { state.listeners.exposureStarts = listener },
    setInterruptionListener (listener) { state.listeners.interruption = listener },
    setTakeEndListener (listener) { state.listeners.takeEnd = listener },
    setGenlockListener (listener) { state.listeners.genlock = listener }
  }
}

export function createFakeCameraLibraries ({ formats = Object.values(NATIVE_FORMATS), deviceFlags } = {}) {
  const state = {
    hasPermission: true,
    isDeliveringFrames: true,
    rotationDegrees: 90,
    genlockStatus: 'unsupported',
    controls: {},
    listeners: {},
    exceptions: [],
    photos: [],
    steps: []
  }
  return { state, cameraFactory: createCameraFactory({ state, deviceFlags }), captureModule: createCaptureModule({ state, formats }) }
}
