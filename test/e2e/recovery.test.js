// ffmpeg, which shares no code with the app, decodes each recovered movie.

import { execFileSync, spawnSync } from 'node:child_process'
import fs from 'node:fs'
import { join } from 'node:path'

import fc from 'fast-check'

import { FRAGMENT_FRAME_COUNT, recordMovie, zeroFillFrom } from '#test/support/movie-fixture.js'
import { AUDIO_SAMPLE_COUNT, createPackageFixture, createRange, toJsonLines } from '#test/support/package-fixture.js'
import { PROJECT_DIRECTORY, createTemporaryDirectory } from '#test/support/simulate-command.js'

const FRAME_COUNT = 48
const CLIP_PATH = join(PROJECT_DIRECTORY, 'dev/clips/data/angle-0/video.mov')
const temporaryDirectory = createTemporaryDirectory()
const moviePath = join(temporaryDirectory, 'movie.mov')

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }))

// Returns a checksum of each decoded frame.
function decodeMovie (bytes) {
  fs.writeFileSync(moviePath, bytes)
  const { stdout, stderr } = spawnSync('ffmpeg', ['-v', 'error', '-threads', '1', '-i', moviePath, '-map', '0:v', '-vsync', 'passthrough', '-enc_time_base', '-1', '-f', 'framecrc', '-'], { encoding: 'utf8' })
  expect(stderr).toBe('')
  return stdout.split('\n').filter((line) => line.startsWith('0,')).map((line) => line.split(',')[5])
}

// Returns the checksums of the recovered frames.
async function recoverAndDecode (bytes, lineCount = FRAME_COUNT) {
  const fixture = await createPackageFixture({ frameCount: FRAME_COUNT, hasImages: false })
  fixture.writeFile('video.mov', bytes)
  fixture.writeFile('frames.jsonl', toJsonLines(fixture.frames.slice(0, lineCount)))
  await fixture.recover()
  expect(await fixture.listDefects()).toEqual([])
  const checksums = decodeMovie(fixture.readFile('video.mov'))
  expect(fixture.readFrames()).toHaveLength(checksums.length)
  return checksums
}

// Writes a movie with ffmpeg, and finds with ffprobe where its frames and fragments end.
function writeStreamingMovie (ffmpegArguments) {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments, moviePath])
  const bytes = fs.readFileSync(moviePath)
  const { packets } = JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-select_streams', 'v', '-show_entries', 'packet=pos,size', '-of', 'json', moviePath]))
  const fragmentEndOffsets = []
  for (let offset = 0; offset < bytes.length; offset += bytes.readUInt32BE(offset)) {
    if (bytes.toString('latin1', offset + 4, offset + 8) === 'mdat') fragmentEndOffsets.push(offset + bytes.readUInt32BE(offset))
  }
  const countFramesBefore = (offset) => packets.filter(({ pos, size }) => Number(pos) + Number(size) <= offset).length
  return { bytes, fragmentEndOffsets, countFramesBefore, checksums: decodeMovie(bytes) }
}

const createOffsetArbitrary = (min, max) => fc.noBias(fc.integer({ min, max }))
const DAMAGE_KINDS = [['cut', (bytes, offset) => bytes.subarray(0, offset)], ['zero-filled', zeroFillFrom]]

describe('the iPhone’s box order', () => {
  let movie, checksums
  beforeAll(async () => {
    movie = await recordMovie(createRange(FRAME_COUNT))
    checksums = decodeMovie(movie.finalizedBytes)
  })

  test.each(DAMAGE_KINDS)('%s after the first fragment: every frame wholly before that point decodes unchanged', (_, damageFrom) => {
    const { offset: indexOffset, endOffset: indexEndOffset } = movie.indexBoxes[2]
    return fc.assert(fc.asyncProperty(createOffsetArbitrary(movie.indexBoxes[0].endOffset, movie.bytes.length), async (offset) => {
      expect(await recoverAndDecode(damageFrom(movie.bytes, offset))).toEqual(checksums.slice(0, movie.countFramesBefore(offset)))
    }), { seed: 11, numRuns: 16, examples: [[indexOffset + 5], [indexOffset + 90], [indexEndOffset - 5], [indexEndOffset + 12]] })
  })

  test.each(DAMAGE_KINDS)('%s in the final moov box: every frame decodes', async (_, damageFrom) => {
    expect(await recoverAndDecode(damageFrom(movie.finalizedBytes, movie.finalizedBytes.length - 30))).toEqual(checksums)
  })

  test('movie and index cut independently: whole fragments stay, and later frames that have a line', () => {
    const cutArbitraries = [createOffsetArbitrary(movie.indexBoxes[0].endOffset, movie.bytes.length), createOffsetArbitrary(0, FRAME_COUNT)]
    return fc.assert(fc.asyncProperty(...cutArbitraries, async (offset, lineCount) => {
      const wholeFrameCount = FRAGMENT_FRAME_COUNT * movie.indexBoxes.filter(({ endOffset }) => endOffset <= offset).length
      const expectedCount = Math.max(wholeFrameCount, Math.min(lineCount, movie.countFramesBefore(offset)))
      expect(await recoverAndDecode(movie.bytes.subarray(0, offset), lineCount)).toEqual(checksums.slice(0, expectedCount))
    }), { seed: 12, numRuns: 12 })
  })
})

describe.each(['frag_keyframe+empty_moov', 'frag_keyframe+empty_moov+default_base_moof', 'frag_keyframe', 'frag_keyframe+dash'])('the streaming order (%s)', (movieFlags) => {
  let movie
  beforeAll(() => { movie = writeStreamingMovie(['-i', CLIP_PATH, '-c', 'copy', '-movflags', movieFlags]) })

  test.each(DAMAGE_KINDS)('%s after the first fragment: every frame wholly before that point decodes unchanged', (_, damageFrom) => {
    return fc.assert(fc.asyncProperty(createOffsetArbitrary(movie.fragmentEndOffsets[0], movie.bytes.length), async (offset) => {
      expect(await recoverAndDecode(damageFrom(movie.bytes, offset))).toEqual(movie.checksums.slice(0, movie.countFramesBefore(offset)))
    }), { seed: 13, numRuns: 7, examples: [[movie.fragmentEndOffsets[1] + 100], [movie.bytes.length - 10]] })
  })
})

test('a streaming movie with an empty moov box keeps the frames of its first fragment too', async () => {
  const movie = writeStreamingMovie(['-i', CLIP_PATH, '-c', 'copy', '-movflags', 'frag_keyframe+empty_moov'])
  expect(await recoverAndDecode(movie.bytes.subarray(0, movie.fragmentEndOffsets[0] - 10))).toEqual(movie.checksums.slice(0, 11))
})

describe.each([
  ['reordered frames', ['-i', CLIP_PATH, '-c:v', 'libx265', '-x265-params', 'log-level=none:keyint=12:bframes=3:b-adapt=0:open-gop=0', '-tag:v', 'hvc1']],
  ['an audio track', ['-i', CLIP_PATH, '-f', 'lavfi', '-i', 'sine', '-shortest', '-c:v', 'copy', '-c:a', 'pcm_s16le']]
])('a movie with %s', (_, ffmpegArguments) => {
  test('keeps its whole fragments, because its tail is not certain', async () => {
    const movie = writeStreamingMovie([...ffmpegArguments, '-movflags', 'frag_keyframe+empty_moov'])
    const checksums = await recoverAndDecode(movie.bytes.subarray(0, movie.fragmentEndOffsets[2] - 10))
    expect(checksums).toEqual(movie.checksums.slice(0, movie.countFramesBefore(movie.fragmentEndOffsets[1])))
  })
})

test('ffprobe reads every sample of the repaired audio file', async () => {
  const fixture = await createPackageFixture({ fs, documentsDirectory: temporaryDirectory, hasImages: false })
  await fixture.recover()
  const { stdout, stderr } = spawnSync('ffprobe', ['-v', 'warning', '-show_streams', '-of', 'json', fixture.getPath('audio.wav')], { encoding: 'utf8' })
  expect({ ...JSON.parse(stdout).streams[0], stderr }).toMatchObject({ sample_rate: '48000', channels: 1, duration_ts: AUDIO_SAMPLE_COUNT, stderr: '' })
})
