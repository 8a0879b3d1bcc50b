// On a computer, the files of a package can be links to files elsewhere, as `cp -rs` and git-annex leave them.

import { createPackageFixture } from '#test/support/package-fixture.js'

const TARGET_PATH = '/target'

let fixture
beforeEach(async () => { fixture = await createPackageFixture({ frameCount: 20 }) })

function replaceWithLink (file) {
  fixture.fs.renameSync(fixture.getPath(file), TARGET_PATH)
  fixture.fs.symlinkSync(TARGET_PATH, fixture.getPath(file))
}

test('a linked depth frame is no defect', async () => {
  await fixture.recover()
  replaceWithLink('depth/000004.exr')
  expect(await fixture.listDefects()).toEqual([])
})

test('recovery keeps a linked depth frame', async () => {
  replaceWithLink('depth/000004.exr')
  expect((await fixture.recover()).recovery.removedImageCount).toBe(0)
})

test.each(['video.mov', 'frames.jsonl', 'audio.wav'])('recovery does not change the target of a linked %s', async (file) => {
  fixture.truncateFile(file, -9)
  const targetBytes = fixture.readFile(file)
  replaceWithLink(file)
  await expect(fixture.recover()).rejects.toMatchObject({ code: 'ELOOP' })
  expect(fixture.fs.readFileSync(TARGET_PATH).equals(targetBytes)).toBe(true)
})

test('saving session.json does not change the target of a linked temporary file', async () => {
  fixture.fs.writeFileSync(TARGET_PATH, 'kept')
  fixture.fs.symlinkSync(TARGET_PATH, fixture.getPath('../session.json.tmp'))
  await expect(fixture.recover()).rejects.toMatchObject({ code: 'ELOOP' })
  expect(fixture.fs.readFileSync(TARGET_PATH, 'utf8')).toBe('kept')
})
