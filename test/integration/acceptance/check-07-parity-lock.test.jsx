import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { formRigOfTwo, pressRecord, pressStop, readSinglePackage, stepRuler } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

// Returns each phone's session after a take with parity lock at ISO 200.
async function recordWithParityLock (followerModel) {
  const world = createAppWorld()
  const { leader, follower } = await formRigOfTwo(world, { followerOptions: { model: followerModel } })
  await leader.press('Controls')
  await leader.press('Parity lock', { role: 'switch' })
  await leader.press('Manual')
  while (leader.getState().camera.controls.iso > 200) await stepRuler(world, leader, 'ISO', 'decrement')
  expect(leader.screen.getByRole('adjustable', { name: 'ISO' })).toHaveAccessibilityValue({ text: '200' })
  await leader.press('Done')

  await pressRecord(leader)
  await world.advanceTime(500)
  await pressStop(leader)
  await follower.findByText('Take 1 saved')
  return [leader, follower].map((phone) => readSinglePackage(world, phone).session)
}

test('check 7: with parity lock and ISO 200, every session.json records ISO 200', async () => {
  const sessions = await recordWithParityLock(PHONE_MODELS.iphone15)
  expect(sessions.map(({ settings }) => settings)).toMatchObject([{ iso: 200, parityLocked: true }, { iso: 200, parityLocked: true }])
})

test('check 7: a phone that cannot reach ISO 200 records its clamped value and a controlRejected warning', async () => {
  const [, followerSession] = await recordWithParityLock({ ...PHONE_MODELS.iphone15, minIso: 250 })
  expect(followerSession.settings.iso).toBe(250)
  expect(followerSession.warnings).toMatchObject([{ kind: 'controlRejected', message: expect.stringContaining('250') }])
})
