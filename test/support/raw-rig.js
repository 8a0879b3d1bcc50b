// Peers that speak the rig protocol by hand, to a real leader or a real follower.

import { PROTOCOL_VERSION } from '#core/rig/protocol.js'
import { admitDevice, joinRig } from '#core/rig/rig-actions.js'

import { findAdvertisedRig } from './rig-helpers.js'

export const createTestId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

export const RAW_DEVICE = {
  id: createTestId(1),
  displayName: 'Raw',
  model: 'iPhone 15',
  modelId: 'iPhone15,4',
  hasDepth: false,
  supportsLog: false,
  supportsGenlock: false,
  batteryPct: 80,
  freeBytes: 64e9,
  thermal: 'nominal'
}

export const createJoinRequest = (leader, changes) =>
  ({ t: 'join', protocolVersion: PROTOCOL_VERSION, rigId: leader.getState().rig.id, joinCode: leader.getState().rig.joinCode, device: RAW_DEVICE, ...changes })

export const createRejoinRequest = (leader, token) =>
  ({ t: 'rejoin', protocolVersion: PROTOCOL_VERSION, rigId: leader.getState().rig.id, deviceId: RAW_DEVICE.id, token })

export const connectToLeader = (world, leader, peer = world.addRawPeer()) => world.runUntilSettled(peer.connect(findAdvertisedRig(world, leader)))

export async function sendAndWait (world, connection, message) {
  connection.send(message)
  await world.advanceTime(50)
}

// Resolves with the admitted connection and its token.
export async function admitRawFollower (world, leader) {
  const connection = await connectToLeader(world, leader)
  await sendAndWait(world, connection, createJoinRequest(leader))
  leader.store.dispatch(admitDevice(RAW_DEVICE.id))
  await world.advanceTime(50)
  return { connection, token: connection.receivedMessages.find(({ t }) => t === 'admitted').token }
}

export const ADMITTED_MESSAGE = { t: 'admitted', token: createTestId(2), rigName: 'Raw rig', leaderName: 'Raw' }

// Makes `phone` a follower of a raw peer, and resolves with that peer.
export async function joinRawLeader (world, phone) {
  const peer = world.addRawPeer()
  const { port } = peer.listen()
  await phone.dispatch(joinRig({ rig: { rigId: createTestId(3), rigName: 'Raw rig', host: peer.address, port }, joinCode: '1234' }))
  await world.waitUntil(() => peer.acceptedConnections.length > 0)
  await sendAndWait(world, peer.acceptedConnections[0], ADMITTED_MESSAGE)
  return peer
}
