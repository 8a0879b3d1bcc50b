// The README's picture: npm run screenshots -- readme --variants medium --picture docs/images/phaseline.png

import { leaveCaptureMode } from '#core/capture/capture-actions.js'

import { formRig, startRecording, stopRecording } from '../scenario-steps.js'

export async function fourPhoneShoot (api) {
  const { addPhone, show, tap, type, capture } = api
  const leader = await addPhone()
  await capture('mode-picker')

  await tap('Lead a rig')
  await type('Rig name', 'Studio A')
  await tap('Open rig')
  const [follower] = await formRig(api, leader, { followerCount: 3 })
  await capture('rig')

  await tap('Open viewfinder')
  await startRecording(api, leader, 14500)
  await capture('leader')
  show(follower)
  await capture('follower')

  await stopRecording(api, leader)
  await leader.dispatch(leaveCaptureMode())
  show(leader)
  await tap('Sessions')
  await tap('Take 1')
  await capture('session')
}
