// The state that the camera, the recorder and genlock share: the configuration, interruptions and the frame stream.
// Frames flow while the session is configured and not interrupted.

import { createEmitter } from '#core/common/emitter.js'
import { NS_PER_S } from '#core/common/units.js'
import { createSensor } from './sensor.js'

export function createCaptureSession ({ scheduler, hostClock, appProcess, controls, sensorSeed, onTrueExposureStart }) {
  const sensor = createSensor({ scheduler, seed: sensorSeed, onFrame: deliverFrame })
  const frameEmitter = createEmitter()
  const stopEmitter = createEmitter()
  const interruptionEvent = appProcess.createEvent()
  const faults = { droppedFrameCount: 0, droppedDepthFrameCount: 0 }
  let configuration = null
  let interruptionReason = null

  const isRunning = () => configuration !== null && interruptionReason === null
  const reportInterruption = (reason) => interruptionEvent.emit({ isInterrupted: reason !== null, reason })

  function consumeFault (name) {
    if (faults[name] === 0) return false
    faults[name]--
    return true
  }

  function deliverFrame ({ startNs, timestampNs }) {
    const hostTimeNs = hostClock.toHostTimeNs(timestampNs)
    onTrueExposureStart({ trueTimeNs: startNs, hostTimeNs })
    if (consumeFault('droppedFrameCount')) return
    const { iso, shutterS } = controls.getExposure()
    const hasDepth = configuration.depthOn && !consumeFault('droppedDepthFrameCount')
    frameEmitter.emit({ trueTimeNs: startNs, hostTimeNs, iso, exposureDurNs: Math.round(shutterS * NS_PER_S), hasDepth })
  }

  function start (newConfiguration) {
    configuration = newConfiguration
    controls.resetToAuto(configuration.fps)
    sensor.setCustomShutter(null)
    if (isRunning()) sensor.start(configuration.fps)
    else reportInterruption(interruptionReason)
  }

  function stop () {
    configuration = null
    sensor.stop()
    stopEmitter.emit('error')
  }

  // The app's own stop ends a reported interruption, although its cause can last.
  function detach () {
    if (configuration !== null && interruptionReason !== null) reportInterruption(null)
    stop()
  }

  function fail () {
    if (configuration === null) return
    stop()
    reportInterruption('error')
  }

  // An interruption that begins while the camera is off is reported when the camera starts.
  function interrupt (reason) {
    if (reason === 'error') return fail()
    if (reason === interruptionReason) return
    interruptionReason = reason
    sensor.stop()
    stopEmitter.emit(reason)
    if (configuration !== null) reportInterruption(reason)
  }

  function resume () {
    if (interruptionReason === null) return
    interruptionReason = null
    if (!isRunning()) return
    sensor.start(configuration.fps)
    reportInterruption(null)
  }

  appProcess.onQuit(() => {
    configuration = null
    sensor.stop()
  })

  return {
    sensor,
    start,
    stop,
    detach,
    interrupt,
    resume,
    isRunning,
    getConfiguration: () => configuration,
    getInterruptionReason: () => interruptionReason,
    dropFrames (count) { faults.droppedFrameCount += count },
    dropDepthFrames (count) { faults.droppedDepthFrameCount += count },
    onFrame: frameEmitter.subscribe,
    // The listener receives the `endReason` for a running take.
    onStop: stopEmitter.subscribe,
    onInterruption: interruptionEvent.subscribe
  }
}
