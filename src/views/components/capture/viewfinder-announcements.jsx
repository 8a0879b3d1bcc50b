// Tells VoiceOver of each start and stop and of each new warning, the ones behind the banner too. It draws nothing.

import { useEffect, useRef } from 'react'
import { useSelector } from 'react-redux'

import { selectVisibleWarnings } from '#core/capture/capture-slice.js'
import { sortByUrgency } from '#views/components/capture/warning-order.js'
import { formatCount } from '#views/format/number-format.js'
import { announceMessage } from '#views/hooks/use-announcement.js'

function useRecordingAnnouncement () {
  const isRecording = useSelector((state) => state.capture.take.status === 'recording')
  const wasRecordingRef = useRef(false)
  useEffect(() => {
    if (isRecording !== wasRecordingRef.current) announceMessage(isRecording ? 'Recording started' : 'Recording stopped')
    wasRecordingRef.current = isRecording
  }, [isRecording])
}

// A warning is identified by its key, because its message changes with the figures in it.
function useWarningAnnouncement () {
  const warnings = useSelector(selectVisibleWarnings)
  const announcedKeysRef = useRef([])
  useEffect(() => {
    const [firstWarning, ...otherWarnings] = sortByUrgency(warnings.filter(({ key }) => !announcedKeysRef.current.includes(key)))
    announcedKeysRef.current = warnings.map(({ key }) => key)
    if (firstWarning) announceMessage(firstWarning.message)
    if (otherWarnings.length > 0) announceMessage(formatCount(otherWarnings.length, 'more warning'))
  }, [warnings])
}

export function ViewfinderAnnouncements () {
  useRecordingAnnouncement()
  useWarningAnnouncement()
  return null
}
