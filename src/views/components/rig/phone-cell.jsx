// One phone of the strip. It selects its own text, so a readout renders only the cells whose text changed.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { NameText, ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { getMemberProblem, selectIsRigRecording, selectMember } from '#views/components/rig/member-status.js'
import { SYNC_BADGES } from '#views/format/status-labels.js'
import { joinSpoken } from '#views/format/text-format.js'
import { formatOffset } from '#views/format/time-format.js'

// As getMemberProblem, and poor sync too, because a cell has no badge.
export function getCellProblem (member, isRigRecording) {
  return getMemberProblem(member, isRigRecording) ?? (member.sync.badge === 'poor' ? SYNC_BADGES.poor : null)
}

function describeSync ({ isLeader, sync }, timeUnit) {
  if (isLeader) return { label: 'Leader', color: 'textSecondary' }
  if (sync.badge !== 'good') return SYNC_BADGES[sync.badge]
  return { label: formatOffset(sync.clockOffsetUs, timeUnit), color: 'textSecondary' }
}

function selectCell (state, deviceId) {
  const member = selectMember(state, deviceId)
  if (member === undefined) return null
  const problem = getCellProblem(member, selectIsRigRecording(state))
  return {
    ...(problem ?? describeSync(member, state.settings.timeUnit)),
    displayName: member.device.displayName,
    hasProblem: problem !== null,
    isRecording: member.status !== 'lost' && member.takeStatus === 'recording'
  }
}

export const PhoneCell = memo(function PhoneCell ({ deviceId, onSelect, style }) {
  const theme = useTheme()
  const cell = useSelector((state) => selectCell(state, deviceId), shallowEqual)
  if (cell === null) return null

  const { displayName, label, color, hasProblem, isRecording } = cell
  return (
    <Touchable
      accessibilityLabel={displayName}
      aria-valuetext={joinSpoken([label, isRecording && 'Recording'])}
      onPress={() => onSelect(deviceId)}
      style={[styles.cell, { backgroundColor: theme.surfaceSunken, borderColor: hasProblem ? theme[color] : theme.surfaceSunken }, style]}
    >
      <View style={styles.line}>
        <Icon name={isRecording ? 'dot' : 'ring'} size={9} color={isRecording ? 'accent' : 'textSecondary'} />
        <NameText variant='caption' style={styles.name}>{displayName}</NameText>
      </View>
      <ReadoutText variant='caption' color={color}>{label}</ReadoutText>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingLeft: 6, paddingRight: SPACING.xxs, borderWidth: BORDER_WIDTH },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 }
})
