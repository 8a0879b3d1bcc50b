// Fits the lower envelopes of the two one-way delays of a link. In microseconds, seconds and ppm:
//
//   downlink delay = downlink floor + curve(time) + queueing
//   uplink delay   = uplink floor   − curve(time) + queueing
//   curve(time)    = skew × time + drift × time² / 2
//
// Queueing is positive and gamma distributed, with its own scale in each direction, so the quieter direction
// decides the curve. The fit maximizes the likelihood by Newton's method, with weak priors on skew and drift.

import { solveLinearSystem } from '#core/clock/linear-system.js'
import { getMedian } from '#core/common/math.js'

// Indexes into the parameter vector. The floors come first, the downlink's and then the uplink's.
const SKEW = 2
const DRIFT = 3
const DIRECTION_SIGNS = [1, -1]

// Standard deviations of the priors: a quartz crystal's tolerance, and its response to a phone heating up.
const SKEW_PRIOR_PPM = 30
const DRIFT_PRIOR_PPM_PER_S = 1.5 / 60
// Drift is dropped unless its square exceeds this multiple of its variance.
const DRIFT_SIGNIFICANCE = 2

const QUEUE_SHAPE = 2.5
const MIN_QUEUE_SCALE_US = 5
// A block of points is congested when its median queueing exceeds the quietest block's by this ratio.
const CONGESTION_MEDIAN_RATIO = 2.5
const SCALE_BLOCK_LENGTH = 30
// Queueing beyond this multiple of the median says little about the floor and loses its weight.
const OUTLIER_MEDIAN_RATIO = 3
const INITIAL_CLEARANCE_RATIO = 0.1
const MAX_CLEARANCE_LOSS_RATIO = 0.8
const MAX_ITERATION_COUNT = 20
const MIN_LIKELIHOOD_GAIN = 0.05

export const getCurveUs = ({ skewPpm, driftPpmPerS }, timeS) => (skewPpm + driftPpmPerS * timeS / 2) * timeS

// The envelope that `parameters` describe, at one point of a direction.
const getEnvelopeUs = (parameters, direction, point) =>
  parameters[direction] + parameters[SKEW] * point.skewFactor + parameters[DRIFT] * point.driftFactor

// The scale of the queueing around each point: the median of all points, except during congestion.
function getQueueScalesUs (queuesUs) {
  const blockCount = Math.ceil(queuesUs.length / SCALE_BLOCK_LENGTH)
  const getBlockStart = (block) => Math.ceil(block * queuesUs.length / blockCount)
  const blocks = Array.from({ length: blockCount }, (_, block) => queuesUs.slice(getBlockStart(block), getBlockStart(block + 1)))
  const mediansUs = blocks.map((block) => Math.max(MIN_QUEUE_SCALE_US, getMedian(block)))
  const maxQuietMedianUs = CONGESTION_MEDIAN_RATIO * Math.min(...mediansUs)
  const quietScaleUs = Math.max(MIN_QUEUE_SCALE_US, getMedian(blocks.filter((_, block) => mediansUs[block] <= maxQuietMedianUs).flat()))
  return blocks.flatMap((queues, block) => queues.map(() => mediansUs[block] <= maxQuietMedianUs ? quietScaleUs : mediansUs[block]))
}

// Puts a direction's floor just under its lowest point.
function prepareDirection ({ delays, sign, nowS, curve }) {
  const levelsUs = delays.map(({ timeS, delayUs }) => delayUs - sign * getCurveUs(curve, timeS - nowS))
  const minLevelUs = Math.min(...levelsUs)
  const scalesUs = getQueueScalesUs(levelsUs.map((levelUs) => levelUs - minLevelUs))
  const points = delays.map(({ timeS, delayUs }, index) => ({
    delayUs,
    scaleUs: scalesUs[index],
    skewFactor: sign * (timeS - nowS),
    driftFactor: sign * (timeS - nowS) ** 2 / 2
  }))
  return { points, floorUs: minLevelUs - INITIAL_CLEARANCE_RATIO * Math.min(...scalesUs) }
}

// The gradient of the log-likelihood and the lower triangle of its negated second derivative.
function getDerivatives (directions, parameters) {
  const gradient = [0, 0, -parameters[SKEW] / SKEW_PRIOR_PPM ** 2, -parameters[DRIFT] / DRIFT_PRIOR_PPM_PER_S ** 2]
  const curvature = [[0], [0, 0], [0, 0, SKEW_PRIOR_PPM ** -2], [0, 0, 0, DRIFT_PRIOR_PPM_PER_S ** -2]]
  directions.forEach(({ points }, direction) => {
    for (const point of points) {
      const { scaleUs, skewFactor, driftFactor } = point
      const queueUs = point.delayUs - getEnvelopeUs(parameters, direction, point)
      const outlierRatio = queueUs / (OUTLIER_MEDIAN_RATIO * scaleUs)
      const slope = QUEUE_SHAPE / scaleUs / (1 + outlierRatio * outlierRatio) - (QUEUE_SHAPE - 1) / queueUs
      const weight = (QUEUE_SHAPE - 1) / (queueUs * queueUs)
      gradient[direction] += slope
      gradient[SKEW] += slope * skewFactor
      gradient[DRIFT] += slope * driftFactor
      curvature[direction][direction] += weight
      curvature[SKEW][direction] += weight * skewFactor
      curvature[SKEW][SKEW] += weight * skewFactor * skewFactor
      curvature[DRIFT][direction] += weight * driftFactor
      curvature[DRIFT][SKEW] += weight * driftFactor * skewFactor
      curvature[DRIFT][DRIFT] += weight * driftFactor * driftFactor
    }
  })
  return { gradient, curvature: curvature.map((_, row) => curvature.map((_, column) => curvature[row][column] ?? curvature[column][row])) }
}

// The fraction of `step` that keeps both envelopes under all their points.
function getStepFraction (directions, parameters, step) {
  let fraction = 1
  directions.forEach(({ points }, direction) => {
    for (const point of points) {
      const riseUs = getEnvelopeUs(step, direction, point)
      if (riseUs <= 0) continue
      const maxRiseUs = MAX_CLEARANCE_LOSS_RATIO * (point.delayUs - getEnvelopeUs(parameters, direction, point))
      if (fraction * riseUs > maxRiseUs) fraction = maxRiseUs / riseUs
    }
  })
  return fraction
}

// Most links have no measurable drift, and extrapolating a fitted one that is only noise multiplies the error.
// Drift is shrunk towards zero by its significance, and the other parameters move as their covariance says.
function shrinkDrift (parameters, curvature) {
  const driftCovariance = solveLinearSystem(curvature, [0, 0, 0, 1])
  const removedRatio = Math.min(1, DRIFT_SIGNIFICANCE * driftCovariance[DRIFT] / parameters[DRIFT] ** 2)
  return parameters.map((value, index) => value - removedRatio * parameters[DRIFT] * driftCovariance[index] / driftCovariance[DRIFT])
}

// `downlink` and `uplink` are non-empty arrays of `{ timeS, delayUs }`. `curve` is the starting point of the
// search. The floors and the skew of the result hold at `nowS`.
export function fitEnvelopes ({ downlink, uplink, nowS, curve }) {
  const directions = [downlink, uplink].map((delays, direction) => prepareDirection({ delays, sign: DIRECTION_SIGNS[direction], nowS, curve }))
  let parameters = [...directions.map(({ floorUs }) => floorUs), curve.skewPpm, curve.driftPpmPerS]
  let derivatives
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    derivatives = getDerivatives(directions, parameters)
    const step = solveLinearSystem(derivatives.curvature, derivatives.gradient)
    const likelihoodGain = derivatives.gradient.reduce((sum, slope, index) => sum + slope * step[index], 0)
    if (likelihoodGain < MIN_LIKELIHOOD_GAIN) break
    const fraction = getStepFraction(directions, parameters, step)
    parameters = parameters.map((value, index) => value + fraction * step[index])
  }
  const [downlinkFloorUs, uplinkFloorUs, skewPpm, driftPpmPerS] = shrinkDrift(parameters, derivatives.curvature)
  return { downlinkFloorUs, uplinkFloorUs, skewPpm, driftPpmPerS }
}
