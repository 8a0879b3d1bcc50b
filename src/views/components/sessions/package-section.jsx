import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'

export function PackageSection ({ entry }) {
  return (
    <Section title='In the Files app'>
      <View accessible style={styles.location}>
        <Text variant='caption' color='textSecondary'>On My iPhone › Phaseline › Sessions</Text>
        <Text variant='detail' selectable>{entry.directoryName}</Text>
        {entry.isDuplicate && <Text variant='caption' color='textSecondary'>This folder is a copy of another take in the list.</Text>}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  location: { gap: SPACING.xs, paddingVertical: SPACING.sm }
})
