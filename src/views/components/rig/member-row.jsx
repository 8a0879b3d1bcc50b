import isEqual from 'fast-deep-equal'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { formatModel, getMemberProblem } from '#views/components/rig/member-status.js'
import { formatSize, formatPercent } from '#views/format/number-format.js'
import { SYNC_BADGES, THERMAL_WORDS } from '#views/format/status-words.js'
import { joinDetails, joinSpoken } from '#views/format/text-format.js'
import { formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

function describeMember (member, isRigRecording, timeUnit) {
  const { device, sync, isLeader } = member
  const isLost = member.status === 'lost'
  const thermal = THERMAL_WORDS[device.thermal]
  const problem = getMemberProblem(member, isRigRecording)
  const roleBadge = isLeader ? { label: 'Leader' } : SYNC_BADGES[sync.badge]
  return {
    deviceId: device.id,
    displayName: device.displayName,
    badge: isLost ? problem : roleBadge,
    offsetText: isLeader || isLost || sync.clockOffsetUs === null ? null : formatOffset(sync.clockOffsetUs, timeUnit),
    modelText: formatModel(device),
    conditionText: joinDetails([`${isLost ? 'Last seen with' : 'Battery'} ${formatPercent(device.batteryPct)}`, formatSize(device.freeBytes)]),
    thermal,
    // Loss and heat already appear above.
    otherProblem: isLost || problem === thermal ? null : problem
  }
}

// A member changes with each readout, and its text far less often.
const MemberRowContent = memo(function MemberRowContent ({ deviceId, displayName, badge, offsetText, modelText, conditionText, thermal, otherProblem, onSelect }) {
  return (
    <Touchable
      accessibilityLabel={displayName}
      aria-valuetext={joinSpoken([badge.label, offsetText, otherProblem?.label, modelText, conditionText, thermal.label])}
      onPress={() => onSelect(deviceId)}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text variant='bodyBold' style={styles.text}>{displayName}</Text>
        <Badge {...badge} />
      </View>
      <View style={styles.line}>
        <Text variant='detail' color='textSecondary' style={styles.text}>{modelText}</Text>
        {offsetText !== null && <Text variant='detail' maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>{offsetText}</Text>}
      </View>
      <View style={styles.line}>
        <Text variant='detail' color='textSecondary' style={styles.text}>{conditionText} · <Text variant='detail' color={thermal.color}>{thermal.label}</Text></Text>
        <Icon name='chevronRight' size={12} color='textSecondary' />
      </View>
      {otherProblem !== null && <Text variant='detail' color={otherProblem.color}>{otherProblem.label}</Text>}
    </Touchable>
  )
}, isEqual)

// `member` is an entry of `rig.members`, and `onSelect` receives its device id.
export function MemberRow ({ member, isRigRecording, onSelect }) {
  const timeUnit = useTimeUnit()
  return <MemberRowContent {...describeMember(member, isRigRecording, timeUnit)} onSelect={onSelect} />
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 }
})
