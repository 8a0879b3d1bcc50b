// Every phone of the rig in one line. In a line that scrolls, a phone with a problem moves to the front.

import isEqual from 'fast-deep-equal'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { selectIsRigRecording } from '#views/components/rig/member-status.js'
import { PhoneCell, getCellProblem } from '#views/components/rig/phone-cell.jsx'
import { formatCount } from '#views/format/number-format.js'
import { joinSpoken } from '#views/format/text-format.js'

const MAX_UNSCROLLED_COUNT = 4
const SCROLLED_CELL_WIDTH = 88
const PROBLEM_RANKS = { error: 2, warning: 1 }

function selectCells (state) {
  const isRigRecording = selectIsRigRecording(state)
  const cells = state.rig.members.map((member) => ({ deviceId: member.device.id, problemRank: PROBLEM_RANKS[getCellProblem(member, isRigRecording)?.color] ?? 0 }))
  return cells.length > MAX_UNSCROLLED_COUNT ? cells.sort((first, second) => second.problemRank - first.problemRank) : cells
}

// `onSelect` receives a device id, or nothing for the whole rig.
export function PhoneStrip ({ onSelect }) {
  const theme = useTheme()
  const cells = useSelector(selectCells, isEqual)
  const problemCount = cells.filter(({ problemRank }) => problemRank > 0).length
  const isScrolled = cells.length > MAX_UNSCROLLED_COUNT

  return (
    <View style={styles.strip}>
      <ScrollView horizontal scrollEnabled={isScrolled} showsHorizontalScrollIndicator={false} contentContainerStyle={[styles.cells, !isScrolled && styles.fullWidth]}>
        {cells.map(({ deviceId }) => <PhoneCell key={deviceId} deviceId={deviceId} onSelect={onSelect} style={isScrolled ? styles.scrolledCell : styles.sharedCell} />)}
      </ScrollView>
      <Touchable
        accessibilityLabel='All phones'
        aria-valuetext={joinSpoken([formatCount(cells.length, 'phone'), problemCount > 0 && `${problemCount} to check`])}
        onPress={() => onSelect()}
        style={[styles.overviewButton, { borderColor: theme.border }]}
      >
        <Icon name='chevronUp' size={12} color='textSecondary' />
        <ReadoutText variant='caption'>All {cells.length}</ReadoutText>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  cells: { gap: SPACING.xs },
  fullWidth: { width: '100%' },
  sharedCell: { flex: 1 },
  scrolledCell: { width: SCROLLED_CELL_WIDTH },
  overviewButton: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, paddingHorizontal: 6, borderWidth: BORDER_WIDTH }
})
