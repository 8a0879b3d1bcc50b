// A Kalman filter of a sensor's phase: the distance of its exposure starts from the grid 0, periodNs, 2 × periodNs…
//
//   next phase = phase + requested adjustment + rate error + rounding error of that request
//
// The rate error comes from the sensor's oscillator. The sensor also rounds each request to a step that it
// does not report, and it rounds the same request the same way each time. The state therefore holds one
// rounding error for each of `fineAdjustmentsNs`; the rounding of any other request is noise.

import { getGridErrorNs } from '#core/phase/frame-grid.js'

// Indexes into the state.
const PHASE = 0
const RATE_ERROR = 1
const FIRST_ROUNDING_ERROR = 2

// Standard deviations. The initial ones are orders of magnitude, and the measurements replace them.
const INITIAL_RATE_ERROR_RATIO = 200e-6
const INITIAL_ROUNDING_ERROR_NS = 5000
const INITIAL_TIMESTAMP_NOISE_NS = 50000
const MIN_TIMESTAMP_NOISE_NS = 5000
const COARSE_ROUNDING_ERROR_NS = 10000
const PHASE_WANDER_PER_FRAME_NS = 100
const RATE_WANDER_PER_FRAME_NS = 0.5
const RATE_CHANGE_AT_DISTURBANCE_NS = 500

// An innovation is a measured phase minus the predicted one. Its score counts standard deviations.
const OUTLIER_SCORE = 5
const MAX_NOISE_VARIANCE_RATIO = 9
const NOISE_SMOOTHING = 0.02
const MAX_MEAN_SCORE = 1
const MEAN_SCORE_SMOOTHING = 0.1

export function createSensorFilter ({ periodNs, fineAdjustmentsNs = [] }) {
  const initialDeviations = [periodNs, INITIAL_RATE_ERROR_RATIO * periodNs, ...fineAdjustmentsNs.map(() => INITIAL_ROUNDING_ERROR_NS)]
  const size = initialDeviations.length
  const state = initialDeviations.map(() => 0)
  const covariance = initialDeviations.map((deviation, row) => state.map((_, column) => row === column ? deviation ** 2 : 0))
  let noiseVariance = INITIAL_TIMESTAMP_NOISE_NS ** 2
  let lastScore = 0
  let meanScore = 0
  let wasOutlier = false

  function findRoundingErrorIndex (adjustmentNs) {
    const fineIndex = fineAdjustmentsNs.indexOf(adjustmentNs)
    return fineIndex < 0 ? null : FIRST_ROUNDING_ERROR + fineIndex
  }

  function addStateToPhase (stateIndex, factor) {
    state[PHASE] += factor * state[stateIndex]
    for (let index = 0; index < size; index++) covariance[PHASE][index] += factor * covariance[stateIndex][index]
    for (let index = 0; index < size; index++) covariance[index][PHASE] += factor * covariance[index][stateIndex]
  }

  function correctState (innovationNs) {
    const phaseCovariance = [...covariance[PHASE]]
    const innovationVariance = phaseCovariance[PHASE] + noiseVariance
    for (let row = 0; row < size; row++) {
      const gain = phaseCovariance[row] / innovationVariance
      const covarianceRow = covariance[row]
      state[row] += gain * innovationNs
      for (let column = 0; column < size; column++) covarianceRow[column] -= gain * phaseCovariance[column]
    }
  }

  // The difference of two consecutive scores has a variance of 2 when the noise estimate is right.
  // Unlike the scores themselves, it does not mistake a lasting error of the phase for noise.
  function updateNoiseVariance (score) {
    const noiseRatio = noiseVariance / (covariance[PHASE][PHASE] + noiseVariance)
    const varianceRatio = Math.min((score - lastScore) ** 2 / 2, MAX_NOISE_VARIANCE_RATIO)
    noiseVariance = Math.max(MIN_TIMESTAMP_NOISE_NS ** 2, noiseVariance * (1 + NOISE_SMOOTHING * noiseRatio * (varianceRatio - 1)))
    lastScore = score
  }

  // Something outside the model moved the phase: a still, a correction of the rig clock or a new grid.
  function addDisturbance (phaseVariance) {
    covariance[PHASE][PHASE] += phaseVariance
    covariance[RATE_ERROR][RATE_ERROR] += RATE_CHANGE_AT_DISTURBANCE_NS ** 2
    meanScore = 0
  }

  return {
    // Advances by `frameCount` frames under one request. `uncertaintyNs` is a further standard deviation of the phase.
    advanceFrames ({ frameCount, adjustmentNs = 0, uncertaintyNs = 0 }) {
      const roundingErrorIndex = findRoundingErrorIndex(adjustmentNs)
      state[PHASE] += frameCount * adjustmentNs
      addStateToPhase(RATE_ERROR, frameCount)
      if (roundingErrorIndex !== null) addStateToPhase(roundingErrorIndex, frameCount)
      else if (adjustmentNs !== 0) covariance[PHASE][PHASE] += frameCount * COARSE_ROUNDING_ERROR_NS ** 2
      covariance[PHASE][PHASE] += frameCount * PHASE_WANDER_PER_FRAME_NS ** 2 + uncertaintyNs ** 2
      covariance[RATE_ERROR][RATE_ERROR] += frameCount * RATE_WANDER_PER_FRAME_NS ** 2
    },

    // One outlier is ignored as a bad timestamp. A second one, or a run of scores with one sign, is a disturbance.
    addExposureStart (startNs) {
      const innovationNs = getGridErrorNs({ originNs: state[PHASE], periodNs }, startNs)
      const score = innovationNs / Math.sqrt(covariance[PHASE][PHASE] + noiseVariance)
      const isOutlier = Math.abs(score) > OUTLIER_SCORE
      updateNoiseVariance(score)
      wasOutlier = isOutlier && !wasOutlier
      if (wasOutlier) return
      meanScore += MEAN_SCORE_SMOOTHING * (score - meanScore)
      if (isOutlier) addDisturbance(innovationNs ** 2)
      else if (Math.abs(meanScore) > MAX_MEAN_SCORE) addDisturbance(noiseVariance)
      correctState(innovationNs)
    },

    // Not wrapped: it keeps counting past half a period.
    getPhaseNs: () => state[PHASE],

    // How far one frame under the request `adjustmentNs` moves the phase.
    getPhaseStepNs (adjustmentNs) {
      const roundingErrorIndex = findRoundingErrorIndex(adjustmentNs)
      return adjustmentNs + state[RATE_ERROR] + (roundingErrorIndex === null ? 0 : state[roundingErrorIndex])
    }
  }
}
