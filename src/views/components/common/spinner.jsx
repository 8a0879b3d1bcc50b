import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Text } from '#views/components/common/text.jsx'

export function Spinner ({ label }) {
  const theme = useTheme()
  return (
    <View accessible accessibilityLabel={label} aria-busy style={styles.line}>
      <ActivityIndicator color={theme.textSecondary} />
      <Text variant='detail' color='textSecondary' style={styles.label}>{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  label: { flexShrink: 1 }
})
