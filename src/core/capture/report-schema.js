// A report is something that happened on one phone. The phone applies it to its own package, and its leader to the leader's.
// Reports carry no device id and no path: the receiver derives both.

import * as v from 'valibot'

import { countSchema, idSchema, numberSchema } from '#core/common/common-schemas.js'
import { appliedSettingsSchema, stillSchema, stopReasonSchema, syncReportEntrySchema, warningSchema } from '#core/sessions/session-schema.js'

export const MAX_SYNC_METHOD_COUNT = 100

const trackCountSchema = v.optional(countSchema)
const syncEntries = syncReportEntrySchema.entries

export const reportSchema = v.variant('type', [
  v.object({ type: v.literal('warning'), sessionId: v.nullable(idSchema), warning: v.omit(warningSchema, ['deviceId']) }),
  v.object({ type: v.literal('late'), sessionId: idSchema, ...syncEntries.lateCommands.item.entries }),
  v.object({
    type: v.literal('still'),
    sessionId: idSchema,
    stillId: idSchema,
    capture: v.nullable(v.object({
      triggerRigTimeNs: numberSchema,
      syncCaptureNs: numberSchema,
      hasDepth: v.boolean(),
      detailCaptureNs: stillSchema.entries.detailCaptureNs,
      detailMissingReason: stillSchema.entries.detailMissingReason
    }))
  }),
  v.object({
    type: v.literal('take'),
    sessionId: idSchema,
    stopReason: stopReasonSchema,
    settings: v.nullable(appliedSettingsSchema),
    frameCounts: v.object({ video: trackCountSchema, depth: trackCountSchema, audio: trackCountSchema, matte: trackCountSchema }),
    timing: v.object({
      firstRigTimeNs: syncEntries.firstRigTimeNs,
      firstRigFrameIndex: syncEntries.firstRigFrameIndex,
      lastRigFrameIndex: syncEntries.lastRigFrameIndex,
      droppedFrameCount: syncEntries.droppedFrameCount,
      syncMethods: v.pipe(syncEntries.syncMethods, v.maxLength(MAX_SYNC_METHOD_COUNT))
    })
  })
])
