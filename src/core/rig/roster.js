// The leader's members, in the order of admission. The coordinator hears of each change through `getCoordinator()`.

import { createClockEpochReader } from '#core/clock/clock-epoch.js'

import { createMember } from './member.js'
import { MAX_DEVICE_COUNT } from './protocol.js'

export function createRoster ({ platform, deviceMonitor, rigName, getCoordinator }) {
  const getClockEpoch = createClockEpochReader(platform.clock)
  let members = []

  const findMember = (deviceId) => members.find(({ id }) => id === deviceId)

  function connectMember (member, connectionId) {
    member.connect(connectionId)
    member.send({ t: 'admitted', token: member.token, rigName, leaderName: deviceMonitor.getDevice().displayName })
    // The ping carries the clock epoch, which the member must know before it obeys a repeated start.
    member.sendPing()
    getCoordinator().handleMemberConnected(member)
  }

  function removeMember (deviceId, reason) {
    const member = findMember(deviceId)
    if (member === undefined) return
    member.send({ t: 'refused', reason })
    member.disconnect()
    members = members.filter((otherMember) => otherMember !== member)
    getCoordinator().handleMemberRemoved(member)
  }

  // A phone that joins again after a relaunch replaces its lost self.
  function addMember (device, connectionId) {
    removeMember(device.id, 'removed')
    const member = createMember({
      platform,
      device,
      getClockEpoch,
      getRigTimeNs: getCoordinator().frameTiming.getRigTimeNs,
      onReport: (report) => getCoordinator().handleMemberReport(member, report),
      onLeave: () => removeMember(device.id, 'removed')
    })
    members = [...members, member]
    connectMember(member, connectionId)
  }

  return {
    addMember,
    removeMember,
    getMembers: () => members,
    findByConnection: (connectionId) => members.find((member) => member.getConnectionId() === connectionId),
    reconnectMember: (deviceId, connectionId) => connectMember(findMember(deviceId), connectionId),
    isTokenValid: (deviceId, token) => findMember(deviceId)?.token === token,
    isConnected: (deviceId) => deviceId === deviceMonitor.getDevice().id || (findMember(deviceId)?.getConnectionId() ?? null) !== null,
    // The leader is one of the MAX_DEVICE_COUNT.
    hasRoomFor: (deviceId) => findMember(deviceId) !== undefined || members.length + 1 < MAX_DEVICE_COUNT,

    markSilentMembersLost () {
      for (const member of members) {
        if (member.markLostIfSilent()) getCoordinator().handleMemberLost(member)
      }
    }
  }
}
