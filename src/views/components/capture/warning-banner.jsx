// Shows the newest warning. The others are one tap away, so that 16 phones cannot cover the preview.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectVisibleWarnings, warningDismissed } from '#core/capture/capture-slice.js'
import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { StageMessage } from '#views/components/capture/stage-message.jsx'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { formatCount } from '#views/format/number-format.js'

const ERROR_KINDS = ['lostDevice', 'takeFailed']

function Warning ({ warning }) {
  const dispatch = useDispatch()
  const theme = useTheme()
  return (
    <Notice
      tone={ERROR_KINDS.includes(warning.kind) ? 'error' : 'warning'}
      message={warning.message}
      onDismiss={() => dispatch(warningDismissed(warning.key))}
      style={{ backgroundColor: theme.surfaceOverlay }}
    />
  )
}

function Warnings ({ warnings }) {
  const dispatch = useDispatch()
  const [isListOpen, setIsListOpen] = useState(false)
  const dismissAll = () => warnings.forEach(({ key }) => dispatch(warningDismissed(key)))

  return (
    <View style={styles.banner}>
      <Warning warning={warnings[0]} />
      {warnings.length > 1 && <StageMessage text={formatCount(warnings.length - 1, 'more warning')} onPress={() => setIsListOpen(true)} style={styles.moreButton} />}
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
  return warnings.length > 0 && <Warnings warnings={warnings} />
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs },
  moreButton: { alignSelf: 'flex-end' },
  list: { gap: SPACING.sm }
})
