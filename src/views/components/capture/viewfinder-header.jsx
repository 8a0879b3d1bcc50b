import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNextTakeName } from '#core/capture/capture-slice.js'
import { SPACING } from '#styles/spacing.js'
import { NameText, ReadoutText } from '#views/components/capture/readout-text.jsx'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { formatSize, formatPercent } from '#views/format/number-format.js'
import { THERMAL_WORDS } from '#views/format/status-words.js'
import { formatDuration, formatTimer } from '#views/format/time-format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const EXIT_LABELS = { solo: 'Back to Capture', leader: 'Back to rig', follower: 'Leave rig' }
const TAKE_STATUS_WORDS = { idle: 'Not recording', starting: 'Starting', recording: 'Recording', stopping: 'Saving' }

function selectTitle ({ capture, rig, settings }) {
  if (capture.mode === 'solo') return 'Solo'
  return capture.mode === 'leader' ? rig.name : settings.displayName
}

// A follower learns a take's name only when the take starts.
const selectTakeName = (state) => state.capture.take.name ?? (state.capture.mode === 'follower' ? 'Standby' : selectNextTakeName(state))

export function TakeTitle ({ onExit, style }) {
  const mode = useSelector((state) => state.capture.mode)
  const title = useSelector(selectTitle)
  const takeName = useSelector(selectTakeName)
  return (
    <View style={[styles.titleLine, style]}>
      <IconButton icon='chevronLeft' iconSize={18} label={EXIT_LABELS[mode]} onPress={onExit} />
      <View accessible style={styles.title}>
        <NameText variant='detail'>{title}</NameText>
        <NameText variant='label' color='textSecondary'>{takeName}</NameText>
      </View>
    </View>
  )
}

export function TakeTimer () {
  const status = useSelector((state) => state.capture.take.status)
  const elapsedS = useSelector((state) => Math.floor(state.capture.take.elapsedS))
  const isRecording = status === 'recording'
  useAnnouncement(isRecording && TAKE_STATUS_WORDS.recording)
  return (
    <View accessible accessibilityRole='timer' accessibilityLabel={TAKE_STATUS_WORDS[status]} aria-valuetext={formatDuration(elapsedS)} style={styles.timer}>
      <Icon name={isRecording ? 'dot' : 'ring'} size={16} color={isRecording ? 'accent' : 'textSecondary'} />
      <ReadoutText variant='title' color={isRecording ? 'accent' : 'text'} maxFontSizeMultiplier={1}>{formatTimer(elapsedS)}</ReadoutText>
    </View>
  )
}

export function DeviceReadout ({ style }) {
  const freeStorage = useSelector((state) => formatSize(state.device.freeBytes))
  const battery = useSelector((state) => formatPercent(state.device.batteryPct))
  const thermal = useSelector((state) => THERMAL_WORDS[state.device.thermal])
  return (
    <View accessible accessibilityLabel={`${freeStorage} free, battery ${battery}, temperature ${thermal.label}`} style={style}>
      <ReadoutText variant='detail'>{freeStorage} free</ReadoutText>
      <ReadoutText variant='caption' color={thermal.color}>{battery} · {thermal.label}</ReadoutText>
    </View>
  )
}

// `isNarrow` leaves out the device readout.
export function ViewfinderHeader ({ isNarrow, onExit }) {
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      <TakeTitle onExit={onExit} style={styles.side} />
      <TakeTimer />
      {!isNarrow && (
        <View style={styles.side}>
          <DeviceReadout style={styles.device} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  narrowHeader: { paddingRight: SPACING.base },
  side: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: -SPACING.sm, marginRight: SPACING.xs },
  timer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  device: { alignItems: 'flex-end', paddingRight: SPACING.base }
})
