import { Text as NativeText } from 'react-native'

import { useTheme } from '#styles/theme-context.js'
import { TYPOGRAPHY, getMaxFontScale } from '#styles/typography.js'

// `variant` is a key of TYPOGRAPHY and `color` a role token.
export function Text ({ variant = 'body', color = 'text', style, ...props }) {
  const theme = useTheme()
  return <NativeText maxFontSizeMultiplier={getMaxFontScale(variant)} style={[TYPOGRAPHY[variant], { color: theme[color] }, style]} {...props} />
}
