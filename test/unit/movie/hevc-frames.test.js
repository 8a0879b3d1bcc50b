import { countIntactSlices, findCompleteFrames } from '#core/movie/hevc-frames.js'
import { createMovieReader } from '#core/movie/movie-reader.js'

const createUnit = (type, ...payload) => [0, 0, 0, 2 + payload.length, type << 1, 1, ...payload]
const KEY_SLICE = createUnit(19, 0x80, 7)
const FIRST_SLICE = createUnit(1, 0x80, 7)
const NEXT_SLICE = createUnit(1, 0x40, 7)
const PREFIX_SEI = createUnit(39, 5, 0x80)

function createReader (parts) {
  const bytes = Uint8Array.from(parts.flat())
  return createMovieReader({ fileSystem: { readBytes: async (path, offset, byteCount) => bytes.subarray(offset, offset + byteCount) }, sizeBytes: bytes.length })
}

const findFrames = (parts, previousSliceCount = 1) => findCompleteFrames(createReader(parts), { startOffset: 0, nalLengthBytes: 4, previousSliceCount })

describe('findCompleteFrames', () => {
  test('starts a frame at its prefix units and marks keyframes', async () => {
    expect(await findFrames([FIRST_SLICE, PREFIX_SEI, KEY_SLICE])).toMatchObject([{ offset: 0, sizeBytes: 8, isSync: false }, { offset: 8, sizeBytes: 16, isSync: true }])
  })

  test('drops a frame that is cut between two slices', async () => {
    expect(await findFrames([FIRST_SLICE, NEXT_SLICE, FIRST_SLICE])).toMatchObject([{ sizeBytes: 16 }])
  })

  test('compares a single frame with the last indexed one', async () => {
    expect(await findFrames([FIRST_SLICE], 2)).toEqual([])
  })

  test('drops a frame that ends in zeros', async () => {
    expect(await findFrames([FIRST_SLICE, createUnit(1, 0x80, 0), [0, 0, 0]])).toHaveLength(1)
  })

  test('continues past a frame that the encoder padded with zeros', async () => {
    expect(await findFrames([createUnit(1, 0x80, 7, 0, 0), FIRST_SLICE, FIRST_SLICE])).toHaveLength(3)
  })

  test('finds nothing in media that starts inside a frame', async () => {
    expect(await findFrames([NEXT_SLICE, FIRST_SLICE])).toEqual([])
  })

  test('stops at a box header', async () => {
    expect(await findFrames([FIRST_SLICE, [0, 0, 0, 6, ...Buffer.from('moofxx')], FIRST_SLICE])).toHaveLength(1)
  })
})

describe('countIntactSlices', () => {
  const countSlices = (parts, sample) => countIntactSlices(createReader(parts), { offset: 0, sizeBytes: 8, isSync: false, ...sample }, 4)

  test('is 0 when the units do not end where the sample does', async () => {
    expect(await countSlices([FIRST_SLICE], { sizeBytes: 7 })).toBe(0)
  })

  test('is 0 when zeroed flags call a dependent frame a keyframe', async () => {
    expect(await countSlices([FIRST_SLICE], { isSync: true })).toBe(0)
  })

  test('accepts zero padding that a box follows', async () => {
    expect(await countSlices([createUnit(1, 0x80, 0), [0, 0, 0, 8, ...Buffer.from('wide')]])).toBe(1)
  })
})
