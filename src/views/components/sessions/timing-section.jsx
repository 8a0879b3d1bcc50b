// Where along the take frames were dropped, depth was missing and phones were out of reach.

import { StyleSheet, View } from 'react-native'

import { clamp } from '#core/common/math.js'
import { NS_PER_S } from '#core/common/units.js'
import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Section } from '#views/components/common/section.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { Text } from '#views/components/common/text.jsx'
import { PlotSpan } from '#views/components/sessions/plot-span.jsx'
import { getDeviceName } from '#views/components/sessions/session-devices.js'
import { formatGap } from '#views/components/sessions/session-time.js'
import { formatNumber } from '#views/format/number-format.js'
import { joinSpoken } from '#views/format/text-format.js'
import { formatDuration } from '#views/format/time-format.js'

// One span for each run of adjacent buckets that have a count in `field`.
function findSpans (buckets, field) {
  const spans = []
  buckets.forEach((bucket, index) => {
    if (bucket[field] === 0) return
    const end = (index + 1) / buckets.length
    if (buckets[index - 1]?.[field] > 0) spans[spans.length - 1].end = end
    else spans.push({ start: index / buckets.length, end })
  })
  return spans
}

function createCountLane (timeline, { field, label, color }) {
  return {
    key: field,
    label,
    color,
    value: timeline[field] === 0 ? 'None' : formatNumber(timeline[field]),
    spans: findSpans(timeline.buckets, field)
  }
}

function createGapLane (session, timeline, deviceId) {
  const gaps = session.gaps.filter((gap) => gap.deviceId === deviceId)
  const getPosition = (rigTimeNs) => clamp((rigTimeNs - session.startRigTimeNs) / timeline.durationNs, 0, 1)
  return {
    key: deviceId,
    label: `${getDeviceName(session, deviceId)} lost`,
    color: 'textSecondary',
    value: gaps.length === 1 ? formatGap(session, gaps[0]) : `${gaps.length} times`,
    spans: gaps.map((gap) => ({ start: getPosition(gap.startRigTimeNs), end: getPosition(gap.endRigTimeNs ?? Infinity) }))
  }
}

function createLanes (session, timeline) {
  return [
    createCountLane(timeline, { field: 'droppedFrameCount', label: 'Dropped frames', color: 'error' }),
    session.settings.depthOn && createCountLane(timeline, { field: 'missingDepthCount', label: 'Frames without depth', color: 'warning' }),
    ...[...new Set(session.gaps.map((gap) => gap.deviceId))].map((deviceId) => createGapLane(session, timeline, deviceId))
  ].filter(Boolean)
}

function Lane ({ label, value, color, spans }) {
  const theme = useTheme()
  return (
    <View accessible accessibilityLabel={joinSpoken([label, value])} style={styles.lane}>
      <View style={styles.line}>
        <Text variant='detail' style={styles.label}>{label}</Text>
        <Text variant='detail' color={spans.length > 0 ? color : 'textSecondary'}>{value}</Text>
      </View>
      <View style={[styles.track, { backgroundColor: theme.surfaceSunken }]}>
        {spans.map((span, index) => <PlotSpan key={index} {...span} color={color} />)}
      </View>
    </View>
  )
}

// `timeline` is undefined while it loads.
export function TimingSection ({ session, timeline }) {
  if (timeline === undefined) return <Section title='Timing'><Spinner label='Reading frame times' /></Section>
  return (
    <Section title='Timing'>
      <View style={styles.lanes}>
        {createLanes(session, timeline).map(({ key, ...lane }) => <Lane key={key} {...lane} />)}
        <View aria-hidden style={[styles.line, styles.axis]}>
          <Text variant='caption' color='textSecondary'>{formatDuration(0)}</Text>
          <Text variant='caption' color='textSecondary'>{formatDuration(timeline.durationNs / NS_PER_S)}</Text>
        </View>
        {session.gaps.length > 0 && <Text variant='caption' color='textSecondary'>A phone that loses Wi-Fi keeps recording. Check its own copy of the take.</Text>}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  lanes: { gap: SPACING.md, paddingVertical: SPACING.sm },
  lane: { gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.base },
  label: { flexShrink: 1 },
  track: { height: SPACING.md },
  axis: { marginTop: -SPACING.sm }
})
