// The values read back from this phone's camera. Without `onSelect` they are read-only.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { CONTROL_LABELS, formatControlValue } from '#core/camera/control-format.js'
import { MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { RULER_CONTROL_NAMES, SHORT_CONTROL_LABELS, getAppliedValue } from '#views/components/capture/control-values.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { joinSpoken } from '#views/format/text-format.js'

// Widths follow each control's longest text, so that a cell stays in place when its value changes.
const CELL_WEIGHTS = { iso: 1, shutterS: 1.4, wbK: 1.25, tint: 1, focus: 1.15, evBias: 0.9 }
const TWO_ROWS = [RULER_CONTROL_NAMES.slice(0, 3), RULER_CONTROL_NAMES.slice(3)]

function AutoMark ({ isSelected }) {
  const theme = useTheme()
  return (
    <View style={[styles.autoMark, { backgroundColor: isSelected ? theme.surface : theme.textSecondary }]}>
      <ReadoutText variant='detailBold' color={isSelected ? 'text' : 'surface'} maxFontSizeMultiplier={1} style={styles.autoLetter}>A</ReadoutText>
    </View>
  )
}

function ValueCell ({ name, weight, isSelected, onSelect }) {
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
      style={[styles.cell, { flex: weight }, isSelected && { backgroundColor: theme.text }]}
    >
      <View style={styles.labelLine}>
        <ReadoutText variant='label' color={isSelected ? 'surface' : 'textSecondary'} maxFontSizeMultiplier={1}>{SHORT_CONTROL_LABELS[name]}</ReadoutText>
        {isAuto && <AutoMark isSelected={isSelected} />}
      </View>
      <ReadoutText variant='bodyBold' color={isSelected ? 'surface' : 'text'}>{value}</ReadoutText>
    </Container>
  )
}

export function ValueBar ({ hasTwoRows = false, selectedName = null, onSelect }) {
  const rows = hasTwoRows ? TWO_ROWS : [RULER_CONTROL_NAMES]
  return (
    <View style={styles.bar}>
      {rows.map((names) => (
        <View key={names[0]} style={styles.row}>
          {names.map((name, index) => <ValueCell key={name} name={name} weight={CELL_WEIGHTS[rows[0][index]]} isSelected={name === selectedName} onSelect={onSelect} />)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  row: { flexDirection: 'row' },
  cell: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  autoMark: { width: 10, alignItems: 'center' },
  autoLetter: { fontSize: 9, lineHeight: 11 }
})
