// platform.genlock. `conditions.genlockSignal` is null without the accessory; its `fps` is null without a signal.

import { NS_PER_S } from '#core/common/units.js'
import { assertState } from './assertions.js'

const CALIBRATION_MS = 1000
const POLL_DELAY_MS = 100

export function createGenlock ({ appProcess, captureSession, model, conditions, isRecording }) {
  const changeEvent = appProcess.createEvent()
  let followedFps = null
  let calibrationTimerId
  let status = getIdleStatus()
  let reportedStatus = status

  function getIdleStatus () {
    if (!model.supportsGenlock) return 'unsupported'
    return conditions.genlockSignal === null ? 'notConnected' : 'ready'
  }

  // The phone polls the accessory, so `onChange` is late and can skip a short-lived status.
  function reportStatus () {
    if (status !== reportedStatus) changeEvent.emit(status)
    reportedStatus = status
  }

  function setStatus (newStatus) {
    appProcess.clock.clearTimeout(calibrationTimerId)
    captureSession.sensor.setSignalPeriod(newStatus === 'locked' ? NS_PER_S / followedFps : null)
    status = newStatus
    appProcess.runAfter(POLL_DELAY_MS, reportStatus)
  }

  function endFollowing () {
    followedFps = null
    setStatus(getIdleStatus())
  }

  function finishCalibration () {
    if (conditions.genlockSignal.fps === followedFps) return setStatus('locked')
    captureSession.stop()
    setStatus('signalMismatch')
  }

  function updateSignal () {
    if (status === 'signalMismatch') return
    if (followedFps === null || conditions.genlockSignal === null) return endFollowing()
    if (conditions.genlockSignal.fps === null) return setStatus('signalLost')
    setStatus('calibrating')
    calibrationTimerId = appProcess.clock.setTimeout(finishCalibration, CALIBRATION_MS)
  }

  async function follow (fps) {
    assertState(!isRecording(), 'genlock.follow was called during a take')
    assertState(status === 'ready', `genlock.follow requires the status ready, not ${status}`)
    assertState(captureSession.isRunning(), 'genlock.follow requires a running camera')
    assertState(fps === captureSession.getConfiguration().fps, `genlock.follow: fps ${fps} is not the camera's frame rate`)
    followedFps = fps
    updateSignal()
  }

  return {
    genlock: {
      ...appProcess.guardAsyncMethods({ follow, unfollow: endFollowing }),
      getStatus: () => status,
      onChange: changeEvent.subscribe
    },
    updateSignal,
    // A mismatch outlasts a new configuration: only `unfollow` clears it.
    endGenlock () {
      if (status !== 'signalMismatch') endFollowing()
    }
  }
}
