// Rows that say what each sync figure measures. `children` are further rows of the section.

import { FAIR_LIMIT_US, GOOD_JITTER_US, GOOD_OFFSET_US } from '#core/clock/sync-quality.js'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SYNC_BADGES } from '#views/format/status-labels.js'
import { formatInterval, formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

const GOOD_LIMITS_US = { offset: GOOD_OFFSET_US, jitter: GOOD_JITTER_US }
const ADVICE = { offset: 'Give the clock a few seconds to settle.', jitter: 'The Wi-Fi is uneven; the clocks can still agree.' }

function describeBadge ({ badge, limitingFigure }, timeUnit) {
  if (badge === 'noData') return 'No recent clock samples.'
  if (badge === 'good') return `Offset ≤ ${formatInterval(GOOD_OFFSET_US, timeUnit)}, jitter ≤ ${formatInterval(GOOD_JITTER_US, timeUnit)}.`
  const limitUs = badge === 'poor' ? FAIR_LIMIT_US : GOOD_LIMITS_US[limitingFigure]
  return `Set by ${limitingFigure} over ${formatInterval(limitUs, timeUnit)}. ${ADVICE[limitingFigure]}`
}

export function SyncDetails ({ sync, children }) {
  const timeUnit = useTimeUnit()
  const badge = SYNC_BADGES[sync.badge]
  const boundText = sync.offsetBoundUs === null ? null : `Accurate to ±${formatInterval(sync.offsetBoundUs, timeUnit)}, half the fastest round trip.`
  return (
    <Section title='Sync'>
      <Row label='Quality' value={badge.label} valueColor={badge.color} description={describeBadge(sync, timeUnit)} />
      <Row label='Clock offset' value={formatOffset(sync.clockOffsetUs, timeUnit)} valueColor='text' description={boundText} />
      <Row label='Jitter' value={formatInterval(sync.jitterUs, timeUnit)} valueColor='text' />
      <Row label='Phase error' value={formatOffset(sync.phaseErrorUs, timeUnit)} valueColor='text' />
      {children}
    </Section>
  )
}
