// Measures how far exposure starts are from the frame grid, averaged over the last second.

import { getMean } from '#core/common/math.js'
import { NS_PER_S } from '#core/common/units.js'
import { getGridErrorNs } from '#core/phase/frame-grid.js'

export const ALIGNED_THRESHOLD_US = 500

const WINDOW_NS = NS_PER_S

export function createPhaseMeter () {
  let frames = []
  let periodNs = null

  return {
    addExposureStarts (startsNs, grid) {
      if (startsNs.length === 0) return
      periodNs = grid.periodNs
      const newestStartNs = startsNs[startsNs.length - 1]
      // The first condition drops frames from before a reset of the rig clock.
      frames = frames.filter(({ startNs }) => startNs < startsNs[0] && newestStartNs - startNs < WINDOW_NS)
      frames.push(...startsNs.map((startNs) => ({ startNs, errorNs: getGridErrorNs(grid, startNs) })))
    },

    // Positive when exposures start after the grid; null when no frame started within a second of `nowNs`.
    getGridErrorNs (nowNs) {
      const newestFrame = frames[frames.length - 1]
      if (!newestFrame || Math.abs(nowNs - newestFrame.startNs) > WINDOW_NS) return null
      // Errors near half a period alternate in sign and would average to zero, so they are unwrapped first.
      const newestFrameGrid = { originNs: newestFrame.errorNs, periodNs }
      const meanErrorNs = newestFrame.errorNs + getMean(frames.map(({ errorNs }) => getGridErrorNs(newestFrameGrid, errorNs)))
      return getGridErrorNs({ originNs: 0, periodNs }, meanErrorNs)
    }
  }
}
