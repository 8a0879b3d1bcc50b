// The measured alignment: the rig's worst figures on a leader, and this phone's on a follower.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { BORDER_WIDTH, CONTROL_HEIGHT, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { SyncBadge } from '#views/components/common/sync-badge.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { GENLOCK_WORDS, SYNC_BADGES } from '#views/format/status-words.js'
import { joinSpoken } from '#views/format/text-format.js'
import { formatInterval, formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const MAX_LARGE_FIGURE_LENGTH = 7

function StandalonePanel ({ style }) {
  const genlockStatus = useSelector((state) => state.device.genlockStatus)
  const hasAccessory = !['unsupported', 'notConnected'].includes(genlockStatus)
  const { label, color } = GENLOCK_WORDS[genlockStatus]
  const description = hasAccessory ? `Genlock: ${label}` : 'One phone, one clock'
  return (
    <View accessible accessibilityLabel='Sync' aria-valuetext={joinSpoken(['Standalone', description])} style={style}>
      <Badge label='Standalone' color='text' />
      <ReadoutText variant='caption' color={color}>{description}</ReadoutText>
    </View>
  )
}

function RigPanel ({ isVertical, onPress, style }) {
  const sync = useSelector((state) => state.rig.sync)
  const timeUnit = useTimeUnit()
  const badge = SYNC_BADGES[sync.badge]
  const figures = [
    { label: 'Offset', value: formatOffset(sync.clockOffsetUs, timeUnit), isLimiting: sync.limitingFigure === 'offset' },
    { label: 'Jitter', value: formatInterval(sync.jitterUs, timeUnit), isLimiting: sync.limitingFigure === 'jitter' },
    { label: 'Phase', value: formatOffset(sync.phaseErrorUs, timeUnit), isLimiting: false }
  ]
  const spokenValue = joinSpoken([badge.label, ...figures.map(({ label, value }) => `${label} ${value}`)])

  return (
    <Touchable accessibilityLabel='Sync' accessibilityHint='Shows the details' aria-valuetext={spokenValue} onPress={() => onPress()} style={[styles.rigPanel, style]}>
      <View style={styles.badgeSlot}>
        <SyncBadge badge={sync.badge} hasDot={sync.badge !== 'noData'} />
      </View>
      <View style={isVertical ? styles.figureColumn : styles.figureRow}>
        {figures.map(({ label, value, isLimiting }) => (
          <View key={label} style={isVertical ? styles.inlineFigure : styles.stackedFigure}>
            <ReadoutText variant='label' color='textSecondary'>{label}</ReadoutText>
            <Text variant={isVertical || value.length > MAX_LARGE_FIGURE_LENGTH ? 'detailBold' : 'bodyBold'} color={isLimiting ? badge.color : 'text'}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  )
}

export function SyncPanel ({ isVertical = false, onPress }) {
  const theme = useTheme()
  const isSolo = useSelector((state) => state.capture.mode === 'solo')
  const style = [styles.panel, isVertical ? styles.vertical : styles.horizontal, { borderColor: theme.border }]
  return isSolo ? <StandalonePanel style={style} /> : <RigPanel isVertical={isVertical} onPress={onPress} style={style} />
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, borderTopWidth: BORDER_WIDTH, borderBottomWidth: BORDER_WIDTH },
  horizontal: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.base, paddingVertical: SPACING.xs },
  vertical: { alignItems: 'flex-start', paddingHorizontal: SPACING.md, paddingVertical: 6 },
  rigPanel: { minHeight: CONTROL_HEIGHT },
  badgeSlot: { minWidth: 68, alignItems: 'flex-start' },
  figureRow: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  figureColumn: { alignSelf: 'stretch' },
  stackedFigure: { flex: 1, alignItems: 'flex-end' },
  inlineFigure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
