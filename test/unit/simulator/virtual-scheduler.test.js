import fc from 'fast-check'

import { createVirtualScheduler } from '#dev/simulator/virtual-scheduler.js'

test('timers run in time order, and equal times in the order of scheduling', async () => {
  await fc.assert(fc.asyncProperty(fc.array(fc.nat(20), { maxLength: 60 }), async (timesNs) => {
    const scheduler = createVirtualScheduler()
    const runIndexes = []
    timesNs.forEach((timeNs, index) => scheduler.scheduleAt(timeNs, () => runIndexes.push(index)))
    await scheduler.advanceTime(1)
    expect(runIndexes).toEqual([...timesNs.keys()].sort((first, second) => timesNs[first] - timesNs[second]))
  }), { seed: 1, numRuns: 30 })
})

test('a promise chain finishes before the next timer runs', async () => {
  const scheduler = createVirtualScheduler()
  const events = []
  scheduler.scheduleAt(1, async () => {
    for (let step = 0; step < 100; step++) await Promise.resolve()
    events.push('chain')
  })
  scheduler.scheduleAt(1, () => events.push('timer'))
  await scheduler.advanceTime(1)
  expect(events).toEqual(['chain', 'timer'])
})

test('a cancelled timer does not run', async () => {
  const scheduler = createVirtualScheduler()
  const callback = jest.fn()
  scheduler.cancel(scheduler.scheduleAt(1, callback))
  await scheduler.advanceTime(1)
  expect(callback).not.toHaveBeenCalled()
})

test('timers that never let time advance are reported as a livelock', async () => {
  const scheduler = createVirtualScheduler({ flushPromises: () => {} })
  const scheduleAgain = () => scheduler.scheduleAt(0, scheduleAgain)
  scheduleAgain()
  await expect(scheduler.advanceTime(1)).rejects.toThrow('Livelock')
})

test('waitUntil rejects at its timeout', async () => {
  await expect(createVirtualScheduler().waitUntil(() => false, { timeoutMs: 500 })).rejects.toThrow('after 500 ms')
})
