// One still on this phone: the scheduled grid frame, then the detail shot. Each has its own measured time.

import { createTaskQueue } from '#core/common/task-queue.js'
import { waitUntil } from '#core/common/waiting.js'
import { getGridTimeNs } from '#core/phase/frame-grid.js'
import { getStillDirectory, getStillFiles } from '#core/sessions/package-layout.js'

import { addDevices, applyReport, createSession } from './session-updates.js'

const TAKE_PACKAGE_TIMEOUT_MS = 2000

const MISSING_DETAIL_MESSAGES = {
  logProfile: (name) => `${name} saved the sync frame only: it can’t take a detail shot while recording log.`,
  cameraError: (name) => `${name} saved the sync frame only: its detail shot failed.`
}

export function createStillCapture ({ platform, deviceMonitor, cameraController, frameTiming, reporter, rig, getWriter, isTakeOpen }) {
  const { clock, fileSystem, recorder } = platform
  const enqueueTask = createTaskQueue()

  // A take creates its own package, which a still that follows its start at once must wait for.
  // A stills-only package is created by its first still, and again if the user has removed it since.
  async function openPackage (command, writer) {
    const isPackageDecided = () => writer.getLocation() !== null || !isTakeOpen(command.sessionId)
    if (!await waitUntil(clock, isPackageDecided, TAKE_PACKAGE_TIMEOUT_MS)) throw new Error('The take had not started.')
    const location = writer.getLocation()
    if (location !== null && await fileSystem.stat(location.directory) !== null) {
      writer.update((session) => addDevices(session, command.devices))
    } else {
      await writer.create(createSession({ kind: 'stills', command, rig, device: deviceMonitor.getDevice(), settings: cameraController.getSettings() }))
    }
    return writer.getLocation().directory
  }

  async function captureDetail (path) {
    try {
      const shot = await cameraController.captureDetailShot(path)
      if (shot === null) return { detailCaptureNs: null, detailMissingReason: 'logProfile' }
      return { detailCaptureNs: frameTiming.toRigTimeNs(shot.hostTimeNs), detailMissingReason: null }
    } catch {
      return { detailCaptureNs: null, detailMissingReason: 'cameraError' }
    }
  }

  async function captureImages (command, writer) {
    if (!frameTiming.isReady()) throw new Error('The phone had no clock data.')
    if (cameraController.getStatus() !== 'running') throw new Error('The camera was not running.')
    const packageDirectory = await openPackage(command, writer)
    const directory = `${packageDirectory}/${getStillDirectory(command.id)}`
    await fileSystem.makeDirectory(directory)
    reporter.reportIfLate(command, frameTiming.getRigTimeNs())
    const syncFrame = await recorder.captureSyncFrame({ directory, hostTimeNs: frameTiming.getGateHostTimeNs(command.gridIndex, command.grid) })
    return {
      triggerRigTimeNs: getGridTimeNs(command.grid, command.gridIndex),
      syncCaptureNs: frameTiming.toRigTimeNs(syncFrame.hostTimeNs),
      hasDepth: syncFrame.hasDepth,
      ...await captureDetail(`${packageDirectory}/${getStillFiles(command.id).detailFile}`)
    }
  }

  async function captureAndSave (command) {
    const { sessionId } = command
    const writer = getWriter(sessionId)
    const createReport = (capture) => ({ type: 'still', sessionId, stillId: command.id, capture })
    try {
      const report = createReport(await captureImages(command, writer))
      await writer.save((session) => applyReport(session, session.deviceId, report))
      const { detailMissingReason } = report.capture
      if (detailMissingReason) reporter.raiseWarning(sessionId, 'stillIncomplete', MISSING_DETAIL_MESSAGES[detailMissingReason])
      reporter.emitReport(report)
    } catch (error) {
      reporter.raiseWarning(sessionId, 'stillIncomplete', (name) => `${name} could not save the still. ${error.message}`)
      reporter.emitReport(createReport(null))
    }
  }

  // A take fixes the format itself, and would wait for a hold before it starts.
  function captureStill (command) {
    const task = enqueueTask(() => captureAndSave(command))
    if (!isTakeOpen(command.sessionId)) cameraController.holdFormat(task)
  }

  return { captureStill, waitUntilDone: () => enqueueTask(() => {}) }
}
