import fc from 'fast-check'

import { NS_PER_MS, NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { getGridErrorNs } from '#core/phase/frame-grid.js'
import { createPhaseController } from '#core/phase/phase-controller.js'
import { ALIGNED_THRESHOLD_US } from '#core/phase/phase-meter.js'
import { createSensorLoop } from '#test/support/sensor-loop.js'
import { getAbsoluteMax, getAbsoluteP95 } from '#test/support/statistics.js'

// `durationStepNs` and `rateError` add to the simulated sensor's own. `shiftTimestamps` moves the phase.
function setUpController ({ fps = 30, minDurationRatio = 0.5, durationStepNs = 1, rateError = 0, ...loopOptions } = {}) {
  const periodNs = NS_PER_S / fps
  const minDurationNs = minDurationRatio * periodNs
  const controller = createPhaseController({ periodNs, minDurationNs })
  let shiftNs = 0
  let wasUnresponsive = false

  const toGridTimeNs = (startNs) => startNs * (1 + rateError) + shiftNs
  function onBatch (startsNs) {
    controller.addExposureStarts(startsNs.map(toGridTimeNs))
    wasUnresponsive ||= controller.isUnresponsive()
    return Math.round(controller.getFrameDurationNs() / durationStepNs) * durationStepNs
  }
  const loop = createSensorLoop({ ...loopOptions, fps, minDurationNs, onBatch })

  return {
    controller,
    loop,
    shiftTimestamps (deltaNs) { shiftNs += deltaNs },
    wasUnresponsive: () => wasUnresponsive,
    measureErrorsUs: (durationS) => loop.advanceTime(durationS).map((startNs) => getGridErrorNs({ originNs: 0, periodNs }, toGridTimeNs(startNs)) / NS_PER_US)
  }
}

const checkProperty = (arbitraries, runCheck) => fc.assert(fc.property(fc.record({ seed: fc.nat(), ...arbitraries }), runCheck), { seed: 1, numRuns: 15 })

describe.each([
  ['24 fps', { fps: 24 }],
  ['30 fps', { fps: 30 }],
  ['60 fps in a format that can barely run faster', { fps: 60, minDurationRatio: 0.9995 }],
  ['30 fps with dropped frames', { dropProbability: 0.05 }]
])('at %s', (_, options) => {
  test('locks within 1.2 s from any phase', () => checkProperty({}, ({ seed }) => {
    const { measureErrorsUs } = setUpController({ ...options, seed })
    measureErrorsUs(1.2)
    expect(getAbsoluteMax(measureErrorsUs(5))).toBeLessThan(ALIGNED_THRESHOLD_US)
  }))

  test('holds the phase within 35 µs at p95', () => checkProperty({}, ({ seed }) => {
    const { measureErrorsUs } = setUpController({ ...options, seed })
    measureErrorsUs(20)
    expect(getAbsoluteP95(measureErrorsUs(20))).toBeLessThan(35)
  }))
})

test('needs no constant of the sensor: any step, rate error and delay locks', () => checkProperty({
  durationStepNs: fc.constantFrom(9600, 19200, 28800),
  rateError: fc.integer({ min: -400, max: 400 }).map((errorPpm) => errorPpm * 1e-6),
  minLatencyMs: fc.integer({ min: 0, max: 150 })
}, (options) => {
  const { measureErrorsUs } = setUpController(options)
  measureErrorsUs(10)
  expect(getAbsoluteP95(measureErrorsUs(10))).toBeLessThan(100)
}))

test('holds the phase when the delay varies from request to request', () => checkProperty({}, ({ seed }) => {
  const { measureErrorsUs } = setUpController({ seed, maxLatencyMs: 70 })
  measureErrorsUs(10)
  expect(getAbsoluteP95(measureErrorsUs(10))).toBeLessThan(70)
}))

test('is aligned 1.5 s after a phase jump', () => checkProperty({ jumpNs: fc.integer({ min: -16 * NS_PER_MS, max: 16 * NS_PER_MS }) }, ({ seed, jumpNs }) => {
  const { measureErrorsUs, shiftTimestamps } = setUpController({ seed })
  measureErrorsUs(10)
  shiftTimestamps(jumpNs)
  measureErrorsUs(1.5)
  expect(getAbsoluteMax(measureErrorsUs(3))).toBeLessThan(150)
}))

test('is aligned 1.5 s after the camera restarts', () => checkProperty({ pauseS: fc.constantFrom(0, 0.2, 3, 600) }, ({ seed, pauseS }) => {
  const { loop, measureErrorsUs } = setUpController({ seed })
  measureErrorsUs(10)
  loop.sensor.stop()
  loop.advanceTime(pauseS)
  loop.sensor.start(30)
  measureErrorsUs(1.5)
  expect(getAbsoluteMax(measureErrorsUs(3))).toBeLessThan(150)
}))

test('ignores one bad timestamp', () => {
  const periodNs = NS_PER_S / 30
  const controller = createPhaseController({ periodNs, minDurationNs: periodNs / 2 })
  for (let frameIndex = 0; frameIndex < 30; frameIndex += 3) {
    controller.addExposureStarts([0, 1, 2].map((index) => (frameIndex + index) * periodNs))
  }
  controller.addExposureStarts([30 * periodNs, 31 * periodNs, 32 * periodNs + 5 * NS_PER_MS])
  expect(Math.abs(controller.getFrameDurationNs() - periodNs)).toBeLessThan(10 * NS_PER_US)
})

test("never requests a duration under the format's minimum or more than 10% from the period", () => {
  const periodNs = NS_PER_S / 30
  const batchLists = fc.array(fc.array(fc.integer({ min: -NS_PER_S, max: NS_PER_S }), { maxLength: 6 }), { maxLength: 40 })
  fc.assert(fc.property(fc.constantFrom(0.5, 0.9995, 1), batchLists, (minDurationRatio, batches) => {
    const controller = createPhaseController({ periodNs, minDurationNs: minDurationRatio * periodNs })
    for (const startsNs of batches) {
      controller.addExposureStarts(startsNs)
      expect(controller.getFrameDurationNs()).toBeGreaterThanOrEqual(Math.max(0.9, minDurationRatio) * periodNs)
      expect(controller.getFrameDurationNs()).toBeLessThanOrEqual(1.1 * periodNs)
    }
  }), { seed: 1 })
})

describe('a sensor that ignores requests', () => {
  function setUpUnresponsiveSensor (options) {
    const setup = setUpController(options)
    setup.measureErrorsUs(5)
    setup.loop.sensor.setResponsive(false)
    setup.shiftTimestamps(5 * NS_PER_MS)
    setup.measureErrorsUs(2)
    return setup
  }

  test('is detected within 2 s of leaving the grid', () => checkProperty({ fps: fc.constantFrom(24, 30, 60) }, (options) => {
    expect(setUpUnresponsiveSensor(options).controller.isUnresponsive()).toBe(true)
  }))

  test('is aligned again once it follows them', () => checkProperty({}, (options) => {
    const { controller, loop, measureErrorsUs } = setUpUnresponsiveSensor(options)
    loop.sensor.setResponsive(true)
    measureErrorsUs(3)
    expect(getAbsoluteMax(measureErrorsUs(3))).toBeLessThan(ALIGNED_THRESHOLD_US)
    expect(controller.isUnresponsive()).toBe(false)
  }))

  test('is not confused with a slow one', () => checkProperty({ maxLatencyMs: fc.integer({ min: 0, max: 90 }) }, (options) => {
    const { measureErrorsUs, wasUnresponsive } = setUpController({ ...options, dropProbability: 0.05 })
    measureErrorsUs(10)
    expect(wasUnresponsive()).toBe(false)
  }))
})
