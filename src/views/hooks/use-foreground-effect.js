import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

import { usePlatform } from '#views/hooks/use-platform.js'

// Calls the memoized `callback` when the page gains focus, and when the app becomes active while it has focus.
export function useForegroundEffect (callback) {
  const { device } = usePlatform()
  useFocusEffect(useCallback(() => {
    callback()
    return device.onAppStateChange((appState) => {
      if (appState === 'active') callback()
    })
  }, [device, callback]))
}
