// One figure at a time for every phone, on a shared scale.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Section } from '#views/components/common/section.jsx'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { Text } from '#views/components/common/text.jsx'
import { findDevice } from '#views/components/sessions/session-devices.js'
import { SYNC_METRICS, createChartScale } from '#views/components/sessions/sync-chart-model.js'
import { SyncReportRow } from '#views/components/sessions/sync-report-row.jsx'
import { formatInterval } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const METRIC_OPTIONS = Object.entries(SYNC_METRICS).map(([value, { label }]) => ({ value, label }))

const METRIC_DESCRIPTIONS = {
  offset: 'Worst distance from the leader’s clock. The line is its error bound.',
  jitter: 'Worst spread of the clock measurements. It rises on busy Wi-Fi.',
  phase: 'Worst distance from the leader’s exposure start, apart from clock error.'
}

// The ticks are evenly spaced, and the first and last are the ends of the plot.
function Axis ({ metric, scale, timeUnit }) {
  const formatTick = (tickUs) => tickUs === 0 ? '0' : formatInterval(tickUs, timeUnit, { isSigned: metric.isSigned })
  return (
    <View aria-hidden style={styles.axis}>
      {scale.ticksUs.map((tickUs) => <Text key={tickUs} variant='caption' color='textSecondary'>{formatTick(tickUs)}</Text>)}
    </View>
  )
}

export function SyncReport ({ session, onOpenDevice }) {
  const timeUnit = useTimeUnit()
  const [metricName, setMetricName] = useState('offset')
  const metric = SYNC_METRICS[metricName]
  const ownDevice = findDevice(session, session.deviceId)
  // A follower measures only itself.
  const isFollower = ownDevice?.role === 'follower'
  const devices = isFollower ? [ownDevice] : session.devices
  const scale = createChartScale(metric, session.syncReport)
  return (
    <Section title='Sync report'>
      <View style={styles.report}>
        <SegmentedControl isFullWidth label='Figure in the chart' options={METRIC_OPTIONS} value={metricName} onChange={setMetricName} />
        <View>
          {devices.map((device) => (
            <SyncReportRow key={device.id} session={session} device={device} metric={metric} scale={scale} onPress={() => onOpenDevice(device.id)} />
          ))}
          <Axis metric={metric} scale={scale} timeUnit={timeUnit} />
        </View>
        <Text variant='caption' color='textSecondary'>
          Green band: within {formatInterval(metric.goodLimitUs, timeUnit)}. {METRIC_DESCRIPTIONS[metricName]}
          {isFollower ? ` The leader’s copy covers all ${session.devices.length} phones.` : ' Tap a phone for its tracks and full report.'}
        </Text>
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  report: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between' }
})
