import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { TextButton } from '#views/components/common/text-button.jsx'
import { Text } from '#views/components/common/text.jsx'

export function PageTitle ({ title, subtitle, isCompact = false }) {
  return (
    <View style={[styles.titleBlock, !isCompact && styles.topOfPage]}>
      <Text variant='display' accessibilityRole='header' style={styles.title}>{title}</Text>
      {Boolean(subtitle) && <Text variant='detail' color='textSecondary'>{subtitle}</Text>}
    </View>
  )
}

// `hasRule` separates the header from content that has scrolled under it.
export function BackHeader ({ label, action, hasRule }) {
  const theme = useTheme()
  const navigation = useNavigation()
  return (
    <View style={[styles.header, { borderColor: hasRule ? theme.border : theme.surface }]}>
      <TextButton icon='chevronLeft' label={label} accessibilityLabel={`Back to ${label}`} onPress={() => navigation.goBack()} style={styles.backButton} />
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  titleBlock: { gap: SPACING.xs },
  topOfPage: { paddingTop: SPACING.lg },
  title: { textTransform: 'uppercase' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.lg, paddingHorizontal: SPACING.base, paddingVertical: SPACING.xs, borderBottomWidth: BORDER_WIDTH },
  backButton: { flexShrink: 1 }
})
