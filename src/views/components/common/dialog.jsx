import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Button } from '#views/components/common/button.jsx'
import { PanelScrollView, PanelTitle } from '#views/components/common/overlay-panel.jsx'
import { Overlay } from '#views/components/common/overlay.jsx'
import { Text } from '#views/components/common/text.jsx'

// Shown while mounted. `actions` is an array of Button props, the main one last. The backdrop does not close a dialog,
// so a stray touch neither answers a question nor discards typed text; `onClose` answers VoiceOver's escape gesture.
export function Dialog ({ title, message, actions, onClose, children }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Overlay onEscape={onClose}>
      <View style={[styles.area, { marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left, marginRight: insets.right }]}>
        <View role='dialog' accessibilityLabel={title} style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.borderStrong }]}>
          <PanelScrollView contentContainerStyle={styles.content}>
            <PanelTitle variant='title'>{title}</PanelTitle>
            {Boolean(message) && <Text>{message}</Text>}
            {children}
          </PanelScrollView>
          <View style={styles.actions}>
            {actions.map((action) => <Button key={action.label} style={styles.action} {...action} />)}
          </View>
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.base },
  panel: { width: '100%', maxWidth: 420, maxHeight: '100%', borderWidth: BORDER_WIDTH },
  content: { gap: SPACING.md, padding: SPACING.base },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.base, paddingTop: SPACING.xs },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '46%', paddingHorizontal: SPACING.sm }
})
