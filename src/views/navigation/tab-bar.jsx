import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE, TYPOGRAPHY } from '#styles/typography.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'

const TAB_ICONS = { Capture: 'camera', Sessions: 'sessions', Settings: 'sliders' }

// VoiceOver announces the buttons inside a `tabbar` as tabs.
export function TabBar ({ state, navigation, insets }) {
  const theme = useTheme()

  // On `tabPress`, the stack of the selected tab returns to its first page.
  function selectTab (route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name)
  }

  return (
    <View accessibilityRole='tabbar' style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: theme.surfaceSunken, borderColor: theme.border }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'text' : 'textSecondary'
        return (
          <Touchable key={route.key} accessibilityLabel={route.name} aria-selected={isSelected} onPress={() => selectTab(route, isSelected)} style={styles.tab}>
            <Icon name={TAB_ICONS[route.name]} color={color} />
            <Text variant='label' color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} style={isSelected && styles.selectedLabel}>{route.name}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  selectedLabel: { fontFamily: TYPOGRAPHY.bodyBold.fontFamily }
})
