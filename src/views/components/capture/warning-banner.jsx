// Shows the most urgent warning. The others are one tap away, so that 16 phones cannot cover the preview.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectVisibleWarnings, warningDismissed } from '#core/capture/capture-slice.js'
import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { sortByUrgency } from '#views/components/capture/warning-order.js'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { Button } from '#views/components/common/button.jsx'
import { DividedList } from '#views/components/common/divided-list.jsx'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { formatCount } from '#views/format/number-format.js'

const ERROR_KINDS = ['lostDevice', 'takeFailed']
// In the banner, a longer message is set smaller, so that it covers less of the preview.
const MAX_LARGE_MESSAGE_LENGTH = 72

const getWarningColor = ({ kind }) => ERROR_KINDS.includes(kind) ? 'error' : 'warning'

function WarningRow ({ warning, textVariant = 'detail', style }) {
  const dispatch = useDispatch()
  return (
    <View style={[styles.row, style]}>
      <Icon name='warning' size={16} color={getWarningColor(warning)} />
      <Text variant={textVariant} accessibilityRole='alert' style={styles.message}>{warning.message}</Text>
      <IconButton icon='close' iconSize={14} label='Dismiss' onPress={() => dispatch(warningDismissed(warning.key))} />
    </View>
  )
}

function WarningSheet ({ warnings, onClose }) {
  const dispatch = useDispatch()
  const dismissAll = () => warnings.forEach(({ key }) => dispatch(warningDismissed(key)))
  return (
    <BottomSheet title={formatCount(warnings.length, 'warning')} onClose={onClose}>
      <Button label='Dismiss all' onPress={dismissAll} />
      <DividedList>
        {warnings.map((warning) => <WarningRow key={warning.key} warning={warning} style={styles.sheetRow} />)}
      </DividedList>
    </BottomSheet>
  )
}

function Warnings ({ warnings }) {
  const theme = useTheme()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const borderColor = theme[getWarningColor(warnings[0])]
  const hiddenCount = warnings.length - 1
  return (
    <View style={[styles.banner, { borderColor, backgroundColor: theme.surface }]}>
      <WarningRow warning={warnings[0]} textVariant={warnings[0].message.length > MAX_LARGE_MESSAGE_LENGTH ? 'caption' : 'detail'} style={styles.bannerRow} />
      {hiddenCount > 0 && (
        <Touchable accessibilityLabel={formatCount(hiddenCount, 'more warning')} onPress={() => setIsSheetOpen(true)} style={[styles.moreButton, { borderColor }]}>
          <ReadoutText variant='detailBold'>+{hiddenCount}</ReadoutText>
        </Touchable>
      )}
      {isSheetOpen && <WarningSheet warnings={warnings} onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

export function WarningBanner () {
  const warnings = useSelector(selectVisibleWarnings)
  return warnings.length > 0 && <Warnings warnings={sortByUrgency(warnings)} />
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderWidth: BORDER_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center' },
  bannerRow: { flex: 1, paddingLeft: SPACING.sm },
  sheetRow: { paddingVertical: 6, marginRight: -SPACING.md },
  // The dismiss button's target is wider than its icon, so the text may run under its edge.
  message: { flex: 1, paddingVertical: 6, marginLeft: SPACING.sm, marginRight: -SPACING.sm },
  moreButton: { alignItems: 'center', justifyContent: 'center', borderLeftWidth: BORDER_WIDTH }
})
