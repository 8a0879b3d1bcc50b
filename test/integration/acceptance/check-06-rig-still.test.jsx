import { formRigOfTwo, readSinglePackage } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test('check 6: Still on the leader gives each phone a sync frame and a detail shot, each with its own capture time', async () => {
  const world = createAppWorld()
  const { leader, follower } = await formRigOfTwo(world, { leaderOptions: { recordsMedia: true }, followerOptions: { recordsMedia: true } })

  await leader.press('Still')

  expect(await leader.findByText('Still saved on 2 of 2 phones')).toBeOnTheScreen()
  expect(await follower.findByText('Still saved')).toBeOnTheScreen()
  for (const phone of [leader, follower]) {
    const { directory, session } = readSinglePackage(world, phone)
    const still = session.stills.find(({ deviceId }) => deviceId === session.deviceId)
    expect(world.fs.statSync(`${directory}/${still.syncFrameFile}`).size).toBeGreaterThan(0)
    expect(world.fs.statSync(`${directory}/${still.detailFile}`).size).toBeGreaterThan(0)
    expect(Math.abs(still.syncCaptureNs - still.triggerRigTimeNs)).toBeLessThan(session.frameGrid.periodNs)
    expect(still.detailCaptureNs).toBeGreaterThan(still.syncCaptureNs)
  }
})
