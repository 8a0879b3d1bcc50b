// Completes a take's package from the recorder's result.

import { applyReport } from './session-updates.js'

const NO_FRAMES_REASON = 'The take ended before its first frame.'
const UNFINISHED_STATES = ['recording', 'interrupted']

// A depth or matte track without frames is not listed.
const getFrameCounts = (result) => result.frameCount === 0
  ? {}
  : { video: result.frameCount, depth: result.depthFrameCount || undefined, audio: result.audioSampleCount || undefined, matte: result.matteFrameCount || undefined }

export function createTakeReport ({ sessionId, stopReason, settings, syncMethods, result }) {
  const { firstRigTimeNs, firstRigFrameIndex, lastRigFrameIndex, droppedFrameCount } = result
  const timing = { firstRigTimeNs, firstRigFrameIndex, lastRigFrameIndex, droppedFrameCount, syncMethods }
  return { type: 'take', sessionId, stopReason, settings, frameCounts: getFrameCounts(result), timing }
}

// The report as the package now stands, which differs from the recorder's counts after a repair.
export function readTakeReport (session, report) {
  const ownTracks = session.tracks.filter((track) => track.deviceId === session.deviceId)
  const entry = session.syncReport.find(({ deviceId }) => deviceId === session.deviceId)
  return {
    ...report,
    frameCounts: Object.fromEntries(ownTracks.map(({ kind, frameCount }) => [kind, frameCount])),
    timing: Object.fromEntries(Object.keys(report.timing).map((name) => [name, entry[name]]))
  }
}

// After a writer error the state is left to the repair.
function getOutcome (session, result) {
  if (result.frameCount === 0) return { state: 'failed', failureReason: result.errorMessage ?? NO_FRAMES_REASON }
  return result.endReason === 'writerError' ? {} : { state: 'complete', endRigTimeNs: Math.round(result.lastRigTimeNs + session.frameGrid.periodNs) }
}

// Resolves with the stored session. If this rejects, the package is left for Recover.
export async function saveTake ({ writer, sessionLibrary, report, result }) {
  // A change that fails is written with a later one. By then Recover may have counted the files, and its counts stand.
  const finishSession = (session) => UNFINISHED_STATES.includes(session.state)
    ? { ...applyReport(session, session.deviceId, report), stopReason: report.stopReason, ...getOutcome(session, result) }
    : session
  const savedSession = await writer.save(finishSession)
  if (savedSession.state !== 'recording') return savedSession
  const repairedSession = await sessionLibrary.repairPackage(writer.getLocation().directoryName)
  return repairedSession.state === 'recovered' ? writer.save((session) => ({ ...session, state: 'complete' })) : repairedSession
}
