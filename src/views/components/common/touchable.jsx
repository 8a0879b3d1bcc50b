import { Pressable, StyleSheet, View } from 'react-native'

import { DISABLED_OPACITY, MIN_TARGET_SIZE } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'

// The base of every control: a 44 pt target with a role, a pressed state and a disabled state.
// The pressed tint is a layer over the content, so that it shows on filled controls and images too.
export function Touchable ({ isDisabled = false, style, children, ...props }) {
  const theme = useTheme()
  return (
    <Pressable accessibilityRole='button' disabled={isDisabled} style={[styles.target, isDisabled && styles.disabled, style]} {...props}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: theme.surfacePressed }]} />}
        </>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
  tint: { pointerEvents: 'none' }
})
