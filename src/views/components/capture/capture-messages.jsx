// Progress and confirmations over the preview.

import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { PreviewMessage } from '#views/components/capture/preview-message.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { formatCount } from '#views/format/number-format.js'

const SAVED_MESSAGE_DURATION_MS = 5000
const PROGRESS_TEXTS = { starting: 'Starting', stopping: 'Saving' }

function MeteringMessage () {
  const isMetering = useSelector((state) => state.camera.isMetering)
  return isMetering && <PreviewMessage icon='refresh' text='Metering' />
}

function TakeProgressMessage () {
  const text = useSelector((state) => PROGRESS_TEXTS[state.capture.take.status])
  return text !== undefined && <PreviewMessage text={text} />
}

function describeIncompleteTake ({ name, state }) {
  if (state === 'failed') return { title: `${name} has no footage`, message: 'This phone recorded no frame of it. Sessions gives the reason.' }
  return { title: `${name} needs recovery`, message: 'Open it in Sessions and tap Recover.' }
}

// A complete take is confirmed briefly, and the banner gives the cause of an early stop. Any other stays until dismissed.
function SavedTake ({ savedTake }) {
  const [isDismissed, setIsDismissed] = useState(false)
  const isComplete = savedTake.state === 'complete'

  useEffect(() => {
    if (!isComplete) return
    const timeoutId = setTimeout(() => setIsDismissed(true), SAVED_MESSAGE_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isComplete])

  if (isDismissed) return null
  if (isComplete) return <PreviewMessage icon='check' iconColor='success' text={`${savedTake.name} saved`} />
  return <Notice tone='error' {...describeIncompleteTake(savedTake)} onDismiss={() => setIsDismissed(true)} style={styles.notice} />
}

function SavedTakeMessage () {
  const savedTake = useSelector((state) => state.capture.savedTake)
  return savedTake !== null && <SavedTake key={savedTake.directoryName} savedTake={savedTake} />
}

function describeStill ({ status, deliveredCount, expectedCount }, isLeader) {
  if (status === 'capturing') return { icon: 'image', text: 'Taking still' }
  if (deliveredCount === 0) return { icon: 'warning', iconColor: 'error', text: 'Still not saved' }
  const text = isLeader ? `Still saved on ${deliveredCount} of ${formatCount(expectedCount, 'phone')}` : 'Still saved'
  return deliveredCount < expectedCount ? { icon: 'warning', iconColor: 'warning', text } : { icon: 'check', iconColor: 'success', text }
}

function StillMessage () {
  const still = useSelector((state) => state.capture.still)
  const isLeader = useSelector((state) => state.capture.mode === 'leader')
  return still !== null && <PreviewMessage {...describeStill(still, isLeader)} />
}

export function CaptureMessages () {
  return (
    <>
      <MeteringMessage />
      <TakeProgressMessage />
      <SavedTakeMessage />
      <StillMessage />
    </>
  )
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch' }
})
