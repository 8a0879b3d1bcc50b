// The rig's messages and limits. docs/protocol.md describes them.

import * as v from 'valibot'

import { controlsSchema } from '#core/camera/camera-controls.js'
import { reportSchema } from '#core/capture/report-schema.js'
import { countSchema, idSchema, nameSchema, numberSchema, utcTimeSchema } from '#core/common/common-schemas.js'
import { NS_PER_S } from '#core/common/units.js'
import { appliedSettingsSchema, deviceSchema, frameGridSchema, measurementSchema, syncBadgeSchema, syncMethodSchema } from '#core/sessions/session-schema.js'

import { createRateLimiter } from './rate-limiter.js'

export const PROTOCOL_VERSION = 1
export const MAX_DEVICE_COUNT = 16
export const JOIN_CODE_LENGTH = 4
export const PING_INTERVAL_MS = 100
export const STATUS_INTERVAL_NS = 0.45 * NS_PER_S
export const SILENCE_TIMEOUT_NS = 3 * NS_PER_S
// How many unanswered pings each side remembers.
export const MAX_PENDING_PING_COUNT = 32
const MAX_MESSAGES_PER_S = 200

export const createMessageLimiter = (clock) => createRateLimiter({ clock, maxCount: MAX_MESSAGES_PER_S, windowNs: NS_PER_S })

export const joinCodeSchema = v.pipe(v.string(), v.regex(/^[0-9]{4}$/, 'Enter the 4 digits shown on the leader.'))

const createIntegerSchema = (maxMagnitude) => v.pipe(v.number(), v.integer(), v.minValue(-maxMagnitude), v.maxValue(maxMagnitude))

// A rig can stay open for 11 days. These bounds keep every time that is derived from a message a safe integer.
const timeSchema = createIntegerSchema(1e15)
const gridIndexSchema = createIntegerSchema(6e7)
const gridSchema = v.object({ originNs: timeSchema, periodNs: v.pipe(frameGridSchema.entries.periodNs, v.maxValue(NS_PER_S / 23)) })
const scheduleEntries = { atRigNs: timeSchema, gridIndex: gridIndexSchema }

const sessionEntries = {
  sessionId: idSchema,
  name: nameSchema,
  startedAtUtc: v.pipe(utcTimeSchema, v.check((text) => !Number.isNaN(Date.parse(text)))),
  grid: gridSchema,
  // The leader first.
  devices: v.pipe(v.array(deviceSchema), v.minLength(1), v.maxLength(MAX_DEVICE_COUNT))
}

const rejectionSchema = v.object({
  name: v.picklist(['iso', 'shutterS', 'wbK', 'tint', 'focus', 'evBias', 'fps', 'depthOn', 'logProfile']),
  requestedValue: v.union([numberSchema, v.boolean()]),
  appliedValue: v.union([numberSchema, v.boolean()])
})

const statusSchema = v.object({
  device: deviceSchema,
  cameraStatus: v.picklist(['starting', 'running', 'interrupted', 'failed']),
  // The revision of the `settings` message that the camera has finished applying, or null while it is busy.
  settledRevision: v.nullable(countSchema),
  applied: v.nullable(appliedSettingsSchema),
  rejections: v.pipe(v.array(rejectionSchema), v.maxLength(9)),
  minFrameDurationNs: v.nullable(countSchema),
  storageReserveBytes: countSchema,
  estimatedBytesPerS: countSchema,
  syncMethod: syncMethodSchema,
  isSensorUnresponsive: v.boolean(),
  gridErrorNs: measurementSchema,
  takeStatus: v.picklist(['idle', 'starting', 'recording', 'stopping']),
  droppedFrameCount: countSchema
})

// Returns a function that gives the validated message, or null.
function createMessageParser (entriesByType) {
  const schemas = new Map(Object.entries(entriesByType).map(([type, entries]) => [type, v.object({ t: v.literal(type), ...entries })]))
  return function parseMessage (message) {
    const schema = schemas.get(message?.t)
    if (schema === undefined) return null
    const result = v.safeParse(schema, message, { abortEarly: true })
    return result.success ? result.output : null
  }
}

const requestEntries = { protocolVersion: v.literal(PROTOCOL_VERSION), rigId: idSchema }

// From a phone that is not a member yet, or that has reconnected.
export const parseRequest = createMessageParser({
  join: { ...requestEntries, joinCode: joinCodeSchema, device: deviceSchema },
  rejoin: { ...requestEntries, deviceId: idSchema, token: idSchema }
})

export const parseFollowerMessage = createMessageParser({
  clockPong: { seq: countSchema, followerNs: v.nullable(timeSchema), sentNs: v.nullable(timeSchema) },
  status: { status: statusSchema },
  report: { seq: countSchema, report: reportSchema },
  // A repeated request that crossed its admission.
  join: {},
  leave: {}
})

export const parseLeaderMessage = createMessageParser({
  waiting: {},
  refused: { reason: v.picklist(['wrongCode', 'rateLimited', 'full', 'declined', 'versionMismatch', 'duplicateDevice', 'removed', 'closed']) },
  admitted: { token: idSchema, rigName: nameSchema, leaderName: nameSchema },
  clockPing: {
    seq: countSchema,
    leaderNs: timeSchema,
    clockEpoch: countSchema,
    receipts: v.pipe(v.array(v.object({ seq: countSchema, receivedNs: timeSchema })), v.maxLength(MAX_PENDING_PING_COUNT))
  },
  sync: {
    grid: gridSchema,
    reportCount: countSchema,
    measurement: v.object({
      badge: syncBadgeSchema,
      clockOffsetUs: measurementSchema,
      offsetBoundUs: measurementSchema,
      jitterUs: measurementSchema,
      limitingFigure: v.nullable(v.picklist(['offset', 'jitter'])),
      phaseErrorUs: measurementSchema
    })
  },
  settings: { revision: countSchema, meteringCount: countSchema, controls: controlsSchema },
  start: { ...sessionEntries, ...scheduleEntries },
  stop: { sessionId: idSchema, ...scheduleEntries },
  still: { id: idSchema, ...sessionEntries, ...scheduleEntries }
})

export function isOtherVersionRequest (message) {
  return (message?.t === 'join' || message?.t === 'rejoin') && message.protocolVersion !== PROTOCOL_VERSION
}
