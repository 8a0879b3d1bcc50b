// One control: its requested value, Auto or Manual, its ruler, and a note on what the cameras made of the request.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { meterAgain, updateControls } from '#core/camera/camera-actions.js'
import { CONTROL_STOPS, PARITY_CONTROL_NAMES, getNearestStop } from '#core/camera/camera-controls.js'
import { CONTROL_LABELS, formatControlValue } from '#core/camera/control-format.js'
import { MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { selectControlLockReason, selectControlledPhones, selectIsTakeActive } from '#views/components/capture/capture-selectors.js'
import { describeAppliedDifference } from '#views/components/capture/control-descriptions.js'
import { ControlRuler } from '#views/components/capture/control-ruler.jsx'
import { READOUT_FONT_SCALE, ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { TextButton } from '#views/components/common/text-button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { getAppliedValue } from '#views/format/camera-format.js'

const MODE_OPTIONS = [{ value: 'auto', label: 'Auto' }, { value: 'manual', label: 'Manual' }]

const MANUAL_HINTS = {
  iso: 'Lower is cleaner and needs more light.',
  shutterS: 'Flicker-free: 1/50 and 1/100 under 50 Hz light, 1/60 and 1/120 under 60 Hz.',
  wbK: 'White balance and tint lock together.',
  tint: 'White balance and tint lock together.',
  focus: 'Lens position: 0 is nearest, 1 is farthest.',
  evBias: 'Makes Auto exposure darker or brighter.'
}

function Note ({ icon, color = 'textSecondary', text, children }) {
  return (
    <View style={styles.note}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant='caption' color={color} style={styles.noteText}>{text}</Text>
      {children}
    </View>
  )
}

function HeldAutoNote () {
  const dispatch = useDispatch()
  const isTakeActive = useSelector(selectIsTakeActive)
  const isMetering = useSelector((state) => state.camera.isMetering)
  return (
    <Note text={isTakeActive ? 'Auto is held during a take.' : 'Auto meters once, then holds.'}>
      <TextButton icon='refresh' label='Meter again' variant='detailBold' isDisabled={isTakeActive || isMetering} onPress={() => dispatch(meterAgain())} />
    </Note>
  )
}

// During a drag the cameras lag behind the request, which is not a difference worth reporting.
function ManualNote ({ name, isDragging }) {
  const difference = useSelector((state) => describeAppliedDifference(name, state.camera.controls, selectControlledPhones(state)))
  return difference !== null && !isDragging ? <Note icon='warning' color='warning' text={difference} /> : <Note text={MANUAL_HINTS[name]} />
}

function ControlNote ({ name, lockReason, isAuto, isDragging }) {
  const isAutoHeld = useSelector(({ capture, camera }) => capture.mode === 'leader' || (camera.controls.parityLocked && PARITY_CONTROL_NAMES.includes(name)))
  if (lockReason !== null) return <Note icon='lock' text={`${lockReason}.`} />
  if (!isAuto) return <ManualNote name={name} isDragging={isDragging} />
  return isAutoHeld ? <HeldAutoNote /> : <Note text='Auto follows the scene. Drag the ruler to set a value.' />
}

export function ControlEditor ({ name, isDragging, onDraggingChange }) {
  const dispatch = useDispatch()
  const requestedValue = useSelector((state) => state.camera.controls[name])
  const appliedValue = useSelector((state) => getAppliedValue(state.camera.applied, name))
  const lockReason = useSelector((state) => selectControlLockReason(state, name))
  const isAuto = requestedValue === null
  const isLocked = lockReason !== null
  const value = requestedValue ?? appliedValue
  const stops = CONTROL_STOPS[name]
  const nearestStop = value === null ? stops[Math.floor(stops.length / 2)] : getNearestStop(name, value)
  const valueText = formatControlValue(name, value)
  const requestValue = (newValue) => dispatch(updateControls({ [name]: newValue }))

  return (
    <View>
      <View style={styles.valueLine}>
        <ReadoutText variant='display' color={isLocked ? 'textSecondary' : 'text'} maxFontSizeMultiplier={READOUT_FONT_SCALE} aria-hidden style={styles.value}>{valueText}</ReadoutText>
        {name === 'evBias'
          ? <TextButton label='Reset' accessibilityLabel='Reset exposure bias' variant='detailBold' isDisabled={isLocked || value === 0} onPress={() => requestValue(0)} />
          : <SegmentedControl label={CONTROL_LABELS[name]} options={MODE_OPTIONS} value={isAuto ? 'auto' : 'manual'} isDisabled={isLocked} onChange={(mode) => requestValue(mode === 'auto' ? null : nearestStop)} />}
      </View>
      <ControlRuler name={name} stop={nearestStop} valueText={valueText} isAuto={isAuto} isDisabled={isLocked} onChange={requestValue} onDraggingChange={onDraggingChange} />
      <ControlNote name={name} lockReason={lockReason} isAuto={isAuto} isDragging={isDragging} />
    </View>
  )
}

const styles = StyleSheet.create({
  valueLine: { minHeight: MIN_TARGET_SIZE + SPACING.xxs, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  value: { flex: 1 },
  note: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noteText: { flex: 1, paddingVertical: SPACING.xs }
})
