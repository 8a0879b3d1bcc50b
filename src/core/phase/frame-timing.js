// Puts one phone's frames on the rig clock and the frame grid, and keeps the recorder's copy of both current.
// A phone in a rig steers its sensor onto the grid. Where the phone that owns the grid is not steered (Solo, genlock,
// a sensor that ignores requests), the grid follows its frames instead.

import { toHostTimeNs, toRigTimeNs } from '#core/clock/clock-mapping.js'
import { NS_PER_S } from '#core/common/units.js'

import { changeGridPeriod, getGridTimeNs } from './frame-grid.js'
import { createGridTracker } from './grid-tracker.js'
import { createPhaseAligner } from './phase-aligner.js'
import { createPhaseMeter } from './phase-meter.js'

const MAX_PERIOD_DIFFERENCE = 0.02
// Commands are scheduled 300 ms ahead. A later time is false, and waiting for it would block the phone.
const MAX_GATE_DELAY_NS = NS_PER_S

const isSameFrameRate = (firstPeriodNs, secondPeriodNs) => Math.abs(firstPeriodNs / secondPeriodNs - 1) < MAX_PERIOD_DIFFERENCE

export function createFrameTiming ({ platform: { camera, clock, recorder }, cameraController, genlockController, role }) {
  let mapping = null
  let grid = null
  let takeGridIndex = 0
  let format = null
  let meter = createPhaseMeter()
  let tracker = null
  let steering = null
  let isSensorUnresponsive = false
  let isGridFixed = false

  const getRigTimeNs = () => mapping && toRigTimeNs(mapping, clock.getHostTimeNs())
  const isGridSource = () => role === 'solo' || (role === 'leader' && (genlockController.isFollowing() || isSensorUnresponsive))

  function sendTiming () {
    if (mapping && grid) recorder.setTiming({ ...mapping, gridOriginNs: getGridTimeNs(grid, takeGridIndex), periodNs: grid.periodNs })
  }

  function stopSteering () {
    if (steering) camera.setFrameDuration(grid.periodNs)
    steering = null
  }

  function steerSensor (startsNs, exposure) {
    // A frame cannot be shorter than its exposure.
    const minDurationNs = Math.max(format.minFrameDurationNs, exposure.shutterS * NS_PER_S)
    if (steering?.minDurationNs !== minDurationNs) steering = { minDurationNs, aligner: createPhaseAligner({ minDurationNs }) }
    steering.aligner.addExposureStarts(startsNs, grid)
    camera.setFrameDuration(steering.aligner.getFrameDurationNs())
    isSensorUnresponsive = steering.aligner.isUnresponsive()
  }

  function trackGrid (startsNs) {
    if (isGridFixed) return
    tracker ??= createGridTracker(grid)
    tracker.addExposureStarts(startsNs)
    grid = tracker.getGrid()
    sendTiming()
  }

  function resetAfterFormatChange () {
    if (format === cameraController.getFormat()) return
    format = cameraController.getFormat()
    meter = createPhaseMeter()
    tracker = null
    steering = null
    isSensorUnresponsive = false
  }

  function handleExposureStarts (hostTimesNs) {
    resetAfterFormatChange()
    if (!mapping || !grid || !format || hostTimesNs.length === 0 || !isSameFrameRate(grid.periodNs, NS_PER_S / format.fps)) return
    const startsNs = hostTimesNs.map((hostTimeNs) => toRigTimeNs(mapping, hostTimeNs))
    const exposure = cameraController.getCustomExposure()

    if (isGridSource()) trackGrid(startsNs)
    else tracker = null

    if (isGridSource() || genlockController.isFollowing() || exposure === null) stopSteering()
    else steerSensor(startsNs, exposure)

    meter.addExposureStarts(startsNs, grid)
  }

  function getSyncMethod () {
    if (genlockController.isLocked()) return 'genlock'
    return role === 'solo' || isSensorUnresponsive || genlockController.isFollowing() ? 'none' : 'software'
  }

  return {
    getRigTimeNs,
    getSyncMethod,
    close: camera.onExposureStarts(handleExposureStarts),
    getGrid: () => grid,
    isReady: () => mapping !== null && grid !== null,
    toRigTimeNs: (hostTimeNs) => toRigTimeNs(mapping, hostTimeNs),
    // Half a period before the frame, so that a small clock error cannot select another one.
    getGateHostTimeNs: (gridIndex, frameGrid = grid) =>
      Math.min(toHostTimeNs(mapping, getGridTimeNs(frameGrid, gridIndex - 0.5)), clock.getHostTimeNs() + MAX_GATE_DELAY_NS),

    getStatus () {
      resetAfterFormatChange()
      return {
        syncMethod: getSyncMethod(),
        isSensorUnresponsive: isSensorUnresponsive && !genlockController.isFollowing(),
        gridErrorNs: mapping && meter.getGridErrorNs(getRigTimeNs())
      }
    },

    setMapping (nextMapping) {
      mapping = nextMapping
      sendTiming()
    },

    // On a follower.
    setGrid (nextGrid) {
      grid = nextGrid
      sendTiming()
    },

    // On the grid's owner. A grid that follows the sensor keeps its measured period.
    setGridPeriod (periodNs) {
      if (tracker && isSameFrameRate(grid.periodNs, periodNs)) return
      tracker = null
      grid = grid ? changeGridPeriod(grid, periodNs, getRigTimeNs()) : { originNs: 0, periodNs }
    },

    // On the grid's owner. A fixed grid does not follow the sensor.
    setGridFixed (isFixed) {
      isGridFixed = isFixed
    },

    // The frame at `gridIndex` gets rigFrameIndex 0.
    setTakeGridIndex (gridIndex) {
      takeGridIndex = gridIndex
      sendTiming()
    }
  }
}
