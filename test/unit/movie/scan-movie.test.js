import { planMovieRepair } from '#core/movie/repair-movie.js'
import { scanMovie } from '#core/movie/scan-movie.js'
import { readClip } from '#dev/simulate/read-clip.js'
import { createMovieWriter } from '#dev/simulator/movie-writer.js'
import { PERIOD_NS, recordMovie } from '#test/support/movie-fixture.js'
import { createRange } from '#test/support/package-fixture.js'

// Scans a sparse file: `writes` in order, and zeros elsewhere.
function scanWrites (writes) {
  const sizeBytes = Math.max(...writes.map(({ offset, bytes }) => offset + bytes.length))
  async function readBytes (path, readOffset, byteCount) {
    const result = new Uint8Array(Math.min(byteCount, sizeBytes - readOffset))
    for (const { offset, bytes } of writes) {
      const start = Math.max(offset, readOffset)
      const end = Math.min(offset + bytes.length, readOffset + result.length)
      if (start < end) result.set(bytes.subarray(start - offset, end - offset), start - readOffset)
    }
    return result
  }
  return scanMovie({ fileSystem: { readBytes }, sizeBytes })
}

describe('a movie over 4 GiB', () => {
  const FRAME_COUNT = 320
  const LARGE_FRAME_BYTES = 16 * 1024 * 1024
  let recordingWrites, finalizationWrites

  // All large frames share one buffer. The first fragment is small, as the search for its moov box is bounded.
  beforeAll(async () => {
    const { video } = await readClip()
    const largeFrame = Buffer.alloc(LARGE_FRAME_BYTES, Buffer.from([0x80]))
    largeFrame.writeUInt32BE(LARGE_FRAME_BYTES - 4)
    largeFrame.set([1 << 1, 1], 4)
    const writes = []
    const writer = createMovieWriter({ write: (offset, bytes) => writes.push({ offset, bytes }), video })
    for (const index of createRange(FRAME_COUNT)) writer.addSample({ ...index < 15 ? video.samples[index] : { bytes: largeFrame, isKeyframe: false }, timeNs: index * PERIOD_NS })
    recordingWrites = writes.splice(0)
    writer.finish(PERIOD_NS)
    finalizationWrites = writes
  })

  test('is intact when finalized', async () => {
    const scan = await scanWrites([...recordingWrites, ...finalizationWrites])
    expect([scan.isIntact, scan.frameTimes.length, scan.endOffset > 2 ** 32]).toEqual([true, FRAME_COUNT, true])
  })

  test.each([['during the take', 0], ['during finalization', 2]])('has every frame after the repair of a crash %s', async (_, finalizationWriteCount) => {
    const writes = [...recordingWrites, ...finalizationWrites.slice(0, finalizationWriteCount)]
    const scan = await scanWrites(writes)
    const { keptBytes, patches, appendedBytes } = planMovieRepair(scan, scan.tail.frames.map((_, index) => scan.endTime + 33333 * (index + 1)))
    const repairedScan = await scanWrites([...writes, ...patches, { offset: keptBytes, bytes: appendedBytes }])
    expect([repairedScan.isIntact, repairedScan.frameTimes.length]).toEqual([true, FRAME_COUNT])
  })
})

test('a sample count of 4 billion is rejected, not allocated', async () => {
  const { bytes } = await recordMovie(createRange(20))
  bytes.writeUInt32BE(0xffffffff, bytes.indexOf('stsc') + 16)
  await expect(scanWrites([{ offset: 0, bytes }])).rejects.toMatchObject({ name: 'MovieError' })
})
