import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { RigIllustration } from '#views/components/common/rig-illustration.jsx'
import { Text } from '#views/components/common/text.jsx'

// Centred in the free space. `children` are the actions that resolve the state.
export function EmptyState ({ illustration = <RigIllustration size={160} phoneCount={8} />, title, message, children }) {
  return (
    <View style={styles.state}>
      {illustration}
      {Boolean(title) && <Text variant='title' accessibilityRole='header' style={styles.text}>{title}</Text>}
      <Text color={title ? 'textSecondary' : 'text'} style={styles.text}>{message}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.base, paddingVertical: SPACING.lg },
  text: { maxWidth: 264, textAlign: 'center' }
})
