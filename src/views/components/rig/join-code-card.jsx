import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { ThemeContext, useTheme } from '#styles/theme-context.js'
import { DARK_THEME } from '#styles/themes.js'
import { RigIllustration } from '#views/components/common/rig-illustration.jsx'
import { Text } from '#views/components/common/text.jsx'

// Dark in both themes, because the code is read from across a room.
export function JoinCodeCard () {
  const backgroundColor = useTheme() === DARK_THEME ? DARK_THEME.surfaceSunken : DARK_THEME.surface
  const rigName = useSelector((state) => state.rig.name)
  const joinCode = useSelector((state) => state.rig.joinCode) ?? ''
  const phoneCount = useSelector((state) => state.rig.members.length)
  return (
    <ThemeContext value={DARK_THEME}>
      <View accessible accessibilityLabel={`Join code for ${rigName}`} aria-valuetext={[...joinCode].join(' ')} style={[styles.card, { backgroundColor }]}>
        <View style={styles.content}>
          <Text variant='detailBold'>{rigName}</Text>
          <Text variant='hero' style={styles.code}>{joinCode}</Text>
          <Text variant='label' color='textSecondary'>Join code</Text>
        </View>
        <RigIllustration size={88} phoneCount={Math.max(1, phoneCount)} />
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.base },
  content: { flex: 1 },
  code: { letterSpacing: SPACING.xs }
})
