import { createHostClock } from '#dev/simulator/host-clock.js'
import { createVirtualScheduler } from '#dev/simulator/virtual-scheduler.js'

function createClock () {
  const scheduler = createVirtualScheduler()
  return { scheduler, hostClock: createHostClock({ scheduler, initialHostTimeNs: 5e9, skew: 20e-6, skewRampPpmPerMinute: 1 }) }
}

test('host time gains the skew and the integral of its ramp', async () => {
  const { scheduler, hostClock } = createClock()
  await scheduler.advanceTime(60000)
  expect(hostClock.getHostTimeNs()).toBe(5e9 + 60e9 + 60 * 20500)
})

test('toTrueTimeNs inverts a reading from before a sleep and one from after it', async () => {
  const { scheduler, hostClock } = createClock()
  await scheduler.advanceTime(60000)
  const readingsNs = [hostClock.getHostTimeNs()]
  await scheduler.advanceTime(1000)
  hostClock.pause(10e9)
  await scheduler.advanceTime(59000)
  readingsNs.push(hostClock.getHostTimeNs())
  expect(readingsNs.map(hostClock.toTrueTimeNs)).toEqual([expect.closeTo(60e9, -1), expect.closeTo(120e9, -1)])
})
