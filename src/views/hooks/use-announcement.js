// iOS has no live regions, so the app tells VoiceOver of each change that the user must not miss.

import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

// Queued, because a new announcement would cut off the one in progress, such as the cause of a stop.
export const announceMessage = (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })

// Announces each new `message` that is not empty.
export function useAnnouncement (message) {
  useEffect(() => {
    if (message) announceMessage(message)
  }, [message])
}
