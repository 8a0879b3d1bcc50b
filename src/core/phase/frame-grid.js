// A frame grid `{ originNs, periodNs }` is the set of rig times at which exposures should start.

import { NS_PER_S } from '#core/common/units.js'

// The fraction of the period by which every phone must be able to shorten a frame.
const PERIOD_MARGIN = 0.0005
// A format that is slower than the frame rate by more than this fraction cannot join the grid at all.
const MAX_PERIOD_EXTENSION = 0.01
// The fraction of the period that the exposure leaves free, because a frame cannot be shorter than its exposure.
const SHUTTER_MARGIN = 0.005

export const getGridTimeNs = ({ originNs, periodNs }, gridIndex) => Math.round(originNs + gridIndex * periodNs)

// Adding 0 turns -0 into 0.
export const getNearestGridIndex = ({ originNs, periodNs }, timeNs) => Math.round((timeNs - originNs) / periodNs) + 0

// Positive when `timeNs` is after the nearest grid time.
export const getGridErrorNs = (grid, timeNs) => timeNs - getGridTimeNs(grid, getNearestGridIndex(grid, timeNs))

// The period of `fps`, lengthened just enough for every format to steer in both directions.
export function selectPeriodNs ({ fps, minFrameDurationsNs }) {
  const nominalPeriodNs = NS_PER_S / fps
  const steerablePeriodsNs = minFrameDurationsNs
    .map((durationNs) => durationNs * (1 + PERIOD_MARGIN))
    .filter((periodNs) => periodNs <= nominalPeriodNs * (1 + MAX_PERIOD_EXTENSION))
  return Math.max(nominalPeriodNs, ...steerablePeriodsNs)
}

// The new grid has the same fractional index at `atNs`.
export function changeGridPeriod (grid, periodNs, atNs) {
  if (periodNs === grid.periodNs) return grid
  return { originNs: Math.round(atNs - (atNs - grid.originNs) / grid.periodNs * periodNs), periodNs }
}

export const getMaxShutterS = (fps) => (1 - SHUTTER_MARGIN) / fps
