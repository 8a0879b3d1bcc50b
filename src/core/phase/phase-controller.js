// Steers a sensor's exposure starts onto the grid 0, periodNs, 2 × periodNs… by requesting frame durations.
//
// A request acts several frames late and stays in force until the next batch of exposure starts. After each
// batch the controller adds the requests that have not acted yet to the filtered phase, and asks for the
// adjustment (duration minus period) that cancels the sum during one batch. Near the grid it chooses among
// a few fine adjustments whose true effect the filter has learned, so the sensor's rounding adds no noise.

import { clamp } from '#core/common/math.js'
import { NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { getGridErrorNs } from '#core/phase/frame-grid.js'
import { MAX_DELAY_FRAME_COUNT, createResponseEstimator } from '#core/phase/response-estimator.js'
import { createSensorFilter } from '#core/phase/sensor-filter.js'

const P = globalThis.P ?? {}
const MAX_ADJUSTMENT_RATIO = 0.099
const FINE_ADJUSTMENTS_US = P.fine ?? [-48, -32, -22, -15, -10, -6, -3, 0, 3, 6, 10, 15, 22, 32, 48]
const MAX_CATCH_UP_NS = NS_PER_S
const MIN_WRAP_ERROR_NS = 500 * NS_PER_US
const MAX_DROPPED_FRAME_COUNT = 10
const BATCH_SMOOTHING = 0.1
const DELAY_UNCERTAINTY_FRAMES = P.du ?? 0.1

export function createPhaseController ({ periodNs, minDurationNs }) {
  const maxAdjustmentNs = MAX_ADJUSTMENT_RATIO * periodNs
  const minAdjustmentNs = clamp(minDurationNs - periodNs, -maxAdjustmentNs, maxAdjustmentNs)
  const fineAdjustmentsNs = [...new Set(FINE_ADJUSTMENTS_US.map((adjustmentUs) => Math.max(minAdjustmentNs, adjustmentUs * NS_PER_US)))]
  const wrapErrorNs = Math.max(MIN_WRAP_ERROR_NS, -minAdjustmentNs * MAX_CATCH_UP_NS / periodNs)
  const response = createResponseEstimator()
  let filter = createSensorFilter({ periodNs, fineAdjustmentsNs })
  let adjustmentNs = Math.max(0, minAdjustmentNs)
  // The request in force at the start of each past frame, newest first.
  const pastAdjustmentsNs = Array(MAX_DELAY_FRAME_COUNT + 1).fill(0)
  let lastStartNs = null
  let framesPerBatch = null

  function advanceFrame (measuredAdjustmentNs) {
    pastAdjustmentsNs.pop()
    pastAdjustmentsNs.unshift(adjustmentNs)
    if (measuredAdjustmentNs !== null) response.addFrame(measuredAdjustmentNs, pastAdjustmentsNs)
    const delay = response.getDelayFrameCount()
    const changeNs = (pastAdjustmentsNs[delay - 1] ?? adjustmentNs) - (pastAdjustmentsNs[delay + 1] ?? pastAdjustmentsNs[delay])
    const isCoarse = Math.abs(changeNs) > (P.coarse ?? 50000)
    filter.advanceFrames({ frameCount: 1, adjustmentNs: pastAdjustmentsNs[delay], uncertaintyNs: (isCoarse ? (P.cu ?? 0.5) : DELAY_UNCERTAINTY_FRAMES) * changeNs })
  }

  function addExposureStart (startNs) {
    let frameCount = 1
    if (lastStartNs !== null) {
      frameCount = Math.round((startNs - lastStartNs) / (periodNs + pastAdjustmentsNs[response.getDelayFrameCount()]))
      if (frameCount >= 1 && frameCount <= MAX_DROPPED_FRAME_COUNT) {
        for (let index = 0; index < frameCount; index++) advanceFrame(frameCount === 1 ? startNs - lastStartNs - periodNs : null)
      } else {
        pastAdjustmentsNs.fill(adjustmentNs)
        filter.advanceFrames({ frameCount: 0, uncertaintyNs: periodNs })
        frameCount = 1
      }
    }
    filter.addExposureStart(startNs)
    lastStartNs = startNs
    return frameCount
  }

  function predictErrorNs () {
    const pendingAdjustmentsNs = pastAdjustmentsNs.slice(0, response.getDelayFrameCount())
    const phaseNs = pendingAdjustmentsNs.reduce((sumNs, pendingNs) => sumNs + filter.getPhaseStepNs(pendingNs), filter.getPhaseNs())
    const errorNs = getGridErrorNs({ originNs: 0, periodNs }, phaseNs)
    return errorNs > wrapErrorNs ? errorNs - periodNs : errorNs
  }

  function selectAdjustmentNs (errorNs) {
    const coarseAdjustmentNs = clamp(-errorNs / (framesPerBatch + (P.extra ?? 1.5)) - filter.getPhaseStepNs(0), minAdjustmentNs, maxAdjustmentNs)
    if (coarseAdjustmentNs < fineAdjustmentsNs[0] || coarseAdjustmentNs > fineAdjustmentsNs[fineAdjustmentsNs.length - 1]) return coarseAdjustmentNs
    const getResidualNs = (candidateNs) => Math.abs(errorNs + (P.h ?? 1) * framesPerBatch * filter.getPhaseStepNs(candidateNs)) + (P.pen ?? 0) * Math.abs(candidateNs)
    return fineAdjustmentsNs.reduce((bestNs, candidateNs) => getResidualNs(candidateNs) < getResidualNs(bestNs) ? candidateNs : bestNs)
  }

  return {
    addExposureStarts (startsNs) {
      if (startsNs.length === 0) return
      if (response.isUnresponsive()) filter = createSensorFilter({ periodNs, fineAdjustmentsNs })
      let frameCount = 0
      for (const startNs of startsNs) frameCount += addExposureStart(startNs)
      framesPerBatch = framesPerBatch === null ? frameCount : framesPerBatch + BATCH_SMOOTHING * (frameCount - framesPerBatch)
      adjustmentNs = selectAdjustmentNs(predictErrorNs())
    },

    getFrameDurationNs: () => periodNs + adjustmentNs,
    isUnresponsive: response.isUnresponsive
  }
}
