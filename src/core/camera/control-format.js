// Camera values as operators write them.

export const CONTROL_LABELS = {
  iso: 'ISO',
  shutterS: 'Shutter',
  wbK: 'White balance',
  tint: 'Tint',
  focus: 'Focus',
  evBias: 'Exposure bias',
  fps: 'Frame rate'
}

function formatSigned (value, digitCount) {
  const magnitude = Math.abs(value).toFixed(digitCount)
  if (Number(magnitude) === 0) return magnitude
  return `${value < 0 ? '−' : '+'}${magnitude}`
}

const FORMATTERS = {
  iso: (iso) => String(Math.round(iso)),
  shutterS: (shutterS) => `1/${Math.round(1 / shutterS)}`,
  wbK: (wbK) => `${Math.round(wbK / 10) * 10}K`,
  tint: (tint) => formatSigned(tint, 0),
  focus: (focus) => focus.toFixed(2),
  evBias: (evBias) => formatSigned(evBias, 1),
  fps: (fps) => `${fps} fps`
}

// A value that the camera did not report is a dash.
export const formatControlValue = (name, value) => value === null || value === undefined ? '–' : FORMATTERS[name](value)
