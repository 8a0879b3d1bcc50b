import { join } from 'node:path'

import { openDevPage } from '#test/support/dev-page.js'
import { probeStream } from '#test/support/simulate-command.js'

const RECORDED_S = 3
const FPS = 30

async function forceQuitAndRelaunch ({ phone }) {
  await phone.pressSwitch('Force quit')
  await phone.pressSwitch('Relaunch')
}

const reloadPage = ({ page }) => page.reload()

describe.each([['a force quit', forceQuitAndRelaunch], ['a page reload', reloadPage]])('Recover after %s during a take', (_, crashApp) => {
  let devPage, take

  beforeAll(async () => {
    devPage = await openDevPage()
    const phone = devPage.getPhone(1)
    await phone.tap('Solo')
    await phone.tap('Record')
    await phone.waitForRecordedSeconds(RECORDED_S)
    await crashApp({ phone, page: devPage.page })

    await phone.openSession('Take 1')
    await phone.tap('Recover')
    await phone.waitForText('Frames kept')
    take = phone.readPackages()[0]
  })

  afterAll(() => devPage.close())

  test('gives the state recovered', () => {
    expect(take.session.state).toBe('recovered')
  })

  // A reload also discards the writes that were waiting for the dev server.
  test('keeps the footage up to the last second', () => {
    expect(take.readFrames().length).toBeGreaterThanOrEqual((RECORDED_S - 1) * FPS)
  })

  test('leaves a movie that decodes to one frame for each line of frames.jsonl', async () => {
    expect(await probeStream(join(take.mediaDirectory, 'video.mov'))).toMatchObject({ nb_read_frames: String(take.readFrames().length), stderr: '' })
  })

  test('causes no console error and no request to another host', () => {
    expect(devPage.problems).toEqual([])
  })
})
