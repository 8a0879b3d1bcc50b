import { DefaultTheme } from '@react-navigation/native'

import { LIGHT_THEME } from '#styles/themes.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'

export const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_THEME.surface } }

// The `screenOptions` of every stack. Pages draw their own headers.
export function useStackOptions () {
  return { headerShown: false, animation: useReduceMotion() ? 'fade' : 'default' }
}
