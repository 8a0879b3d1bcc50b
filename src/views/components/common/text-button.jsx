import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

// A borderless button for headers. Its padding overhangs, so that the label aligns with the content below.
export function TextButton ({ label, icon, variant = 'body', color = 'text', style, ...props }) {
  return (
    <Touchable accessibilityLabel={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant={variant} color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm, marginHorizontal: -SPACING.sm },
  label: { flexShrink: 1 }
})
