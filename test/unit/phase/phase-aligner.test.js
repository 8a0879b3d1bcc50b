import { NS_PER_MS, NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { changeGridPeriod, getGridErrorNs } from '#core/phase/frame-grid.js'
import { createPhaseAligner } from '#core/phase/phase-aligner.js'
import { createSensorLoop } from '#test/support/sensor-loop.js'
import { getAbsoluteMax } from '#test/support/statistics.js'

const PERIOD_NS = NS_PER_S / 30

// The sensor has been aligned for 10 s.
function setUpAligner () {
  const aligner = createPhaseAligner({ minDurationNs: PERIOD_NS / 2 })
  const rig = { grid: { originNs: -7654321, periodNs: PERIOD_NS }, clockOffsetNs: 0 }
  function onBatch (startsNs) {
    aligner.addExposureStarts(startsNs.map((startNs) => startNs + rig.clockOffsetNs), rig.grid)
    return aligner.getFrameDurationNs()
  }
  const loop = createSensorLoop({ onBatch })
  loop.advanceTime(10)
  const measureMaxErrorUs = (durationS) => getAbsoluteMax(loop.advanceTime(durationS).map((startNs) => getGridErrorNs(rig.grid, startNs + rig.clockOffsetNs))) / NS_PER_US
  return { rig, loop, measureMaxErrorUs }
}

test('requests nothing before the first batch', () => {
  expect(createPhaseAligner({ minDurationNs: PERIOD_NS / 2 }).getFrameDurationNs()).toBeNull()
})

test('steers onto a grid with any origin', () => {
  expect(setUpAligner().measureMaxErrorUs(5)).toBeLessThan(60)
})

test('is not disturbed when the grid is renumbered', () => {
  const { rig, measureMaxErrorUs } = setUpAligner()
  rig.grid = { ...rig.grid, originNs: rig.grid.originNs + 300 * PERIOD_NS }
  expect(measureMaxErrorUs(5)).toBeLessThan(60)
})

test.each([50, 190, 500])('stays aligned when the period grows by %i ppm', (changePpm) => {
  const { rig, loop, measureMaxErrorUs } = setUpAligner()
  rig.grid = changeGridPeriod(rig.grid, PERIOD_NS * (1 + changePpm * 1e-6), loop.getTimeNs())
  expect(measureMaxErrorUs(10)).toBeLessThan(250)
})

test('is aligned 1.5 s after the grid jumps', () => {
  const { rig, loop, measureMaxErrorUs } = setUpAligner()
  rig.grid = { ...rig.grid, originNs: rig.grid.originNs + 11 * NS_PER_MS }
  loop.advanceTime(1.5)
  expect(measureMaxErrorUs(3)).toBeLessThan(100)
})

test.each([-600.01, 600.01])('is aligned 1.5 s after the rig clock jumps by %f s', (jumpS) => {
  const { rig, loop, measureMaxErrorUs } = setUpAligner()
  rig.clockOffsetNs = jumpS * NS_PER_S
  loop.advanceTime(1.5)
  expect(measureMaxErrorUs(3)).toBeLessThan(100)
})
