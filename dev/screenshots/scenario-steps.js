// Steps that several scenarios share. Each takes the scenario's API first.

import { confirmTake, startTake, stopTake } from '#core/capture/capture-actions.js'
import { openRig } from '#core/rig/rig-actions.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { admitPhone } from '#test/support/rig-helpers.js'

export { requestToJoin } from '#test/support/rig-helpers.js'

const FOLLOWER_MODELS = [PHONE_MODELS.iphone15Pro, PHONE_MODELS.iphone17Pro, PHONE_MODELS.iphone15, PHONE_MODELS.iphone13]
const SYNC_DURATION_MS = 6000

// Adds and admits followers, opening the rig if `leader` has none, and waits for sync. `getOptions(index)` goes to `addPhone`.
export async function formRig (api, leader, { followerCount, rigName = 'Studio A', getOptions = () => ({}) }) {
  if (leader.getState().capture.mode !== 'leader') await leader.dispatch(openRig(rigName))
  const followers = []
  for (let index = 0; index < followerCount; index++) {
    const follower = await api.addPhone({ model: FOLLOWER_MODELS[index % FOLLOWER_MODELS.length], ...getOptions(index) })
    await admitPhone(api, leader, follower)
    followers.push(follower)
  }
  await api.advanceTime(SYNC_DURATION_MS)
  return followers
}

// Accepts the pre-take check's warnings, and leaves the take running after `durationMs`.
export async function startRecording ({ advanceTime, waitUntil }, phone, durationMs) {
  await waitUntil(() => phone.getState().camera.applied !== null)
  await phone.dispatch(startTake())
  if (phone.getState().capture.preTakeCheck !== null) await phone.dispatch(confirmTake())
  await waitUntil(() => phone.getState().capture.take.status === 'recording')
  await advanceTime(durationMs)
}

export async function stopRecording ({ advanceTime, waitUntil }, phone) {
  await phone.dispatch(stopTake())
  await waitUntil(() => phone.getState().capture.take.status === 'idle')
  await advanceTime(500)
}
