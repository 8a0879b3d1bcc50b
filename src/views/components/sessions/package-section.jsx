import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatCount, formatNumber, formatSize } from '#views/format/number-format.js'

export function RecoverySection ({ recovery }) {
  return (
    <Section title='Recovery'>
      <Row label='Frames kept' value={formatNumber(recovery.frameCount)} />
      <Row label='From the unfinished end' value={formatNumber(recovery.salvagedFrameCount)} />
      {recovery.rebuiltLineCount > 0 && (
        <Row label='Frame times rebuilt' value={formatNumber(recovery.rebuiltLineCount)} description='Taken from the video, and marked in frames.jsonl.' />
      )}
      {recovery.removedImageCount > 0 && <Row label='Incomplete images' value={`${formatCount(recovery.removedImageCount, 'file')} removed`} />}
      {recovery.removedMovieBytes > 0 && <Row label='Incomplete video' value={`${formatSize(recovery.removedMovieBytes)} set aside`} />}
    </Section>
  )
}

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
