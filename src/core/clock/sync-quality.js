// Grades clock measurements. The badge is the worse of the offset's grade and the jitter's.

export const GOOD_OFFSET_US = 500
export const GOOD_JITTER_US = 300
export const FAIR_LIMIT_US = 2000

export const NO_SYNC_DATA = Object.freeze({ badge: 'noData', clockOffsetUs: null, offsetBoundUs: null, jitterUs: null, limitingFigure: null })

function getFigureBadge (magnitudeUs, goodLimitUs) {
  if (magnitudeUs <= goodLimitUs) return 'good'
  return magnitudeUs <= FAIR_LIMIT_US ? 'fair' : 'poor'
}

// Returns `{ badge, limitingFigure }`. When both figures have the same grade, the offset is the limiting one.
export function gradeSync ({ clockOffsetUs, jitterUs }) {
  if (clockOffsetUs === null || jitterUs === null) return { badge: 'noData', limitingFigure: null }
  const offsetBadge = getFigureBadge(Math.abs(clockOffsetUs), GOOD_OFFSET_US)
  const jitterBadge = getFigureBadge(jitterUs, GOOD_JITTER_US)
  for (const badge of ['poor', 'fair']) {
    if (offsetBadge === badge) return { badge, limitingFigure: 'offset' }
    if (jitterBadge === badge) return { badge, limitingFigure: 'jitter' }
  }
  return { badge: 'good', limitingFigure: null }
}

function findLargestMagnitude (measurements, field) {
  return measurements
    .filter((measurement) => Number.isFinite(measurement[field]))
    .reduce((largest, measurement) => largest && Math.abs(largest[field]) >= Math.abs(measurement[field]) ? largest : measurement, null)
}

// The largest magnitude of each figure, with its sign. `offsetBoundUs` belongs to the offset that is returned.
// `phaseErrorUs` does not depend on clock samples, so an entry without them still counts for it.
export function getWorstSync (measurements) {
  const phaseErrorUs = findLargestMagnitude(measurements, 'phaseErrorUs')?.phaseErrorUs ?? null
  const worstOffset = findLargestMagnitude(measurements, 'clockOffsetUs')
  if (!worstOffset) return { ...NO_SYNC_DATA, phaseErrorUs }
  const { clockOffsetUs, offsetBoundUs } = worstOffset
  const jitterUs = findLargestMagnitude(measurements, 'jitterUs')?.jitterUs ?? null
  return { ...gradeSync({ clockOffsetUs, jitterUs }), clockOffsetUs, offsetBoundUs, jitterUs, phaseErrorUs }
}
