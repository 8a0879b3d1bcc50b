// The leader: a coordinator whose members are phones on the network.

import { getWorstSync } from '#core/clock/sync-quality.js'
import { createCoordinator } from '#core/capture/coordinator.js'
import { toMemberReadout } from '#core/capture/phone-snapshots.js'
import { createId } from '#core/common/ids.js'

import { createAdmission } from './admission.js'
import { PROTOCOL_VERSION, STATUS_INTERVAL_NS } from './protocol.js'
import { rigChanged } from './rig-slice.js'
import { createRoster } from './roster.js'

function getRigState (takeStatus, phoneCount) {
  if (takeStatus === 'idle') return phoneCount > 1 ? 'ready' : 'forming'
  return takeStatus === 'stopping' ? 'stopping' : 'recording'
}

export async function openLeaderMode (services, rigName) {
  const { platform, dispatch, publishReadouts } = services
  const { clock, rigTransport, rigDiscovery } = platform
  const rig = { id: createId(platform.device), name: rigName }
  const { port } = await rigTransport.listen()
  const roster = createRoster({ ...services, rigName, getCoordinator: () => coordinator })
  const coordinator = createCoordinator({ services, rig, roster })
  const admission = createAdmission({ platform, rigId: rig.id, roster, publishReadouts })
  let syncSentAtNs = -Infinity

  // The time is read before anything else, because it is t4 of a clock exchange.
  function handleMessage ({ connectionId, message }) {
    const receivedNs = coordinator.frameTiming.getRigTimeNs()
    const member = roster.findByConnection(connectionId)
    if (member) member.handleMessage(message, receivedNs)
    else admission.handleMessage(connectionId, message)
  }

  function handleClose ({ connectionId }) {
    admission.removeConnection(connectionId)
    roster.findByConnection(connectionId)?.disconnect()
  }

  const subscriptions = [rigTransport.onConnection(admission.addConnection), rigTransport.onMessage(handleMessage), rigTransport.onClose(handleClose)]

  function sendSync (followers) {
    if (clock.getHostTimeNs() - syncSentAtNs < STATUS_INTERVAL_NS) return
    syncSentAtNs = clock.getHostTimeNs()
    const grid = coordinator.frameTiming.getGrid()
    for (const { member, sync } of followers) member.send({ t: 'sync', grid, reportCount: member.getReportCount(), measurement: sync })
  }

  function createReadouts (phones) {
    const readouts = coordinator.getReadouts(phones)
    return {
      ...readouts,
      rig: {
        state: getRigState(readouts.capture.take.status, phones.length),
        sync: getWorstSync(phones.map(({ sync }) => sync)),
        requests: admission.getWaitingDevices(),
        members: phones.map(toMemberReadout)
      }
    }
  }

  function update () {
    admission.closeSilentConnections()
    roster.markSilentMembersLost()
    const phones = coordinator.getPhones()
    coordinator.update(phones)
    sendSync(phones.slice(1))
    return createReadouts(phones)
  }

  function removeDevice (deviceId) {
    roster.removeMember(deviceId, 'removed')
    publishReadouts()
  }

  async function close () {
    await coordinator.finishTakes()
    for (const { id } of roster.getMembers()) roster.removeMember(id, 'closed')
    admission.close()
    subscriptions.forEach((unsubscribe) => unsubscribe())
    rigDiscovery.stopAdvertising()
    rigTransport.stopListening()
    await coordinator.close()
  }

  rigDiscovery.advertise({ rigId: rig.id, rigName, port, protocolVersion: PROTOCOL_VERSION })
  dispatch(rigChanged({ ...rig, joinCode: admission.joinCode, openErrorMessage: null }))

  return {
    coordinator,
    leader: { admitDevice: admission.admitDevice, declineDevice: admission.declineDevice, removeDevice },
    update,
    close,
    stopTake: coordinator.stopTake,
    getReadouts: () => createReadouts(coordinator.getPhones())
  }
}
