import fs from 'node:fs'
import { dirname } from 'node:path'

import { createPackageFixture } from '#test/support/package-fixture.js'
import { createTemporaryDirectory, runScript } from '#test/support/simulate-command.js'

let documentsDirectory, fixture

beforeEach(async () => {
  documentsDirectory = createTemporaryDirectory()
  fixture = await createPackageFixture({ fs, documentsDirectory, directoryName: 'take 1 舞台', frameCount: 20 })
})
afterEach(() => fs.rmSync(documentsDirectory, { recursive: true }))

test('recover takes a path relative to where the command was typed', async () => {
  const result = await runScript('recover', [`./${fixture.directoryName}/`], dirname(fixture.directory))
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Recovered 20 frames') })
})

test('recover exits with 1 and the reason when nothing is readable', async () => {
  fixture.truncateFile('video.mov', 100)
  expect(await runScript('recover', [fixture.directory])).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('No video frame') })
})

test('recover says so when there is nothing to do', async () => {
  await fixture.recover()
  expect(await runScript('recover', [fixture.directory])).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Nothing to recover') })
})

test('recover lists a defect that it cannot repair', async () => {
  fixture.removeFile('calibration.json')
  expect(await runScript('recover', [fixture.directory])).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('calibration.json is missing') })
})

test('recover explains a directory that is no package', async () => {
  expect(await runScript('recover', [documentsDirectory])).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('has no session.json') })
})

test('verify exits with 0 on an intact package', async () => {
  await fixture.recover()
  expect(await runScript('verify', [fixture.directory])).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('OK: 20 frames') })
})

test('verify exits with 1 and names the damaged file', async () => {
  await fixture.recover()
  fixture.removeFile('depth/000007.exr')
  expect(await runScript('verify', [fixture.directory])).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('depth/000007.exr') })
})

test('verify exits with 1 on a path that does not exist', async () => {
  expect(await runScript('verify', ['absent'], documentsDirectory)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`${documentsDirectory}/absent`) })
})

test('verify prints its usage without an argument', async () => {
  expect(await runScript('verify', [])).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('Usage:') })
})
