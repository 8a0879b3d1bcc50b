// Runs the phase controller against a frame grid that can change. The controller needs a fixed grid, so each
// exposure start is moved onto one, with its frame spacing and its distance from the current grid preserved.

import { getGridErrorNs } from '#core/phase/frame-grid.js'
import { createPhaseController } from '#core/phase/phase-controller.js'

// The controller tracks a smaller change of the period as a change of the sensor's rate error.
const MAX_PERIOD_CHANGE = 200e-6

export function createPhaseAligner ({ minDurationNs }) {
  let controller = null
  let controllerPeriodNs = null
  let frameIndex = 0
  let lastGridTimeNs = null

  function toControllerTimeNs (startNs, grid) {
    const errorNs = getGridErrorNs(grid, startNs)
    const gridTimeNs = startNs - errorNs
    frameIndex += Math.round((gridTimeNs - (lastGridTimeNs ?? gridTimeNs)) / grid.periodNs)
    lastGridTimeNs = gridTimeNs
    return frameIndex * controllerPeriodNs + errorNs
  }

  return {
    addExposureStarts (startsNs, grid) {
      if (!controller || Math.abs(grid.periodNs / controllerPeriodNs - 1) > MAX_PERIOD_CHANGE) {
        controllerPeriodNs = grid.periodNs
        controller = createPhaseController({ periodNs: controllerPeriodNs, minDurationNs })
      }
      controller.addExposureStarts(startsNs.map((startNs) => toControllerTimeNs(startNs, grid)))
    },

    // Null before the first batch.
    getFrameDurationNs: () => controller?.getFrameDurationNs() ?? null,
    isUnresponsive: () => controller?.isUnresponsive() ?? false
  }
}
