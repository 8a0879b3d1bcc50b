// The geometry of the sync report's chart. Positions are fractions of the plot's width.

import { FAIR_LIMIT_US, GOOD_JITTER_US, GOOD_OFFSET_US } from '#core/clock/sync-quality.js'
import { clamp } from '#core/common/math.js'
import { ALIGNED_THRESHOLD_US } from '#core/phase/phase-meter.js'

// `goodLimitUs` is the edge of the shaded band.
export const SYNC_METRICS = {
  offset: { label: 'Offset', field: 'clockOffsetUs', boundField: 'offsetBoundUs', goodLimitUs: GOOD_OFFSET_US, isSigned: true },
  jitter: { label: 'Jitter', field: 'jitterUs', goodLimitUs: GOOD_JITTER_US, isSigned: false },
  phase: { label: 'Phase', field: 'phaseErrorUs', goodLimitUs: ALIGNED_THRESHOLD_US, isSigned: true }
}

// The smallest of 1, 2 or 5 times a power of ten that is at least `value`.
function roundUpToScaleStep (value) {
  const powerOfTen = 10 ** Math.floor(Math.log10(value))
  return [1, 2, 5, 10].map((step) => step * powerOfTen).find((limit) => limit >= value)
}

export function getMeasurement (metric, entry) {
  const valueUs = entry?.[metric.field] ?? null
  if (valueUs === null) return null
  const magnitudeUs = Math.abs(valueUs)
  const outOfBandColor = magnitudeUs <= FAIR_LIMIT_US ? 'warning' : 'error'
  return { valueUs, boundUs: entry[metric.boundField] ?? null, color: magnitudeUs <= metric.goodLimitUs ? 'success' : outOfBandColor }
}

// A bound over FAIR_LIMIT_US runs off the plot, so that one phone on a slow link does not flatten every other row.
const getExtentUs = ({ valueUs, boundUs }) => Math.abs(valueUs) + (boundUs !== null && boundUs <= FAIR_LIMIT_US ? boundUs : 0)

// The scale holds the band and the extent of every measurement.
export function createChartScale (metric, entries) {
  const extentsUs = entries.map((entry) => getMeasurement(metric, entry)).filter(Boolean).map(getExtentUs)
  const maxUs = roundUpToScaleStep(Math.max(metric.goodLimitUs, ...extentsUs))
  const minUs = metric.isSigned ? -maxUs : 0
  return { minUs, maxUs, ticksUs: metric.isSigned ? [minUs, 0, maxUs] : [0, maxUs], getPosition: (valueUs) => (clamp(valueUs, minUs, maxUs) - minUs) / (maxUs - minUs) }
}
