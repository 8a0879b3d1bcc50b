// Drives the phones of a test world through the actions that the screens dispatch.

import { updateControls } from '#core/camera/camera-actions.js'
import { confirmTake, startSolo, startTake, stopTake } from '#core/capture/capture-actions.js'
import { admitDevice, joinRig, openRig } from '#core/rig/rig-actions.js'
import { verifyPackage } from '#core/sessions/verify-package.js'

import { readPackage } from './read-package.js'

const ALIGNMENT_DURATION_MS = 6000
const FOLLOWER_NAMES = ['Left', 'Right', 'Back']

export const getDeviceId = (phone) => phone.getState().settings.deviceId
export const getBannerMessages = (phone) => phone.getState().capture.warnings.map(({ message }) => message)
export const findMember = (leader, phone) => leader.getState().rig.members.find(({ device }) => device.id === getDeviceId(phone))

export async function setControls (world, phone, changes) {
  phone.store.dispatch(updateControls(changes))
  await world.advanceTime(3000)
}

// The default duration is long enough for a phone to be lost, or to reconnect.
export async function setWifi (world, phone, hasWifi, durationMs = 5000) {
  phone.setWifi(hasWifi)
  await world.advanceTime(durationMs)
}

export async function createSoloPhone (world, options) {
  const phone = await world.addPhone({ displayName: 'Front', ...options })
  await phone.dispatch(startSolo())
  await world.advanceTime(1500)
  return phone
}

export async function createLeader (world, options) {
  const leader = await world.addPhone({ displayName: 'Front', ...options })
  await leader.dispatch(openRig('Studio A'))
  return leader
}

export const findAdvertisedRig = (world, leader) => world.network.getRigs().find(({ rigId }) => rigId === leader.getState().rig.id)

// Resolves when the leader has answered.
export async function requestToJoin (world, leader, phone, joinCode = leader.getState().rig.joinCode) {
  await phone.dispatch(joinRig({ rig: findAdvertisedRig(world, leader), joinCode }))
  await world.waitUntil(() => phone.getState().rig.connection !== 'connecting')
}

export async function admitPhone (world, leader, phone) {
  await requestToJoin(world, leader, phone)
  await leader.dispatch(admitDevice(getDeviceId(phone)))
  await world.waitUntil(() => phone.getState().rig.connection === 'connected')
}

// `followers` has the options of `addPhone` for each follower. Resolves with the phones, the leader first, once they are aligned.
export async function createRig (world, { leader: leaderOptions, followers = [{}] } = {}) {
  const phones = [await createLeader(world, leaderOptions)]
  for (const [index, options] of followers.entries()) {
    const follower = await world.addPhone({ displayName: FOLLOWER_NAMES[index] ?? `Phone ${index + 2}`, ...options })
    await admitPhone(world, phones[0], follower)
    phones.push(follower)
  }
  await world.advanceTime(ALIGNMENT_DURATION_MS)
  return phones
}

// Presses Record and resolves with the pre-take check, which is null if the take started.
export async function pressRecord (phone) {
  await phone.dispatch(startTake())
  return phone.getState().capture.preTakeCheck
}

// Accepts any warning, and leaves the take running.
export async function startRecording (world, phone, durationMs = 1500) {
  if (await pressRecord(phone)) await phone.dispatch(confirmTake())
  await world.advanceTime(durationMs)
}

export async function stopRecording (world, phone) {
  phone.store.dispatch(stopTake())
  await world.advanceTime(2000)
}

export async function recordTake (world, phone, durationMs) {
  await startRecording(world, phone, durationMs)
  await stopRecording(world, phone)
}

// The phone's packages, oldest first, read from its storage.
export function readPackages (world, phone) {
  const sessionsDirectory = `${phone.documentsDirectory}/Sessions`
  return world.fs.readdirSync(sessionsDirectory)
    .filter((directoryName) => world.fs.existsSync(`${sessionsDirectory}/${directoryName}/session.json`))
    .map((directoryName) => ({ directoryName, ...readPackage(world.fs, `${sessionsDirectory}/${directoryName}`) }))
    .sort((first, second) => first.session.startedAtUtc.localeCompare(second.session.startedAtUtc))
}

export const readLastPackage = (world, phone) => readPackages(world, phone).at(-1)
export const readLastSession = (world, phone) => readLastPackage(world, phone).session
export const findSyncEntry = (session, phone) => session.syncReport.find(({ deviceId }) => deviceId === getDeviceId(phone))
export const getTrackKinds = (session) => session.tracks.filter(({ deviceId }) => deviceId === session.deviceId).map(({ kind }) => kind)

export async function findDefects (phone, { directory }) {
  return (await verifyPackage({ fileSystem: phone.platform.fileSystem, directory })).defects
}
