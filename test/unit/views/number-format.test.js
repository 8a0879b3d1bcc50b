import { formatCount, formatNumber, formatSize } from '#views/format/number-format.js'
import { NO_VALUE } from '#views/format/text-format.js'

test('groups the thousands of the integer part only', () => {
  expect(formatNumber(1234567.8912, { fractionDigits: 4 })).toBe('1,234,567.8912')
})

test('writes a negative number with a true minus sign', () => {
  expect(formatNumber(-640)).toBe('\u2212640')
})

test.each([0, -0, 0.04, -0.04])('gives %p no sign when it rounds to zero', (value) => {
  expect(formatNumber(value, { fractionDigits: 1, isSigned: true })).toBe('0.0')
})

test.each([[0, '0 frames'], [1, '1 frame'], [1440, '1,440 frames']])('counts %p as %p', (count, expectedText) => {
  expect(formatCount(count, 'frame')).toBe(expectedText)
})

test('shows an unmeasured size as a dash, not as zero', () => {
  expect(formatSize(null)).toBe(NO_VALUE)
})
