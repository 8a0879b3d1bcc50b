import { createContext, useContext } from 'react'
import { Text as NativeText } from 'react-native'

import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE, TYPOGRAPHY, getMaxFontScale } from '#styles/typography.js'

// Limits Dynamic Type for all the text of a region.
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE.content)

// `variant` is a key of TYPOGRAPHY and `color` a role token. The lowest limit of Dynamic Type applies: the variant's, the
// region's or `maxFontSizeMultiplier`.
export function Text ({ variant = 'body', color = 'text', maxFontSizeMultiplier = MAX_FONT_SCALE.content, style, ...props }) {
  const theme = useTheme()
  const maxFontScale = Math.min(getMaxFontScale(variant), useContext(MaxFontScaleContext), maxFontSizeMultiplier)
  return <NativeText maxFontSizeMultiplier={maxFontScale} style={[TYPOGRAPHY[variant], { color: theme[color] }, style]} {...props} />
}
