import isEqual from 'fast-deep-equal'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { getMemberProblem, selectIsRigRecording, selectMember } from '#views/components/rig/member-status.js'
import { formatModel } from '#views/format/camera-format.js'
import { formatPercent, formatSize } from '#views/format/number-format.js'
import { SYNC_BADGES, THERMAL_LABELS } from '#views/format/status-labels.js'
import { joinDetails, joinSpoken } from '#views/format/text-format.js'
import { formatOffset } from '#views/format/time-format.js'

function selectRow (state, deviceId) {
  const member = selectMember(state, deviceId)
  if (member === undefined) return null
  const { device, sync, isLeader } = member
  const isLost = member.status === 'lost'
  const thermal = THERMAL_LABELS[device.thermal]
  const problem = getMemberProblem(member, selectIsRigRecording(state))
  const roleBadge = isLeader ? { label: 'Leader' } : SYNC_BADGES[sync.badge]
  return {
    displayName: device.displayName,
    badge: isLost ? problem : roleBadge,
    offsetText: isLeader || isLost || sync.clockOffsetUs === null ? null : formatOffset(sync.clockOffsetUs, state.settings.timeUnit),
    modelText: formatModel(device),
    conditionText: joinDetails([`${isLost ? 'Last seen with' : 'Battery'} ${formatPercent(device.batteryPct)}`, formatSize(device.freeBytes)]),
    thermal,
    // Loss and heat already appear above.
    otherProblem: isLost || problem === thermal ? null : problem
  }
}

// A member changes with each readout, and its text far less often. With `isPaused` the row keeps its last text.
export const MemberRow = memo(function MemberRow ({ deviceId, isPaused, onSelect }) {
  const row = useSelector((state) => selectRow(state, deviceId), (previousRow, nextRow) => isPaused || isEqual(previousRow, nextRow))
  if (row === null) return null

  const { displayName, badge, offsetText, modelText, conditionText, thermal, otherProblem } = row
  return (
    <Touchable
      accessibilityLabel={displayName}
      aria-valuetext={joinSpoken([badge.label, offsetText, otherProblem?.label, modelText, conditionText, thermal.label])}
      onPress={() => onSelect(deviceId)}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant='bodyBold' style={styles.name}>{displayName}</Text>
        <View style={styles.sync}>
          <Text variant='detail' maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} style={styles.offset}>{offsetText}</Text>
          <Badge {...badge} />
        </View>
      </View>
      <Text variant='detail' color='textSecondary'>{modelText}</Text>
      <View style={styles.line}>
        <Text variant='detail' color='textSecondary' style={styles.text}>{conditionText} · <Text variant='detail' color={thermal.color}>{thermal.label}</Text></Text>
        <Icon name='chevronRight' size={12} color='textSecondary' />
      </View>
      {otherProblem !== null && <Text variant='detail' color={otherProblem.color}>{otherProblem.label}</Text>}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.xxs },
  name: { flexShrink: 1 },
  sync: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: 'auto' },
  // Wide enough for the usual figures, so that a new one does not wrap the line.
  offset: { minWidth: 80, textAlign: 'right' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 }
})
