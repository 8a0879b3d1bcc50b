import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

// A control with its label above, and its error or else its hint below.
export function Field ({ label, hint, error, style, children }) {
  useAnnouncement(error)
  return (
    <View style={[styles.field, style]}>
      <Text variant='label' color='textSecondary' aria-hidden>{label}</Text>
      {children}
      {Boolean(error) && <Text variant='detail' color='error' accessibilityRole='alert'>{error}</Text>}
      {!error && Boolean(hint) && <Text variant='detail' color='textSecondary'>{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: SPACING.md }
})
