// Assembles the platform of one launch. Everything here ends at a force quit; `hardware` outlasts it.

import { NS_PER_S } from '#core/common/units.js'
import { createAppProcess } from './app-process.js'
import { createCamera } from './camera.js'
import { createCameraControls } from './camera-controls.js'
import { createCaptureSession } from './capture-session.js'
import { createGenlock } from './genlock.js'
import { createHostClock } from './host-clock.js'
import { createRandom } from './random.js'
import { createRecorder } from './recorder.js'
import { createSystemServices } from './system-services.js'

// The host clock starts at a random reading, so that no two phones agree by accident.
const MAX_INITIAL_HOST_TIME_NS = 3600 * NS_PER_S

export function createPhoneLaunch (hardware) {
  const { scheduler, appScheduler, model, clip, random, conditions, storage, storedItems, networkHost, exporter, recordsMedia } = hardware
  const initialHostTimeNs = Math.round(random.getUniform(0, MAX_INITIAL_HOST_TIME_NS))
  const hostClock = createHostClock({ scheduler, initialHostTimeNs, ...hardware.oscillator })
  const appProcess = createAppProcess({ scheduler: appScheduler, hostClock })
  const fileSystem = storage.createFileSystem(appProcess)
  const controls = createCameraControls({ scheduler, model, meteringErrors: hardware.meteringErrors, getSceneEv: () => conditions.sceneEv })
  const captureSession = createCaptureSession({ scheduler, hostClock, appProcess, controls, sensorSeed: hardware.sensorSeed, onTrueExposureStart: hardware.onTrueExposureStart })
  const { recorder, isRecording, failWriter } = createRecorder({ scheduler, hostClock, appProcess, captureSession, clip, fileSystem, random: createRandom(random.getUint32()), recordsMedia })
  const { genlock, endGenlock, updateSignal } = createGenlock({ appProcess, captureSession, model, conditions, isRecording })
  const camera = createCamera({ appProcess, captureSession, controls, model, clip, fileSystem, conditions, isRecording, endGenlock })
  const { services, emitAppState, emitNetworkStatus } = createSystemServices({ appProcess, model, conditions, storage, storedItems, random })
  captureSession.sensor.setResponsive(conditions.isSensorResponsive)

  const platform = {
    clock: appProcess.clock,
    camera,
    recorder,
    genlock,
    fileSystem,
    ...services,
    ...networkHost.createServices(appProcess),
    exporter: appProcess.guardAsyncMethods(exporter.methods)
  }

  return { platform, hostClock, appProcess, controls, captureSession, failWriter, updateGenlockSignal: updateSignal, emitAppState, emitNetworkStatus }
}
