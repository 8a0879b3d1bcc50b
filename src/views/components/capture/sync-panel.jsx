// The measured alignment: the rig's worst figures on a leader, and this phone's on a follower.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { CONTROL_HEIGHT, SPACING } from '#styles/spacing.js'
import { READOUT_FONT_SCALE, ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { SyncBadge } from '#views/components/common/sync-badge.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { GENLOCK_LABELS, SYNC_BADGES } from '#views/format/status-labels.js'
import { joinSpoken } from '#views/format/text-format.js'
import { formatInterval, formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const MAX_LARGE_FIGURE_LENGTH = 7

function StandalonePanel ({ isVertical }) {
  const genlockStatus = useSelector((state) => state.device.genlockStatus)
  const hasAccessory = !['unsupported', 'notConnected'].includes(genlockStatus)
  const { label, color } = GENLOCK_LABELS[genlockStatus]
  const description = hasAccessory ? `Genlock: ${label}` : 'One phone, one clock'
  return (
    <View accessible accessibilityLabel='Sync' aria-valuetext={joinSpoken(['Standalone', description])} style={isVertical ? styles.standaloneColumn : styles.standaloneRow}>
      <Badge label='Standalone' color='text' />
      <ReadoutText variant='caption' color={color}>{description}</ReadoutText>
    </View>
  )
}

const Figure = memo(function Figure ({ label, value, color, isInline }) {
  const isLong = value.length > MAX_LARGE_FIGURE_LENGTH
  return (
    <View style={isInline ? styles.inlineFigure : styles.stackedFigure}>
      <ReadoutText variant='label' color='textSecondary' maxFontSizeMultiplier={1}>{label}</ReadoutText>
      <ReadoutText variant={isInline || isLong ? 'detailBold' : 'bodyBold'} color={color} maxFontSizeMultiplier={isLong ? 1 : READOUT_FONT_SCALE}>{value}</ReadoutText>
    </View>
  )
})

function RigPanel ({ isVertical, onPress }) {
  const sync = useSelector((state) => state.rig.sync)
  const timeUnit = useTimeUnit()
  const badge = SYNC_BADGES[sync.badge]
  const getFigureColor = (figureName) => sync.limitingFigure === figureName ? badge.color : 'text'
  const figures = [
    { label: 'Offset', value: formatOffset(sync.clockOffsetUs, timeUnit), color: getFigureColor('offset') },
    { label: 'Jitter', value: formatInterval(sync.jitterUs, timeUnit), color: getFigureColor('jitter') },
    { label: 'Phase', value: formatOffset(sync.phaseErrorUs, timeUnit), color: 'text' }
  ]
  const spokenValue = joinSpoken([badge.label, ...figures.map(({ label, value }) => `${label} ${value}`)])

  return (
    <Touchable accessibilityLabel='Sync' accessibilityHint='Shows the details' aria-valuetext={spokenValue} onPress={() => onPress()} style={isVertical ? styles.sidebarPanel : styles.headerPanel}>
      <View style={!isVertical && styles.badgeSlot}>
        <SyncBadge badge={sync.badge} hasDot={!isVertical && sync.badge !== 'noData'} />
      </View>
      <View style={isVertical ? styles.figureColumn : styles.figureRow}>
        {figures.map((figure) => <Figure key={figure.label} {...figure} isInline={isVertical} />)}
      </View>
    </Touchable>
  )
}

// Above the preview its height is fixed, so that a longer figure never resizes the preview.
export function SyncPanel ({ isVertical = false, onPress }) {
  const isSolo = useSelector((state) => state.capture.mode === 'solo')
  return isSolo ? <StandalonePanel isVertical={isVertical} /> : <RigPanel isVertical={isVertical} onPress={onPress} />
}

const styles = StyleSheet.create({
  standaloneRow: { height: 36, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.base },
  standaloneColumn: { alignItems: 'flex-start', gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  headerPanel: { height: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.base },
  sidebarPanel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  badgeSlot: { minWidth: 68, alignItems: 'flex-start' },
  figureRow: { flex: 1, flexDirection: 'row' },
  figureColumn: { flex: 1 },
  stackedFigure: { flex: 1, alignItems: 'flex-end' },
  inlineFigure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
