import { SYNC_METRICS, createChartScale, getMeasurement } from '#views/components/sessions/sync-chart-model.js'

test('the scale holds the good band when every value is inside it', () => {
  expect(createChartScale(SYNC_METRICS.offset, [{ clockOffsetUs: 38, offsetBoundUs: 100 }])).toMatchObject({ minUs: -500, maxUs: 500 })
})

test('the scale grows to hold a value with its bound', () => {
  expect(createChartScale(SYNC_METRICS.offset, [{ clockOffsetUs: -900, offsetBoundUs: 1200 }])).toMatchObject({ minUs: -5000, maxUs: 5000 })
})

test('a very wide bound runs off the plot and leaves the scale unchanged', () => {
  const scale = createChartScale(SYNC_METRICS.offset, [{ clockOffsetUs: 33, offsetBoundUs: 350000 }])
  expect([scale.maxUs, scale.getPosition(350033)]).toEqual([500, 1])
})

test('the jitter scale starts at zero', () => {
  expect(createChartScale(SYNC_METRICS.jitter, [{ jitterUs: 212 }]).getPosition(0)).toBe(0)
})

test('a figure that was not measured has no mark', () => {
  expect(getMeasurement(SYNC_METRICS.offset, { clockOffsetUs: null })).toBeNull()
})

test.each([[-500, 'success'], [501, 'warning'], [-2000, 'warning'], [2001, 'error']])('an offset of %p µs has the colour %p', (clockOffsetUs, expectedColor) => {
  expect(getMeasurement(SYNC_METRICS.offset, { clockOffsetUs }).color).toBe(expectedColor)
})
