// Drives the Capture tab through the screens of an app world (render-app.jsx).

import { fireEvent } from '@testing-library/react-native'

import { readPackage } from '#test/support/read-package.js'
import { getSessionsDirectory, listPackageNames } from '#test/support/session-flows.js'

export const RIG_NAME = 'Studio A'

// What VoiceOver reads after the label.
export const getSpokenValue = (element) => element.props.accessibilityValue?.text ?? element.props['aria-valuetext']

export async function openSolo (world, phoneOptions) {
  const phone = await world.addPhone({ displayName: 'Front', recordsMedia: false, ...phoneOptions })
  await phone.press('Solo')
  await world.waitUntil(() => phone.getState().camera.applied !== null)
  return phone
}

export async function leadRig (world, phoneOptions) {
  const leader = await world.addPhone({ displayName: 'Front', recordsMedia: false, ...phoneOptions })
  await leader.press('Lead a rig')
  await leader.typeText('Rig name', RIG_NAME)
  await leader.press('Open rig')
  await leader.findByLabel(`Join code for ${RIG_NAME}`)
  return leader
}

export const readJoinCode = (leader) => leader.screen.getByText(/^\d{4}$/).props.children

export async function openCodeEntry (world, phoneOptions) {
  const follower = await world.addPhone({ displayName: 'Left', recordsMedia: false, ...phoneOptions })
  await follower.press('Join a rig')
  await follower.press(RIG_NAME)
  return follower
}

export async function submitJoinCode (follower, joinCode) {
  await follower.typeText('Join code', joinCode)
  await follower.press('Join')
}

export async function requestAdmission (world, joinCode, phoneOptions) {
  const follower = await openCodeEntry(world, phoneOptions)
  await submitJoinCode(follower, joinCode)
  await follower.findByText('Waiting for leader')
  return follower
}

// One `perform` renders once, where `world.waitUntil` would render each readout of these seconds.
function waitForAlignment (world, leader) {
  const isAligned = ({ isLeader, phaseStatus, sync }) => isLeader || (phaseStatus === 'aligned' && sync.badge !== 'noData')
  return world.perform(() => world.scheduler.waitUntil(() => leader.getState().rig.members.every(isAligned)))
}

// A leader named Front in its viewfinder, and an aligned follower named Left.
export async function formRigOfTwo (world, { leaderOptions, followerOptions } = {}) {
  const leader = await leadRig(world, leaderOptions)
  const follower = await requestAdmission(world, readJoinCode(leader), followerOptions)
  await leader.press('Admit Left')
  await follower.findByText('Leader connected')
  await waitForAlignment(world, leader)
  await leader.press('Open viewfinder')
  return { leader, follower }
}

export async function pressRecord (phone) {
  await phone.press('Record')
  await phone.findByRole('button', 'Stop')
}

export async function pressStop (phone) {
  await phone.press('Stop')
  await phone.findByText(/^Take \d+ saved$/)
}

// VoiceOver's swipe up (`increment`) or down (`decrement`) on a ruler.
export async function stepRuler (world, phone, label, actionName) {
  await world.perform(() => fireEvent(phone.screen.getByRole('adjustable', { name: label }), 'accessibilityAction', { nativeEvent: { actionName } }))
}

// Drags a ruler by `distanceX` points; a drag to the left raises the value.
export async function dragRuler (world, phone, label, distanceX) {
  const getHandlers = () => phone.screen.getByRole('adjustable', { name: label }).props
  if (!getHandlers().onStartShouldSetResponder()) return
  await world.perform(() => getHandlers().onResponderGrant({ nativeEvent: { pageX: 0 } }))
  await world.perform(() => getHandlers().onResponderMove({ nativeEvent: { pageX: distanceX } }))
  await world.perform(() => getHandlers().onResponderRelease())
}

export async function rotateToLandscape (world, phone) {
  const nativeEvent = { frame: { x: 0, y: 0, width: 852, height: 393 }, insets: { top: 0, right: 59, bottom: 21, left: 59 } }
  await world.perform(() => fireEvent(phone.screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent }))
}

// Fails unless the phone holds exactly one package.
export function readSinglePackage (world, phone) {
  const packageNames = listPackageNames(world, phone)
  expect(packageNames).toHaveLength(1)
  return readPackage(world.fs, `${getSessionsDirectory(phone)}/${packageNames[0]}`)
}
