// This phone as one camera of a rig. It obeys start, stop and still commands, whether they come from its own
// coordinator (`role` is solo or leader) or over the network (follower), and says what happened in reports.

import { createCameraController } from '#core/camera/camera-controller.js'
import { describeCameraProblem } from '#core/camera/camera-messages.js'
import { createTaskQueue } from '#core/common/task-queue.js'
import { createFrameTiming } from '#core/phase/frame-timing.js'
import { createGenlockController } from '#core/phase/genlock-controller.js'

import { IDLE_TAKE } from './capture-slice.js'
import { createStillCapture } from './still-capture.js'
import { createLocalTake } from './local-take.js'
import { createPackageWriter } from './package-writer.js'
import { createMissedTakeReport, createReporter } from './reporter.js'
import { estimateBytesPerSecond } from './storage-estimate.js'

export function createLocalCapture ({ platform, sessionLibrary, deviceMonitor, getState, role, rig }) {
  const writers = new Map()
  const enqueueTake = createTaskQueue()
  // The takes that are not saved yet, oldest first. There are two when a start arrives before the last take is saved.
  let takes = []
  let savedTake = null

  const reporter = createReporter({ platform, deviceMonitor, writers })
  const cameraController = createCameraController({ platform, deviceMonitor, isRig: role !== 'solo' })
  const raiseWarning = (kind, formatMessage) => reporter.raiseWarning(takes[0]?.sessionId ?? null, kind, formatMessage)
  const genlockController = createGenlockController({ platform, cameraController, raiseWarning })
  const frameTiming = createFrameTiming({ platform, cameraController, genlockController, role })
  const services = { platform, sessionLibrary, deviceMonitor, cameraController, frameTiming, reporter, rig }
  const findTake = (sessionId) => takes.find((take) => take.sessionId === sessionId)
  const stillCapture = createStillCapture({ ...services, getWriter, isTakeOpen: (sessionId) => findTake(sessionId) !== undefined })

  function getWriter (sessionId) {
    if (!writers.has(sessionId)) writers.set(sessionId, createPackageWriter({ clock: platform.clock, sessionLibrary }))
    return writers.get(sessionId)
  }

  const getTakeReadout = () => takes[takes.length - 1]?.getReadout() ?? IDLE_TAKE
  const getApplied = () => cameraController.getStatus() === 'running' ? cameraController.getSettings() : null
  const stopNow = (reason) => takes.forEach((take) => take.stopNow(reason))

  async function recordTake (take) {
    const { report, session } = await take.record()
    takes = takes.filter((otherTake) => otherTake !== take)
    savedTake = session && { name: session.name, directoryName: take.writer.getLocation().directoryName, state: session.state, stopReason: session.stopReason }
    reporter.emitReport(report)
  }

  function startTake (command) {
    for (const earlierTake of takes) {
      if (earlierTake.getReadout().status !== 'stopping') earlierTake.stopNow('operator')
    }
    const take = createLocalTake({ ...services, writer: getWriter(command.sessionId), command })
    takes = [...takes, take]
    savedTake = null
    enqueueTake(() => recordTake(take))
  }

  function stopTake (command) {
    const { sessionId } = command
    if (writers.has(sessionId)) {
      findTake(sessionId)?.stopAt(command)
    } else {
      getWriter(sessionId)
      reporter.emitReport(createMissedTakeReport(sessionId))
    }
  }

  // The body of a `status` message. A camera is not settled before its frames are measured, nor while genlock calibrates.
  function getStatus () {
    const format = cameraController.getFormat()
    const applied = getApplied()
    const timingStatus = frameTiming.getStatus()
    const { status: takeStatus, droppedFrameCount } = getTakeReadout()
    return {
      device: deviceMonitor.getDevice(),
      cameraStatus: cameraController.getStatus(),
      settledRevision: genlockController.isSettled() && timingStatus.gridErrorNs !== null ? cameraController.getSettledRevision() : null,
      applied,
      rejections: cameraController.getRejections(),
      minFrameDurationNs: format && Math.round(format.minFrameDurationNs),
      storageReserveBytes: getState().settings.storageReserveBytes,
      estimatedBytesPerS: applied ? estimateBytesPerSecond(format, applied) : 0,
      ...timingStatus,
      takeStatus,
      droppedFrameCount
    }
  }

  return {
    cameraController,
    frameTiming,
    startTake,
    stopTake,
    stopNow,
    getStatus,
    getWriter,
    captureStill: stillCapture.captureStill,
    storeReport: reporter.storeReport,
    onReport: reporter.onReport,
    hasSession: (sessionId) => writers.has(sessionId),
    getSavedTake: () => savedTake,
    getActiveTake: () => takes[0] ?? null,

    // Called four times a second with the current status.
    update (status) {
      cameraController.update()
      genlockController.update()
      takes[0]?.update(status)
    },

    getReadouts: (status) => ({
      genlockFaultStatus: genlockController.getFaultStatus(),
      camera: {
        status: status.cameraStatus,
        statusMessage: describeCameraProblem(cameraController.getProblem()),
        applied: status.applied,
        isMetering: cameraController.isMetering()
      },
      capture: { take: getTakeReadout(), savedTake }
    }),

    // Resolves when every take and still is saved. The caller stops a running take first.
    waitUntilSaved: () => Promise.all([enqueueTake(() => {}), stillCapture.waitUntilDone()]),

    close () {
      frameTiming.close()
      genlockController.close()
      return cameraController.close()
    }
  }
}
