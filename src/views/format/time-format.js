import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

import { formatNumber } from '#views/format/number-format.js'
import { NO_VALUE } from '#views/format/text-format.js'

const padTwoDigits = (value) => String(value).padStart(2, '0')

function splitSeconds (durationS) {
  const wholeS = Math.floor(Math.max(0, durationS))
  return [Math.floor(wholeS / 3600), Math.floor(wholeS / 60) % 60, wholeS % 60]
}

// "0:48" or "1:02:05", to the nearest second.
export function formatDuration (durationS) {
  if (durationS == null) return NO_VALUE
  const [hours, minutes, seconds] = splitSeconds(Math.round(durationS))
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}` : `${minutes}:${padTwoDigits(seconds)}`
}

// "00:14:08", in elapsed whole seconds.
export const formatTimer = (elapsedS) => splitSeconds(elapsedS).map(padTwoDigits).join(':')

// "212 µs" or "0.212 ms". Both units keep microsecond resolution.
export function formatInterval (intervalUs, timeUnit, { isSigned = false } = {}) {
  if (intervalUs == null) return NO_VALUE
  return timeUnit === 'ms'
    ? `${formatNumber(intervalUs / 1000, { fractionDigits: 3, isSigned })} ms`
    : `${formatNumber(intervalUs, { isSigned })} µs`
}

// "+38 µs" or "−0.640 ms".
export const formatOffset = (offsetUs, timeUnit) => formatInterval(offsetUs, timeUnit, { isSigned: true })

export const formatTimeOfDay = (date) => format(date, 'HH:mm')

export function formatDay (date, nowMs) {
  const ageDays = differenceInCalendarDays(nowMs, date)
  if (ageDays === 0) return 'Today'
  if (ageDays === 1) return 'Yesterday'
  return format(date, isSameYear(date, nowMs) ? 'EEE d MMM' : 'd MMM yyyy')
}
