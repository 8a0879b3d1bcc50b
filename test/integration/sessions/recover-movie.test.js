import fc from 'fast-check'

import { scanMovie } from '#core/movie/scan-movie.js'
import { FRAGMENT_FRAME_COUNT, PERIOD_NS, applyWrites, recordMovie, zeroFillFrom } from '#test/support/movie-fixture.js'
import { createPackageFixture, createRange, toJsonLines } from '#test/support/package-fixture.js'

const FRAME_COUNT = 55
let movie

beforeAll(async () => { movie = await recordMovie(createRange(FRAME_COUNT)) })

// Returns the number of frames that recovery keeps, after checking that the package verifies.
async function recoverMovie (bytes, lineCount = FRAME_COUNT) {
  const fixture = await createPackageFixture({ frameCount: FRAME_COUNT, hasImages: false })
  fixture.writeFile('video.mov', bytes)
  fixture.writeFile('frames.jsonl', toJsonLines(fixture.frames.slice(0, lineCount)))
  const session = await fixture.recover()
  if (session.state === 'failed') return 0
  expect(await fixture.listDefects()).toEqual([])
  return session.recovery.frameCount
}

const createCutArbitrary = () => fc.noBias(fc.integer({ min: movie.indexBoxes[0].endOffset, max: movie.bytes.length }))
const listOffsets = (start, end, step = 1) => createRange(Math.ceil((end - start) / step)).map((index) => start + index * step)

describe('a movie in the iPhone’s box order', () => {
  test('keeps every frame wholly before a cut', () => fc.assert(fc.asyncProperty(createCutArbitrary(), async (offset) => {
    expect(await recoverMovie(movie.bytes.subarray(0, offset))).toBe(movie.countFramesBefore(offset))
  }), { seed: 3, numRuns: 100 }))

  test('keeps every frame wholly before a zero-filled tail', () => fc.assert(fc.asyncProperty(createCutArbitrary(), async (offset) => {
    expect(await recoverMovie(zeroFillFrom(movie.bytes, offset))).toBe(movie.countFramesBefore(offset))
  }), { seed: 4, numRuns: 60 }))

  test('keeps the whole fragments, and later frames that have a line, when the index is cut too', () => {
    return fc.assert(fc.asyncProperty(createCutArbitrary(), fc.nat(FRAME_COUNT), async (offset, lineCount) => {
      const wholeFrameCount = FRAGMENT_FRAME_COUNT * movie.indexBoxes.filter(({ endOffset }) => endOffset <= offset).length
      const expectedCount = Math.max(wholeFrameCount, Math.min(lineCount, movie.countFramesBefore(offset)))
      expect(await recoverMovie(movie.bytes.subarray(0, offset), lineCount)).toBe(expectedCount)
    }), { seed: 5, numRuns: 60 })
  })

  test.each([
    ['a cut', (offset) => movie.bytes.subarray(0, offset)],
    ['zeros', (offset) => zeroFillFrom(movie.bytes, offset)]
  ])('loses no frame to %s from inside a moof box or the headers after it', async (_, damageFrom) => {
    for (const offset of listOffsets(movie.indexBoxes[1].offset, movie.indexBoxes[1].endOffset + 24, 3)) {
      expect([offset, await recoverMovie(damageFrom(offset))]).toEqual([offset, 2 * FRAGMENT_FRAME_COUNT])
    }
  })

  test('keeps every written frame after a crash between any two writes', async () => {
    const firstWriteCount = movie.recordingWrites.findIndex(({ offset }) => offset === movie.indexBoxes[0].offset) + 1
    for (const writeCount of listOffsets(firstWriteCount, movie.recordingWrites.length + 1)) {
      const bytes = applyWrites(movie.recordingWrites.slice(0, writeCount))
      expect([writeCount, await recoverMovie(bytes)]).toEqual([writeCount, movie.countFramesBefore(bytes.length)])
    }
  })

  test('gives salvaged frames their capture times, across dropped frames', async () => {
    const gridIndexes = [...createRange(18), 21, 22, 25]
    const fixture = await createPackageFixture({ gridIndexes, hasImages: false })
    await fixture.recover()
    const scan = await scanMovie({ fileSystem: fixture.fileSystem, path: fixture.getPath('video.mov'), sizeBytes: fixture.readFile('video.mov').length })
    expect(scan.frameTimes).toEqual(gridIndexes.map((gridIndex) => Math.round(gridIndex * PERIOD_NS / 1000)))
  })

  test('fails when the cut is inside the first moov box', async () => {
    expect(await recoverMovie(movie.bytes.subarray(0, movie.indexBoxes[0].endOffset - 1))).toBe(0)
  })
})

describe('a crash around finalization', () => {
  test('loses no frame, whichever of its writes reached storage', async () => {
    for (const mask of createRange(2 ** movie.finalizationWrites.length)) {
      const writes = movie.finalizationWrites.filter((_, index) => mask >> index & 1)
      expect([mask, await recoverMovie(applyWrites([...movie.recordingWrites, ...writes]))]).toEqual([mask, FRAME_COUNT])
    }
  })

  test.each([
    ['cut', (offset) => movie.finalizedBytes.subarray(0, offset)],
    ['zero-filled', (offset) => zeroFillFrom(movie.finalizedBytes, offset)]
  ])('loses no frame when the final moov box is %s', async (_, damageFrom) => {
    for (const offset of [...listOffsets(movie.bytes.length, movie.finalizedBytes.length, 37), movie.finalizedBytes.length - 1]) {
      expect([offset, await recoverMovie(damageFrom(offset))]).toEqual([offset, FRAME_COUNT])
    }
  })

  test('keeps the frames before the cut when a finalized movie is cut in its media', async () => {
    expect(await recoverMovie(movie.finalizedBytes.subarray(0, movie.frameEndOffsets[36] + 9))).toBe(37)
  })

  test('leaves a finalized movie as it is', async () => {
    const fixture = await createPackageFixture({ frameCount: FRAME_COUNT })
    fixture.writeFile('video.mov', movie.finalizedBytes)
    await fixture.recover()
    expect(fixture.readFile('video.mov').equals(movie.finalizedBytes)).toBe(true)
  })
})

test('damage inside the movie fails the recovery instead of cutting the later fragments', async () => {
  const fixture = await createPackageFixture({ frameCount: 70, hasImages: false })
  const { offset } = fixture.movie.indexBoxes[1]
  const damagedBytes = Buffer.from(fixture.movie.bytes).fill(0, offset, offset + 64)
  fixture.writeFile('video.mov', damagedBytes)
  expect(await fixture.recover()).toMatchObject({ state: 'failed', failureReason: expect.stringContaining('damaged before its end') })
  expect(fixture.readFile('video.mov').equals(damagedBytes)).toBe(true)
})

test('the saved ranges restore the original movie', async () => {
  const fixture = await createPackageFixture({ frameCount: FRAME_COUNT, hasImages: false })
  const originalBytes = movie.finalizedBytes.subarray(0, movie.frameEndOffsets[50] + 20)
  fixture.writeFile('video.mov', originalBytes)
  await fixture.recover()
  const savedRanges = fixture.fs.readdirSync(fixture.getPath('recovery'))
    .filter((name) => name.startsWith('video.mov.'))
    .map((name) => ({ offset: Number(name.split('.')[2]), bytes: fixture.readFile(`recovery/${name}`) }))
  const restoredBytes = applyWrites([{ offset: 0, bytes: fixture.readFile('video.mov') }, ...savedRanges]).subarray(0, originalBytes.length)
  expect(restoredBytes.equals(originalBytes)).toBe(true)
})
