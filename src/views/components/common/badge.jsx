import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'

// `color` is a role token.
export function Badge ({ label, color = 'textSecondary', hasDot = false, style, ...props }) {
  const theme = useTheme()
  return (
    <View style={[styles.badge, { borderColor: theme[color] }, style]} {...props}>
      {hasDot && <Icon name='dot' size={9} color={color} />}
      <Text variant='label' color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 6, paddingVertical: SPACING.xxs, borderWidth: BORDER_WIDTH }
})
