import { loadSessionDetail, refreshSessions } from '#core/sessions/sessions-actions.js'
import { selectSessionsStatus } from '#core/sessions/sessions-slice.js'
import { SESSIONS_PATH, createLibraryFixture, rejectWithNoSpace } from '#test/support/library-fixture.js'
import { FORMAT_1_SESSION, createRecordingSession } from '#test/support/package-fixture.js'

let app
beforeEach(() => { app = createLibraryFixture() })

function writeSessionText (directoryName, text) {
  app.fs.mkdirSync(`${SESSIONS_PATH}/${directoryName}`, { recursive: true })
  app.fs.writeFileSync(`${SESSIONS_PATH}/${directoryName}/session.json`, text)
}

const writeSession = (directoryName, changes) => writeSessionText(directoryName, JSON.stringify({ ...FORMAT_1_SESSION, ...changes }, null, 2))
const listNames = () => app.getEntries().map(({ directoryName }) => directoryName)

describe('the list', () => {
  test('is ready and empty on a fresh install', async () => {
    await app.library.initialize()
    expect([selectSessionsStatus(app.store.getState()), listNames()]).toEqual(['ready', []])
  })

  test('shows a package of format version 1', async () => {
    writeSession(FORMAT_1_SESSION.path)
    await app.library.initialize()
    await app.store.dispatch(loadSessionDetail(FORMAT_1_SESSION.path))
    expect(app.getEntries()).toMatchObject([
      { name: 'Take 1', state: 'recovered', startedAtUtc: '2027-01-10T14:32:05.000Z', durationNs: 2e9, deviceCount: 2, sizeBytes: 1200000 }
    ])
  })

  test('puts the newest take first and directories without a session last', async () => {
    writeSessionText('a-damaged', '{')
    writeSession('b-old', { startedAtUtc: '2027-01-01T00:00:00.000Z' })
    writeSession('c-new', { startedAtUtc: '2027-02-01T00:00:00.000Z' })
    await app.library.initialize()
    expect(listNames()).toEqual(['c-new', 'b-old', 'a-damaged'])
  })

  test.each([
    ['damaged', 'torn JSON', '{"formatVersion": 1, "id'],
    ['damaged', 'an empty file', ''],
    ['damaged', 'null', 'null'],
    ['damaged', 'a device id that is a path', JSON.stringify({ ...FORMAT_1_SESSION, deviceId: '../..' })],
    ['newerFormat', 'a newer formatVersion', '{"formatVersion": 2}'],
    ['recovered', 'a byte order mark and CRLF', `\uFEFF${JSON.stringify(FORMAT_1_SESSION, null, 2).replaceAll('\n', '\r\n')}`]
  ])('gives the state %s to a session.json with %s, and still shows the others', async (state, _, text) => {
    writeSessionText('edited', text)
    writeSession('intact')
    await app.library.initialize()
    expect([app.getEntry('edited').state, app.getEntry('intact').state]).toEqual([state, 'recovered'])
  })

  test('marks a directory without session.json, and ignores stray files and hidden directories', async () => {
    app.fs.mkdirSync(`${SESSIONS_PATH}/constructor`, { recursive: true })
    app.fs.mkdirSync(`${SESSIONS_PATH}/.Trash`)
    app.fs.writeFileSync(`${SESSIONS_PATH}/notes.txt`, '')
    await app.library.initialize()
    expect(app.getEntries()).toMatchObject([{ directoryName: 'constructor', state: 'notPackage' }])
  })

  test('says how to get back a take that was moved into a subdirectory', async () => {
    writeSession('Day 1/take')
    await app.library.initialize()
    expect(app.getEntry('Day 1').problemMessage).toContain('move them back to Sessions')
  })

  test('marks the copy of a package as the duplicate, not the original', async () => {
    writeSession('0 copy')
    writeSession(FORMAT_1_SESSION.path)
    await app.library.initialize()
    expect(app.getEntries().map(({ directoryName, isDuplicate }) => [directoryName, isDuplicate])).toEqual([[FORMAT_1_SESSION.path, false], ['0 copy', true]])
  })

  test('follows a directory that was renamed in the Files app', async () => {
    writeSession(FORMAT_1_SESSION.path)
    await app.library.initialize()
    app.fs.renameSync(`${SESSIONS_PATH}/${FORMAT_1_SESSION.path}`, `${SESSIONS_PATH}/舞台 🎬 #1`)
    await app.store.dispatch(refreshSessions())
    expect(app.getEntries()).toMatchObject([{ directoryName: '舞台 🎬 #1', isRenamed: true, isDuplicate: false }])
  })

  test('keeps the damage that the detail found after a refresh', async () => {
    writeSession('edited', { tracks: [{}] })
    await app.store.dispatch(loadSessionDetail('edited'))
    await app.store.dispatch(refreshSessions())
    expect(app.getEntry('edited')).toMatchObject({ state: 'damaged', problemMessage: expect.stringContaining('tracks.0.id') })
  })

  test('reports an unreadable Sessions directory instead of rejecting', async () => {
    app.fileSystem.listDirectory = () => Promise.reject(new Error('EIO'))
    await app.library.initialize()
    expect(selectSessionsStatus(app.store.getState())).toBe('failed')
  })

  test('keeps a take that starts during a refresh', async () => {
    const { listDirectory } = app.fileSystem
    app.fileSystem.listDirectory = async (path) => {
      const entries = await listDirectory(path)
      await app.library.createPackage(createRecordingSession())
      return entries
    }
    await app.library.initialize()
    expect(app.getEntries()).toMatchObject([{ state: 'recording' }])
  })
})

describe('a session in the recording state', () => {
  test('becomes interrupted on disk at launch', async () => {
    const fixture = await app.addPackage()
    await app.library.initialize()
    expect([app.getEntry(fixture.directoryName).state, fixture.readSession().state]).toEqual(['interrupted', 'interrupted'])
  })

  test('is listed as interrupted when the disk is full', async () => {
    const { directoryName } = await app.addPackage()
    Object.assign(app.fileSystem, { replaceText: rejectWithNoSpace, makeDirectory: rejectWithNoSpace, excludeFromBackup: rejectWithNoSpace })
    await app.library.initialize()
    expect(app.getEntry(directoryName).state).toBe('interrupted')
  })

  test('stays recording through a refresh while it is locked', async () => {
    const { directoryName } = await app.library.createPackage(createRecordingSession())
    await app.store.dispatch(refreshSessions())
    expect(app.getEntry(directoryName).state).toBe('recording')
  })

  test('becomes interrupted when it is released', async () => {
    const { directoryName } = await app.library.createPackage(createRecordingSession())
    await app.library.releasePackage(directoryName)
    expect(app.getEntry(directoryName).state).toBe('interrupted')
  })
})

describe('createPackage', () => {
  test('gives two packages of one session different directories', async () => {
    const [first, second] = await Promise.all([app.library.createPackage(createRecordingSession()), app.library.createPackage(createRecordingSession())])
    expect(second.directoryName).toBe(`${first.directoryName}-2`)
  })

  test('leaves no directory when session.json cannot be written', async () => {
    app.fileSystem.replaceText = rejectWithNoSpace
    await expect(app.library.createPackage(createRecordingSession())).rejects.toThrow('no space')
    expect(app.fs.readdirSync(SESSIONS_PATH)).toEqual([])
  })
})

describe('updatePackage', () => {
  test('refuses a session that could not be read back', async () => {
    const fixture = await app.addPackage()
    await expect(app.library.updatePackage(fixture.directoryName, (session) => ({ ...session, state: 'done' }))).rejects.toThrow('at state')
    expect(fixture.readSession().state).toBe('recording')
  })

  test('rejects when the package is gone', async () => {
    await expect(app.library.updatePackage('gone', (session) => session)).rejects.toThrow('moved or deleted')
  })
})
