import { NS_PER_US } from '#core/common/units.js'
import { ALIGNED_THRESHOLD_US } from '#core/phase/phase-meter.js'
import { formRigOfTwo, getSpokenValue, pressRecord, pressStop, readSinglePackage } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test('check 4: Record and Stop give both phones one session id, and start times within the displayed offset', async () => {
  const world = createAppWorld()
  const { leader, follower } = await formRigOfTwo(world)
  const displayedOffsetUs = Number(getSpokenValue(leader.screen.getByLabelText('Sync')).match(/Offset [+−]?(\d+) µs/)[1])

  await pressRecord(leader)
  await world.advanceTime(1000)
  await pressStop(leader)
  await follower.findByText('Take 1 saved')

  const [leaderPackage, followerPackage] = [leader, follower].map((phone) => readSinglePackage(world, phone))
  expect(followerPackage.session).toMatchObject({ id: leaderPackage.session.id, state: 'complete' })
  expect(Math.abs(followerPackage.session.startRigTimeNs - leaderPackage.session.startRigTimeNs)).toBeLessThanOrEqual(displayedOffsetUs * NS_PER_US)

  // The start time is the scheduled one, so the frames are compared too: both phones recorded the same grid frames.
  const readGridFrames = ({ readFrames }) => readFrames().map(({ rigFrameIndex }) => rigFrameIndex)
  expect(readGridFrames(followerPackage)).toEqual(readGridFrames(leaderPackage))

  const [leaderStartNs, followerStartNs] = [leaderPackage, followerPackage].map(({ readFrames }) => readFrames()[0].rigTimeNs)
  expect(Math.abs(followerStartNs - leaderStartNs)).toBeLessThanOrEqual(ALIGNED_THRESHOLD_US * NS_PER_US)
})
