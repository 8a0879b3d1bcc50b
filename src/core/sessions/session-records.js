// New records of session.json that both the recorder and recovery create.

import { v5 as createNameUuid } from 'uuid'

import { TRACK_CODECS, getTrackFile } from '#core/sessions/package-layout.js'

// The id is derived, so it is the same in every phone's package.
export function createTrack ({ sessionId, deviceId, kind, frameCount }) {
  const id = createNameUuid(`${sessionId}/${deviceId}/${kind}`, createNameUuid.URL)
  return { id, sessionId, deviceId, kind, file: getTrackFile(deviceId, kind), frameCount, codec: TRACK_CODECS[kind] }
}

export const createSyncReportEntry = (deviceId) => ({
  deviceId,
  badge: 'noData',
  clockOffsetUs: null,
  offsetBoundUs: null,
  jitterUs: null,
  phaseErrorUs: null,
  firstRigTimeNs: null,
  firstRigFrameIndex: null,
  lastRigFrameIndex: null,
  droppedFrameCount: null,
  lateCommands: [],
  syncMethods: []
})
