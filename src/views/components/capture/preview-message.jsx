import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { joinSpoken } from '#views/format/text-format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

// A short line over the preview, which VoiceOver announces. With `onPress` it is a button.
export function PreviewMessage ({ icon, iconColor = 'textSecondary', text, onPress, style }) {
  const theme = useTheme()
  const spokenText = joinSpoken([text])
  const Container = onPress ? Touchable : View
  useAnnouncement(spokenText)
  return (
    <Container accessible accessibilityLabel={spokenText} onPress={onPress} style={[styles.message, { backgroundColor: theme.surfaceOverlay, borderColor: onPress ? theme.borderStrong : theme.border }, style]}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <Text variant='detail' style={styles.text}>{text}</Text>
      {onPress && <Icon name='chevronRight' size={12} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  message: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 6, borderWidth: BORDER_WIDTH },
  text: { flexShrink: 1 }
})
