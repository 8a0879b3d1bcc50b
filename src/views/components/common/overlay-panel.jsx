import { useRef } from 'react'
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native'

import { Text } from '#views/components/common/text.jsx'

// The heading of a dialog or sheet. It takes VoiceOver's focus once it is on screen.
export function PanelTitle (props) {
  const titleRef = useRef(null)
  const focusTitle = () => titleRef.current && AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus')
  return <Text ref={titleRef} accessibilityRole='header' onLayout={focusTitle} {...props} />
}

// As tall as its content, until the panel is full.
export function PanelScrollView (props) {
  return <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' style={styles.scrollView} {...props} />
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 }
})
