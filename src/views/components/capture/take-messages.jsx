// Confirmations over the preview.

import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { StageMessage } from '#views/components/capture/stage-message.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { formatCount } from '#views/format/number-format.js'
import { STOP_REASON_TEXTS } from '#views/format/status-words.js'

const SAVED_MESSAGE_DURATION_MS = 5000

function describeSavedTake ({ name, state, stopReason }) {
  const message = STOP_REASON_TEXTS[stopReason] ?? ''
  if (state === 'failed') return { tone: 'error', title: `${name} has no footage`, message }
  if (state === 'interrupted') return { tone: 'error', title: `${name} needs recovery`, message: `${message} Recover it in Sessions.` }
  return { tone: 'warning', title: `${name} saved`, message }
}

// A take that the operator stopped is confirmed briefly. Any other ending stays until it is dismissed.
function SavedTake ({ savedTake }) {
  const [isDismissed, setIsDismissed] = useState(false)
  const isRoutine = savedTake.state === 'complete' && savedTake.stopReason === 'operator'

  useEffect(() => {
    if (!isRoutine) return
    const timeoutId = setTimeout(() => setIsDismissed(true), SAVED_MESSAGE_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isRoutine])

  if (isDismissed) return null
  if (isRoutine) return <StageMessage icon='check' iconColor='success' text={`${savedTake.name} saved`} />
  return <Notice {...describeSavedTake(savedTake)} onDismiss={() => setIsDismissed(true)} style={styles.notice} />
}

export function SavedTakeMessage () {
  const savedTake = useSelector((state) => state.capture.savedTake)
  return savedTake !== null && <SavedTake key={savedTake.directoryName} savedTake={savedTake} />
}

function describeStill ({ status, deliveredCount, expectedCount }, isLeader) {
  if (status === 'capturing') return { icon: 'image', text: 'Taking still' }
  if (deliveredCount === 0) return { icon: 'warning', iconColor: 'error', text: 'Still not saved' }
  const text = isLeader ? `Still saved on ${deliveredCount} of ${formatCount(expectedCount, 'phone')}` : 'Still saved'
  return deliveredCount < expectedCount ? { icon: 'warning', iconColor: 'warning', text } : { icon: 'check', iconColor: 'success', text }
}

export function StillMessage () {
  const still = useSelector((state) => state.capture.still)
  const isLeader = useSelector((state) => state.capture.mode === 'leader')
  return still !== null && <StageMessage {...describeStill(still, isLeader)} />
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch' }
})
