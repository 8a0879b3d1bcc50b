// The package in test/fixtures/format-1/Sessions is a simulated rig leader's take, as format version 1 stores it.
// Every later release must open it: change the code, never the fixture.

import fs from 'node:fs'
import { join } from 'node:path'

import { loadSessionDetail, recoverSession, verifySession } from '#core/sessions/sessions-actions.js'
import { SESSIONS_PATH, createLibraryFixture } from '#test/support/library-fixture.js'
import { readTree } from '#test/support/package-fixture.js'

const DIRECTORY_NAME = '2027-01-10_143214_front_50b20b83'
const storedTree = readTree(fs, join(import.meta.dirname, '../../fixtures/format-1/Sessions'))

let app
beforeEach(async () => {
  app = createLibraryFixture()
  for (const [file, text] of Object.entries(storedTree)) {
    app.fs.mkdirSync(join(SESSIONS_PATH, file, '..'), { recursive: true })
    app.fs.writeFileSync(join(SESSIONS_PATH, file), Buffer.from(text, 'latin1'))
  }
  await app.library.initialize()
})

test('it is listed', () => {
  expect(app.getEntries()).toMatchObject([{ directoryName: DIRECTORY_NAME, name: 'Take 1', state: 'complete', deviceCount: 2, stillCount: 1 }])
})

test('it opens with its video, poster, still and timeline', async () => {
  await app.store.dispatch(loadSessionDetail(DIRECTORY_NAME))
  expect(app.getDetail(DIRECTORY_NAME)).toMatchObject({
    session: { rigName: 'Studio A', syncReport: [{ lastRigFrameIndex: 4 }, { badge: 'good' }] },
    videoUri: expect.stringContaining('video.mov'),
    posterUri: expect.stringContaining('poster.jpg'),
    stills: [{ syncFrameUri: expect.stringContaining('sync.jpg'), detailUri: expect.stringContaining('detail.jpg') }],
    timeline: { frameCount: 5, droppedFrameCount: 0, missingDepthCount: 0 }
  })
})

test('it verifies', async () => {
  expect((await app.store.dispatch(verifySession(DIRECTORY_NAME))).result).toEqual({ frameCount: 5, fileCount: 20, defects: [] })
})

test('recovery changes none of its bytes', async () => {
  expect((await app.store.dispatch(recoverSession(DIRECTORY_NAME))).status).toBe('succeeded')
  expect(readTree(app.fs, SESSIONS_PATH)).toEqual(storedTree)
})
