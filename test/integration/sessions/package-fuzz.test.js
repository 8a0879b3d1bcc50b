import { fuzzPackages } from '#test/support/package-fuzzer.js'

test('a randomly damaged package is recovered to a consistent one, or left unchanged', async () => {
  const outcomeCounts = await fuzzPackages({ seed: 1, runCount: 100 })
  expect(Math.min(...Object.values(outcomeCounts))).toBeGreaterThan(0)
})
