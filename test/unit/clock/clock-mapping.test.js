import fc from 'fast-check'

import { createLeaderMapping, toHostTimeNs, toRigTimeNs } from '#core/clock/clock-mapping.js'

test("the leader's rig time counts its host time from the rig's creation", () => {
  expect(toRigTimeNs(createLeaderMapping(5000), 7500)).toBe(2500)
})

test('rig time advances at the rate of the mapping', () => {
  expect(toRigTimeNs({ hostAnchorNs: 1e9, rigAnchorNs: 100, rate: 1.00002 }, 2e9)).toBe(1000020100)
})

test('toHostTimeNs inverts toRigTimeNs to within a nanosecond', () => {
  const timeNs = fc.integer({ min: 0, max: 1e15 })
  const mappings = fc.record({ hostAnchorNs: timeNs, rigAnchorNs: timeNs, rate: fc.double({ min: 0.999, max: 1.001, noNaN: true }) })
  fc.assert(fc.property(mappings, timeNs, (mapping, hostTimeNs) => {
    expect(Math.abs(toHostTimeNs(mapping, toRigTimeNs(mapping, hostTimeNs)) - hostTimeNs)).toBeLessThanOrEqual(1)
  }), { seed: 1 })
})
