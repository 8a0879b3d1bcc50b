// The schema of session.json. docs/package-format.md describes each field.
// Every later release must open what this one stores: add only optional fields and new picklist values.

import * as v from 'valibot'

import { THERMAL_STATES, countSchema, idSchema, messageSchema, nameSchema, numberSchema, utcTimeSchema } from '#core/common/common-schemas.js'

export const FORMAT_VERSION = 1
// The states in which a take's files agree with each other.
export const FINISHED_STATES = ['complete', 'recovered']

export const measurementSchema = v.nullable(numberSchema)
const shortTextSchema = v.pipe(v.string(), v.maxLength(200))

export const stopReasonSchema = v.picklist([
  'operator', 'localStop', 'rigClosed', 'removed', 'thermal', 'storage', 'writerError',
  'background', 'call', 'otherApp', 'systemPressure', 'cameraError', 'startFailed', 'crash'
])

// Values read back from the camera. `focus` is null under auto focus; `lensPosition` is where the lens was.
export const appliedSettingsSchema = v.object({
  iso: measurementSchema,
  shutterS: measurementSchema,
  wbK: measurementSchema,
  tint: measurementSchema,
  focus: measurementSchema,
  lensPosition: measurementSchema,
  evBias: measurementSchema,
  parityLocked: v.boolean(),
  logProfile: v.boolean(),
  depthOn: v.boolean(),
  matteOn: v.boolean(),
  fps: numberSchema,
  width: countSchema,
  height: countSchema
})

export const deviceSchema = v.object({
  id: idSchema,
  displayName: nameSchema,
  model: shortTextSchema,
  modelId: shortTextSchema,
  hasDepth: v.boolean(),
  supportsLog: v.boolean(),
  supportsGenlock: v.boolean(),
  batteryPct: v.nullable(countSchema),
  freeBytes: v.nullable(countSchema),
  thermal: v.picklist(THERMAL_STATES)
})

// For audio, `frameCount` counts samples. For depth and matte, `file` is a directory.
const trackSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  deviceId: idSchema,
  kind: v.picklist(['video', 'depth', 'audio', 'matte']),
  file: shortTextSchema,
  frameCount: countSchema,
  codec: v.picklist(['hevc', 'exr', 'pcm_s16le', 'png'])
})

export const stillSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  deviceId: idSchema,
  triggerRigTimeNs: numberSchema,
  syncFrameFile: shortTextSchema,
  syncDepthFile: v.nullable(shortTextSchema),
  detailFile: v.nullable(shortTextSchema),
  syncCaptureNs: numberSchema,
  detailCaptureNs: measurementSchema,
  detailMissingReason: v.nullable(v.picklist(['logProfile', 'cameraError']))
})

export const warningSchema = v.object({
  id: idSchema,
  deviceId: idSchema,
  kind: v.picklist(['thermal', 'storage', 'lostDevice', 'controlRejected', 'genlockLost', 'genlockMismatch', 'lateCommand', 'takeFailed', 'stillIncomplete']),
  message: messageSchema,
  at: utcTimeSchema
})

export const frameGridSchema = v.object({ originNs: numberSchema, periodNs: v.pipe(numberSchema, v.minValue(1e6), v.maxValue(1e8)) })

export const syncBadgeSchema = v.picklist(['good', 'fair', 'poor', 'noData'])
export const syncMethodSchema = v.picklist(['software', 'genlock', 'none'])

// The clock figures are the worst that were measured during the take; the leader's own are null.
export const syncReportEntrySchema = v.object({
  deviceId: idSchema,
  badge: syncBadgeSchema,
  clockOffsetUs: measurementSchema,
  offsetBoundUs: measurementSchema,
  jitterUs: measurementSchema,
  phaseErrorUs: measurementSchema,
  firstRigTimeNs: measurementSchema,
  firstRigFrameIndex: measurementSchema,
  lastRigFrameIndex: measurementSchema,
  droppedFrameCount: v.nullable(countSchema),
  lateCommands: v.array(v.object({ command: v.picklist(['start', 'stop', 'still']), latenessUs: numberSchema })),
  syncMethods: v.array(v.object({ method: syncMethodSchema, startRigTimeNs: numberSchema }))
})

// A follower's `stopReason` stays null in the leader's package until its report arrives.
const sessionDeviceSchema = v.object({
  ...deviceSchema.entries,
  role: v.picklist(['solo', 'leader', 'follower']),
  settings: v.nullable(appliedSettingsSchema),
  stopReason: v.nullable(stopReasonSchema)
})

// What recovery kept and removed. `salvagedFrameCount` of `frameCount` came from the unfinished fragment.
const recoverySchema = v.object({
  recoveredAtUtc: utcTimeSchema,
  frameCount: countSchema,
  salvagedFrameCount: countSchema,
  rebuiltLineCount: countSchema,
  removedLineCount: countSchema,
  removedImageCount: countSchema,
  removedMovieBytes: countSchema
})

export const sessionSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  id: idSchema,
  name: nameSchema,
  kind: v.picklist(['take', 'stills']),
  state: v.picklist(['recording', 'complete', 'interrupted', 'recovered', 'failed']),
  deviceId: idSchema,
  rigId: v.nullable(idSchema),
  rigName: v.nullable(nameSchema),
  startedAtUtc: utcTimeSchema,
  startRigTimeNs: numberSchema,
  endRigTimeNs: measurementSchema,
  frameGrid: frameGridSchema,
  settings: appliedSettingsSchema,
  sizeBytes: countSchema,
  path: v.string(),
  devices: v.array(sessionDeviceSchema),
  tracks: v.array(trackSchema),
  stills: v.array(stillSchema),
  warnings: v.array(warningSchema),
  gaps: v.array(v.object({ deviceId: idSchema, startRigTimeNs: numberSchema, endRigTimeNs: measurementSchema })),
  syncReport: v.array(syncReportEntrySchema),
  stopReason: v.nullable(stopReasonSchema),
  failureReason: v.nullable(v.string()),
  recovery: v.nullable(recoverySchema)
})
