import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { DividedList } from '#views/components/common/divided-list.jsx'
import { Text } from '#views/components/common/text.jsx'

// A frame with its title on the top border, and a rule between its children.
export function Section ({ title, children }) {
  const borderColor = useTheme().border
  return (
    <View>
      <View style={styles.header}>
        <View style={[styles.corner, styles.leftCorner, { borderColor }]} />
        <Text variant='label' color='textSecondary' accessibilityRole='header' style={styles.title}>{title}</Text>
        <View style={[styles.corner, styles.rightCorner, { borderColor }]} />
      </View>
      <View style={[styles.body, { borderColor }]}>
        <DividedList>{children}</DividedList>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 6 },
  title: { flexShrink: 1 },
  corner: { marginTop: SPACING.sm, minWidth: SPACING.sm, borderTopWidth: BORDER_WIDTH },
  leftCorner: { borderLeftWidth: BORDER_WIDTH },
  rightCorner: { flexGrow: 1, borderRightWidth: BORDER_WIDTH },
  body: { paddingHorizontal: 13, paddingBottom: SPACING.xs, borderWidth: BORDER_WIDTH, borderTopWidth: 0 }
})
