import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNextTakeName } from '#core/capture/capture-slice.js'
import { SPACING } from '#styles/spacing.js'
import { NameText } from '#views/components/capture/readout-text.jsx'
import { IconButton } from '#views/components/common/icon-button.jsx'

const EXIT_LABELS = { solo: 'Back to Capture', leader: 'Back to rig', follower: 'Leave rig' }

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
    <View style={[styles.line, style]}>
      <IconButton icon='chevronLeft' iconSize={18} label={EXIT_LABELS[mode]} onPress={onExit} />
      <View accessible accessibilityRole='header' style={styles.title}>
        <NameText variant='detailBold'>{title}</NameText>
        <NameText variant='label' color='textSecondary'>{takeName}</NameText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: -SPACING.sm, marginRight: SPACING.xs }
})
