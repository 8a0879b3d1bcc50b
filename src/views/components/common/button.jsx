import { StyleSheet } from 'react-native'

import { BORDER_WIDTH, CONTROL_HEIGHT, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

const VARIANT_COLORS = {
  primary: { fill: 'accent', border: 'accent', label: 'onAccent' },
  strong: { fill: 'surface', border: 'text', label: 'text' },
  secondary: { fill: 'surface', border: 'border', label: 'text' },
  danger: { fill: 'surface', border: 'border', label: 'error' }
}

// A screen has at most one primary button.
export function Button ({ label, variant = 'secondary', style, ...props }) {
  const theme = useTheme()
  const colors = VARIANT_COLORS[variant]
  return (
    <Touchable accessibilityLabel={label} style={[styles.button, { backgroundColor: theme[colors.fill], borderColor: theme[colors.border] }, style]} {...props}>
      <Text variant='button' color={colors.label} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.base, paddingVertical: SPACING.sm, borderWidth: BORDER_WIDTH },
  label: { textAlign: 'center' }
})
