import { existsSync, readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import { NS_PER_S } from '#core/common/units.js'
import { getImageFile } from '#core/sessions/package-layout.js'
import { createTemporaryDirectory, probeStream, runScript, runSimulation } from '#test/support/simulate-command.js'

const rootDirectory = createTemporaryDirectory()
afterAll(() => rmSync(rootDirectory, { recursive: true }))

describe('a 10 s Solo take', () => {
  let take, frames

  beforeAll(async () => {
    [take] = await runSimulation(join(rootDirectory, 'solo'), ['--device-count', '1', '--duration-s', '10', '--matte'])
    frames = take.readFrames()
  })

  test('is complete and about 300 frames long', () => {
    expect(take.session.state).toBe('complete')
    expect(Math.abs(frames.length - 300)).toBeLessThan(30)
  })

  test('decodes without a warning to one HEVC frame for each line of frames.jsonl', async () => {
    expect(await probeStream(join(take.mediaDirectory, 'video.mov')))
      .toMatchObject({ codec_name: 'hevc', codec_tag_string: 'hvc1', nb_read_frames: String(frames.length), stderr: '' })
  })

  test('has the resolution that session.json states', async () => {
    const { width, height } = take.session.settings
    expect(await probeStream(join(take.mediaDirectory, 'video.mov'))).toMatchObject({ width, height })
  })

  test.each(['rigTimeNs', 'hostTimeNs'])('has strictly increasing %s', (field) => {
    expect(frames.slice(1).filter((frame, index) => !(frame[field] > frames[index][field]))).toEqual([])
  })

  test.each([['depth', 'hasDepth'], ['matte', 'hasMatte']])('has a %s file for exactly the %s lines', (kind, flag) => {
    const expectedFiles = frames.filter((frame) => frame[flag]).map(({ index }) => getImageFile(kind, index))
    expect(expectedFiles.length).toBeGreaterThan(0)
    expect(readdirSync(join(take.mediaDirectory, kind)).sort().map((name) => `${kind}/${name}`)).toEqual(expectedFiles)
  })

  test('has audio from before the first frame until after the last', async () => {
    const [{ rigTimeNs: audioStartNs }] = take.readLines('audio.jsonl')
    const { duration, stderr } = await probeStream(join(take.mediaDirectory, 'audio.wav'))
    expect(stderr).toBe('')
    expect(audioStartNs).toBeLessThanOrEqual(frames[0].rigTimeNs)
    expect(audioStartNs + duration * NS_PER_S).toBeGreaterThanOrEqual(frames.at(-1).rigTimeNs + take.session.frameGrid.periodNs)
  })

  test('passes npm run verify', async () => {
    expect(await runScript('verify', [take.directory])).toMatchObject({ exitCode: 0 })
  })
})

test('a log take is 10-bit HEVC with BT.2020 tags', async () => {
  const [take] = await runSimulation(join(rootDirectory, 'log'), ['--device-count', '1', '--duration-s', '1', '--log-profile'])
  expect(take.session.settings.logProfile).toBe(true)
  expect(await probeStream(join(take.mediaDirectory, 'video.mov')))
    .toMatchObject({ profile: 'Main 10', pix_fmt: 'yuv420p10le', color_primaries: 'bt2020', color_space: 'bt2020nc', stderr: '' })
})

test('--fps sets the frame rate of the movie', async () => {
  const [take] = await runSimulation(join(rootDirectory, 'fps'), ['--device-count', '1', '--duration-s', '1', '--fps', '24'])
  const { nb_read_frames: frameCount, duration } = await probeStream(join(take.mediaDirectory, 'video.mov'))
  expect(frameCount / duration).toBeCloseTo(24, 1)
})

test('a relative output directory starts at the directory in which npm was run', async () => {
  await runScript('simulate', ['--device-count', '1', '--duration-s', '0.5', '--output-directory', 'relative'], rootDirectory)
  expect(existsSync(join(rootDirectory, 'relative/phone-01/Sessions'))).toBe(true)
})

test('an invalid argument ends with exit code 2 and names the flag', async () => {
  expect(await runScript('simulate', ['--device-count', '17'])).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('--device-count must be') })
})
