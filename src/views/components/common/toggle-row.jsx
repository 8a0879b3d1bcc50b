import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, DISABLED_OPACITY, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

// The whole row is the switch. Only the track is dimmed when disabled, because `description` then gives the reason.
export function ToggleRow ({ label, description, isOn, isDisabled = false, onChange }) {
  const theme = useTheme()
  return (
    <Touchable
      accessibilityRole='switch'
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.content}>
        <Text color={isDisabled ? 'textSecondary' : 'text'}>{label}</Text>
        {Boolean(description) && <Text variant='caption' color='textSecondary'>{description}</Text>}
      </View>
      <View style={[styles.track, isOn ? { alignItems: 'flex-end', borderColor: theme.text, backgroundColor: theme.text } : { borderColor: theme.borderStrong }, isDisabled && styles.disabled]}>
        <View style={[styles.thumb, { backgroundColor: isOn ? theme.surface : theme.textSecondary }]} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.base, paddingVertical: SPACING.sm, opacity: 1 },
  content: { flex: 1 },
  track: { width: 44, padding: 3, borderWidth: BORDER_WIDTH },
  thumb: { width: 18, height: 18 },
  disabled: { opacity: DISABLED_OPACITY }
})
