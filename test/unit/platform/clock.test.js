import { createClock } from '#platform/clock.js'

const clock = createClock({ getHostTimeNs: () => 5, getSleepTimeNs: () => 7 })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('host time and sleep time come from the native module', () => {
  expect([clock.getHostTimeNs(), clock.getSleepTimeNs()]).toEqual([5, 7])
})

test('a timer fires until it is cleared', () => {
  let tickCount = 0
  const intervalId = clock.setInterval(() => tickCount++, 100)
  clock.setTimeout(() => clock.clearInterval(intervalId), 250)
  jest.advanceTimersByTime(1000)
  expect(tickCount).toBe(2)
})
