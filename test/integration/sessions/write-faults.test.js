import { exportPackage } from '#core/sessions/export-package.js'
import { FAULT_KINDS, countWrites, createFaultyFileSystem } from '#test/support/faulty-file-system.js'
import { createPackageFixture, createRange, readTree } from '#test/support/package-fixture.js'

// Every kind of edit is needed: finalization to reverse, frames to salvage, and torn files of each type.
async function createDamagedPackage () {
  const fixture = await createPackageFixture({ frameCount: 20 })
  fixture.writeFile('video.mov', fixture.movie.finalizedBytes.subarray(0, fixture.movie.frameEndOffsets[18] + 9))
  fixture.truncateFile('frames.jsonl', -20)
  fixture.truncateFile('depth/000017.exr', -5)
  fixture.truncateFile('audio.wav', -1)
  fixture.writeFile('clock.jsonl', '{"t1":1}\n{"t')
  return fixture
}

// sizeBytes counts the session.json that was on disk, which differs between attempts.
const readOutcome = (fixture) => ({ ...fixture.readTree(), 'session.json': { ...fixture.readSession(), sizeBytes: null } })

describe.each(FAULT_KINDS)('%s', (faultKind) => {
  test('at each write of a recovery: the next attempt gives the same package as an undisturbed one', async () => {
    const reference = await createDamagedPackage()
    const writeCount = await countWrites(reference.fileSystem, faultKind, (fileSystem) => reference.recover({ fileSystem }))
    expect(writeCount).toBeGreaterThan(20)
    for (const writeIndex of createRange(writeCount)) {
      const fixture = await createDamagedPackage()
      const fileSystem = createFaultyFileSystem(fixture.fileSystem, { faultKind, failingWriteNumber: writeIndex + 1 })
      await expect(fixture.recover({ fileSystem })).rejects.toThrow(faultKind)
      await fixture.recover()
      expect(readOutcome(fixture)).toEqual(readOutcome(reference))
    }
  })

  test('at each write of an export: the source is unchanged and nothing at the destination looks complete', async () => {
    const fixture = await createPackageFixture({ frameCount: 2 })
    const sourceTree = fixture.readTree()
    async function exportTo (destinationDirectory, fileSystem) {
      fixture.fs.mkdirSync(destinationDirectory)
      return exportPackage({ fileSystem, directory: fixture.directory, destinationDirectory })
    }
    const writeCount = await countWrites(fixture.fileSystem, faultKind, (fileSystem) => exportTo('/reference', fileSystem))
    expect(readTree(fixture.fs, `/reference/${fixture.directoryName}`)).toEqual(sourceTree)
    for (const writeIndex of createRange(writeCount)) {
      const fileSystem = createFaultyFileSystem(fixture.fileSystem, { faultKind, failingWriteNumber: writeIndex + 1 })
      await expect(exportTo(`/drive-${writeIndex}`, fileSystem)).rejects.toThrow(faultKind)
      const leftoverNames = fixture.fs.readdirSync(`/drive-${writeIndex}`)
      expect(leftoverNames).toEqual(faultKind === 'crash' && writeIndex > 0 ? [`${fixture.directoryName}.incomplete`] : [])
    }
    expect(fixture.readTree()).toEqual(sourceTree)
  })
})
