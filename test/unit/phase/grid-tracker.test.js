import fc from 'fast-check'

import { NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { getGridErrorNs, getNearestGridIndex } from '#core/phase/frame-grid.js'
import { createGridTracker } from '#core/phase/grid-tracker.js'
import { createSensorLoop } from '#test/support/sensor-loop.js'
import { getAbsoluteMax } from '#test/support/statistics.js'

const INITIAL_GRID = { originNs: -3600 * NS_PER_S, periodNs: NS_PER_S / 30 }

function setUpTracker (loopOptions) {
  const tracker = createGridTracker(INITIAL_GRID)
  const loop = createSensorLoop({ ...loopOptions, onBatch: tracker.addExposureStarts })

  // Places each frame on the grid that was known before it arrived, as the recorder does.
  function placeFrames (durationS) {
    return Array.from({ length: durationS * 10 }).flatMap(() => {
      const grid = tracker.getGrid()
      return loop.advanceTime(0.1).map((startNs) => ({ gridIndex: getNearestGridIndex(grid, startNs), errorUs: getGridErrorNs(grid, startNs) / NS_PER_US }))
    })
  }

  return { loop, placeFrames, measureMaxErrorUs: (durationS) => getAbsoluteMax(placeFrames(durationS).map(({ errorUs }) => errorUs)) }
}

const checkSeeds = (runCheck) => fc.assert(fc.property(fc.nat(), runCheck), { seed: 1, numRuns: 15 })

test('returns the initial grid before the first frame', () => {
  expect(createGridTracker(INITIAL_GRID).getGrid()).toEqual(INITIAL_GRID)
})

test('locks with the first batch', () => checkSeeds((seed) => {
  const { loop, measureMaxErrorUs } = setUpTracker({ seed })
  loop.advanceTime(0.2)
  expect(measureMaxErrorUs(2)).toBeLessThan(150)
}))

test('is smoother than the timestamps, also with dropped frames', () => checkSeeds((seed) => {
  const { loop, measureMaxErrorUs } = setUpTracker({ seed, dropProbability: 0.2 })
  loop.advanceTime(10)
  expect(measureMaxErrorUs(20)).toBeLessThan(47)
}))

test('follows a 29.97 fps signal', () => {
  const { loop, measureMaxErrorUs } = setUpTracker({ fps: 30000 / 1001 })
  loop.advanceTime(5)
  expect(measureMaxErrorUs(10)).toBeLessThan(60)
})

test('numbers frames consecutively after the sensor has drifted by several periods', () => {
  const { loop, placeFrames } = setUpTracker({ fps: 30.02 })
  loop.advanceTime(1)
  const gridIndexes = placeFrames(200).map(({ gridIndex }) => gridIndex)
  expect(gridIndexes).toEqual(gridIndexes.map((_, index) => gridIndexes[0] + index))
})

describe.each([0, 30])('after a restart with a new phase and a pause of %i s', (pauseS) => {
  function setUpRestart (seed) {
    const setup = setUpTracker({ seed })
    setup.loop.advanceTime(10)
    setup.loop.sensor.stop()
    setup.loop.advanceTime(pauseS)
    setup.loop.sensor.start(30)
    setup.loop.advanceTime(0.3)
    return setup
  }

  test('locks again within 0.3 s', () => checkSeeds((seed) => {
    expect(setUpRestart(seed).measureMaxErrorUs(3)).toBeLessThan(250)
  }))

  test('keeps the numbering', () => checkSeeds((seed) => {
    const { loop, placeFrames } = setUpRestart(seed)
    const expectedGridIndex = getNearestGridIndex(INITIAL_GRID, loop.getTimeNs())
    expect(Math.abs(placeFrames(1)[0].gridIndex - expectedGridIndex)).toBeLessThanOrEqual(2)
  }))
})
