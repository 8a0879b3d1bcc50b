import { DefaultTheme } from '@react-navigation/native'

import { LIGHT_THEME } from '#styles/themes.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'

export const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_THEME.surface } }

// The `screenOptions` of every stack. Pages draw their own headers. Swipe-back starts at the edge only, because
// iOS 26 would otherwise take a drag on the scrubber for it.
export function useStackOptions () {
  return { headerShown: false, fullScreenGestureEnabled: false, animation: useReduceMotion() ? 'fade' : 'default' }
}
