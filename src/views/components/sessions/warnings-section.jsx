import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatTimeOfDay } from '#views/format/time-format.js'

const COLLAPSED_WARNING_COUNT = 4

export function WarningsSection ({ warnings }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const shownWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT)
  const hiddenCount = warnings.length - shownWarnings.length
  return (
    <Section title={`Warnings · ${warnings.length}`}>
      {shownWarnings.map(({ id, message, at }) => (
        <View key={id} accessible style={styles.warning}>
          <Text variant='detail' color='warning'>{formatTimeOfDay(at)}</Text>
          <Text variant='detail' style={styles.message}>{message}</Text>
        </View>
      ))}
      {hiddenCount > 0 && <Row label={`Show ${hiddenCount} more`} icon='chevronDown' onPress={() => setIsExpanded(true)} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  message: { flex: 1 }
})
