// One take on this phone, from the start command to the saved package. `record` never rejects: every way
// that a take can end gives a package in a known state, if one could be created, and a take report.

import { NS_PER_S } from '#core/common/units.js'
import { waitUntil } from '#core/common/waiting.js'
import { getGridTimeNs } from '#core/phase/frame-grid.js'

import { findConditions } from './device-conditions.js'
import { MAX_SYNC_METHOD_COUNT } from './report-schema.js'
import { createSession, setSyncMethods, setTracks } from './session-updates.js'
import { STOP_CAUSES } from './stop-messages.js'
import { getVideoBitsPerSecond, isNearlyFull } from './storage-estimate.js'
import { createTakeReport, readTakeReport, saveTake } from './take-saving.js'

const READY_TIMEOUT_MS = 5000

const EMPTY_RESULT = { frameCount: 0, droppedFrameCount: 0, firstRigTimeNs: null, firstRigFrameIndex: null, lastRigFrameIndex: null }

export function createLocalTake ({ platform, sessionLibrary, deviceMonitor, cameraController, frameTiming, reporter, rig, writer, command }) {
  const { clock, recorder } = platform
  const { sessionId } = command
  const startRigTimeNs = getGridTimeNs(command.grid, command.gridIndex)
  const recordedConditionKeys = new Set()
  let syncMethods = []
  let settings = null
  let stopReason = null
  let getStopHostTimeNs = null
  let isRecorderStarted = false
  let hasEnded = false

  function requestStop (reason, getHostTimeNs) {
    stopReason ??= reason
    getStopHostTimeNs = getHostTimeNs
    if (isRecorderStarted && !hasEnded) recorder.stopTake(getStopHostTimeNs())
  }

  const stopNow = (reason) => requestStop(reason, clock.getHostTimeNs)

  function stopAt (stopCommand) {
    if (stopReason !== null || hasEnded) return
    requestStop('operator', () => frameTiming.getGateHostTimeNs(stopCommand.gridIndex))
    if (frameTiming.isReady()) reporter.reportIfLate(stopCommand, frameTiming.getRigTimeNs())
  }

  function createPackage () {
    const device = deviceMonitor.getDevice()
    const frameCounts = { video: 0, depth: settings.depthOn ? 0 : undefined, audio: 0, matte: settings.matteOn ? 0 : undefined }
    return writer.create(setTracks(createSession({ kind: 'take', command, rig, device, settings }), device.id, frameCounts))
  }

  async function startRecorder () {
    const isReady = () => frameTiming.isReady() && cameraController.isIdle() && cameraController.getStatus() !== 'starting'
    await waitUntil(clock, () => isReady() || stopReason !== null, READY_TIMEOUT_MS)
    cameraController.lock()
    settings = cameraController.getSettings()
    await createPackage()
    if (cameraController.getStatus() !== 'running') throw new Error('The camera was not running.')
    if (!frameTiming.isReady()) throw new Error('The phone had no clock data.')
    frameTiming.setTakeGridIndex(command.gridIndex)
    await recorder.startTake({
      directory: `${writer.getLocation().directory}/${deviceMonitor.getDevice().id}`,
      // The recorder counts each frame that is missing after this time as dropped.
      startHostTimeNs: Math.max(frameTiming.getGateHostTimeNs(command.gridIndex), clock.getHostTimeNs()),
      bitsPerSecond: getVideoBitsPerSecond(settings),
      matteOn: settings.matteOn
    })
    isRecorderStarted = true
    if (getStopHostTimeNs) recorder.stopTake(getStopHostTimeNs())
    reporter.reportIfLate(command, frameTiming.getRigTimeNs())
    recordSyncMethod()
  }

  async function runRecorder () {
    let stopListening
    const takeEnd = new Promise((resolve) => { stopListening = recorder.onTakeEnd(resolve) })
    try {
      await startRecorder()
      return await takeEnd
    } catch (error) {
      return { ...EMPTY_RESULT, endReason: 'startFailed', errorMessage: error.message }
    } finally {
      hasEnded = true
      stopListening()
    }
  }

  function warnAboutEnd (reason, result) {
    const cause = STOP_CAUSES[reason]
    if (reason === 'startFailed') reporter.raiseWarning(sessionId, 'takeFailed', (name) => `${name} could not start recording. ${result.errorMessage}`)
    else if (cause) reporter.raiseWarning(sessionId, 'takeFailed', (name) => `${name} stopped recording because ${cause}.`)
  }

  async function savePackage (report, result) {
    if (writer.getLocation() === null) return null
    try {
      return await saveTake({ writer, sessionLibrary, report, result })
    } catch {
      reporter.raiseWarning(sessionId, 'takeFailed', (name) => `${name} could not finish saving ${command.name}. Free some storage, then recover it in Sessions.`)
      return null
    } finally {
      sessionLibrary.releasePackage(writer.getLocation().directoryName)
    }
  }

  // Resolves with { report, session }. `session` is null if the package could not be saved.
  async function record () {
    const result = await runRecorder()
    const reason = { stopped: stopReason, error: 'cameraError' }[result.endReason] ?? result.endReason
    warnAboutEnd(reason, result)
    const report = createTakeReport({ sessionId, stopReason: reason, settings, syncMethods, result })
    const session = await savePackage(report, result)
    if (isRecorderStarted) recorder.releaseTake()
    cameraController.unlock()
    return { report: session ? readTakeReport(session, report) : report, session }
  }

  function recordSyncMethod () {
    const method = frameTiming.getSyncMethod()
    if (method === syncMethods[syncMethods.length - 1]?.method || syncMethods.length === MAX_SYNC_METHOD_COUNT) return
    syncMethods = [...syncMethods, { method, startRigTimeNs: Math.max(startRigTimeNs, frameTiming.getRigTimeNs()) }]
    writer.update((session) => setSyncMethods(session, session.deviceId, syncMethods))
  }

  // Records each new condition in the package, and ends the take while the phone can still finish it.
  function update (status) {
    if (!isRecorderStarted || hasEnded) return
    recordSyncMethod()
    for (const { key, kind, message } of findConditions(status)) {
      if (!recordedConditionKeys.has(key)) reporter.raiseWarning(sessionId, kind, () => message)
      recordedConditionKeys.add(key)
    }
    if (status.device.thermal === 'critical') stopNow('thermal')
    else if (isNearlyFull(status.device)) stopNow('storage')
  }

  function getReadout () {
    const progress = isRecorderStarted ? recorder.getProgress() : null
    const hasFrames = progress !== null && progress.frameCount > 0
    const runningStatus = hasFrames ? 'recording' : 'starting'
    return {
      status: stopReason !== null || hasEnded ? 'stopping' : runningStatus,
      name: command.name,
      elapsedS: hasFrames ? Math.max(0, Math.floor((frameTiming.getRigTimeNs() - startRigTimeNs) / NS_PER_S)) : 0,
      droppedFrameCount: progress?.droppedFrameCount ?? 0,
      isLocalRecording: hasFrames && !hasEnded
    }
  }

  return { sessionId, writer, record, update, stopAt, stopNow, getReadout }
}
