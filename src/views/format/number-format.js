// Each formatter of a measurement returns NO_VALUE for null.

import { formatBytes } from '#core/common/format-bytes.js'
import { NO_VALUE } from '#views/format/text-format.js'

const MINUS_SIGN = '−'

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

export const formatSize = (sizeBytes) => sizeBytes == null ? NO_VALUE : formatBytes(sizeBytes)
