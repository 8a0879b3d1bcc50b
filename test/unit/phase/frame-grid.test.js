import fc from 'fast-check'

import { NS_PER_S } from '#core/common/units.js'
import { changeGridPeriod, getGridErrorNs, getGridTimeNs, getMaxShutterS, getNearestGridIndex, selectPeriodNs } from '#core/phase/frame-grid.js'

const grids = fc.record({ originNs: fc.integer({ min: -1e13, max: 1e13 }), periodNs: fc.constantFrom(NS_PER_S / 24, NS_PER_S / 30, NS_PER_S / 60) })
const timesNs = fc.integer({ min: 0, max: 1e14 })

test('a time is its nearest grid time plus an error of at most half a period', () => {
  fc.assert(fc.property(grids, timesNs, (grid, timeNs) => {
    const errorNs = getGridErrorNs(grid, timeNs)
    expect(getGridTimeNs(grid, getNearestGridIndex(grid, timeNs)) + errorNs).toBe(timeNs)
    expect(Math.abs(errorNs)).toBeLessThanOrEqual(grid.periodNs / 2 + 1)
  }), { seed: 1 })
})

test('a time just before the origin has the index 0', () => {
  expect(getNearestGridIndex({ originNs: 100, periodNs: 1e7 }, 99)).toBe(0)
})

test('a change of the period keeps the numbering and the phase at that time', () => {
  fc.assert(fc.property(grids, fc.nat(1e6), fc.integer({ min: 1e7, max: 5e7 }), (grid, gridIndex, periodNs) => {
    const atNs = getGridTimeNs(grid, gridIndex)
    const changedGrid = changeGridPeriod(grid, periodNs, atNs)
    expect(Math.abs(getGridTimeNs(changedGrid, gridIndex + 1) - (atNs + periodNs))).toBeLessThanOrEqual(3)
  }), { seed: 1 })
})

describe('selectPeriodNs', () => {
  test('is the nominal period when every format can run faster', () => {
    expect(selectPeriodNs({ fps: 30, minFrameDurationsNs: [NS_PER_S / 60, NS_PER_S / 120] })).toBe(NS_PER_S / 30)
  })

  test('is 0.05% longer when a format is at its maximum rate', () => {
    expect(selectPeriodNs({ fps: 60, minFrameDurationsNs: [NS_PER_S / 120, NS_PER_S / 60] })).toBeCloseTo(16675000)
  })

  test('ignores a format that cannot reach the frame rate', () => {
    expect(selectPeriodNs({ fps: 60, minFrameDurationsNs: [NS_PER_S / 30] })).toBe(NS_PER_S / 60)
  })
})

test('the longest shutter is shorter than the frame, by less than 1%', () => {
  expect(getMaxShutterS(60)).toBeLessThan(1 / 60)
  expect(getMaxShutterS(60)).toBeGreaterThan(0.99 / 60)
})
