import { runRandomSchedule } from '#test/support/random-schedule.js'

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1)

test.each(SEEDS)('random schedule %i loses no take and leaves every phone able to record', async (seed) => {
  expect((await runRandomSchedule(seed)).problems).toEqual([])
})
