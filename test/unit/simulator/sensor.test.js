import { createSensor } from '#dev/simulator/sensor.js'
import { createVirtualScheduler } from '#dev/simulator/virtual-scheduler.js'

const NOMINAL_DURATION_NS = 1e9 / 30
const REQUESTED_DURATION_NS = 34e6

// Requests a longer duration at the delivery of frame 0, and returns the true duration of each frame.
async function measureDurationsNs (prepareSensor, seed = 1) {
  const scheduler = createVirtualScheduler()
  const startsNs = []
  const sensor = createSensor({
    scheduler,
    seed,
    onFrame ({ startNs }) {
      startsNs.push(startNs)
      sensor.requestFrameDuration(REQUESTED_DURATION_NS)
    }
  })
  sensor.start(30)
  prepareSensor(sensor)
  await scheduler.advanceTime(500)
  return startsNs.slice(1).map((startNs, index) => startNs - startsNs[index])
}

test.each([1, 2, 3, 4])('a request takes effect 3 or 4 frames later (seed %i)', async (seed) => {
  const durationsNs = await measureDurationsNs((sensor) => sensor.setCustomShutter(1e6), seed)
  expect([3, 4]).toContain(durationsNs.findIndex((durationNs) => Math.abs(durationNs - REQUESTED_DURATION_NS) < 10000))
})

test('requests are ignored under auto exposure', async () => {
  const durationsNs = await measureDurationsNs(() => {})
  expect(Math.abs(durationsNs.at(-1) - NOMINAL_DURATION_NS)).toBeLessThan(10000)
})

test('a shutter that is longer than the request lengthens the frame', async () => {
  const durationsNs = await measureDurationsNs((sensor) => sensor.setCustomShutter(40e6))
  expect(Math.abs(durationsNs.at(-1) - 40e6)).toBeLessThan(10000)
})
