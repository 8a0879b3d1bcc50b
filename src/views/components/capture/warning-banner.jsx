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
import { Notice } from '#views/components/common/notice.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { formatCount } from '#views/format/number-format.js'

const ERROR_KINDS = ['lostDevice', 'takeFailed']

function Warning ({ warning, style }) {
  const dispatch = useDispatch()
  return (
    <Notice
      tone={ERROR_KINDS.includes(warning.kind) ? 'error' : 'warning'}
      message={warning.message}
      onDismiss={() => dispatch(warningDismissed(warning.key))}
      style={style}
    />
  )
}

function Warnings ({ warnings }) {
  const dispatch = useDispatch()
  const theme = useTheme()
  const [isListOpen, setIsListOpen] = useState(false)
  const dismissAll = () => warnings.forEach(({ key }) => dispatch(warningDismissed(key)))

  return (
    <View style={styles.banner}>
      <Warning warning={warnings[0]} style={[styles.warning, { backgroundColor: theme.surfaceOverlay }]} />
      {warnings.length > 1 && (
        <Touchable
          accessibilityLabel={formatCount(warnings.length - 1, 'more warning')}
          onPress={() => setIsListOpen(true)}
          style={[styles.moreButton, { backgroundColor: theme.surfaceOverlay, borderColor: theme.borderStrong }]}
        >
          <ReadoutText variant='detailBold'>+{warnings.length - 1}</ReadoutText>
        </Touchable>
      )}
      {isListOpen && (
        <BottomSheet title={formatCount(warnings.length, 'warning')} onClose={() => setIsListOpen(false)}>
          <View style={styles.list}>
            {warnings.map((warning) => <Warning key={warning.key} warning={warning} />)}
            <Button label='Dismiss all' onPress={dismissAll} />
          </View>
        </BottomSheet>
      )}
    </View>
  )
}

export function WarningBanner () {
  const warnings = useSelector(selectVisibleWarnings)
  return warnings.length > 0 && <Warnings warnings={sortByUrgency(warnings)} />
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.xs },
  warning: { flex: 1 },
  moreButton: { alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH },
  list: { gap: SPACING.sm }
})
