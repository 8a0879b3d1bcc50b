import { readdirSync } from 'node:fs'
import { basename, join } from 'node:path'

import { NS_PER_S } from '#core/common/units.js'
import { openDevPage } from '#test/support/dev-page.js'
import { probeStream } from '#test/support/simulate-command.js'

const listFiles = (directory) => readdirSync(directory, { recursive: true }).sort()

describe('acceptance check 2 in Chromium: a 10 s Solo take', () => {
  let devPage, phone, take, frames

  beforeAll(async () => {
    devPage = await openDevPage()
    phone = devPage.getPhone(1)
    await phone.tap('Solo')
    await phone.tap('Record')
    await phone.waitForRecordedSeconds(10)
    await phone.tap('Stop')
    await phone.waitForControl('Record')
    await phone.tap('Back to Capture')
    take = phone.readPackages()[0]
    frames = take.readFrames()
  })

  afterAll(() => devPage.close())

  test('creates one complete session with a video track', () => {
    expect(phone.readPackages().map(({ session }) => session.state)).toEqual(['complete'])
    expect(take.session.tracks).toContainEqual(expect.objectContaining({ kind: 'video', frameCount: frames.length }))
  })

  test('has increasing frame times that cover the 10 s', () => {
    expect(frames.slice(1).filter((frame, index) => !(frame.rigTimeNs > frames[index].rigTimeNs))).toEqual([])
    expect(frames.at(-1).rigTimeNs - frames[0].rigTimeNs).toBeGreaterThanOrEqual(10 * NS_PER_S)
  })

  test('decodes to one HEVC frame for each line of frames.jsonl', async () => {
    expect(await probeStream(join(take.mediaDirectory, 'video.mov'))).toMatchObject({ codec_name: 'hevc', nb_read_frames: String(frames.length), stderr: '' })
  })

  test('is listed as complete after a reload', async () => {
    await devPage.page.reload()
    await phone.tap('Sessions')
    expect(await phone.getControlName(/^Take 1/)).toMatch('Complete')
  })

  test('is exported with all its files', async () => {
    await phone.openSession('Take 1')
    await phone.tap('Export')
    await phone.tap(/^Save to a folder/)
    await phone.waitForText('Exported')
    expect(listFiles(join(phone.phoneDirectory, 'Drive', basename(take.directory)))).toEqual(listFiles(take.directory))
  })

  test('causes no console error and no request to another host', () => {
    expect(devPage.problems).toEqual([])
  })
})
