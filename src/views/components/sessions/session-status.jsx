// Says why a session is anything but complete and stopped by its operator, and what to do about it.

import { Notice } from '#views/components/common/notice.jsx'
import { formatCount } from '#views/format/number-format.js'
import { STOP_REASON_TEXTS } from '#views/format/status-labels.js'

function getStatusNotice ({ state, stopReason, failureReason, recovery }) {
  const stopText = STOP_REASON_TEXTS[stopReason]
  if (state === 'recording') {
    return { tone: 'info', title: 'Still recording', message: 'Stop the take in the viewfinder before you play, export or delete it.' }
  }
  if (state === 'interrupted') {
    return { tone: 'warning', title: 'This take was interrupted', message: 'Recover makes it playable up to its last complete frame.' }
  }
  if (state === 'failed') {
    return { tone: 'error', title: 'This take has no playable video', message: failureReason ?? stopText ?? 'No frame could be read.' }
  }
  if (state === 'recovered' && recovery) {
    return { tone: 'success', title: `${formatCount(recovery.frameCount, 'frame')} recovered`, message: stopText ?? STOP_REASON_TEXTS.crash }
  }
  if (stopText && stopReason !== 'operator') {
    return { tone: 'warning', title: 'This take ended early', message: `${stopText} Everything before that was saved.` }
  }
  return null
}

export function SessionStatus ({ session }) {
  const notice = getStatusNotice(session)
  return notice && <Notice {...notice} />
}
