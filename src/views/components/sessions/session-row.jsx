import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSessionOperation } from '#core/sessions/sessions-slice.js'
import { SPACING } from '#styles/spacing.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { PackageImage } from '#views/components/sessions/package-image.jsx'
import { getEntryLines, getEntryTitle } from '#views/components/sessions/session-summary.js'
import { formatPercent } from '#views/format/number-format.js'
import { OPERATION_LABELS, SESSION_STATE_BADGES } from '#views/format/session-labels.js'
import { joinSpoken } from '#views/format/text-format.js'

const POSTER_SIZE = 64

function getFallbackIcon (entry) {
  if (entry.problemMessage) return 'folder'
  return entry.kind === 'stills' ? 'image' : 'camera'
}

// An operation goes on after its page is closed, so the list shows its progress and its failure.
function formatOperation (operation) {
  const labels = OPERATION_LABELS[operation?.kind]
  if (operation?.status === 'failed') return labels.failed
  if (operation?.status !== 'running') return null
  return operation.progress === null ? `${labels.running}…` : `${labels.running} ${formatPercent(operation.progress * 100)}`
}

export const SessionRow = memo(function SessionRow ({ entry, onOpen }) {
  const operation = useSelector((state) => selectSessionOperation(state, entry.directoryName))
  const operationText = formatOperation(operation)
  const badge = SESSION_STATE_BADGES[entry.state]
  const title = getEntryTitle(entry)
  const lines = getEntryLines(entry)
  return (
    <Touchable accessibilityLabel={joinSpoken([title, badge.label, ...lines, operationText])} onPress={() => onOpen(entry.directoryName)} style={styles.row}>
      <PackageImage uri={entry.posterUri} fallbackIcon={getFallbackIcon(entry)} style={styles.poster} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant='bodyBold' style={styles.name}>{title}</Text>
          <Badge {...badge} />
        </View>
        {lines.map((line) => <Text key={line} variant='detail' color='textSecondary'>{line}</Text>)}
        {operationText && <Text variant='detailBold' color={operation.status === 'failed' ? 'error' : 'text'}>{operationText}</Text>}
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingHorizontal: SPACING.base, paddingVertical: SPACING.md },
  poster: { width: POSTER_SIZE, height: POSTER_SIZE },
  content: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, marginBottom: 6 },
  name: { flex: 1 }
})
