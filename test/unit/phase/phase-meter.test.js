import { NS_PER_S } from '#core/common/units.js'
import { getGridTimeNs } from '#core/phase/frame-grid.js'
import { createPhaseMeter } from '#core/phase/phase-meter.js'

const grid = { originNs: 5000, periodNs: 40e6 }

// Adds consecutive frames with these errors, and returns the start of the last one.
function addFrames (meter, errorsNs, firstGridIndex = 0) {
  const startsNs = errorsNs.map((errorNs, index) => getGridTimeNs(grid, firstGridIndex + index) + errorNs)
  for (const startNs of startsNs) meter.addExposureStarts([startNs], grid)
  return startsNs.at(-1)
}

function measureFrames (errorsNs) {
  const meter = createPhaseMeter()
  return meter.getGridErrorNs(addFrames(meter, errorsNs))
}

test('has no value without frames', () => {
  expect(createPhaseMeter().getGridErrorNs(0)).toBeNull()
})

test('is the signed mean distance from the grid', () => {
  expect(measureFrames([-10000, -20000, -60000])).toBe(-30000)
})

test('covers only the last second', () => {
  expect(measureFrames([...Array(10).fill(-5e6), ...Array(25).fill(1000)])).toBe(1000)
})

test('frames half a period from the grid do not average to zero', () => {
  expect(Math.abs(measureFrames([19.98e6, 20.02e6, 19.98e6, 20.02e6]))).toBe(20e6)
})

test('has no value more than a second after the last frame', () => {
  const meter = createPhaseMeter()
  expect(meter.getGridErrorNs(addFrames(meter, [0]) + 1.1 * NS_PER_S)).toBeNull()
})

test('forgets the frames from before a reset of the rig clock', () => {
  const meter = createPhaseMeter()
  addFrames(meter, [9e6], 1000)
  expect(meter.getGridErrorNs(addFrames(meter, [2000]))).toBe(2000)
})
