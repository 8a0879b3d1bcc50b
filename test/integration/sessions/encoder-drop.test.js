// The recorder writes a frame's line before the encoder receives the frame, so a frame that the encoder
// drops has a line, depth and matte, but no sample.

import { countWrites, createFaultyFileSystem } from '#test/support/faulty-file-system.js'
import { recordMovie } from '#test/support/movie-fixture.js'
import { createPackageFixture, createRange } from '#test/support/package-fixture.js'

const LINE_COUNT = 24
const listKeptIndexes = (droppedIndexes) => createRange(LINE_COUNT).filter((index) => !droppedIndexes.includes(index))

async function createPackageWithDrops (droppedIndexes) {
  const fixture = await createPackageFixture({ frameCount: LINE_COUNT })
  fixture.writeFile('video.mov', (await recordMovie(listKeptIndexes(droppedIndexes))).bytes)
  return fixture
}

const readDepthFiles = (fixture) => fixture.fs.readdirSync(fixture.getPath('depth')).sort().map((name) => fixture.readFile(`depth/${name}`).toString('latin1'))

describe.each([[[5]], [[5, 6, 11]], [[15]]])('after the encoder dropped frames %j', (droppedIndexes) => {
  let fixture
  beforeEach(async () => { fixture = await createPackageWithDrops(droppedIndexes) })

  test('each recovered frame has its own line', async () => {
    await fixture.recover()
    expect(fixture.readFrames().map(({ rigFrameIndex }) => rigFrameIndex)).toEqual(listKeptIndexes(droppedIndexes))
  })

  test('each recovered frame has its own depth', async () => {
    const expectedFiles = readDepthFiles(fixture).filter((_, index) => !droppedIndexes.includes(index))
    await fixture.recover()
    expect(readDepthFiles(fixture)).toEqual(expectedFiles)
  })

  test('they count as dropped frames', async () => {
    expect((await fixture.recover()).syncReport[0].droppedFrameCount).toBe(droppedIndexes.length)
  })

  test('the recovered package has no defect', async () => {
    await fixture.recover()
    expect(await fixture.listDefects()).toEqual([])
  })
})

test('a crash at any write of the renumbering leaves the same depth files after the next attempt', async () => {
  const reference = await createPackageWithDrops([12])
  const writeCount = await countWrites(reference.fileSystem, 'crash', (fileSystem) => reference.recover({ fileSystem }))
  for (const writeIndex of createRange(writeCount)) {
    const fixture = await createPackageWithDrops([12])
    const fileSystem = createFaultyFileSystem(fixture.fileSystem, { faultKind: 'crash', failingWriteNumber: writeIndex + 1 })
    await expect(fixture.recover({ fileSystem })).rejects.toThrow('crash')
    await fixture.recover()
    expect(readDepthFiles(fixture)).toEqual(readDepthFiles(reference))
  }
})

test('one wrong host time does not shift the lines after it', async () => {
  const fixture = await createPackageWithDrops([])
  fixture.writeFile('frames.jsonl', String(fixture.readFile('frames.jsonl')).replace(fixture.frames[5].hostTimeNs, 0))
  expect((await fixture.recover()).recovery).toMatchObject({ frameCount: LINE_COUNT, removedLineCount: 0 })
})
