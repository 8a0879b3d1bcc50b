import fc from 'fast-check'

import { toRigTimeNs } from '#core/clock/clock-mapping.js'
import { createRigClock } from '#core/clock/rig-clock.js'
import { NS_PER_MS, NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { NETWORK_PROFILES } from '#dev/simulator/network-profiles.js'
import { PING_INTERVAL_NS, createPingLink } from '#test/support/ping-link.js'
import { getAbsoluteMax } from '#test/support/statistics.js'

function setUpRigClock (linkOptions) {
  const link = createPingLink(linkOptions)
  const rigClock = createRigClock()

  // Updates the clock every 100 ms, and returns the mapping and its error after each update.
  function runUpdates (durationS, { isRecording = false } = {}) {
    return Array.from({ length: Math.round(durationS * NS_PER_S / PING_INTERVAL_NS) }, () => {
      link.advanceTime(PING_INTERVAL_NS / NS_PER_S).forEach(rigClock.addSample)
      const hostTimeNs = link.getHostTimeNs(link.getTimeNs())
      rigClock.update({ hostTimeNs, isRecording })
      const mapping = rigClock.getMapping()
      return { mapping, errorUs: mapping && (toRigTimeNs(mapping, hostTimeNs) - link.getTimeNs()) / NS_PER_US }
    })
  }

  const measureMaxErrorUs = (durationS, options) => getAbsoluteMax(runUpdates(durationS, options).map(({ errorUs }) => errorUs))
  return { link, rigClock, runUpdates, measureMaxErrorUs }
}

test('has no mapping until several pings have arrived', () => {
  const { rigClock, runUpdates } = setUpRigClock()
  runUpdates(0.3)
  expect(rigClock.getMapping()).toBeNull()
})

test('is within 500 µs of the leader from the fifth second', () => {
  fc.assert(fc.property(fc.nat(), (seed) => {
    const { runUpdates, measureMaxErrorUs } = setUpRigClock({ seed })
    runUpdates(5)
    expect(measureMaxErrorUs(20)).toBeLessThan(500)
  }), { seed: 1, numRuns: 20 })
})

test('is continuous and advances, even when the estimate jumps', () => {
  fc.assert(fc.property(fc.nat(), fc.integer({ min: 0, max: 10 * NS_PER_S }), fc.boolean(), (seed, stepNs, isRecording) => {
    const { link, runUpdates } = setUpRigClock({ seed, profile: NETWORK_PROFILES.congested })
    const updates = runUpdates(5)
    link.stepFollowerClock(stepNs)
    updates.push(...runUpdates(5, { isRecording }))
    const mappings = updates.map(({ mapping }) => mapping).filter(Boolean)
    expect(mappings.slice(1).map(({ rigAnchorNs }) => rigAnchorNs)).toEqual(mappings.slice(1).map(({ hostAnchorNs }, index) => toRigTimeNs(mappings[index], hostAnchorNs)))
    expect(Math.min(...mappings.map(({ rate }) => rate))).toBeGreaterThan(0)
  }), { seed: 1, numRuns: 20 })
})

describe('after an error of 20 ms', () => {
  function setUpError () {
    const setup = setUpRigClock()
    setup.runUpdates(30)
    setup.link.stepFollowerClock(20 * NS_PER_MS)
    return setup
  }

  test('changes its rate by less than 200 ppm while recording', () => {
    const updates = setUpError().runUpdates(20, { isRecording: true })
    expect(getAbsoluteMax(updates.map(({ mapping }) => mapping.rate - 1))).toBeLessThan(200e-6)
  })

  test('is corrected within 5 s between takes', () => {
    const { runUpdates, measureMaxErrorUs } = setUpError()
    runUpdates(5)
    expect(measureMaxErrorUs(5)).toBeLessThan(500)
  })
})

test('continues on the last estimate without pings', () => {
  const { link, runUpdates, measureMaxErrorUs } = setUpRigClock({ profile: NETWORK_PROFILES.thermalDrift })
  runUpdates(300)
  link.setProfile(null)
  expect(measureMaxErrorUs(60, { isRecording: true })).toBeLessThan(100)
})

describe('reset', () => {
  test('removes the mapping', () => {
    const { rigClock, runUpdates } = setUpRigClock()
    runUpdates(5)
    rigClock.reset()
    expect(rigClock.getMapping()).toBeNull()
  })

  test('lets the next mapping start at the new offset', () => {
    const { link, rigClock, runUpdates, measureMaxErrorUs } = setUpRigClock()
    runUpdates(5)
    link.stepFollowerClock(-600 * NS_PER_S)
    rigClock.reset()
    runUpdates(3)
    expect(measureMaxErrorUs(2)).toBeLessThan(500)
  })
})
