import { readClip } from '#dev/simulate/read-clip.js'
import { createMovieWriter } from '#dev/simulator/movie-writer.js'

const FRAME_DURATION_NS = 1e9 / 25

// Keeps only the writes of boxes, so that samples can be far larger than memory.
async function createSparseMovie ({ frameCount, sampleBytes = 1000 }) {
  const writes = []
  const sample = { length: sampleBytes }
  const writer = createMovieWriter({ video: (await readClip()).video, write: (offset, bytes) => bytes !== sample && writes.push({ offset, bytes }) })
  for (let index = 0; index < frameCount; index++) writer.addSample({ bytes: sample, isKeyframe: true, timeNs: index * FRAME_DURATION_NS })

  const readByte = (position) => {
    const write = writes.findLast(({ offset, bytes }) => position >= offset && position < offset + bytes.length)
    return write?.bytes[position - write.offset]
  }

  function listBoxTypes () {
    const types = []
    for (let offset = 0; readByte(offset) !== undefined;) {
      const header = Buffer.from(Array.from({ length: 16 }, (_, index) => readByte(offset + index)))
      types.push(header.toString('latin1', 4, 8))
      const size = header.readUInt32BE(0)
      offset += size === 1 ? Number(header.readBigUInt64BE(8)) : size || Infinity
    }
    return types.join(' ')
  }

  return { finish: () => writer.finish(FRAME_DURATION_NS), listBoxTypes, writes }
}

test("an unfinalized movie has an iPhone's box order", async () => {
  const movie = await createSparseMovie({ frameCount: 30 })
  expect(movie.listBoxTypes()).toBe('ftyp wide mdat moov wide mdat moof wide mdat')
})

test('finalization extends the first mdat over all fragments and appends a moov', async () => {
  const movie = await createSparseMovie({ frameCount: 30 })
  movie.finish()
  expect(movie.listBoxTypes()).toBe('ftyp wide mdat moov')
})

test('a movie over 4 GiB gets a 64-bit mdat size and 64-bit chunk offsets', async () => {
  const movie = await createSparseMovie({ frameCount: 60, sampleBytes: 1e8 })
  movie.finish()
  expect(movie.listBoxTypes()).toBe('ftyp mdat moov')
  expect(movie.writes.at(-1).bytes.includes('co64')).toBe(true)
})
