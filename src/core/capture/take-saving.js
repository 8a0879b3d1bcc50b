// Completes a take's package from the recorder's result.

import { applyReport } from './session-updates.js'

const NO_FRAMES_REASON = 'The take ended before its first frame.'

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

// Resolves with the stored session. If this rejects, the package is left for Recover.
export async function saveTake ({ writer, sessionLibrary, report, result }) {
  const addReport = (session) => ({ ...applyReport(session, session.deviceId, report), stopReason: report.stopReason })
  if (result.frameCount === 0) {
    return writer.save((session) => ({ ...addReport(session), state: 'failed', failureReason: result.errorMessage ?? NO_FRAMES_REASON }))
  }
  if (result.endReason !== 'writerError') {
    return writer.save((session) => ({ ...addReport(session), state: 'complete', endRigTimeNs: Math.round(result.lastRigTimeNs + session.frameGrid.periodNs) }))
  }
  await writer.save(addReport)
  const repairedSession = await sessionLibrary.repairPackage(writer.getLocation().directoryName)
  return repairedSession.state === 'recovered' ? writer.save((session) => ({ ...session, state: 'complete' })) : repairedSession
}
