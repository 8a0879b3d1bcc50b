import { useEffect, useState } from 'react'
import { Animated, KeyboardAvoidingView, Pressable, StatusBar, StyleSheet } from 'react-native'

import { useTheme } from '#styles/theme-context.js'
import { Portal } from '#views/components/common/overlay-host.jsx'

const FADE_DURATION_MS = 150

// Fades in over a backdrop and stays above the keyboard. `onEscape` answers VoiceOver's escape gesture.
export function Overlay ({ onEscape, onBackdropPress, children }) {
  const theme = useTheme()
  const [opacity] = useState(() => new Animated.Value(0))

  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: false })
    fade.start()
    return () => fade.stop()
  }, [opacity])

  return (
    <Portal>
      <StatusBar barStyle='light-content' />
      <Animated.View accessibilityViewIsModal onAccessibilityEscape={onEscape} style={[StyleSheet.absoluteFill, { opacity, backgroundColor: theme.backdrop }]}>
        <Pressable accessible={false} onPress={onBackdropPress} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior='padding' style={styles.content}>{children}</KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' }
})
