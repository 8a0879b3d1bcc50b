// Brings the camera to the latest request, one task at a time. A request is { controls, meteringCount, revision }.
// A request that changes the format waits while a take has the lock or a still holds the format.

import isEqual from 'fast-deep-equal'

import { createEmitter } from '#core/common/emitter.js'
import { createTaskQueue } from '#core/common/task-queue.js'
import { NS_PER_S } from '#core/common/units.js'

import { createAppliedSettings } from './applied-settings.js'
import { DEFAULT_CONTROLS } from './camera-controls.js'
import { findRejections } from './control-rejections.js'
import { selectFormat } from './format-selection.js'
import { createValueController } from './value-controller.js'

const RESTART_DELAY_NS = 2 * NS_PER_S
const RESUME_TIMEOUT_MS = 1000

export function createCameraController ({ platform, deviceMonitor, isRig }) {
  const { camera, clock } = platform
  const valueController = createValueController({ platform, isRig, isRunning: () => getStatus() === 'running' })
  const enqueueTask = createTaskQueue()
  const idleEvent = createEmitter()
  let request = null
  let appliedRequest = null
  let formatRequest = null
  let format = null
  let rejections = []
  let interruptionReason = null
  let failure = null
  let pendingTaskCount = 0
  let resumeTimerId = null
  let holdCount = 0
  let isLocked = false
  let isClosed = false

  function getStatus () {
    if (failure) return 'failed'
    if (interruptionReason) return 'interrupted'
    return format ? 'running' : 'starting'
  }

  // `message` is null for an error that the camera did not describe.
  function markFailed (message) {
    failure = { message, atNs: clock.getHostTimeNs() }
    formatRequest = null
    appliedRequest = null
  }

  function runTask (task) {
    pendingTaskCount++
    return enqueueTask(task).finally(() => {
      pendingTaskCount--
      if (pendingTaskCount === 0 && !isClosed) idleEvent.emit()
    })
  }

  async function configureCamera (nextFormatRequest) {
    const previousFailure = failure
    format = null
    format = await camera.configure(nextFormatRequest)
    // An error that arrived meanwhile has stopped the camera again.
    if (failure !== previousFailure) return
    formatRequest = nextFormatRequest
    failure = null
  }

  const getSettings = () => createAppliedSettings({ values: camera.getValues(), format, controls: request?.controls ?? DEFAULT_CONTROLS })

  // A hold does not keep a camera without a format from starting.
  const isFormatFixed = () => isLocked || (holdCount > 0 && formatRequest !== null)

  async function applyLatestRequest () {
    const latestRequest = request
    if (isClosed || interruptionReason || latestRequest === appliedRequest) return
    try {
      const nextFormatRequest = selectFormat(deviceMonitor.getFormats(), latestRequest.controls)
      if (!isEqual(nextFormatRequest, formatRequest)) {
        if (isFormatFixed()) return
        await configureCamera(nextFormatRequest)
      }
      await valueController.applyValues({ request: latestRequest, format, isRecording: isLocked })
      // What the camera measured or answered during an interruption says nothing about the request.
      if (getStatus() !== 'running') return
      rejections = findRejections({ controls: latestRequest.controls, applied: getSettings(), hasDepth: deviceMonitor.getDevice().hasDepth })
      appliedRequest = latestRequest
    } catch (error) {
      markFailed(error.message)
    }
  }

  // `appliedRequest` is cleared inside the task, because a task that is still running would set it again.
  function reapplyRequest () {
    runTask(() => {
      appliedRequest = null
      return applyLatestRequest()
    })
  }

  function restart () {
    runTask(async () => { formatRequest = null })
    reapplyRequest()
  }

  async function captureOutsideLog (path) {
    try {
      await configureCamera({ ...formatRequest, logProfile: false })
      await valueController.applyValues({ request: appliedRequest ?? request, format, isRecording: false })
      await valueController.waitUntilSteady()
      return await camera.captureDetailShot(path)
    } finally {
      formatRequest = null
      appliedRequest = null
      await applyLatestRequest()
    }
  }

  // Resolves null where the format takes no detail shot and a take forbids leaving it.
  async function captureDetailShot (path) {
    if (!format?.logProfile || format.supportsDetailShot) return camera.captureDetailShot(path)
    return runTask(async () => isLocked || isClosed ? null : captureOutsideLog(path))
  }

  function handleInterruption ({ reason }) {
    interruptionReason = reason === 'error' ? null : reason
    if (reason === 'error') markFailed(null)
    if (reason === null) reapplyRequest()
  }

  // iOS does not end every interruption. A new configuration does, or reports it again.
  function restartIfInterrupted () {
    if (interruptionReason === null || isClosed) return
    interruptionReason = null
    restart()
  }

  function handleAppState (appState) {
    clock.clearTimeout(resumeTimerId)
    if (appState === 'active') resumeTimerId = clock.setTimeout(restartIfInterrupted, RESUME_TIMEOUT_MS)
  }

  const subscriptions = [camera.onInterruption(handleInterruption), platform.device.onAppStateChange(handleAppState)]

  return {
    getStatus,
    getSettings,
    runTask,
    restart,
    captureDetailShot,
    onIdle: idleEvent.subscribe,
    isMetering: valueController.isMetering,
    getCustomExposure: valueController.getCustomExposure,
    getFormat: () => format,
    getRejections: () => rejections,
    getProblem: () => ({ reason: failure ? 'error' : interruptionReason, errorMessage: failure?.message ?? null }),
    isIdle: () => pendingTaskCount === 0 && holdCount === 0,
    isLocked: () => isLocked,
    getSettledRevision: () => pendingTaskCount === 0 ? appliedRequest?.revision ?? null : null,

    setRequest (nextRequest) {
      request = nextRequest
      runTask(applyLatestRequest)
    },

    // Keeps the format until `promise` settles.
    async holdFormat (promise) {
      holdCount++
      await Promise.allSettled([promise])
      holdCount--
      runTask(applyLatestRequest)
    },

    lock () {
      isLocked = true
    },

    unlock () {
      isLocked = false
      reapplyRequest()
    },

    // Called four times a second.
    update () {
      if (pendingTaskCount > 0) return
      if (failure && clock.getHostTimeNs() - failure.atNs > RESTART_DELAY_NS) reapplyRequest()
      else if (appliedRequest && getStatus() === 'running') valueController.trackExposure(format)
    },

    close () {
      isClosed = true
      subscriptions.forEach((unsubscribe) => unsubscribe())
      return runTask(() => camera.stop())
    }
  }
}
