import { getStillFiles } from '#core/sessions/package-layout.js'
import { MAX_DEFECTS_PER_CODE, verifyPackage } from '#core/sessions/verify-package.js'
import { readClip } from '#dev/simulate/read-clip.js'
import { FORMAT_1_SESSION, createFrames, createPackageFixture, createRange, toJsonLines } from '#test/support/package-fixture.js'

const { deviceId } = FORMAT_1_SESSION
const ownStill = { ...FORMAT_1_SESSION.stills[0], deviceId }

let fixture
beforeEach(async () => {
  fixture = await createPackageFixture({ frameCount: 25 })
  await fixture.recover()
})

const writeFrames = (frames) => fixture.writeFile('frames.jsonl', toJsonLines(frames))
const changeFrame = (index, changes) => writeFrames(fixture.frames.map((frame) => frame.index === index ? { ...frame, ...changes } : frame))

test('an intact package has no defect, although the tracks and stills of other phones are not in it', async () => {
  expect(await verifyPackage(fixture)).toEqual({ frameCount: 25, fileCount: Object.keys(fixture.readTree()).length, defects: [] })
})

test.each([
  ['missingFile', 'video.mov', () => fixture.removeFile('video.mov')],
  ['missingFile', 'frames.jsonl', () => fixture.removeFile('frames.jsonl')],
  ['missingFile', 'audio.wav', () => fixture.removeFile('audio.wav')],
  ['missingFile', 'calibration.json', () => fixture.removeFile('calibration.json')],
  ['damagedFile', 'calibration.json', () => fixture.truncateFile('calibration.json', 9)],
  ['movieUnreadable', 'video.mov', () => fixture.truncateFile('video.mov', 500)],
  ['movieUnfinished', 'video.mov', () => fixture.truncateFile('video.mov', -10)],
  ['frameCountMismatch', 'frames.jsonl', () => writeFrames(fixture.frames.slice(0, -1))],
  ['damagedLine', 'frames.jsonl', () => fixture.truncateFile('frames.jsonl', -10)],
  ['timeOrder', 'frames.jsonl', () => changeFrame(7, { rigTimeNs: fixture.frames[6].rigTimeNs })],
  ['sampleTimeMismatch', 'frames.jsonl', () => writeFrames(createFrames(createRange(26).filter((gridIndex) => gridIndex !== 7)))],
  ['indexOrder', 'frames.jsonl', () => changeFrame(7, { index: 9 })],
  ['missingImage', 'depth/000004.exr', () => fixture.removeFile('depth/000004.exr')],
  ['damagedImage', 'depth/000004.exr', () => fixture.truncateFile('depth/000004.exr', -1)],
  ['damagedImage', 'matte/000004.png', () => fixture.truncateFile('matte/000004.png', -1)],
  ['unlistedImage', 'matte/000004.png', () => changeFrame(4, { hasMatte: false })],
  ['audioHeader', 'audio.wav', () => fixture.truncateFile('audio.wav', -100)],
  ['trackCountMismatch', 'depth', () => fixture.removeFile('depth/000004.exr')]
])('names %s in %s', async (code, file, damagePackage) => {
  damagePackage()
  expect(await fixture.listDefects()).toContainEqual({ code, file: `${deviceId}/${file}`, message: expect.any(String) })
})

test.each([
  ['interrupted', { state: 'recording' }],
  ['failed', { state: 'failed' }],
  ['newerFormat', { formatVersion: 2 }],
  ['damaged', { tracks: 'none' }],
  ['invalidPath', { stills: [{ ...ownStill, syncFrameFile: '../../outside.jpg' }] }]
])('names %s in session.json', async (code, changes) => {
  fixture.updateSession(changes)
  expect(await fixture.listDefects()).toEqual([{ code, file: 'session.json', message: expect.any(String) }])
})

test('names a missing still of this phone', async () => {
  fixture.updateSession({ stills: [ownStill] })
  expect(await fixture.listDefects()).toEqual([{ code: 'missingFile', file: ownStill.syncFrameFile, message: 'sync.jpg is missing.' }])
})

test.each(['syncFrameFile', 'syncDepthFile', 'detailFile'])('names a still whose %s is cut off', async (field) => {
  const clip = await readClip()
  const files = getStillFiles(ownStill.id)
  fixture.updateSession({ stills: [{ ...ownStill, ...files }] })
  fixture.writeFile(`../${files.syncFrameFile}`, clip.syncFrames[0])
  fixture.writeFile(`../${files.syncDepthFile}`, clip.depthFrames[0])
  fixture.writeFile(`../${files.detailFile}`, clip.detailShot)
  fixture.truncateFile(`../${files[field]}`, -100)
  expect(await fixture.listDefects()).toEqual([{ code: 'damagedImage', file: files[field], message: expect.any(String) }])
})

test('a stills session needs no recording', async () => {
  fixture.removeFile('.')
  fixture.updateSession({ kind: 'stills', tracks: [] })
  expect(await fixture.listDefects()).toEqual([])
})

test('counts the defects of one kind beyond the limit', async () => {
  fixture.removeFile('depth')
  const defects = (await fixture.listDefects()).filter(({ code }) => code === 'missingImage')
  expect(defects.slice(MAX_DEFECTS_PER_CODE)).toEqual([{ code: 'missingImage', file: null, message: 'And 5 more like this.' }])
})

test('changes no file', async () => {
  fixture.truncateFile('video.mov', -10)
  const damagedTree = fixture.readTree()
  await fixture.listDefects()
  expect(fixture.readTree()).toEqual(damagedTree)
})
