// Learns how a sensor responds to frame duration requests: after how many frames, and whether at all.
// It compares each measured frame duration with the requests of the frames before it.

export const MAX_DELAY_FRAME_COUNT = 10

const INITIAL_DELAY_FRAME_COUNT = 3
// Smaller adjustments are hidden in the timestamp noise of a single frame.
const MIN_VISIBLE_ADJUSTMENT_NS = 200000
const MISMATCH_DECAY = 0.97
const RESPONSE_SMOOTHING = 0.1
const MIN_RESPONSE_RATIO = 0.25

export function createResponseEstimator () {
  const mismatchByDelayNs = Array(MAX_DELAY_FRAME_COUNT + 1).fill(0)
  let delayFrameCount = INITIAL_DELAY_FRAME_COUNT
  let responseRatio = 1

  function updateDelay (measuredAdjustmentNs, requestedAdjustmentsNs) {
    if (Math.max(...requestedAdjustmentsNs) - Math.min(...requestedAdjustmentsNs) < MIN_VISIBLE_ADJUSTMENT_NS) return
    requestedAdjustmentsNs.forEach((adjustmentNs, delay) => {
      mismatchByDelayNs[delay] = MISMATCH_DECAY * mismatchByDelayNs[delay] + Math.abs(measuredAdjustmentNs - adjustmentNs)
    })
    const minMismatchNs = Math.min(...mismatchByDelayNs)
    if (minMismatchNs < mismatchByDelayNs[delayFrameCount]) delayFrameCount = mismatchByDelayNs.indexOf(minMismatchNs)
  }

  function updateResponseRatio (measuredAdjustmentNs, requestedAdjustmentNs) {
    if (Math.abs(requestedAdjustmentNs) < MIN_VISIBLE_ADJUSTMENT_NS) return
    const hasResponded = measuredAdjustmentNs / requestedAdjustmentNs > 0.5
    responseRatio += RESPONSE_SMOOTHING * (Number(hasResponded) - responseRatio)
  }

  return {
    // An adjustment is a duration minus the period. `requestedAdjustmentsNs[n]` was the request n frames before this one.
    addFrame (measuredAdjustmentNs, requestedAdjustmentsNs) {
      updateDelay(measuredAdjustmentNs, requestedAdjustmentsNs)
      updateResponseRatio(measuredAdjustmentNs, requestedAdjustmentsNs[delayFrameCount])
    },

    getDelayFrameCount: () => delayFrameCount,
    isUnresponsive: () => responseRatio < MIN_RESPONSE_RATIO
  }
}
