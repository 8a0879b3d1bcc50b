// Lead a rig and Join a rig.

import { BYTES_PER_GB } from '#core/common/units.js'
import { declineDevice, openRig } from '#core/rig/rig-actions.js'
import { rigChanged } from '#core/rig/rig-slice.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

import { formRig, requestToJoin } from '../scenario-steps.js'

const LONG_RIG_NAME = 'Soundstage 4, north-east gallery'
const FOLLOWER_NAMES = ['Left', 'Right', 'Back']

export async function lead (api) {
  const { addPhone, tap, type, advanceTime, capture } = api
  const leader = await addPhone({ displayName: 'Front' })
  await tap('Lead a rig')
  await capture('new-rig')
  await tap('Open rig')
  await capture('new-rig-name-error')
  await type('Rig name', 'Studio A')
  await tap('Open rig')
  await advanceTime(1000)
  await capture('rig-empty')

  const [, right] = await formRig(api, leader, { followerCount: 2, getOptions: (index) => ({ displayName: FOLLOWER_NAMES[index] }) })
  right.setThermal('serious')
  right.setFreeBytes(12 * BYTES_PER_GB)
  await requestToJoin(api, leader, await addPhone({ model: PHONE_MODELS.iphone13, displayName: 'Balcony' }))
  await advanceTime(2000)
  await capture('rig-request')
  await tap('Right')
  await capture('rig-member')
  await tap('Remove Right')
  await capture('rig-remove-question')
  await tap('Cancel')
  await tap('Done')
  await tap('Close rig')
  await capture('rig-close-question')
}

export async function fullRig (api) {
  const { addPhone, advanceTime, capture } = api
  const getOptions = (index) => ({ displayName: `Balcony, left of the stairs, #${String(index + 2).padStart(2, '0')}`, recordsMedia: false })
  const leader = await addPhone(getOptions(-1))
  const followers = await formRig(api, leader, { followerCount: 14, rigName: LONG_RIG_NAME, getOptions })
  await requestToJoin(api, leader, await addPhone(getOptions(15)))
  await formRig(api, leader, { followerCount: 1, getOptions: () => getOptions(14) })
  followers[12].setWifi(false)
  await advanceTime(4000)
  await capture('rig-full')
  await capture('rig-full-end', { scrollTo: getOptions(14).displayName })
}

export async function join (api) {
  const { addPhone, tap, type, advanceTime, capture } = api
  const follower = await addPhone({ displayName: 'Left' })
  await tap('Join a rig')
  await capture('join-searching')
  // The page times this state with the browser's clock, not the virtual one.
  await new Promise((resolve) => setTimeout(resolve, 6000))
  await capture('join-none-found')

  const leader = await addPhone({ displayName: 'Front' })
  await leader.dispatch(openRig('Studio A'))
  await advanceTime(1000)
  const [rig] = follower.getState().rig.foundRigs
  await follower.dispatch(rigChanged({ foundRigs: [rig, { ...rig, rigId: 'other', rigName: LONG_RIG_NAME, isCompatible: false }] }))
  await capture('join-list')

  const { joinCode } = leader.getState().rig
  await tap('Studio A')
  await capture('join-code')
  await type('Join code', joinCode === '0000' ? '1111' : '0000')
  await tap('Join')
  await capture('join-wrong-code')
  await type('Join code', joinCode)
  await tap('Join')
  await capture('join-waiting')
  await leader.dispatch(declineDevice(follower.getState().settings.deviceId))
  await advanceTime(500)
  await capture('join-declined')
  for (const joinError of ['full', 'rateLimited', 'versionMismatch', 'unreachable']) {
    await follower.dispatch(rigChanged({ joinError }))
    await capture(`join-${joinError.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`)
  }
}
