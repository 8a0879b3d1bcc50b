import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { PlotSpan } from '#views/components/sessions/plot-span.jsx'
import { findSyncEntry } from '#views/components/sessions/session-devices.js'
import { getMeasurement } from '#views/components/sessions/sync-chart-model.js'
import { SYNC_BADGES, SYNC_METHOD_LABELS } from '#views/format/status-labels.js'
import { NO_VALUE, joinDetails, joinSpoken } from '#views/format/text-format.js'
import { formatInterval } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const DOT_SIZE = 8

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

// The line spans the bound of a measurement that has one, and otherwise starts at zero.
function Plot ({ metric, scale: { getPosition }, measurement: { valueUs, boundUs, color } }) {
  const theme = useTheme()
  const [startUs, endUs] = boundUs ? [valueUs - boundUs, valueUs + boundUs] : [Math.min(0, valueUs), Math.max(0, valueUs)]
  return (
    <View style={[styles.plot, { backgroundColor: theme.surfaceSunken }]}>
      <PlotSpan start={getPosition(-metric.goodLimitUs)} end={getPosition(metric.goodLimitUs)} color='successTint' />
      <PlotSpan start={getPosition(0)} color='borderStrong' />
      <PlotSpan start={getPosition(startUs)} end={getPosition(endUs)} color={color} style={styles.line} />
      <PlotSpan start={getPosition(valueUs)} color={color} style={styles.dot} />
    </View>
  )
}

export function SyncReportRow ({ session, device, metric, scale, onPress }) {
  const timeUnit = useTimeUnit()
  const entry = findSyncEntry(session, device.id)
  const measurement = getMeasurement(metric, entry)
  const summary = getSummary(session, device, entry)
  const unmeasuredText = device.role === 'leader' ? 'Reference' : NO_VALUE
  const valueText = measurement ? formatInterval(measurement.valueUs, timeUnit, { isSigned: metric.isSigned }) : unmeasuredText
  const boundText = measurement?.boundUs ? `±${formatInterval(measurement.boundUs, timeUnit)}` : null
  return (
    <Touchable
      accessibilityLabel={joinSpoken([device.displayName, summary.label, measurement && `${metric.label} ${valueText}`, boundText])}
      accessibilityHint='Shows this phone’s full report'
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.textLine}>
        <Text variant='detailBold' style={styles.name}>{device.displayName}</Text>
        <Text variant='caption' color={summary.color}>{summary.label}</Text>
        <Text variant='detail' color={measurement ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}{boundText && <Text variant='caption' color='textSecondary'> {boundText}</Text>}
        </Text>
      </View>
      {measurement && <Plot metric={metric} scale={scale} measurement={measurement} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: SPACING.xxs, paddingVertical: 6 },
  textLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  plot: { height: SPACING.md, justifyContent: 'center' },
  line: { height: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginLeft: -DOT_SIZE / 2, borderRadius: DOT_SIZE / 2 }
})
