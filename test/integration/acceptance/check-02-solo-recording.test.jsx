import { openSolo, pressRecord, pressStop, readSinglePackage } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test('check 2: 10 s in Solo give one complete session with a video track and increasing frame times', async () => {
  const world = createAppWorld()
  const phone = await openSolo(world, { recordsMedia: true })

  await pressRecord(phone)
  await phone.findByText('00:00:10', { timeoutMs: 11000 })
  await pressStop(phone)

  const { directory, session, readFrames } = readSinglePackage(world, phone)
  const timesNs = readFrames().map(({ rigTimeNs }) => rigTimeNs)
  const videoTrack = session.tracks.find(({ kind }) => kind === 'video')
  expect(session.state).toBe('complete')
  expect(videoTrack.frameCount).toBe(timesNs.length)
  expect(world.fs.statSync(`${directory}/${videoTrack.file}`).size).toBeGreaterThan(0)
  expect(timesNs.length).toBeGreaterThanOrEqual(10 * 30)
  expect(timesNs.filter((timeNs, index) => index > 0 && timeNs <= timesNs[index - 1])).toEqual([])

  await phone.press('Back to Capture')
  await phone.press('Sessions')
  expect(await phone.findByRole('button', /^Take 1, Complete/)).toBeOnTheScreen()
})
