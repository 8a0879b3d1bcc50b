// Fits a frame grid to a sensor that is not steered. After a phase jump the grid moves by at most half a
// period, so frames keep their numbering.

import { getGridTimeNs, getNearestGridIndex } from '#core/phase/frame-grid.js'
import { createSensorFilter } from '#core/phase/sensor-filter.js'

export function createGridTracker (initialGrid) {
  const filter = createSensorFilter({ periodNs: initialGrid.periodNs })
  let grid = initialGrid
  let lastGridIndex = null

  function addExposureStart (startNs) {
    const gridIndex = getNearestGridIndex(grid, startNs)
    if (lastGridIndex !== null && gridIndex < lastGridIndex) return
    filter.advanceFrames({ frameCount: gridIndex - (lastGridIndex ?? gridIndex) })
    filter.addExposureStart(startNs - initialGrid.originNs)
    lastGridIndex = gridIndex
    const periodNs = initialGrid.periodNs + filter.getPhaseStepNs(0)
    const filteredStartNs = getGridTimeNs(initialGrid, gridIndex) + filter.getPhaseNs()
    grid = { originNs: Math.round(filteredStartNs - gridIndex * periodNs), periodNs }
  }

  return {
    addExposureStarts (startsNs) {
      for (const startNs of startsNs) addExposureStart(startNs)
    },
    getGrid: () => grid
  }
}
