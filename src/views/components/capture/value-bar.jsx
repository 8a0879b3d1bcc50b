// The values read back from this phone's camera, in equal columns. Without `onSelect` they are read-only.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { CONTROL_LABELS, formatControlValue } from '#core/camera/control-format.js'
import { MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { TYPOGRAPHY } from '#styles/typography.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { RULER_CONTROL_NAMES, SHORT_CONTROL_LABELS, getAppliedValue } from '#views/format/camera-format.js'
import { joinSpoken } from '#views/format/text-format.js'

const AUTO_MARK_WIDTH = 9
const MAX_LARGE_VALUE_LENGTH = 5

// It overhangs the label, which stays centred over the value.
function AutoMark () {
  const theme = useTheme()
  return (
    <View style={[styles.autoMark, { backgroundColor: theme.border }]}>
      <ReadoutText variant='mark' maxFontSizeMultiplier={1}>A</ReadoutText>
    </View>
  )
}

// The selected cell has no mark, because the editor below it shows Auto or Manual.
function ValueCell ({ name, isSelected, onSelect, style }) {
  const theme = useTheme()
  const value = useSelector((state) => formatControlValue(name, getAppliedValue(state.camera.applied, name)))
  // `controls` holds this phone's own requests, which do not apply while it follows a leader.
  const isAuto = useSelector((state) => state.capture.mode !== 'follower' && state.camera.controls[name] === null)
  const Container = onSelect ? Touchable : View
  return (
    <Container
      accessible
      accessibilityLabel={CONTROL_LABELS[name]}
      aria-valuetext={joinSpoken([value, isAuto && 'Auto'])}
      aria-selected={isSelected}
      onPress={onSelect && (() => onSelect(name))}
      style={[styles.cell, isSelected && { backgroundColor: theme.text }, style]}
    >
      <View style={styles.labelLine}>
        <ReadoutText variant='caption' color={isSelected ? 'surface' : 'textSecondary'} maxFontSizeMultiplier={1} style={styles.label}>{SHORT_CONTROL_LABELS[name]}</ReadoutText>
        {isAuto && !isSelected && <AutoMark />}
      </View>
      <ReadoutText variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'detailBold' : 'bodyBold'} color={isSelected ? 'surface' : 'text'} style={styles.value}>{value}</ReadoutText>
    </Container>
  )
}

export function ValueBar ({ hasTwoRows = false, selectedName = null, onSelect }) {
  return (
    <View style={[styles.bar, hasTwoRows ? styles.twoRows : styles.oneRow]}>
      {RULER_CONTROL_NAMES.map((name) => (
        <ValueCell key={name} name={name} isSelected={name === selectedName} onSelect={onSelect} style={hasTwoRows ? styles.twoRowCell : styles.oneRowCell} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  oneRow: { paddingTop: SPACING.xs },
  twoRows: { flexWrap: 'wrap' },
  cell: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  oneRowCell: { flex: 1 },
  twoRowCell: { width: '33%' },
  labelLine: { flexDirection: 'row', alignItems: 'center' },
  label: { textTransform: 'uppercase' },
  value: { lineHeight: TYPOGRAPHY.bodyBold.lineHeight },
  autoMark: { width: AUTO_MARK_WIDTH, marginLeft: SPACING.xxs, marginRight: -AUTO_MARK_WIDTH - SPACING.xxs, alignItems: 'center' }
})
