// Steers a sensor's exposure starts onto the grid 0, periodNs, 2 × periodNs… by requesting frame durations.
//
// A request acts several frames late and stays in force until the next batch of exposure starts. After each
// batch the controller adds the requests that have not acted yet to the filtered phase, and asks for the
// adjustment (duration minus period) that cancels the sum during one batch. Near the grid it chooses among
// a few fine adjustments whose true effect the filter has learned, so the sensor's rounding adds no noise.

import { clamp } from '#core/common/math.js'
import { NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { getGridErrorNs } from '#core/phase/frame-grid.js'
import { ALIGNED_THRESHOLD_US } from '#core/phase/phase-meter.js'
import { MAX_DELAY_FRAME_COUNT, createResponseEstimator } from '#core/phase/response-estimator.js'
import { createSensorFilter } from '#core/phase/sensor-filter.js'

// Just under 10%, so that rounding cannot take a frame past it.
const MAX_ADJUSTMENT_RATIO = 0.099
const FINE_ADJUSTMENTS_US = [-48, -32, -22, -15, -10, -7, -4, -2, 0, 2, 4, 7, 10, 15, 22, 32, 48]
// A sensor that would need longer than this to catch up with short frames falls back to the next grid time.
const MAX_CATCH_UP_NS = 0.5 * NS_PER_S
// A longer gap between two exposure starts is a pause, after which the phase is unknown.
const MAX_GAP_FRAME_COUNT = 10
const BATCH_LENGTH_SMOOTHING = 0.1
// A coarse correction is spread over this many more frames, so that a late batch does not overshoot.
const COARSE_MARGIN_FRAME_COUNT = 1.5
// A request can act one frame earlier or later than predicted. These are the standard deviations of that error.
const FINE_DELAY_ERROR_FRAMES = 0.1
const COARSE_DELAY_ERROR_FRAMES = 0.5

export function createPhaseController ({ periodNs, minDurationNs }) {
  const maxAdjustmentNs = MAX_ADJUSTMENT_RATIO * periodNs
  const minAdjustmentNs = clamp(minDurationNs - periodNs, -maxAdjustmentNs, maxAdjustmentNs)
  const fineAdjustmentsNs = [...new Set(FINE_ADJUSTMENTS_US.map((adjustmentUs) => Math.max(minAdjustmentNs, adjustmentUs * NS_PER_US)))]
  const maxCatchUpErrorNs = Math.max(ALIGNED_THRESHOLD_US * NS_PER_US, -minAdjustmentNs * MAX_CATCH_UP_NS / periodNs)
  const response = createResponseEstimator()
  // The request in force at the start of each past frame, newest first.
  const pastAdjustmentsNs = Array(MAX_DELAY_FRAME_COUNT + 1).fill(0)
  let filter = createSensorFilter({ periodNs, fineAdjustmentsNs })
  let adjustmentNs = 0
  let lastStartNs = null
  let framesPerBatch = null

  const isFine = (candidateNs) => candidateNs >= fineAdjustmentsNs[0] && candidateNs <= fineAdjustmentsNs[fineAdjustmentsNs.length - 1]

  // `durationNs` is null when a dropped frame hides it.
  function advanceFrame (durationNs) {
    pastAdjustmentsNs.pop()
    pastAdjustmentsNs.unshift(adjustmentNs)
    if (durationNs !== null) response.addFrame(durationNs - periodNs, pastAdjustmentsNs)
    const delayFrameCount = response.getDelayFrameCount()
    const nearbyAdjustmentsNs = pastAdjustmentsNs.slice(Math.max(0, delayFrameCount - 1), delayFrameCount + 2)
    const changeNs = Math.max(...nearbyAdjustmentsNs) - Math.min(...nearbyAdjustmentsNs)
    const delayErrorFrames = nearbyAdjustmentsNs.every(isFine) ? FINE_DELAY_ERROR_FRAMES : COARSE_DELAY_ERROR_FRAMES
    filter.advanceFrames({ frameCount: 1, adjustmentNs: pastAdjustmentsNs[delayFrameCount], uncertaintyNs: delayErrorFrames * changeNs })
  }

  // Advances the model to the frame that starts at `startNs`, and returns the number of frames that passed.
  function advanceToStart (startNs) {
    if (lastStartNs === null) return 1
    const elapsedNs = startNs - lastStartNs
    const frameCount = Math.round(elapsedNs / (periodNs + pastAdjustmentsNs[response.getDelayFrameCount()]))
    if (frameCount < 1 || frameCount > MAX_GAP_FRAME_COUNT) {
      pastAdjustmentsNs.fill(adjustmentNs)
      filter.advanceFrames({ frameCount: 0, uncertaintyNs: periodNs })
      return 1
    }
    for (let index = 0; index < frameCount; index++) advanceFrame(frameCount === 1 ? elapsedNs : null)
    return frameCount
  }

  // The phase error at the first frame that a new request can change.
  function predictErrorNs () {
    const pendingAdjustmentsNs = pastAdjustmentsNs.slice(0, response.getDelayFrameCount())
    const phaseNs = pendingAdjustmentsNs.reduce((sumNs, pendingNs) => sumNs + filter.getPhaseStepNs(pendingNs), filter.getPhaseNs())
    const errorNs = getGridErrorNs({ originNs: 0, periodNs }, phaseNs)
    return errorNs > maxCatchUpErrorNs ? errorNs - periodNs : errorNs
  }

  function selectAdjustmentNs (errorNs) {
    const idealAdjustmentNs = -errorNs / (framesPerBatch + COARSE_MARGIN_FRAME_COUNT) - filter.getPhaseStepNs(0)
    const coarseAdjustmentNs = clamp(idealAdjustmentNs, minAdjustmentNs, maxAdjustmentNs)
    if (!isFine(coarseAdjustmentNs)) return coarseAdjustmentNs
    const residualsNs = fineAdjustmentsNs.map((candidateNs) => Math.abs(errorNs + framesPerBatch * filter.getPhaseStepNs(candidateNs)))
    return fineAdjustmentsNs[residualsNs.indexOf(Math.min(...residualsNs))]
  }

  return {
    // `startsNs` is one batch, in order and relative to the grid origin. Dropped frames are absent from it.
    addExposureStarts (startsNs) {
      if (startsNs.length === 0) return
      // What the filter learns from a sensor that ignores requests is wrong once the sensor follows them again.
      if (response.isUnresponsive()) filter = createSensorFilter({ periodNs, fineAdjustmentsNs })
      let frameCount = 0
      for (const startNs of startsNs) {
        frameCount += advanceToStart(startNs)
        filter.addExposureStart(startNs)
        lastStartNs = startNs
      }
      framesPerBatch ??= frameCount
      framesPerBatch += BATCH_LENGTH_SMOOTHING * (frameCount - framesPerBatch)
      adjustmentNs = selectAdjustmentNs(predictErrorNs())
    },

    getFrameDurationNs: () => periodNs + adjustmentNs,
    isUnresponsive: response.isUnresponsive
  }
}
