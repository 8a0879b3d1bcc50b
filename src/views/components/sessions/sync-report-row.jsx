import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { PlotSpan } from '#views/components/sessions/plot-span.jsx'
import { findSyncEntry } from '#views/components/sessions/session-devices.js'
import { getMeasurement } from '#views/components/sessions/sync-chart-model.js'
import { SYNC_METHOD_LABELS } from '#views/format/session-words.js'
import { SYNC_BADGES } from '#views/format/status-words.js'
import { NO_VALUE, joinDetails, joinSpoken } from '#views/format/text-format.js'
import { formatInterval } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const DOT_SIZE = 7

// The one fact about a phone that matters most. The device sheet has the rest.
function getSummary (session, device, entry) {
  if (!entry || (device.id !== session.deviceId && device.stopReason === null)) return { label: 'No report', color: 'warning' }
  if (device.stopReason === 'startFailed') return { label: 'Did not start', color: 'error' }
  if (session.gaps.some((gap) => gap.deviceId === device.id)) return { label: 'Lost for a time', color: 'warning' }
  if (entry.lateCommands.length > 0) return { label: `Late ${entry.lateCommands[0].command}`, color: 'warning' }
  const methods = new Set(entry.syncMethods.map(({ method }) => method))
  if (methods.has('none')) return { label: SYNC_METHOD_LABELS.none, color: 'warning' }
  const grade = device.role === 'leader' ? 'Leader' : SYNC_BADGES[entry.badge].label
  return { label: joinDetails([grade, methods.has('genlock') && SYNC_METHOD_LABELS.genlock]), color: 'textSecondary' }
}

function Plot ({ metric, scale, measurement }) {
  const { getPosition } = scale
  const { valueUs, boundUs, color } = measurement ?? {}
  return (
    <View style={syncColumnStyles.plot}>
      <PlotSpan start={getPosition(-metric.goodLimitUs)} end={getPosition(metric.goodLimitUs)} color='surfaceSunken' />
      {scale.ticksUs.map((tickUs) => <PlotSpan key={tickUs} start={getPosition(tickUs)} color='border' />)}
      {measurement && (
        <>
          <PlotSpan start={getPosition(boundUs ? valueUs - boundUs : Math.min(0, valueUs))} end={getPosition(boundUs ? valueUs + boundUs : Math.max(0, valueUs))} color={color} style={styles.line} />
          <PlotSpan start={getPosition(valueUs)} color={color} style={styles.dot} />
        </>
      )}
    </View>
  )
}

export function SyncReportRow ({ session, device, metric, scale, onPress }) {
  const timeUnit = useTimeUnit()
  const entry = findSyncEntry(session, device.id)
  const measurement = getMeasurement(metric, entry)
  const summary = getSummary(session, device, entry)
  const valueText = measurement ? formatInterval(measurement.valueUs, timeUnit, { isSigned: metric.isSigned }) : NO_VALUE
  const boundText = measurement?.boundUs ? `±${formatInterval(measurement.boundUs, timeUnit)}` : null
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.chrome }
  return (
    <Touchable
      accessibilityLabel={joinSpoken([device.displayName, summary.label, measurement && `${metric.label} ${valueText}`, boundText])}
      accessibilityHint='Shows this phone’s full report'
      onPress={onPress}
      style={syncColumnStyles.row}
    >
      <View style={syncColumnStyles.name}>
        <Text variant='detail' {...textProps}>{device.displayName}</Text>
        <Text variant='caption' color={summary.color} {...textProps}>{summary.label}</Text>
      </View>
      <Plot metric={metric} scale={scale} measurement={measurement} />
      <View style={syncColumnStyles.value}>
        <Text variant='detail' {...textProps}>{valueText}</Text>
        {boundText && <Text variant='caption' color='textSecondary' {...textProps}>{boundText}</Text>}
      </View>
    </Touchable>
  )
}

export const syncColumnStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
  plot: { width: '32%', justifyContent: 'center' },
  value: { width: '26%', alignItems: 'flex-end', justifyContent: 'center' }
})

const styles = StyleSheet.create({
  line: { height: 1.5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginLeft: -DOT_SIZE / 2, borderRadius: DOT_SIZE / 2 }
})
