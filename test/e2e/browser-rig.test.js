import { join } from 'node:path'

import { openDevPage } from '#test/support/dev-page.js'
import { probeStream } from '#test/support/simulate-command.js'

// The pre-take check asks a question until every phone is measured and aligned.
async function startTakeOnceAligned (leader) {
  const question = leader.screen.getByText('Before you record')
  while (true) {
    await leader.tap('Record')
    await question.or(leader.screen.getByRole('button', { name: 'Stop', exact: true })).waitFor()
    if (!await question.isVisible()) return
    await leader.tap('Cancel')
  }
}

describe('a rig take on the three phones of the dev page', () => {
  let devPage, takes

  beforeAll(async () => {
    devPage = await openDevPage()
    const phones = [1, 2, 3].map(devPage.getPhone)
    const [leader, ...followers] = phones

    await leader.tap('Lead a rig')
    await leader.type('Rig name', 'Studio A')
    await leader.tap('Open rig')
    const joinCode = await leader.screen.getByText(/^\d{4}$/).textContent()

    for (const follower of followers) {
      await follower.tap('Join a rig')
      await follower.tap('Studio A')
      await follower.type('Join code', joinCode)
      await follower.tap('Join')
      await leader.tap(/^Admit /)
      await follower.waitForText('Leader connected')
    }

    await leader.tap('Open viewfinder')
    await startTakeOnceAligned(leader)
    await followers[1].waitForRecordedSeconds(3)
    await leader.tap('Stop')
    for (const phone of phones) await phone.screen.getByRole('timer', { name: 'Not recording' }).waitFor()
    takes = phones.flatMap((phone) => phone.readPackages())
  })

  afterAll(() => devPage.close())

  test('gives each phone a complete package with one session id', () => {
    const expectedSummary = { state: 'complete', id: takes[0].session.id }
    expect(takes.map(({ session: { state, id } }) => ({ state, id }))).toEqual([expectedSummary, expectedSummary, expectedSummary])
  })

  test('records the same rig frames on every phone', () => {
    const [leaderIndexes, ...followerIndexes] = takes.map((take) => take.readFrames().map(({ rigFrameIndex }) => rigFrameIndex))
    expect(leaderIndexes.length).toBeGreaterThanOrEqual(90)
    expect(followerIndexes).toEqual([leaderIndexes, leaderIndexes])
  })

  test.each([0, 1, 2])('decodes to one frame for each line of frames.jsonl on phone index %i', async (phoneIndex) => {
    const take = takes[phoneIndex]
    expect(await probeStream(join(take.mediaDirectory, 'video.mov'))).toMatchObject({ nb_read_frames: String(take.readFrames().length), stderr: '' })
  })

  test('causes no console error and no request to another host', () => {
    expect(devPage.problems).toEqual([])
  })
})
