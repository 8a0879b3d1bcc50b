import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

// iOS has no live regions, so VoiceOver is told of each new `message`.
export function useAnnouncement (message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
