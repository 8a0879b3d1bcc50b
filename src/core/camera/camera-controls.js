// The operator's camera controls: their ranges, defaults and rules. A null value means Auto.

import * as v from 'valibot'

import { FRAME_RATES } from '#core/common/common-schemas.js'

const createSteps = (minimum, maximum, step) =>
  Array.from({ length: Math.round((maximum - minimum) / step) + 1 }, (_, index) => Number((minimum + index * step).toFixed(2)))

// Third stops, with the flicker-free 1/50, 1/60, 1/100 and 1/120.
const SHUTTER_DENOMINATORS = [30, 40, 48, 50, 60, 80, 100, 120, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000, 5000, 6400, 8000]

// The values that each ruler offers, from left to right.
export const CONTROL_STOPS = {
  iso: [25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000, 5000, 6400],
  shutterS: SHUTTER_DENOMINATORS.map((denominator) => 1 / denominator),
  wbK: createSteps(2000, 10000, 100),
  tint: createSteps(-150, 150, 1),
  focus: createSteps(0, 1, 0.01),
  evBias: createSteps(-8, 8, 0.1)
}

export const DEFAULT_CONTROLS = {
  iso: null,
  shutterS: null,
  wbK: null,
  tint: null,
  focus: null,
  evBias: 0,
  parityLocked: false,
  logProfile: false,
  depthOn: true,
  matteOn: false,
  fps: 30
}

export const PARITY_CONTROL_NAMES = ['iso', 'shutterS', 'wbK', 'tint']
const TAKE_FIXED_CONTROL_NAMES = ['parityLocked', 'logProfile', 'depthOn', 'matteOn', 'fps']

const createRangeSchema = (minimum, maximum) => v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum))

// ISO, shutter and white balance accept more than the rulers offer, because parity lock sends metered values.
export const controlsSchema = v.object({
  iso: v.nullable(createRangeSchema(1, 1e6)),
  shutterS: v.nullable(createRangeSchema(1e-6, 1)),
  wbK: v.nullable(createRangeSchema(1, 1e6)),
  tint: v.nullable(createRangeSchema(-1e3, 1e3)),
  focus: v.nullable(createRangeSchema(0, 1)),
  evBias: createRangeSchema(-8, 8),
  parityLocked: v.boolean(),
  logProfile: v.boolean(),
  depthOn: v.boolean(),
  matteOn: v.boolean(),
  fps: v.picklist(FRAME_RATES)
})

export function getNearestStop (name, value) {
  return CONTROL_STOPS[name].reduce((nearestStop, stop) => Math.abs(stop - value) < Math.abs(nearestStop - value) ? stop : nearestStop)
}

// Returns why the operator cannot change the control `name` now, or null.
export function getControlLockReason (name, { controls, isTakeActive }) {
  if (isTakeActive && TAKE_FIXED_CONTROL_NAMES.includes(name)) return 'Fixed during a take'
  if (isTakeActive && controls.parityLocked && name !== 'focus') return 'Parity lock holds this during a take'
  if (name === 'evBias' && controls.iso !== null && controls.shutterS !== null) return 'Set ISO or shutter to Auto to use bias'
  return null
}

// The camera locks temperature and tint together: changing one makes both Auto or both manual.
function completeWhiteBalance (controls, changes, applied) {
  if (changes.wbK === null || changes.tint === null) return { wbK: null, tint: null }
  if (changes.wbK === undefined && changes.tint === undefined) return {}
  return {
    wbK: changes.wbK ?? controls.wbK ?? getNearestStop('wbK', applied?.wbK ?? 5600),
    tint: changes.tint ?? controls.tint ?? getNearestStop('tint', applied?.tint ?? 0)
  }
}

// Applies the `changes` that are not locked. Throws if a value is outside the schema.
export function mergeControls ({ controls, changes, applied, isTakeActive }) {
  const allowedChanges = Object.fromEntries(Object.entries(changes).filter(([name]) => getControlLockReason(name, { controls, isTakeActive }) === null))
  return v.parse(controlsSchema, { ...controls, ...allowedChanges, ...completeWhiteBalance(controls, allowedChanges, applied) })
}
