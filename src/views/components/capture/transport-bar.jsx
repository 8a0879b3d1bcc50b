// Controls, Record and Still. In a rig they act on every phone.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { captureStill, startTake, stopTake } from '#core/capture/capture-actions.js'
import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

const RECORD_BUTTON_SIZE = 72
const RECORD_DISC_SIZE = 56
const STOP_SQUARE_SIZE = 28
const SIDE_BUTTON_SIZE = 56

// The button has no action while a take starts or ends, so that a double tap cannot undo its first tap.
const RECORD_BUTTON_STATES = {
  idle: { label: 'Record', createAction: startTake },
  starting: { label: 'Starting', createAction: null },
  recording: { label: 'Stop', createAction: stopTake },
  stopping: { label: 'Saving', createAction: null }
}

function RecordButton () {
  const dispatch = useDispatch()
  const theme = useTheme()
  const status = useSelector((state) => state.capture.take.status)
  const { label, createAction } = RECORD_BUTTON_STATES[status]
  return (
    <Touchable accessibilityLabel={label} isDisabled={createAction === null} onPress={() => dispatch(createAction())} style={[styles.recordButton, { borderColor: theme.text }]}>
      <View style={[status === 'idle' ? styles.recordDisc : styles.stopSquare, { backgroundColor: theme.accent }]} />
    </Touchable>
  )
}

// The other phones of a rig can take a still while the leader's camera is paused.
function selectCanCaptureStill ({ capture, camera }) {
  if (capture.still?.status === 'capturing' || capture.take.status === 'starting') return false
  return capture.mode === 'leader' || camera.status === 'running'
}

function StillButton () {
  const dispatch = useDispatch()
  const theme = useTheme()
  const isDisabled = !useSelector(selectCanCaptureStill)
  return (
    <Touchable accessibilityLabel='Still' isDisabled={isDisabled} onPress={() => dispatch(captureStill())} style={[styles.sideButton, { borderColor: theme.border }]}>
      <ReadoutText variant='label'>Still</ReadoutText>
    </Touchable>
  )
}

export function TransportBar ({ isVertical, onOpenControls }) {
  return (
    <View style={[styles.bar, isVertical ? styles.vertical : styles.horizontal]}>
      <IconButton icon='sliders' label='Controls' hasBorder onPress={onOpenControls} style={styles.sideButton} />
      <RecordButton />
      <StillButton />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'box-none' },
  horizontal: { flexDirection: 'row', paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  vertical: { flexDirection: 'column-reverse', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  sideButton: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE, alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH },
  recordButton: { width: RECORD_BUTTON_SIZE, height: RECORD_BUTTON_SIZE, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RECORD_BUTTON_SIZE / 2, borderWidth: 2 },
  recordDisc: { width: RECORD_DISC_SIZE, height: RECORD_DISC_SIZE, borderRadius: RECORD_DISC_SIZE / 2 },
  stopSquare: { width: STOP_SQUARE_SIZE, height: STOP_SQUARE_SIZE }
})
