import { NO_VALUE } from '#views/format/text-format.js'
import { formatDay, formatDuration, formatOffset, formatTimer } from '#views/format/time-format.js'

test.each([[0, '0:00'], [9.97, '0:10'], [59.6, '1:00'], [432, '7:12'], [3725, '1:02:05']])('formats a duration of %p s as %p', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText)
})

test('the timer shows a second only once it has elapsed', () => {
  expect(formatTimer(848.99)).toBe('00:14:08')
})

test.each([
  [38, 'us', '+38 µs'],
  [-2640, 'us', '−2,640 µs'],
  [38, 'ms', '+0.038 ms'],
  [-2640, 'ms', '−2.640 ms'],
  [null, 'us', NO_VALUE]
])('formats an offset of %p µs in %p as %p', (offsetUs, timeUnit, expectedText) => {
  expect(formatOffset(offsetUs, timeUnit)).toBe(expectedText)
})

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), 'Mon 4 Jan'],
  [new Date(2026, 11, 30), '30 Dec 2026']
])('names the local day of %p %p', (date, expectedText) => {
  expect(formatDay(date, new Date(2027, 0, 10, 0, 5).getTime())).toBe(expectedText)
})
