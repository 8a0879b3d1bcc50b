import fc from 'fast-check'

import { createSyncMeter } from '#core/clock/sync-meter.js'
import { NO_SYNC_DATA } from '#core/clock/sync-quality.js'
import { NS_PER_MS, NS_PER_US } from '#core/common/units.js'

// Adds one ping every 100 ms from `startNs`, and returns the time at which the last one returned.
function addPings (meter, pings, startNs = 0) {
  return pings.reduce((_, { offsetUs = 0, downlinkUs = 1000, uplinkUs = downlinkUs, replyUs = 50 }, index) => {
    const t1 = startNs + index * 100 * NS_PER_MS
    const t2 = t1 + (downlinkUs + offsetUs) * NS_PER_US
    const t4 = t1 + (downlinkUs + replyUs + uplinkUs) * NS_PER_US
    meter.addSample({ t1, t2, t3: t2 + replyUs * NS_PER_US, t4 })
    return t4
  }, startNs)
}

function measurePings (pings) {
  const meter = createSyncMeter()
  return meter.getMeasurement(addPings(meter, pings))
}

test('has no data without samples', () => {
  expect(measurePings([])).toEqual(NO_SYNC_DATA)
})

test('the offset is ((t2 − t1) + (t3 − t4)) / 2, and its bound is half the round trip', () => {
  const meter = createSyncMeter()
  meter.addSample({ t1: 1000000, t2: 2300000, t3: 2400000, t4: 3100000 })
  expect(meter.getMeasurement(3100000)).toEqual({ badge: 'good', clockOffsetUs: 300, offsetBoundUs: 1000, jitterUs: 0, limitingFigure: null })
})

test('the sample with the lowest round trip decides the offset', () => {
  expect(measurePings([{ offsetUs: 10 }, { offsetUs: -20, downlinkUs: 900 }, { offsetUs: 30 }]).clockOffsetUs).toBe(-20)
})

test("the follower's reply time is not part of the round trip", () => {
  expect(measurePings([{ offsetUs: 10 }, { offsetUs: 20, downlinkUs: 900, replyUs: 5000 }]).clockOffsetUs).toBe(20)
})

test.each([[49, 77], [50, 0]])('%i samples after the fastest one, the offset is %i µs', (laterSampleCount, expectedOffsetUs) => {
  expect(measurePings([{ offsetUs: 77, downlinkUs: 500 }, ...Array(laterSampleCount).fill({})]).clockOffsetUs).toBe(expectedOffsetUs)
})

test('jitter is the standard deviation of all offsets in the window', () => {
  expect(measurePings([200, 400, 400, 400, 500, 500, 700, 900].map((offsetUs) => ({ offsetUs }))).jitterUs).toBe(200)
})

test('uneven delays lower the badge while the clocks agree', () => {
  expect(measurePings([{}, { downlinkUs: 3000, uplinkUs: 1000 }])).toMatchObject({ badge: 'fair', clockOffsetUs: 0, limitingFigure: 'jitter' })
})

test.each([[1500, 'good'], [1501, 'noData']])('%i ms after the last sample the badge is %s', (elapsedMs, expectedBadge) => {
  const meter = createSyncMeter()
  const lastSampleNs = addPings(meter, [{}])
  expect(meter.getMeasurement(lastSampleNs + elapsedMs * NS_PER_MS).badge).toBe(expectedBadge)
})

test('a sample from before an outage is not shown after it', () => {
  const meter = createSyncMeter()
  addPings(meter, [{ offsetUs: 10, downlinkUs: 500 }])
  expect(meter.getMeasurement(addPings(meter, [{ offsetUs: 400 }], 60000 * NS_PER_MS)).clockOffsetUs).toBe(400)
})

test('has no data after a reset', () => {
  const meter = createSyncMeter()
  const lastSampleNs = addPings(meter, [{}])
  meter.reset()
  expect(meter.getMeasurement(lastSampleNs)).toEqual(NO_SYNC_DATA)
})

test('the true offset is always within the bound of the measured one', () => {
  const delayUs = fc.integer({ min: 1, max: 40000 })
  const delayLists = fc.array(fc.record({ downlinkUs: delayUs, uplinkUs: delayUs }), { minLength: 1, maxLength: 80 })
  fc.assert(fc.property(fc.integer({ min: -5000, max: 5000 }), delayLists, (offsetUs, delays) => {
    const { clockOffsetUs, offsetBoundUs } = measurePings(delays.map((delay) => ({ ...delay, offsetUs })))
    expect(Math.abs(clockOffsetUs - offsetUs)).toBeLessThanOrEqual(offsetBoundUs)
  }), { seed: 1 })
})
