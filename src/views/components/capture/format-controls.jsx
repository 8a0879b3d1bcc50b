// The controls that are fixed for a whole take.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { updateControls } from '#core/camera/camera-actions.js'
import { CONTROL_LABELS } from '#core/camera/control-format.js'
import { SPACING } from '#styles/spacing.js'
import { selectControlLockReason, selectControlledPhones } from '#views/components/capture/capture-selectors.js'
import { countSupportingPhones, describeAppliedDifference, describeOption } from '#views/components/capture/control-descriptions.js'
import { DividedList, Divider } from '#views/components/common/divided-list.jsx'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { Text } from '#views/components/common/text.jsx'
import { ToggleRow } from '#views/components/common/toggle-row.jsx'
import { FRAME_RATE_OPTIONS } from '#views/format/camera-format.js'

function FrameRateRow () {
  const dispatch = useDispatch()
  const fps = useSelector((state) => state.camera.controls.fps)
  const difference = useSelector((state) => describeAppliedDifference('fps', state.camera.controls, selectControlledPhones(state)))
  const lockReason = useSelector((state) => selectControlLockReason(state, 'fps'))
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text color={lockReason === null ? 'text' : 'textSecondary'}>{CONTROL_LABELS.fps}</Text>
        <Text variant='caption' color='textSecondary'>{lockReason ?? difference ?? 'Frames per second'}</Text>
      </View>
      <SegmentedControl label={CONTROL_LABELS.fps} options={FRAME_RATE_OPTIONS} value={fps} isDisabled={lockReason !== null} onChange={(newFps) => dispatch(updateControls({ fps: newFps }))} />
    </View>
  )
}

// An unavailable option that is on can still be turned off.
function ControlToggle ({ name, label, description, isAvailable = true }) {
  const dispatch = useDispatch()
  const isOn = useSelector((state) => state.camera.controls[name])
  const lockReason = useSelector((state) => selectControlLockReason(state, name))
  return (
    <ToggleRow
      label={label}
      description={lockReason ?? description}
      isOn={isOn}
      isDisabled={lockReason !== null || (!isAvailable && !isOn)}
      onChange={(newIsOn) => dispatch(updateControls({ [name]: newIsOn }))}
    />
  )
}

export function FormatControls () {
  const isLeader = useSelector((state) => state.capture.mode === 'leader')
  const depthDescription = useSelector((state) => describeOption('depthOn', state.camera.controls, selectControlledPhones(state)))
  const logDescription = useSelector((state) => describeOption('logProfile', state.camera.controls, selectControlledPhones(state)))
  const isLogAvailable = useSelector((state) => countSupportingPhones('logProfile', selectControlledPhones(state)) > 0)
  return (
    <View>
      <Divider />
      <DividedList>
        <FrameRateRow />
        <ControlToggle name='parityLocked' label='Parity lock' description={isLeader ? 'Same exposure and colour on every phone' : 'Meters once, then holds exposure and colour'} />
        <ControlToggle name='depthOn' label='Depth' description={depthDescription} />
        <ControlToggle name='matteOn' label='Subject matte' description='A mask of the people in each frame' />
        <ControlToggle name='logProfile' label='Log profile' description={logDescription} isAvailable={isLogAvailable} />
      </DividedList>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.base, paddingVertical: SPACING.sm },
  label: { flex: 1 }
})
