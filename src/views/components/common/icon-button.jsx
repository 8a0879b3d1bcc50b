import { StyleSheet } from 'react-native'

import { BORDER_WIDTH } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

// `label` is what VoiceOver reads.
export function IconButton ({ icon, label, iconSize, hasBorder = false, style, ...props }) {
  const theme = useTheme()
  return (
    <Touchable accessibilityLabel={label} style={[styles.button, hasBorder && { borderWidth: BORDER_WIDTH, borderColor: theme.border }, style]} {...props}>
      <Icon name={icon} size={iconSize} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' }
})
