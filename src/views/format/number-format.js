// Each formatter of a measurement returns NO_VALUE for null.

import { BYTES_PER_GB, BYTES_PER_MB } from '#core/common/units.js'
import { NO_VALUE } from '#views/format/text-format.js'

const MINUS_SIGN = '−'
const BYTE_UNITS = [['KB', 1e3], ['MB', BYTES_PER_MB], ['GB', BYTES_PER_GB], ['TB', 1e12]]

// Groups thousands and uses a true minus sign. A value that rounds to zero has no sign.
export function formatNumber (value, { fractionDigits = 0, isSigned = false } = {}) {
  if (value == null) return NO_VALUE
  const digits = Math.abs(value).toFixed(fractionDigits)
  const groupedDigits = digits.replace(/^\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','))
  if (Number(digits) === 0) return groupedDigits
  if (value < 0) return MINUS_SIGN + groupedDigits
  return isSigned ? `+${groupedDigits}` : groupedDigits
}

export const formatCount = (count, singular, plural = `${singular}s`) => `${formatNumber(count)} ${count === 1 ? singular : plural}`

export const formatPercent = (percent) => percent == null ? NO_VALUE : `${Math.round(percent)}%`

// Decimal units, as in the Files app, with one decimal below 10.
export function formatBytes (byteCount) {
  if (byteCount == null) return NO_VALUE
  const [unit, unitBytes] = BYTE_UNITS.find(([, bytes]) => Math.round(byteCount / bytes) < 1000) ?? BYTE_UNITS[BYTE_UNITS.length - 1]
  const amount = byteCount / unitBytes
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${unit}`
}
