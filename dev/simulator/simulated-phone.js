// One simulated iPhone: `launch` returns a platform as docs/platform-interface.md defines it, and the other
// methods change the phone's conditions or inject a fault. docs/simulator.md lists them.

import { THERMAL_STATES } from '#core/common/common-schemas.js'
import { createEmitter } from '#core/common/emitter.js'
import { NS_PER_MS } from '#core/common/units.js'
import { assertOneOf } from './assertions.js'
import { DEFAULT_SCENE_EV, sampleMeteringErrors } from './camera-controls.js'
import { getClipFrameIndex } from './clip-loader.js'
import { createPhoneLaunch } from './phone-launch.js'
import { createRandom } from './random.js'
import { createScriptedExporter } from './scripted-exporter.js'
import { createStorage } from './storage.js'

const MAX_CLOCK_SKEW = 20e-6

const createConditions = () => ({
  hasWifi: true,
  thermal: 'nominal',
  batteryPct: 86,
  appState: 'active',
  permissions: { camera: 'undetermined', microphone: 'undetermined', localNetwork: 'undetermined' },
  sceneEv: DEFAULT_SCENE_EV,
  genlockSignal: null,
  isSensorResponsive: true,
  isKeptAwake: false,
  settingsOpenCount: 0
})

// With `recordsMedia` false, a take writes only its index files. `appScheduler` runs the app's JavaScript and
// no simulated hardware, so that a benchmark can time the app alone.
export function createSimulatedPhone ({
  scheduler, appScheduler = scheduler, model, seed, fileSystem, clip, network, displayName, recordsMedia = true, skewRampPpmPerMinute = 0
}) {
  const random = createRandom(seed)
  const conditions = createConditions()
  const storage = createStorage(fileSystem)
  const exporter = createScriptedExporter()
  const exposureEmitter = createEmitter()
  const networkHost = network.addHost()
  const hardware = {
    scheduler,
    appScheduler,
    model,
    clip,
    recordsMedia,
    random,
    conditions,
    storage,
    exporter,
    networkHost,
    storedItems: new Map(displayName === undefined ? [] : [['settings', JSON.stringify({ displayName })]]),
    oscillator: { skew: random.getUniform(-MAX_CLOCK_SKEW, MAX_CLOCK_SKEW), skewRampPpmPerMinute },
    sensorSeed: random.getUint32(),
    meteringErrors: sampleMeteringErrors(random),
    onTrueExposureStart: exposureEmitter.emit
  }
  let currentLaunch = null

  function forceQuit () {
    currentLaunch?.appProcess.quit()
    conditions.isKeptAwake = false
  }

  function launch () {
    forceQuit()
    conditions.appState = 'active'
    currentLaunch = createPhoneLaunch(hardware)
    return currentLaunch.platform
  }

  const updateConnectivity = () => networkHost.setOnline(conditions.hasWifi && conditions.permissions.localNetwork !== 'denied')

  function setWifi (hasWifi) {
    if (hasWifi === conditions.hasWifi) return
    conditions.hasWifi = hasWifi
    updateConnectivity()
    currentLaunch?.emitNetworkStatus({ hasWifi })
  }

  function setPermission (name, status) {
    assertOneOf('name', name, Object.keys(conditions.permissions))
    assertOneOf('status', status, ['undetermined', 'granted', 'denied'])
    conditions.permissions[name] = status
    updateConnectivity()
  }

  function setAppState (appState) {
    assertOneOf('appState', appState, ['active', 'inactive', 'background'])
    if (appState === conditions.appState || currentLaunch === null) return
    const { captureSession, emitAppState } = currentLaunch
    conditions.appState = appState
    emitAppState(appState)
    if (appState === 'background') captureSession.interrupt('background')
    else if (captureSession.getInterruptionReason() === 'background') captureSession.resume()
  }

  // The app leaves the foreground, and its clock and JavaScript pause for `durationMs` of true time.
  function sleep (durationMs) {
    setAppState('background')
    currentLaunch.hostClock.pause(durationMs * NS_PER_MS)
    currentLaunch.appProcess.runAfter(durationMs, () => setAppState('active'))
  }

  function getPreviewState () {
    if (!currentLaunch?.captureSession.isRunning()) return null
    const { captureSession, controls } = currentLaunch
    return {
      clipFrameIndex: getClipFrameIndex(clip, scheduler.getTimeNs()),
      logProfile: captureSession.getConfiguration().logProfile,
      ...controls.getAppearance()
    }
  }

  return {
    model,
    address: networkHost.address,
    exporter: exporter.controls,
    launch,
    forceQuit,
    sleep,
    setAppState,
    setPermission,
    setThermal (thermal) {
      assertOneOf('thermal', thermal, THERMAL_STATES)
      conditions.thermal = thermal
    },
    setBatteryPct (batteryPct) { conditions.batteryPct = batteryPct },

    setWifi,
    setLatencyMs: networkHost.setLatencyMs,
    delayDelivery: networkHost.delayDelivery,
    dropConnections: networkHost.dropConnections,

    setFreeBytes: storage.setFreeBytes,
    failWritesFrom: storage.failWritesFrom,
    getWriteCount: storage.getWriteCount,

    interruptCamera (reason) {
      assertOneOf('reason', reason, ['background', 'call', 'otherApp', 'systemPressure', 'error'])
      currentLaunch?.captureSession.interrupt(reason)
    },
    resumeCamera: () => currentLaunch?.captureSession.resume(),
    failWriter: () => currentLaunch?.failWriter(),
    dropFrames: (count) => currentLaunch?.captureSession.dropFrames(count),
    dropDepthFrames: (count) => currentLaunch?.captureSession.dropDepthFrames(count),
    setGenlockSignal (signal) {
      conditions.genlockSignal = signal
      currentLaunch?.updateGenlockSignal()
    },
    setSensorResponsive (isResponsive) {
      conditions.isSensorResponsive = isResponsive
      currentLaunch?.captureSession.sensor.setResponsive(isResponsive)
    },
    setSceneEv (sceneEv) {
      conditions.sceneEv = sceneEv
      currentLaunch?.controls.updateMetering()
    },

    getConditions: () => ({ ...conditions, permissions: { ...conditions.permissions }, freeBytes: storage.getFreeBytes() }),
    getPreviewState,
    getTrueTimeNs: (hostTimeNs) => currentLaunch.hostClock.toTrueTimeNs(hostTimeNs),
    // `{ trueTimeNs, hostTimeNs }` for each sensor frame: its true exposure start, and its noisy timestamp.
    onTrueExposureStart: exposureEmitter.subscribe
  }
}
