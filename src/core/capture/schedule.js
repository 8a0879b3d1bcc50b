// Commands are scheduled 300 ms ahead, on a grid frame that every phone gates on.

import { NS_PER_MS } from '#core/common/units.js'
import { getNearestGridIndex } from '#core/phase/frame-grid.js'

const SCHEDULE_DELAY_NS = 300 * NS_PER_MS

// The frame is the first whose gate, half a period before it, is after `atRigNs`.
export function createSchedule (frameTiming) {
  const atRigNs = frameTiming.getRigTimeNs() + SCHEDULE_DELAY_NS
  return { atRigNs, gridIndex: getNearestGridIndex(frameTiming.getGrid(), atRigNs) + 1 }
}

// The fields with which a start or still command describes a new session.
export const createSessionFields = ({ clock }, { sessionId, name }) =>
  ({ sessionId, name, startedAtUtc: new Date(clock.getUtcMs() + SCHEDULE_DELAY_NS / NS_PER_MS).toISOString() })
