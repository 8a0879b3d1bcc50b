// The viewfinders of a leader and a follower.

import { updateControls } from '#core/camera/camera-actions.js'
import { captureStill, leaveCaptureMode } from '#core/capture/capture-actions.js'
import { readoutsUpdated } from '#core/common/readouts.js'
import { removeDevice } from '#core/rig/rig-actions.js'
import { updateSettings } from '#core/settings/settings-actions.js'

import { formRig, requestToJoin, startRecording } from '../scenario-steps.js'

const FOLLOWER_NAMES = ['Left', 'Right', 'Back']

async function formSmallRig (api) {
  const leader = await api.addPhone({ displayName: 'Front' })
  const followers = await formRig(api, leader, { followerCount: 3, getOptions: (index) => ({ displayName: FOLLOWER_NAMES[index] }) })
  await leader.dispatch(updateControls({ iso: 640, shutterS: 1 / 120, wbK: 5300, tint: 4, parityLocked: true }))
  await api.advanceTime(2000)
  return { leader, followers }
}

export async function leaderTake (api) {
  const { addPhone, tap, advanceTime, capture } = api
  const { leader, followers } = await formSmallRig(api)
  await tap('Open viewfinder')
  await tap('Shutter')
  await capture('leader-controls', { landscape: true })
  await tap('Focus')
  await capture('leader-controls-held-auto')
  await tap('Done')

  await startRecording(api, leader, 1000)
  followers[1].setThermal('serious')
  await advanceTime(2000)
  await capture('leader-recording', { landscape: true })

  followers[2].setWifi(false)
  await requestToJoin(api, leader, await addPhone({ displayName: 'Balcony' }))
  await advanceTime(3500)
  await tap('Still')
  await advanceTime(1500)
  await capture('leader-lost-phone', { landscape: true })
  await tap('Balcony wants to join')
  await capture('leader-roster', { landscape: true })
}

export async function leaderAlone (api) {
  const leader = await api.addPhone({ displayName: 'Front' })
  await formRig(api, leader, { followerCount: 0 })
  await api.tap('Open viewfinder')
  await api.capture('leader-alone', { landscape: true })
  await api.tap('Leader')
  await api.capture('leader-own-details')
  await api.tap('Done')
  await startRecording(api, leader, 1000)
  await api.tap('Back to rig')
  await api.capture('leader-exit-question')
}

// The widest figures, and transient states that the simulator passes too quickly to capture.
export async function poorSync (api) {
  const { tap, capture } = api
  const { leader } = await formSmallRig(api)
  await tap('Open viewfinder')
  const sync = { badge: 'poor', clockOffsetUs: -12345, offsetBoundUs: 18200, jitterUs: 23456, limitingFigure: 'offset', phaseErrorUs: -16600 }
  const members = leader.getState().rig.members.map((member, index) => index === 1 ? { ...member, sync } : member)
  leader.store.dispatch(readoutsUpdated({
    rig: { sync, members },
    camera: { isMetering: true },
    device: { batteryPct: 100, freeBytes: 182e9, thermal: 'critical' },
    capture: { savedTake: { name: 'Take 12', directoryName: 'take-12', state: 'failed', stopReason: 'startFailed' } }
  }))
  await capture('leader-poor-sync', { landscape: true })
}

export async function sixteenPhones (api) {
  const { addPhone, tap, advanceTime, capture } = api
  const getOptions = (index) => ({ displayName: `Balcony, left of the stairs, #${String(index + 2).padStart(2, '0')}`, recordsMedia: false })
  const leader = await addPhone(getOptions(-1))
  const followers = await formRig(api, leader, { followerCount: 15, rigName: 'Soundstage 4, north-east gallery', getOptions })
  await leader.dispatch(updateSettings({ timeUnit: 'ms', nextTakeNumber: 128 }))
  await leader.dispatch(updateControls({ iso: 4000, logProfile: true, matteOn: true, parityLocked: true }))
  followers[9].setWifi(false)
  followers[12].setThermal('critical')
  await advanceTime(5000)
  await tap('Open viewfinder')
  await capture('sixteen-idle', { landscape: true })
  await tap('more warnings')
  await capture('sixteen-warnings')
  await tap('Done')
  await tap('Record')
  await advanceTime(1000)
  await capture('sixteen-blocked', { landscape: true })
  await tap('OK')
  await tap('Controls')
  await capture('sixteen-controls')
  await capture('sixteen-controls-end', { scrollTo: 'Log profile' })
  await tap('Done')
  await tap(getOptions(9).displayName)
  await capture('sixteen-lost-member')
}

export async function followerTake (api) {
  const { show, tap, advanceTime, capture } = api
  const { leader, followers: [follower, otherFollower, lastFollower] } = await formSmallRig(api)
  show(follower)
  await capture('follower-idle', { landscape: true })
  await tap('Sync')
  await capture('follower-sync')
  await tap('Done')
  await tap('Leave rig')
  await capture('follower-exit-question')
  await tap('Stay')

  await startRecording(api, leader, 2000)
  await leader.dispatch(captureStill())
  await advanceTime(1500)
  await capture('follower-recording', { landscape: true })
  follower.setWifi(false)
  await advanceTime(4000)
  await capture('follower-unreachable', { landscape: true })

  show(otherFollower)
  await leader.dispatch(removeDevice(otherFollower.getState().settings.deviceId))
  await advanceTime(2000)
  await capture('follower-removed')

  show(lastFollower)
  await leader.dispatch(leaveCaptureMode())
  await advanceTime(1000)
  await capture('follower-closed', { landscape: true })
}
