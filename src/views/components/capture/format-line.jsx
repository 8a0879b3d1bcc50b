// What this phone records, with its audio level and dropped frames. Without `onSelect` the format is read-only.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatControlValue } from '#core/camera/control-format.js'
import { MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { AudioMeter } from '#views/components/capture/audio-meter.jsx'
import { formatOptions } from '#views/components/capture/control-values.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { formatResolution } from '#views/format/camera-format.js'
import { formatNumber } from '#views/format/number-format.js'
import { NO_VALUE, joinDetails, joinSpoken } from '#views/format/text-format.js'

const selectFormatText = ({ camera: { applied } }) => applied ? joinDetails([formatResolution(applied), formatControlValue('fps', applied.fps)]) : `Format ${NO_VALUE}`
const selectOptionsText = ({ camera: { applied } }) => applied ? formatOptions(applied) : null

function FormatReadout ({ onSelect, style }) {
  const formatText = useSelector(selectFormatText)
  const optionsText = useSelector(selectOptionsText)
  const Container = onSelect ? Touchable : View
  return (
    <Container accessible accessibilityLabel='Format' aria-valuetext={joinSpoken([formatText, optionsText])} onPress={onSelect && (() => onSelect('fps'))} style={[styles.format, style]}>
      <ReadoutText variant='caption'>{formatText}</ReadoutText>
      {optionsText !== null && <Text variant='caption' color='textSecondary'>{optionsText}</Text>}
    </Container>
  )
}

function DroppedFrames () {
  const droppedFrameCount = useSelector(({ capture: { take } }) => take.isLocalRecording ? take.droppedFrameCount : null)
  const countText = formatNumber(droppedFrameCount)
  return (
    <View accessible accessibilityLabel='Dropped frames' aria-valuetext={countText}>
      <ReadoutText variant='caption' color={droppedFrameCount > 0 ? 'warning' : 'textSecondary'}>Dropped {countText}</ReadoutText>
    </View>
  )
}

export function FormatLine ({ isVertical = false, onSelect }) {
  return (
    <View style={isVertical ? styles.vertical : styles.horizontal}>
      <FormatReadout onSelect={onSelect} style={!isVertical && styles.fill} />
      <View style={isVertical ? styles.meterRow : styles.meterColumn}>
        <AudioMeter />
        <DroppedFrames />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.base },
  vertical: { paddingHorizontal: SPACING.md },
  fill: { flex: 1 },
  format: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  meterColumn: { alignItems: 'flex-end' },
  meterRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
})
