// What this phone records. Without `onSelect` it is read-only.

import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { formatVideoFormat, getOptionLabels } from '#views/format/camera-format.js'
import { formatNumber } from '#views/format/number-format.js'
import { NO_VALUE, joinSpoken } from '#views/format/text-format.js'

const selectFormatText = ({ camera: { applied } }) => applied ? formatVideoFormat(applied) : `Format ${NO_VALUE}`
const selectOptionLabels = ({ camera: { applied } }) => applied ? getOptionLabels(applied) : []
const selectDroppedText = ({ capture: { take } }) => take.isLocalRecording && take.droppedFrameCount > 0 && `Dropped ${formatNumber(take.droppedFrameCount)}`

// A count of dropped frames replaces the options, which cannot change during a take.
export function FormatReadout ({ onSelect, style }) {
  const formatText = useSelector(selectFormatText)
  const optionLabels = useSelector(selectOptionLabels, shallowEqual)
  const droppedText = useSelector(selectDroppedText)
  const Container = onSelect ? Touchable : View
  return (
    <Container accessible accessibilityLabel='Format' aria-valuetext={joinSpoken([formatText, ...optionLabels, droppedText])} onPress={onSelect && (() => onSelect('fps'))} style={style}>
      <ReadoutText variant='caption' maxFontSizeMultiplier={1}>{formatText}</ReadoutText>
      <ReadoutText variant='caption' color={droppedText ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={1} style={styles.options}>{droppedText || optionLabels.join('·')}</ReadoutText>
    </Container>
  )
}

const styles = StyleSheet.create({
  options: { flexShrink: 1, textTransform: 'uppercase' }
})
