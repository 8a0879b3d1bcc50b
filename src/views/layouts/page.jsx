// The layout of every page under the tab bar, which covers the bottom inset itself.

import { useState } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { MaxFontScaleContext } from '#views/components/common/text.jsx'
import { BackHeader, PageTitle } from '#views/layouts/page-header.jsx'

// The background and the safe area alone, for a page that scrolls its own list.
export function PageFrame ({ children }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  return <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: theme.surface }]}>{children}</View>
}

// `backLabel` adds a pinned header with `headerAction` at its right. `title` scrolls with the content.
// `footer` is pinned above the tab bar, or above the keyboard.
export function Page ({ title, subtitle, backLabel, headerAction, footer, children }) {
  const theme = useTheme()
  const [isScrolled, setIsScrolled] = useState(false)
  return (
    <PageFrame>
      {Boolean(backLabel) && <BackHeader label={backLabel} action={headerAction} hasRule={isScrolled} />}
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={styles.content}
        >
          {Boolean(title) && <PageTitle title={title} subtitle={subtitle} isCompact={Boolean(backLabel)} />}
          {children}
        </ScrollView>
        {Boolean(footer) && (
          <View style={[styles.footer, { borderColor: theme.border }]}>
            <MaxFontScaleContext value={MAX_FONT_SCALE.chrome}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </KeyboardAvoidingView>
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.base, paddingHorizontal: SPACING.base, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.base, paddingVertical: SPACING.sm, borderTopWidth: BORDER_WIDTH }
})
