import { FlatList, StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { PackageImage } from '#views/components/sessions/package-image.jsx'
import { formatTakePosition } from '#views/components/sessions/session-time.js'
import { joinDetails } from '#views/format/text-format.js'

export function StillsGallery ({ session, stills, onOpenStill }) {
  function renderStill ({ item: still, index }) {
    const position = session.kind === 'take' && formatTakePosition(session, still.triggerRigTimeNs)
    return (
      <Touchable accessibilityLabel={`Still ${index + 1}`} onPress={() => onOpenStill(still.id)} style={styles.still}>
        <PackageImage uri={still.syncFrameUri} style={styles.thumbnail} />
        <Text variant='caption' color='textSecondary' numberOfLines={1}>{joinDetails([`#${index + 1}`, position])}</Text>
      </Touchable>
    )
  }

  return (
    <Section title={`Stills · ${stills.length}`}>
      <FlatList horizontal data={stills} renderItem={renderStill} initialNumToRender={5} windowSize={3} contentContainerStyle={styles.list} />
    </Section>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  still: { gap: SPACING.xs },
  thumbnail: { width: 84, height: 112 }
})
