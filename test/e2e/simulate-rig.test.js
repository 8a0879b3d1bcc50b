import { rmSync } from 'node:fs'
import { join } from 'node:path'

import { createTemporaryDirectory, runScript, runSimulation } from '#test/support/simulate-command.js'

const SIXTEEN_PHONE_TIMEOUT_MS = 240000

const rootDirectory = createTemporaryDirectory()
afterAll(() => rmSync(rootDirectory, { recursive: true }))

test('4 phones record the same first and last rigFrameIndex and the same frame count', async () => {
  const takes = await runSimulation(join(rootDirectory, 'four'), ['--device-count', '4', '--duration-s', '3'])
  const ranges = takes.map((take) => take.readFrames()).map((frames) => ({ first: frames[0].rigFrameIndex, last: frames.at(-1).rigFrameIndex, frameCount: frames.length }))
  const { frameCount } = ranges[0]
  expect(frameCount).toBeGreaterThan(60)
  expect(ranges).toEqual(Array(4).fill({ first: 0, last: frameCount - 1, frameCount }))
})

describe('16 phones', () => {
  let takes

  beforeAll(async () => {
    takes = await runSimulation(join(rootDirectory, 'sixteen'), ['--device-count', '16', '--duration-s', '2'])
  }, SIXTEEN_PHONE_TIMEOUT_MS)

  test('write 16 complete packages with one session id and one start time', () => {
    const { id, startRigTimeNs, startedAtUtc } = takes[0].session
    expect(takes.map(({ session }) => session)).toMatchObject(Array(16).fill({ id, startRigTimeNs, startedAtUtc, state: 'complete' }))
  })

  test("are all listed with their video in the leader's package", () => {
    const recordedTracks = takes[0].session.tracks.filter(({ kind, frameCount }) => kind === 'video' && frameCount > 0)
    expect(recordedTracks.map(({ deviceId }) => deviceId).sort()).toEqual(takes.map(({ session }) => session.deviceId).sort())
  })

  test('all pass npm run verify', async () => {
    for (const { directory } of takes) expect(await runScript('verify', [directory])).toMatchObject({ exitCode: 0 })
  })
})
