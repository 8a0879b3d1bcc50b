// A Kalman filter of a sensor's phase: the distance of its exposure starts from the grid 0, periodNs, 2 × periodNs…
//
//   next phase = phase + requested adjustment + rate error + rounding error of that request
//
// The rate error comes from the sensor's oscillator. The sensor also rounds each request to a step that it
// does not report, and it rounds the same request the same way each time. The state therefore holds one
// rounding error for each of `fineAdjustmentsNs`; the rounding of any other request is noise.

import { getGridErrorNs } from '#core/phase/frame-grid.js'

const P = globalThis.P ?? {}
const PHASE = 0
const RATE_ERROR = 1
const FIRST_ROUNDING_ERROR = 2

// Standard deviations. The initial ones are orders of magnitude only, and the measurements replace them.
const INITIAL_RATE_ERROR = 200e-6
const INITIAL_ROUNDING_ERROR_NS = P.round ?? 5000
const INITIAL_TIMESTAMP_NOISE_NS = 50000
const MIN_TIMESTAMP_NOISE_NS = 5000
const PHASE_WANDER_PER_FRAME_NS = P.wander ?? 300
const RATE_WANDER_PER_FRAME_NS = P.rate ?? 2

const NOISE_SMOOTHING = 0.02
const OUTLIER_DEVIATIONS = 5
const BIAS_SMOOTHING = P.bs ?? 0.1
const MAX_BIAS_DEVIATIONS = P.mb ?? 0.8

export function createSensorFilter ({ periodNs, fineAdjustmentsNs = [] }) {
  const variances = [periodNs ** 2, (INITIAL_RATE_ERROR * periodNs) ** 2, ...fineAdjustmentsNs.map(() => INITIAL_ROUNDING_ERROR_NS ** 2)]
  const size = variances.length
  const state = variances.map(() => 0)
  const covariance = variances.map((variance, row) => variances.map((_, column) => row === column ? variance : 0))
  let noiseVariance = INITIAL_TIMESTAMP_NOISE_NS ** 2
  let biasDeviations = 0
  let wasOutlier = false

  function findRoundingErrorIndex (adjustmentNs) {
    const fineIndex = fineAdjustmentsNs.indexOf(adjustmentNs)
    return fineIndex < 0 ? null : FIRST_ROUNDING_ERROR + fineIndex
  }

  function addToPhase (stateIndex, factor) {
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

  return {
    // Advances by `frameCount` frames under one request. `uncertaintyNs` is a further standard deviation of the phase.
    advanceFrames ({ frameCount, adjustmentNs = 0, uncertaintyNs = 0 }) {
      const roundingErrorIndex = findRoundingErrorIndex(adjustmentNs)
      state[PHASE] += frameCount * adjustmentNs
      addToPhase(RATE_ERROR, frameCount)
      if (roundingErrorIndex !== null) addToPhase(roundingErrorIndex, frameCount)
      else if (adjustmentNs !== 0) covariance[PHASE][PHASE] += frameCount * (2 * INITIAL_ROUNDING_ERROR_NS) ** 2
      covariance[PHASE][PHASE] += frameCount * PHASE_WANDER_PER_FRAME_NS ** 2 + uncertaintyNs ** 2
      covariance[RATE_ERROR][RATE_ERROR] += frameCount * RATE_WANDER_PER_FRAME_NS ** 2
    },

    addExposureStart (startNs) {
      const innovationNs = getGridErrorNs({ originNs: state[PHASE], periodNs }, startNs)
      const phaseVariance = covariance[PHASE][PHASE]
      const deviations = innovationNs / Math.sqrt(phaseVariance + noiseVariance)
      const isOutlier = Math.abs(deviations) > OUTLIER_DEVIATIONS
      const isPhaseJump = isOutlier && wasOutlier
      wasOutlier = isOutlier && !isPhaseJump
      noiseVariance *= 1 + NOISE_SMOOTHING * (Math.min(deviations ** 2, 9) - 1) * noiseVariance / (phaseVariance + noiseVariance)
      noiseVariance = Math.max(noiseVariance, MIN_TIMESTAMP_NOISE_NS ** 2)
      if (wasOutlier) return
      if (isPhaseJump) {
        covariance[PHASE][PHASE] += innovationNs ** 2
        covariance[RATE_ERROR][RATE_ERROR] += (P.jr ?? 1000) ** 2
      } else {
        biasDeviations += BIAS_SMOOTHING * (deviations - biasDeviations)
        if (Math.abs(biasDeviations) > MAX_BIAS_DEVIATIONS) {
          covariance[PHASE][PHASE] += noiseVariance
          covariance[RATE_ERROR][RATE_ERROR] += (P.br ?? 300) ** 2
          biasDeviations = 0
        }
      }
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
