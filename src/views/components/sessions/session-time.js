import { NS_PER_S } from '#core/common/units.js'
import { formatDuration } from '#views/format/time-format.js'

// A rig time as the position in the take, such as "0:12".
export const formatTakePosition = (session, rigTimeNs) => formatDuration((rigTimeNs - session.startRigTimeNs) / NS_PER_S)

// "0:12–0:19", or "0:12 to the end" for a phone that did not return.
export function formatGap (session, { startRigTimeNs, endRigTimeNs }) {
  const startText = formatTakePosition(session, startRigTimeNs)
  return endRigTimeNs === null ? `${startText} to the end` : `${startText}–${formatTakePosition(session, endRigTimeNs)}`
}
