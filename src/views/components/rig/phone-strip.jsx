// Every phone of the rig in one line. In a line that scrolls, a phone with a problem moves to the front.

import { memo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { NameText, ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { getMemberProblem, selectIsRigRecording } from '#views/components/rig/member-status.js'
import { formatCount } from '#views/format/number-format.js'
import { SYNC_BADGES } from '#views/format/status-words.js'
import { joinSpoken } from '#views/format/text-format.js'
import { formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const MAX_UNSCROLLED_COUNT = 4
const SCROLLED_CELL_WIDTH = 88
const PROBLEM_RANKS = { error: 2, warning: 1 }

const getProblemRank = ({ hasProblem, color }) => hasProblem ? PROBLEM_RANKS[color] : 0

function describeSync ({ isLeader, sync }, timeUnit) {
  if (isLeader) return { label: 'Leader', color: 'textSecondary' }
  if (sync.badge !== 'good') return SYNC_BADGES[sync.badge]
  return { label: formatOffset(sync.clockOffsetUs, timeUnit), color: 'textSecondary' }
}

function getCellProps (member, isRigRecording, timeUnit) {
  const problem = getMemberProblem(member, isRigRecording)
  const hasProblem = problem !== null || member.sync.badge === 'poor'
  const isRecording = member.status !== 'lost' && member.takeStatus === 'recording'
  return { deviceId: member.device.id, displayName: member.device.displayName, ...(problem ?? describeSync(member, timeUnit)), hasProblem, isRecording }
}

// Its props are primitives, so a readout renders only the cells whose text changed.
const PhoneCell = memo(function PhoneCell ({ deviceId, displayName, label, color, hasProblem, isRecording, onSelect, style }) {
  const theme = useTheme()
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

// `onSelect` receives a device id, or nothing for the whole rig.
export function PhoneStrip ({ onSelect }) {
  const theme = useTheme()
  const members = useSelector((state) => state.rig.members)
  const isRigRecording = useSelector(selectIsRigRecording)
  const timeUnit = useTimeUnit()
  const cells = members.map((member) => getCellProps(member, isRigRecording, timeUnit))
  const problemCount = cells.filter(({ hasProblem }) => hasProblem).length
  const isScrolled = members.length > MAX_UNSCROLLED_COUNT
  if (isScrolled) cells.sort((first, second) => getProblemRank(second) - getProblemRank(first))

  return (
    <View style={styles.strip}>
      <ScrollView horizontal scrollEnabled={isScrolled} showsHorizontalScrollIndicator={false} contentContainerStyle={[styles.cells, !isScrolled && styles.fullWidth]}>
        {cells.map((cell) => <PhoneCell key={cell.deviceId} {...cell} onSelect={onSelect} style={isScrolled ? styles.scrolledCell : styles.sharedCell} />)}
      </ScrollView>
      <Touchable
        accessibilityLabel='All phones'
        aria-valuetext={joinSpoken([formatCount(members.length, 'phone'), problemCount > 0 && `${problemCount} to check`])}
        onPress={() => onSelect()}
        style={[styles.cell, styles.rosterButton, { borderColor: theme.border }]}
      >
        <Icon name='chevronUp' size={12} color='textSecondary' />
        <ReadoutText variant='caption'>All {members.length}</ReadoutText>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  cells: { gap: SPACING.xs },
  fullWidth: { width: '100%' },
  cell: { justifyContent: 'center', paddingLeft: 6, paddingRight: SPACING.xxs, borderWidth: BORDER_WIDTH },
  sharedCell: { flex: 1 },
  scrolledCell: { width: SCROLLED_CELL_WIDTH },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
  rosterButton: { alignItems: 'center', gap: SPACING.xxs, paddingRight: 6 }
})
