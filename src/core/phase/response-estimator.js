// Learns how a sensor responds to frame duration requests: after how many frames, and whether at all.
// Each possible delay is a hypothesis, and so is "no response". Each one accumulates the mismatch between the
// frame durations that it predicts and the measured ones, and the one with the least mismatch holds.

export const MAX_DELAY_FRAME_COUNT = 10

// Only a starting point: the first large correction reveals the true delay.
const INITIAL_DELAY_FRAME_COUNT = 3
// Smaller adjustments are hidden in the timestamp noise of a single frame, so they are no evidence.
const MIN_VISIBLE_ADJUSTMENT_NS = 100000
const MISMATCH_DECAY = 0.97
// How much less mismatch "no response" needs. The maximum lets one followed correction refute it.
const MIN_UNRESPONSIVE_MARGIN_NS = 1000000
const MAX_UNRESPONSIVE_MARGIN_NS = 1500000

export function createResponseEstimator () {
  const mismatchByDelayNs = Array(MAX_DELAY_FRAME_COUNT + 1).fill(0)
  let unresponsiveMismatchNs = 0
  let delayFrameCount = INITIAL_DELAY_FRAME_COUNT

  return {
    // An adjustment is a duration minus the period. `requestedAdjustmentsNs[n]` was in force n frames before this one.
    addFrame (measuredAdjustmentNs, requestedAdjustmentsNs) {
      if (requestedAdjustmentsNs.every((adjustmentNs) => Math.abs(adjustmentNs) < MIN_VISIBLE_ADJUSTMENT_NS)) return
      const addMismatch = (mismatchNs, predictedNs) => MISMATCH_DECAY * mismatchNs + Math.abs(measuredAdjustmentNs - predictedNs)
      unresponsiveMismatchNs = addMismatch(unresponsiveMismatchNs, 0)
      requestedAdjustmentsNs.forEach((adjustmentNs, delay) => {
        mismatchByDelayNs[delay] = Math.min(addMismatch(mismatchByDelayNs[delay], adjustmentNs), unresponsiveMismatchNs + MAX_UNRESPONSIVE_MARGIN_NS)
      })
      const minMismatchNs = Math.min(...mismatchByDelayNs)
      if (minMismatchNs < mismatchByDelayNs[delayFrameCount]) delayFrameCount = mismatchByDelayNs.indexOf(minMismatchNs)
    },

    getDelayFrameCount: () => delayFrameCount,
    isUnresponsive: () => unresponsiveMismatchNs + MIN_UNRESPONSIVE_MARGIN_NS < mismatchByDelayNs[delayFrameCount]
  }
}
