// What a recovery changes in session.json. Entries of other devices stay as they are.

import { TRACK_CODECS } from '#core/sessions/package-layout.js'
import { createSyncReportEntry, createTrack } from '#core/sessions/session-records.js'

function addStopReason (session) {
  const stopReason = session.stopReason ?? 'crash'
  const devices = session.devices.map((device) => device.id === session.deviceId ? { ...device, stopReason: device.stopReason ?? stopReason } : device)
  return { ...session, stopReason, devices }
}

// A track is listed when it has frames.
function updateTracks ({ id: sessionId, deviceId, tracks }, trackCounts) {
  const isListed = (kind) => tracks.some((track) => track.deviceId === deviceId && track.kind === kind)
  const unlistedTracks = Object.keys(TRACK_CODECS).filter((kind) => !isListed(kind)).map((kind) => createTrack({ sessionId, deviceId, kind, frameCount: 0 }))
  return [...tracks, ...unlistedTracks]
    .map((track) => track.deviceId === deviceId ? { ...track, frameCount: trackCounts[track.kind] } : track)
    .filter((track) => track.deviceId !== deviceId || track.frameCount > 0)
}

function updateSyncReport ({ deviceId, syncReport }, frameFigures) {
  const entries = syncReport.some((entry) => entry.deviceId === deviceId) ? syncReport : [createSyncReportEntry(deviceId), ...syncReport]
  return entries.map((entry) => entry.deviceId === deviceId ? { ...entry, ...frameFigures } : entry)
}

// `summary` is from planRecovery.
export function toRecoveredSession (session, summary, nowUtcMs) {
  return {
    ...addStopReason(session),
    state: 'recovered',
    endRigTimeNs: summary.endRigTimeNs,
    tracks: updateTracks(session, summary.trackCounts),
    syncReport: updateSyncReport(session, summary.frameFigures),
    failureReason: null,
    recovery: { recoveredAtUtc: new Date(nowUtcMs).toISOString(), ...summary.recovery }
  }
}

// A take that had already failed keeps its first reason, which is the cause.
export function toFailedSession (session, failureReason) {
  return { ...addStopReason(session), state: 'failed', failureReason: session.failureReason ?? failureReason }
}
