import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatEntrySize, getEntryTitle } from '#views/components/sessions/session-summary.js'
import { SESSION_STATE_BADGES } from '#views/format/session-labels.js'
import { joinDetails } from '#views/format/text-format.js'
import { formatDay, formatTimeOfDay } from '#views/format/time-format.js'
import { usePlatform } from '#views/hooks/use-platform.js'

// `session` is absent for a package whose session.json could not be read.
export function SessionHeading ({ entry, session }) {
  const { clock } = usePlatform()
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <Text variant='title' accessibilityRole='header' style={styles.title}>{getEntryTitle(entry)}</Text>
        <Badge {...SESSION_STATE_BADGES[entry.state]} style={styles.badge} />
      </View>
      {session && (
        <Text variant='detail' color='textSecondary'>
          {joinDetails([`${formatDay(session.startedAtUtc, clock.getUtcMs())} ${formatTimeOfDay(session.startedAtUtc)}`, formatEntrySize(entry), session.rigName ?? 'Solo'])}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  title: { flex: 1 },
  badge: { marginTop: 3 }
})
