import { createContext, useContext, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

export const ReduceMotionContext = createContext(false)

export const useReduceMotion = () => useContext(ReduceMotionContext)

// The setting is read asynchronously, so the app reads it once and components take it from the context.
export function useReduceMotionSetting () {
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled)
    return () => subscription.remove()
  }, [])
  return isEnabled
}
