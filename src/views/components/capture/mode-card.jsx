import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Icon } from '#views/components/common/icon.jsx'
import { RigIllustration } from '#views/components/common/rig-illustration.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

// `variant` is that of RigIllustration.
export function ModeCard ({ variant, title, description, isDisabled = false, onPress }) {
  const theme = useTheme()
  return (
    <Touchable accessibilityLabel={title} accessibilityHint={description} isDisabled={isDisabled} onPress={onPress} style={[styles.card, { borderColor: theme.border }]}>
      <RigIllustration variant={variant} />
      <View style={styles.content}>
        <Text variant='title'>{title}</Text>
        <Text variant='detail' color='textSecondary'>{description}</Text>
      </View>
      <Icon name='chevronRight' size={14} color='textSecondary' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.base, paddingRight: SPACING.md, borderWidth: BORDER_WIDTH },
  content: { flex: 1, gap: SPACING.xxs }
})
