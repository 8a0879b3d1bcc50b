// The README's picture: npm run screenshots -- readme --variants medium --picture docs/images/phaseline.png

import { formRig, startRecording, stopRecording } from '../scenario-steps.js'

export async function fourPhoneShoot (api) {
  const { addPhone, tap, type, capture } = api
  const leader = await addPhone()
  await capture('mode-picker')

  await tap('Lead a rig')
  await type('Rig name', 'Studio A')
  await tap('Open rig')
  await formRig(api, leader, { followerCount: 3 })
  await capture('rig')

  await tap('Open viewfinder')
  await startRecording(api, leader, 14500)
  await capture('recording')

  await stopRecording(api, leader)
  await tap('Back to rig')
  await tap('Sessions')
  await tap('Take 1')
  await capture('session')
}
