import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

// `options` is `[{ value, label, accessibilityLabel }]`. VoiceOver reads a segment as a selected or unselected button, as in UIKit.
// Segments grow only with `isFullWidth`: inside a row, Yoga would let growing segments take the whole row.
export function SegmentedControl ({ label, options, value, isDisabled = false, isFullWidth = false, onChange, style }) {
  const theme = useTheme()
  return (
    <View style={[styles.control, { borderColor: theme.border }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            accessibilityHint={label}
            aria-selected={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isFullWidth && styles.equalSegment, isSelected && { backgroundColor: theme.text }]}
          >
            <Text variant={isSelected ? 'detailBold' : 'detail'} color={isSelected ? 'surface' : 'textSecondary'} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: BORDER_WIDTH },
  segment: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.md },
  equalSegment: { flex: 1, paddingHorizontal: SPACING.xs }
})
