import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const TONES = {
  info: { icon: 'info', color: 'textSecondary' },
  success: { icon: 'check', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'warning', color: 'error' }
}

// A framed message that VoiceOver announces. `children` go below it, for the way forward.
export function Notice ({ tone = 'warning', title, message, onDismiss, style, children }) {
  const theme = useTheme()
  const { icon, color } = TONES[tone]
  const spokenText = title ? `${title}. ${message}` : message
  useAnnouncement(spokenText)
  return (
    <View style={[styles.notice, { borderColor: theme[color], backgroundColor: theme.surface }, style]}>
      <View style={styles.line}>
        <Icon name={icon} size={18} color={color} />
        <View accessible accessibilityRole='alert' accessibilityLabel={spokenText} style={styles.content}>
          {Boolean(title) && <Text variant='detailBold'>{title}</Text>}
          <Text variant='detail'>{message}</Text>
        </View>
        {onDismiss && <IconButton icon='close' iconSize={14} label='Dismiss' onPress={onDismiss} style={styles.dismiss} />}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderWidth: BORDER_WIDTH },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xxs },
  dismiss: { margin: -SPACING.md }
})
