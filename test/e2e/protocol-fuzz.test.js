import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

const FUZZER_PATH = join(import.meta.dirname, '../support/protocol-fuzzer.js')
const RUN_COUNT = 1500
const HEAP_LIMIT_MB = 128
const TIMEOUT_MS = 110000

test.each([1, 2])('a leader and a follower survive fuzzed messages under a memory cap, seed %i', (seed) => {
  const { status, stdout, stderr } = spawnSync(process.execPath, [`--max-old-space-size=${HEAP_LIMIT_MB}`, FUZZER_PATH, seed, RUN_COUNT], { encoding: 'utf8', timeout: TIMEOUT_MS })
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' })
  const { rigTakes: [leaderTake, followerTake], followerSoloTakeState } = JSON.parse(stdout)
  expect(leaderTake.state).toBe('complete')
  expect(followerTake).toEqual(leaderTake)
  expect(followerSoloTakeState).toBe('complete')
})
