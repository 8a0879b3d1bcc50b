// Creates and changes the contents of session.json. Each function returns a new session.

import { getGridTimeNs } from '#core/phase/frame-grid.js'
import { getStillFiles } from '#core/sessions/package-layout.js'
import { createSyncReportEntry, createTrack } from '#core/sessions/session-records.js'
import { FORMAT_VERSION } from '#core/sessions/session-schema.js'

// Bounds the lists that another phone can add to.
const MAX_LIST_LENGTH = 1000

const appendBounded = (items, item) => items.length < MAX_LIST_LENGTH ? [...items, item] : items

const changeDevice = (session, deviceId, changes) =>
  ({ ...session, devices: session.devices.map((device) => device.id === deviceId ? { ...device, ...changes } : device) })

const changeSyncEntry = (session, deviceId, getChanges) =>
  ({ ...session, syncReport: session.syncReport.map((entry) => entry.deviceId === deviceId ? { ...entry, ...getChanges(entry) } : entry) })

// `devices` has the leader first. Devices that the session already lists stay as they are.
export function addDevices (session, devices) {
  const getRole = (device) => {
    if (session.rigId === null) return 'solo'
    return device.id === devices[0].id ? 'leader' : 'follower'
  }
  const newDevices = devices.filter((device) => !session.devices.some(({ id }) => id === device.id))
  return {
    ...session,
    devices: [...session.devices, ...newDevices.map((device) => ({ ...device, role: getRole(device), settings: null, stopReason: null }))],
    syncReport: [...session.syncReport, ...newDevices.map(({ id }) => createSyncReportEntry(id))]
  }
}

// `command` is the start or still command that opens the session; `rig` is { id, name }, or null in Solo.
export function createSession ({ kind, command, rig, device, settings }) {
  const session = {
    formatVersion: FORMAT_VERSION,
    id: command.sessionId,
    name: command.name,
    kind,
    state: kind === 'take' ? 'recording' : 'complete',
    deviceId: device.id,
    rigId: rig?.id ?? null,
    rigName: rig?.name ?? null,
    startedAtUtc: command.startedAtUtc,
    startRigTimeNs: getGridTimeNs(command.grid, command.gridIndex),
    endRigTimeNs: null,
    frameGrid: { originNs: getGridTimeNs(command.grid, command.gridIndex), periodNs: command.grid.periodNs },
    settings,
    sizeBytes: 0,
    path: '',
    devices: [],
    tracks: [],
    stills: [],
    warnings: [],
    gaps: [],
    syncReport: [],
    stopReason: null,
    failureReason: null,
    recovery: null
  }
  const devices = command.devices.some(({ id }) => id === device.id) ? command.devices : [...command.devices, device]
  return changeDevice(addDevices(session, devices), device.id, { ...device, settings })
}

// `frameCounts` has a count for each kind of track.
export function setTracks (session, deviceId, frameCounts) {
  const tracks = Object.entries(frameCounts)
    .filter(([, frameCount]) => frameCount !== undefined)
    .map(([kind, frameCount]) => createTrack({ sessionId: session.id, deviceId, kind, frameCount }))
  return { ...session, tracks: [...session.tracks.filter((track) => track.deviceId !== deviceId), ...tracks] }
}

export const setSyncMethods = (session, deviceId, syncMethods) => changeSyncEntry(session, deviceId, () => ({ syncMethods }))

export const setSyncFigures = (session, deviceId, { badge, clockOffsetUs, offsetBoundUs, jitterUs, phaseErrorUs }) =>
  changeSyncEntry(session, deviceId, () => ({ badge, clockOffsetUs, offsetBoundUs, jitterUs, phaseErrorUs }))

// A gap without an end lasts to the end of the take.
export const openGap = (session, deviceId, startRigTimeNs) =>
  ({ ...session, gaps: appendBounded(session.gaps, { deviceId, startRigTimeNs: Math.max(startRigTimeNs, session.startRigTimeNs), endRigTimeNs: null }) })

export function closeGap (session, deviceId, endRigTimeNs) {
  const closeIfOpen = (gap) => gap.deviceId === deviceId && gap.endRigTimeNs === null ? { ...gap, endRigTimeNs: Math.max(endRigTimeNs, gap.startRigTimeNs) } : gap
  return { ...session, gaps: session.gaps.map(closeIfOpen) }
}

function addStill (session, deviceId, { stillId, capture }) {
  if (capture === null || session.stills.some((still) => still.id === stillId && still.deviceId === deviceId)) return session
  const { hasDepth, ...times } = capture
  const { syncFrameFile, syncDepthFile, detailFile } = getStillFiles(stillId)
  const still = {
    id: stillId,
    sessionId: session.id,
    deviceId,
    syncFrameFile,
    syncDepthFile: hasDepth ? syncDepthFile : null,
    detailFile: capture.detailCaptureNs === null ? null : detailFile,
    ...times
  }
  return { ...session, stills: [...session.stills, still] }
}

const REPORT_HANDLERS = {
  warning: (session, deviceId, { warning }) => ({ ...session, warnings: appendBounded(session.warnings, { ...warning, deviceId }) }),
  late: (session, deviceId, { command, latenessUs }) =>
    changeSyncEntry(session, deviceId, (entry) => ({ lateCommands: appendBounded(entry.lateCommands, { command, latenessUs }) })),
  still: addStill,
  take (session, deviceId, { stopReason, settings, frameCounts, timing }) {
    const sessionWithTracks = setTracks(changeDevice(session, deviceId, { stopReason, settings }), deviceId, frameCounts)
    return changeSyncEntry(sessionWithTracks, deviceId, () => timing)
  }
}

// A report from a phone that is not part of the session changes nothing.
export function applyReport (session, deviceId, report) {
  return session.devices.some(({ id }) => id === deviceId) ? REPORT_HANDLERS[report.type](session, deviceId, report) : session
}
