import { PERIOD_NS, zeroFillFrom } from '#test/support/movie-fixture.js'
import { AUDIO_SAMPLE_COUNT, FORMAT_1_SESSION, createPackageFixture, createRange, toJsonLines } from '#test/support/package-fixture.js'

const { deviceId, startRigTimeNs } = FORMAT_1_SESSION
const getOwnTrackCounts = ({ tracks }) => Object.fromEntries(tracks.filter((track) => track.deviceId === deviceId).map(({ kind, frameCount }) => [kind, frameCount]))

// 40 frames: two whole fragments, and 10 frames in the unfinished one.
let fixture
beforeEach(async () => { fixture = await createPackageFixture() })

describe('session.json', () => {
  test('gets the state, end time, stop reason and result', async () => {
    await fixture.recover()
    expect(fixture.readSession()).toMatchObject({
      state: 'recovered',
      endRigTimeNs: startRigTimeNs + 40 * PERIOD_NS,
      stopReason: 'crash',
      recovery: { recoveredAtUtc: '2027-01-11T00:00:00.000Z', frameCount: 40, salvagedFrameCount: 10, rebuiltLineCount: 0, removedMovieBytes: 0 }
    })
  })

  test('lists what each track holds', async () => {
    expect(getOwnTrackCounts(await fixture.recover())).toEqual({ video: 40, depth: 40, matte: 40, audio: AUDIO_SAMPLE_COUNT })
  })

  test('gets this device’s frame figures in the sync report', async () => {
    fixture = await createPackageFixture({ gridIndexes: [...createRange(20), 23] })
    const { syncReport } = await fixture.recover()
    expect(syncReport[0]).toMatchObject({ deviceId, firstRigTimeNs: startRigTimeNs, firstRigFrameIndex: 0, lastRigFrameIndex: 23, droppedFrameCount: 3 })
  })

  test('gets the size of the package', async () => {
    const sizeBeforeSave = fixture.readFile('../session.json').length
    const { sizeBytes } = await fixture.recover()
    const { 'session.json': _, ...otherFiles } = fixture.readTree()
    expect(sizeBytes).toBe(sizeBeforeSave + Object.values(otherFiles).join('').length)
  })

  test('reports no time for a first frame that no line measured', async () => {
    fixture.removeFile('frames.jsonl')
    expect((await fixture.recover()).syncReport[0]).toMatchObject({ deviceId, firstRigTimeNs: null, firstRigFrameIndex: null, lastRigFrameIndex: null })
  })

  test('keeps the entries of other devices', async () => {
    const session = await fixture.recover()
    expect(session.tracks).toContainEqual(FORMAT_1_SESSION.tracks[1])
    expect(session.syncReport).toContainEqual(FORMAT_1_SESSION.syncReport[0])
  })

  test('keeps an earlier stop reason', async () => {
    fixture.updateSession({ stopReason: 'writerError' })
    expect((await fixture.recover()).stopReason).toBe('writerError')
  })

  test('keeps fields that this release does not know', async () => {
    fixture.updateSession({ slate: 'A7', settings: { ...FORMAT_1_SESSION.settings, lens: 'wide' } })
    await fixture.recover()
    expect(fixture.readSession()).toMatchObject({ slate: 'A7', settings: { lens: 'wide' } })
  })
})

describe('the frame index', () => {
  test('loses a torn last line, and with it that frame', async () => {
    fixture.truncateFile('frames.jsonl', -30)
    await fixture.recover()
    expect(fixture.readFrames()).toEqual(fixture.frames.slice(0, 39))
  })

  test('keeps a last line that lacks only its line feed', async () => {
    fixture.truncateFile('frames.jsonl', -1)
    await fixture.recover()
    expect(String(fixture.readFile('frames.jsonl'))).toBe(toJsonLines(fixture.frames))
  })

  test('loses a zero-filled tail', async () => {
    fixture.writeFile('frames.jsonl', zeroFillFrom(fixture.readFile('frames.jsonl'), toJsonLines(fixture.frames.slice(0, 35)).length + 7))
    await fixture.recover()
    expect(fixture.readFrames()).toEqual(fixture.frames.slice(0, 35))
  })

  test('loses the lines past the video', async () => {
    fixture.truncateFile('video.mov', fixture.movie.frameEndOffsets[32] + 1)
    expect((await fixture.recover()).recovery.removedLineCount).toBe(7)
    expect(fixture.readFrames()).toEqual(fixture.frames.slice(0, 33))
  })

  test('gets marked lines, timed by the movie, for whole fragments that it lacks', async () => {
    fixture = await createPackageFixture({ gridIndexes: [...createRange(20), ...createRange(20).map((index) => index + 22)] })
    fixture.writeFile('frames.jsonl', toJsonLines(fixture.frames.slice(0, 10)))
    await fixture.recover()
    const rebuiltFrame = fixture.readFrames()[20]
    expect(rebuiltFrame).toMatchObject({ index: 20, rigFrameIndex: 22, droppedFrameCount: 2, iso: null, hasDepth: true, isRebuilt: true })
    expect(Math.abs(rebuiltFrame.rigTimeNs - fixture.frames[20].rigTimeNs)).toBeLessThan(1000)
  })

  test('keeps the measured lines on both sides of a damaged one', async () => {
    fixture.writeFile('frames.jsonl', toJsonLines(fixture.frames).replace('{"index":5,', '\0\0\0'))
    await fixture.recover()
    expect(fixture.readFrames().filter(({ isRebuilt }) => !isRebuilt)).toEqual(fixture.frames.filter(({ index }) => index !== 5))
  })

  test('is rebuilt for the whole fragments when it is missing', async () => {
    fixture.removeFile('frames.jsonl')
    expect((await fixture.recover()).recovery).toMatchObject({ frameCount: 30, rebuiltLineCount: 30 })
    expect(await fixture.listDefects()).toEqual([])
  })

  test.each([
    ['a JSON array', () => JSON.stringify(fixture.frames, null, 2)],
    ['UTF-16', () => Buffer.from(toJsonLines(fixture.frames), 'utf16le')],
    ['CR line ends', () => toJsonLines(fixture.frames).replaceAll('\n', '\r')]
  ])('is not replaced by rebuilt lines after an editor saved it as %s', async (_, getContents) => {
    fixture.writeFile('frames.jsonl', getContents())
    await expect(fixture.recover()).rejects.toThrow('saved in another format')
  })

  test('is read with a byte order mark, CRLF and blank lines', async () => {
    fixture.writeFile('frames.jsonl', `\uFEFF${toJsonLines(fixture.frames).replaceAll('\n', '\r\n')}\r\n`)
    expect((await fixture.recover()).recovery).toMatchObject({ frameCount: 40, rebuiltLineCount: 0, removedLineCount: 0 })
  })
})

describe.each([['depth/000038.exr', 'hasDepth'], ['matte/000038.png', 'hasMatte']])('%s', (file, flag) => {
  test.each([
    ['cut', () => fixture.truncateFile(file, -1)],
    ['empty', () => fixture.truncateFile(file, 0)],
    ['zero-filled', () => fixture.writeFile(file, zeroFillFrom(fixture.readFile(file), fixture.readFile(file).length - 9))],
    ['missing', () => fixture.removeFile(file)]
  ])('goes with its flag when it is %s', async (_, damageFile) => {
    damageFile()
    await fixture.recover()
    expect(fixture.hasFile(file)).toBe(false)
    expect(fixture.readFrames().filter((frame) => !frame[flag]).map(({ index }) => index)).toEqual([38])
  })

  test('is flagged when its line missed it', async () => {
    fixture.writeFile('frames.jsonl', toJsonLines(fixture.frames.map((frame) => ({ ...frame, [flag]: frame.index !== 38 }))))
    await fixture.recover()
    expect(fixture.readFrames()).toEqual(fixture.frames)
  })

  test('moves to recovery/ when its frame is past the video', async () => {
    fixture.truncateFile('video.mov', fixture.movie.frameEndOffsets[32])
    await fixture.recover()
    expect([fixture.hasFile(file), fixture.hasFile(`recovery/${file.replace('/', '.')}`)]).toEqual([false, true])
  })
})

test('a file that a user saved beside a depth frame stays', async () => {
  fixture.writeFile('depth/000003.exr.xmp', 'notes')
  await fixture.recover()
  expect(fixture.hasFile('depth/000003.exr.xmp')).toBe(true)
})

describe('audio', () => {
  test('gets a header that counts its whole samples', async () => {
    fixture.truncateFile('audio.wav', 44 + 1001)
    await fixture.recover()
    const audio = fixture.readFile('audio.wav')
    expect([audio.length, audio.readUInt32LE(4), audio.readUInt32LE(40)]).toEqual([1044, 1036, 1000])
  })

  test('is no longer listed when its header is torn', async () => {
    fixture.truncateFile('audio.wav', 10)
    expect(getOwnTrackCounts(await fixture.recover()).audio).toBeUndefined()
    expect(await fixture.listDefects()).toEqual([])
  })
})

test.each(['audio.jsonl', 'clock.jsonl'])('%s loses a torn last line', async (file) => {
  fixture.writeFile(file, '{"t1":1}\n{"t1":')
  await fixture.recover()
  expect(String(fixture.readFile(file))).toBe('{"t1":1}\n')
})

test('a second recovery changes no byte', async () => {
  fixture.truncateFile('video.mov', fixture.movie.frameEndOffsets[34] + 5)
  await fixture.recover()
  const recoveredTree = fixture.readTree()
  await fixture.recover({ nowUtcMs: Date.UTC(2030, 0) })
  expect(fixture.readTree()).toEqual(recoveredTree)
})

test.each([
  ['missing', () => fixture.removeFile('video.mov')],
  ['empty', () => fixture.truncateFile('video.mov', 0)],
  ['cut in its first fragment', () => fixture.truncateFile('video.mov', fixture.movie.frameEndOffsets[5])],
  ['not a movie', () => fixture.writeFile('video.mov', 'a text file, not a movie')]
])('with a video that is %s, the take fails with a reason and no other file changes', async (_, damageVideo) => {
  damageVideo()
  const damagedTree = fixture.readTree()
  expect(await fixture.recover()).toMatchObject({ state: 'failed', failureReason: expect.stringContaining('No video frame') })
  expect(fixture.readTree()).toEqual({ ...damagedTree, 'session.json': expect.any(String) })
})

test('a read error leaves the take recoverable, not failed', async () => {
  const fileSystem = { ...fixture.fileSystem, readBytes: () => Promise.reject(new Error('EIO')) }
  await expect(fixture.recover({ fileSystem })).rejects.toThrow('EIO')
  expect(fixture.readSession().state).toBe('recording')
})

test('a journal that names a file outside the package is refused', async () => {
  fixture.writeFile('../../other.txt', 'kept')
  fixture.writeFile('recovery/pending/journal.json', JSON.stringify({ moves: [], writes: [], truncations: [{ file: '../../other.txt', sizeBytes: 0 }], summary: {} }))
  await expect(fixture.recover()).rejects.toThrow('journal.json is damaged')
  expect(String(fixture.readFile('../../other.txt'))).toBe('kept')
})
