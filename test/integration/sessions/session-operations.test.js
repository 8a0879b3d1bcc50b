import { COPY_CHUNK_BYTES } from '#core/sessions/file-ranges.js'
import {
  cancelSessionOperation, closeSessionDetail, deleteSession, exportSessionToDirectory, loadSessionDetail, recoverSession, renameSession, shareSession, verifySession
} from '#core/sessions/sessions-actions.js'
import { SESSIONS_PATH, createLibraryFixture, rejectWithNoSpace } from '#test/support/library-fixture.js'
import { FORMAT_1_SESSION, createRecordingSession, readTree } from '#test/support/package-fixture.js'

let app, fixture, directoryName, dispatch

beforeEach(async () => {
  app = createLibraryFixture()
  fixture = await app.addPackage()
  directoryName = fixture.directoryName
  dispatch = app.store.dispatch
  app.fs.mkdirSync('/drive')
  app.exporter.setPickedDirectory('/drive')
  await app.library.initialize()
})

describe('Rename', () => {
  test('changes only the name in session.json, and keeps it as text', async () => {
    fixture.updateSession({ slate: 'A7' })
    const session = fixture.readSession()
    await dispatch(renameSession(directoryName, ' ../舞台/🎬 "1" '))
    expect(fixture.readSession()).toEqual({ ...session, name: '../舞台/🎬 "1"' })
  })

  test('refuses an empty name', async () => {
    expect(await dispatch(renameSession(directoryName, ' '))).toMatchObject({ status: 'failed', errorMessage: 'Enter a name.' })
  })

  test('loses neither change when the recorder updates the session at the same time', async () => {
    await Promise.all([dispatch(renameSession(directoryName, 'Spin')), app.library.updatePackage(directoryName, (session) => ({ ...session, stopReason: 'call' }))])
    expect(fixture.readSession()).toMatchObject({ name: 'Spin', stopReason: 'call' })
  })
})

describe('Recover', () => {
  test('updates the list', async () => {
    await dispatch(recoverSession(directoryName))
    expect(app.getEntry(directoryName)).toMatchObject({ state: 'recovered', durationNs: 20 * FORMAT_1_SESSION.frameGrid.periodNs })
  })

  test('reports progress that only rises, and ends at 1', async () => {
    const progressValues = []
    app.store.subscribe(() => progressValues.push(app.getOperation(directoryName).progress ?? 0))
    await dispatch(recoverSession(directoryName))
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second))
    expect(new Set(progressValues).size).toBeGreaterThan(3)
    expect(progressValues.at(-1)).toBe(1)
  })

  test('explains a full disk and leaves the take interrupted', async () => {
    app.fileSystem.writeBytes = rejectWithNoSpace
    expect(await dispatch(recoverSession(directoryName))).toMatchObject({ status: 'failed', errorMessage: expect.stringContaining('not enough free space') })
    expect(app.getEntry(directoryName).state).toBe('interrupted')
  })
})

test('Verify keeps its result in the store', async () => {
  await dispatch(recoverSession(directoryName))
  await dispatch(verifySession(directoryName))
  expect(app.getOperation(directoryName)).toMatchObject({ kind: 'verify', status: 'succeeded', result: { frameCount: 20, defects: [] } })
})

describe('Delete', () => {
  test('removes the directory and its entry', async () => {
    await dispatch(deleteSession(directoryName))
    expect([app.fs.readdirSync(SESSIONS_PATH), app.getEntries()]).toEqual([[], []])
  })

  test('of a duplicate spares the original that its session.json names', async () => {
    await app.addPackage({ directoryName: 'copy' })
    await dispatch(deleteSession('copy'))
    expect(app.fs.readdirSync(SESSIONS_PATH)).toEqual([directoryName])
  })

  test.each(['', '.', '..', '../Sessions'])('refuses the directory name "%s"', async (name) => {
    expect((await dispatch(deleteSession(name))).status).toBe('failed')
    expect(app.fs.existsSync(fixture.directory)).toBe(true)
  })

  test('refuses a take that is recording', async () => {
    const take = await app.library.createPackage(createRecordingSession())
    expect(await dispatch(deleteSession(take.directoryName))).toMatchObject({ status: 'failed', errorMessage: expect.stringContaining('still recording') })
    expect(app.fs.existsSync(take.directory)).toBe(true)
  })

  test.each([['a directory', exportSessionToDirectory], ['the share sheet', shareSession]])('refuses a take that is being exported to %s', async (_, exportSession) => {
    const [exportOperation, deleteOperation] = await Promise.all([dispatch(exportSession(directoryName)), dispatch(deleteSession(directoryName))])
    expect(deleteOperation).toMatchObject({ status: 'failed', errorMessage: expect.stringContaining('being exported') })
    expect(exportOperation.status).toBe('succeeded')
  })
})

describe('Export', () => {
  test('copies a file of several chunks unchanged', async () => {
    fixture.writeFile('video.mov', Buffer.alloc(COPY_CHUNK_BYTES + 5, 'abcdefg'))
    await dispatch(exportSessionToDirectory(directoryName))
    expect(app.fs.readFileSync(`/drive/${directoryName}/${FORMAT_1_SESSION.deviceId}/video.mov`).equals(fixture.readFile('video.mov'))).toBe(true)
  })

  test('takes a new name instead of overwriting', async () => {
    app.fs.writeFileSync(`/drive/${directoryName}`, 'earlier')
    expect((await dispatch(exportSessionToDirectory(directoryName))).result).toEqual({ directoryName: `${directoryName}-2` })
    expect(readTree(app.fs, '/drive')[directoryName]).toBe('earlier')
  })

  test('leaves nothing when it is cancelled', async () => {
    app.store.subscribe(() => app.getOperation(directoryName).progress > 0.5 && dispatch(cancelSessionOperation(directoryName)))
    expect((await dispatch(exportSessionToDirectory(directoryName))).status).toBe('cancelled')
    expect(app.fs.readdirSync('/drive')).toEqual([])
  })

  test('releases the picked directory after a failure', async () => {
    app.fileSystem.copyFile = rejectWithNoSpace
    await dispatch(exportSessionToDirectory(directoryName))
    expect(app.exporter.getOpenScopeCount()).toBe(0)
  })

  test('refuses a destination inside the package', async () => {
    app.exporter.setPickedDirectory(`/private${fixture.directory}/stills`)
    expect((await dispatch(exportSessionToDirectory(directoryName))).errorMessage).toContain('its own folder')
  })

  test('is cancelled with the picker', async () => {
    app.exporter.setPickedDirectory(null)
    expect((await dispatch(exportSessionToDirectory(directoryName))).status).toBe('cancelled')
  })

  test('copies a package whose session.json is damaged', async () => {
    fixture.writeFile('../session.json', '{')
    await dispatch(exportSessionToDirectory(directoryName))
    expect(readTree(app.fs, `/drive/${directoryName}`)).toEqual(fixture.readTree())
  })

  test('gives the share sheet the package’s directory', async () => {
    await dispatch(shareSession(directoryName))
    expect(app.exporter.sharedPaths).toEqual([fixture.directory])
  })
})

describe('the detail', () => {
  test('offers no playback of an interrupted take', async () => {
    await dispatch(loadSessionDetail(directoryName))
    expect(app.getDetail(directoryName)).toMatchObject({ videoUri: null, posterUri: `file://${fixture.getPath('poster.jpg')}` })
  })

  test('follows a recovery while it is open', async () => {
    fixture.truncateFile('video.mov', fixture.movie.frameEndOffsets[17])
    await dispatch(loadSessionDetail(directoryName))
    await dispatch(recoverSession(directoryName))
    await new Promise(setImmediate)
    expect(app.getDetail(directoryName)).toMatchObject({ videoUri: `file://${fixture.getPath('video.mov')}`, timeline: { frameCount: 18 } })
  })

  test('has no URI for a still that is listed outside the package', async () => {
    fixture.writeFile('../../private.jpg', 'x')
    fixture.updateSession({ stills: [{ ...FORMAT_1_SESSION.stills[0], deviceId: FORMAT_1_SESSION.deviceId, syncFrameFile: '../private.jpg' }] })
    await dispatch(loadSessionDetail(directoryName))
    expect(app.getDetail(directoryName).stills).toMatchObject([{ syncFrameUri: null }])
  })

  test('is not stored when it is closed before it loads', async () => {
    const load = dispatch(loadSessionDetail(directoryName))
    dispatch(closeSessionDetail(directoryName))
    await load
    expect(app.getDetail(directoryName)).toBeNull()
  })
})
