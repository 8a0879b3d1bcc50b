import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { PanelScrollView, PanelTitle } from '#views/components/common/overlay-panel.jsx'
import { Overlay } from '#views/components/common/overlay.jsx'
import { TextButton } from '#views/components/common/text-button.jsx'

// Shown while mounted. As tall as its content, which scrolls once the screen is full.
export function BottomSheet ({ title, closeLabel = 'Done', onClose, children }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Overlay onEscape={onClose} onBackdropPress={onClose}>
      <View style={[styles.area, { paddingTop: insets.top + SPACING.sm, paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View role='dialog' accessibilityLabel={title} style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.border }]}>
          <View style={[styles.header, { borderColor: theme.border }]}>
            <PanelTitle variant='label' color='textSecondary' style={styles.title}>{title}</PanelTitle>
            <TextButton label={closeLabel} variant='bodyBold' onPress={onClose} />
          </View>
          <PanelScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.base }]}>
            {children}
          </PanelScrollView>
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  // The side borders show only where the panel is narrower than the screen.
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', marginHorizontal: -BORDER_WIDTH, pointerEvents: 'box-none' },
  panel: { width: '100%', maxWidth: 560, maxHeight: '100%', borderWidth: BORDER_WIDTH, borderBottomWidth: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.base, paddingHorizontal: SPACING.base, paddingVertical: SPACING.xxs, borderBottomWidth: BORDER_WIDTH },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.base, paddingTop: SPACING.md }
})
