import { NO_SYNC_DATA, getWorstSync, gradeSync } from '#core/clock/sync-quality.js'

test.each([
  [500, 300, 'good', null],
  [-500, 0, 'good', null],
  [501, 300, 'fair', 'offset'],
  [0, 301, 'fair', 'jitter'],
  [-2000, 2000, 'fair', 'offset'],
  [-2001, 0, 'poor', 'offset'],
  [600, 2001, 'poor', 'jitter'],
  [null, null, 'noData', null]
])('an offset of %p µs with a jitter of %p µs is %s, limited by %s', (clockOffsetUs, jitterUs, badge, limitingFigure) => {
  expect(gradeSync({ clockOffsetUs, jitterUs })).toEqual({ badge, limitingFigure })
})

describe('getWorstSync', () => {
  const offsetMeasurement = { badge: 'fair', clockOffsetUs: -700, offsetBoundUs: 1100, jitterUs: 50, phaseErrorUs: 10 }
  const jitterMeasurement = { badge: 'poor', clockOffsetUs: 40, offsetBoundUs: 3000, jitterUs: 2500, phaseErrorUs: -30 }

  test('takes the largest magnitude of each figure, and keeps the offset with its own bound', () => {
    expect(getWorstSync([offsetMeasurement, jitterMeasurement])).toEqual({
      badge: 'poor', limitingFigure: 'jitter', clockOffsetUs: -700, offsetBoundUs: 1100, jitterUs: 2500, phaseErrorUs: -30
    })
  })

  test('grades only the phones that have clock data', () => {
    expect(getWorstSync([NO_SYNC_DATA, offsetMeasurement]).badge).toBe('fair')
  })

  test('reports the phase error of a phone without clock data', () => {
    expect(getWorstSync([{ ...NO_SYNC_DATA, phaseErrorUs: 90 }])).toEqual({ ...NO_SYNC_DATA, phaseErrorUs: 90 })
  })

  test('has no data for no phones', () => {
    expect(getWorstSync([])).toEqual({ ...NO_SYNC_DATA, phaseErrorUs: null })
  })
})
