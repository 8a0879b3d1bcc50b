import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

const FUZZER_PATH = join(import.meta.dirname, '../support/package-fuzzer.js')
const SEED = 2
const RUN_COUNT = 1000
const HEAP_LIMIT_MB = 128
// The heap limit does not cover typed arrays, so the process's peak is checked too.
const MAX_PEAK_MEMORY_BYTES = 400e6
const TIMEOUT_MS = 100000

test('the movie parser and the package reader survive fuzzing under a memory cap', () => {
  // Linux counts the memory of a forked parent in the child's peak, so a shell starts the fuzzer.
  const command = [process.execPath, `--max-old-space-size=${HEAP_LIMIT_MB}`, FUZZER_PATH, SEED, RUN_COUNT]
  const { status, stdout, stderr } = spawnSync('sh', ['-c', '"$@"; exit', 'sh', ...command], { encoding: 'utf8', timeout: TIMEOUT_MS })
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' })
  const { recovered, failed, refused, peakMemoryBytes } = JSON.parse(stdout)
  expect(recovered + failed + refused).toBe(RUN_COUNT)
  expect(peakMemoryBytes).toBeLessThan(MAX_PEAK_MEMORY_BYTES)
})
