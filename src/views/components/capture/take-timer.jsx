import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { formatDuration, formatTimer } from '#views/format/time-format.js'

const TAKE_STATUS_LABELS = { idle: 'Not recording', starting: 'Starting', recording: 'Recording', stopping: 'Saving' }

export function TakeTimer ({ isLarge = false }) {
  const status = useSelector((state) => state.capture.take.status)
  const elapsedS = useSelector((state) => Math.floor(state.capture.take.elapsedS))
  const isRecording = status === 'recording'
  return (
    <View accessible accessibilityRole='timer' accessibilityLabel={TAKE_STATUS_LABELS[status]} aria-valuetext={formatDuration(elapsedS)} style={styles.timer}>
      <Icon name={isRecording ? 'dot' : 'ring'} size={isLarge ? 20 : 16} color={isRecording ? 'accent' : 'textSecondary'} />
      <ReadoutText variant={isLarge ? 'display' : 'title'} color={isRecording ? 'accent' : 'text'} maxFontSizeMultiplier={1}>{formatTimer(elapsedS)}</ReadoutText>
    </View>
  )
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs }
})
