// How the viewfinder reads and labels the values that a camera applied.

import { joinDetails } from '#views/format/text-format.js'

export const RULER_CONTROL_NAMES = ['iso', 'shutterS', 'wbK', 'tint', 'focus', 'evBias']

export const SHORT_CONTROL_LABELS = { iso: 'ISO', shutterS: 'Shutter', wbK: 'WB', tint: 'Tint', focus: 'Focus', evBias: 'EV' }

// `applied.focus` is null under auto focus, but the lens always has a position.
export const getAppliedValue = (applied, name) => applied?.[name === 'focus' ? 'lensPosition' : name] ?? null

export function formatOptions ({ parityLocked, depthOn, matteOn, logProfile }) {
  return joinDetails([parityLocked && 'Parity', depthOn && 'Depth', matteOn && 'Matte', logProfile && 'Log']) || 'Video and audio'
}
