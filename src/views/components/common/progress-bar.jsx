import { StyleSheet, View } from 'react-native'

import { clamp } from '#core/common/math.js'
import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Text } from '#views/components/common/text.jsx'

// `fraction` runs from 0 to 1.
export function ProgressBar ({ label, fraction }) {
  const theme = useTheme()
  const percent = Math.floor(clamp(fraction, 0, 1) * 100)
  return (
    <View accessible accessibilityRole='progressbar' accessibilityLabel={label} accessibilityValue={{ min: 0, max: 100, now: percent }} style={styles.progress}>
      <View style={styles.line}>
        <Text variant='detail' style={styles.label}>{label}</Text>
        <Text variant='detailBold'>{percent}%</Text>
      </View>
      <View style={{ backgroundColor: theme.border }}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.text }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  fill: { height: SPACING.xs }
})
