import { createContext, useContext } from 'react'
import { Text as NativeText } from 'react-native'

import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE, TYPOGRAPHY, getMaxFontScale } from '#styles/typography.js'

// Limits Dynamic Type for all the text of a region.
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE.content)

// `variant` is a key of TYPOGRAPHY and `color` a role token.
export function Text ({ variant = 'body', color = 'text', style, ...props }) {
  const theme = useTheme()
  const maxFontScale = Math.min(getMaxFontScale(variant), useContext(MaxFontScaleContext))
  return <NativeText maxFontSizeMultiplier={maxFontScale} style={[TYPOGRAPHY[variant], { color: theme[color] }, style]} {...props} />
}
