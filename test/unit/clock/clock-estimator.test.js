import fc from 'fast-check'

import { createClockEstimator } from '#core/clock/clock-estimator.js'
import { NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { NETWORK_PROFILES } from '#dev/simulator/network-profiles.js'
import { createPingLink } from '#test/support/ping-link.js'

const { lowContention, congested } = NETWORK_PROFILES

function setUpEstimator (linkOptions) {
  const link = createPingLink(linkOptions)
  const estimator = createClockEstimator()

  // Returns the magnitude of the estimate's error at the end.
  function measureErrorUs (durationS) {
    for (const sample of link.advanceTime(durationS)) estimator.addSample(sample)
    return Math.abs(estimator.getOffsetNs(link.getTimeNs()) - link.getTrueOffsetNs(link.getTimeNs())) / NS_PER_US
  }

  const measureMaxErrorUs = (durationS) => Math.max(...Array.from({ length: durationS }, () => measureErrorUs(1)))
  return { link, estimator, measureErrorUs, measureMaxErrorUs }
}

const checkSeeds = (runCheck) => fc.assert(fc.property(fc.nat(), runCheck), { seed: 1, numRuns: 8 })

test('has no estimate before the first sample', () => {
  expect(createClockEstimator().getOffsetNs(0)).toBeNull()
})

test('one sample gives its own offset', () => {
  const estimator = createClockEstimator()
  estimator.addSample({ t1: 0, t2: 5001000000, t3: 5001050000, t4: 2050000 })
  expect(estimator.getOffsetNs(2050000)).toBeCloseTo(5e9, -2)
})

test('a link without queueing gives the exact offset and skew', () => {
  const { link, measureErrorUs } = setUpEstimator({ profile: { ...lowContention, uplinkMeanUs: 0, downlinkMeanUs: 0, threadBusyProbability: 0 } })
  measureErrorUs(30)
  link.setProfile(null)
  expect(measureErrorUs(60)).toBeLessThan(2)
})

test('is within 500 µs from the fifth second', () => checkSeeds((seed) => {
  const { measureErrorUs, measureMaxErrorUs } = setUpEstimator({ seed })
  measureErrorUs(4)
  expect(measureMaxErrorUs(25)).toBeLessThan(500)
}))

describe.each([['lowContention', 50], ['congested', 150], ['offChannel', 50], ['thermalDrift', 60]])('on %s', (profileName, maxErrorUs) => {
  const profile = NETWORK_PROFILES[profileName]

  test(`stays within ${maxErrorUs} µs after two minutes`, () => checkSeeds((seed) => {
    const { measureErrorUs, measureMaxErrorUs } = setUpEstimator({ seed, profile })
    measureErrorUs(120)
    expect(measureMaxErrorUs(60)).toBeLessThan(maxErrorUs)
  }))

  test('is within 150 µs after a minute without samples', () => checkSeeds((seed) => {
    const { link, measureErrorUs } = setUpEstimator({ seed, profile })
    measureErrorUs(300)
    link.setProfile(null)
    expect(measureErrorUs(60)).toBeLessThan(150)
  }))
})

test('stays accurate for two hours', () => {
  const { measureErrorUs, measureMaxErrorUs } = setUpEstimator()
  measureErrorUs(60)
  expect(measureMaxErrorUs(7200)).toBeLessThan(50)
})

test.each([5, 60])('recovers within 30 s from an outage of %i minutes', (outageMinutes) => {
  const { link, measureErrorUs } = setUpEstimator({ profile: NETWORK_PROFILES.thermalDrift })
  measureErrorUs(120)
  link.setProfile(null)
  measureErrorUs(outageMinutes * 60)
  link.setProfile(lowContention)
  expect(measureErrorUs(30)).toBeLessThan(100)
})

test('a minute of heavy congestion does not disturb the estimate', () => checkSeeds((seed) => {
  const { link, measureErrorUs, measureMaxErrorUs } = setUpEstimator({ seed })
  measureErrorUs(200)
  link.setProfile({ ...congested, downlinkMeanUs: 30000 })
  expect(measureMaxErrorUs(60)).toBeLessThan(100)
}))

test('a fast ping on a very slow link is not taken for a clock step', () => checkSeeds((seed) => {
  const { measureErrorUs } = setUpEstimator({ seed, profile: { ...congested, uplinkMeanUs: 36000, downlinkMeanUs: 90000 } })
  expect(measureErrorUs(30)).toBeLessThan(4000)
}))

test.each([[900, 2000], [900, 50000], [2900, 900], [50000, 900]])('follows a change of the minimum delay from %i to %i µs', (initialDelayUs, finalDelayUs) => {
  const { link, measureErrorUs, measureMaxErrorUs } = setUpEstimator({ profile: { ...lowContention, minDelayUs: initialDelayUs } })
  measureErrorUs(100)
  link.setProfile({ ...lowContention, minDelayUs: finalDelayUs })
  expect(measureMaxErrorUs(350)).toBeLessThan(500)
})

test.each([2, -2])("restarts after the follower's clock steps by %i s", (stepS) => {
  const { link, measureErrorUs } = setUpEstimator()
  measureErrorUs(60)
  link.stepFollowerClock(stepS * NS_PER_S)
  expect(measureErrorUs(5)).toBeLessThan(500)
})

test('accepts samples in any order', () => {
  const { link, estimator, measureErrorUs } = setUpEstimator()
  const samples = link.advanceTime(60)
  for (let index = 0; index < samples.length; index += 25) samples.slice(index, index + 25).reverse().forEach(estimator.addSample)
  expect(measureErrorUs(0)).toBeLessThan(60)
})

test.each([
  ['returns before it is sent', { t1: 100, t2: 0, t3: 0, t4: 0 }],
  ['is answered before it arrives', { t1: 0, t2: 100, t3: 0, t4: 100 }],
  ['takes a minute', { t1: 0, t2: 0, t3: 0, t4: 60 * NS_PER_S }],
  ['has no number for a timestamp', { t1: 0, t2: NaN, t3: NaN, t4: 100 }]
])('ignores a ping that %s', (_, sample) => {
  const estimator = createClockEstimator()
  estimator.addSample(sample)
  expect(estimator.getOffsetNs(0)).toBeNull()
})

test('gives a finite estimate for samples that contradict each other', () => {
  const timeNs = fc.oneof(...[1e7, 1e11, 1e15].map((maxNs) => fc.integer({ min: -maxNs, max: maxNs })))
  const durationNs = fc.integer({ min: 0, max: 10 * NS_PER_S })
  const samples = fc.tuple(timeNs, timeNs, durationNs, durationNs).map(([t1, t2, replyNs, exchangeNs]) => ({ t1, t2, t3: t2 + replyNs, t4: t1 + exchangeNs }))
  fc.assert(fc.property(fc.array(samples, { minLength: 1, maxLength: 60 }), (sampleList) => {
    const estimator = createClockEstimator()
    sampleList.forEach(estimator.addSample)
    expect(Number.isFinite(estimator.getOffsetNs(0))).toBe(true)
  }), { seed: 1, numRuns: 300 })
})
