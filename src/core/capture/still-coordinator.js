// Fires stills on every phone and counts the ones that deliver. Outside a take they go into one stills-only session.

import { createId } from '#core/common/ids.js'

import { createSchedule, createSessionFields } from './schedule.js'
import { createStillReadout } from './still-readout.js'

export function createStillCoordinator ({ platform, localCapture }) {
  const { frameTiming } = localCapture
  const readout = createStillReadout(platform.clock)
  const stillIds = new Set()
  let stillsSessionFields = null

  function getSessionFields (takeCommand) {
    if (takeCommand) return { sessionId: takeCommand.sessionId, name: takeCommand.name, startedAtUtc: takeCommand.startedAtUtc }
    stillsSessionFields ??= createSessionFields(platform, { sessionId: createId(platform.device), name: 'Stills' })
    return stillsSessionFields
  }

  // `phones` are those that take the still, the leader first.
  function captureStill ({ phones, takeCommand }) {
    if (readout.isCapturing()) return
    const command = {
      t: 'still',
      id: createId(platform.device),
      ...getSessionFields(takeCommand),
      grid: frameTiming.getGrid(),
      devices: phones.map(({ status }) => status.device),
      ...createSchedule(frameTiming)
    }
    const [leader, ...followers] = phones
    const reachedPhones = [leader, ...followers.filter(({ member }) => member.send(command))]
    stillIds.add(command.id)
    readout.start({ id: command.id, expectedCount: phones.length, pendingDeviceIds: reachedPhones.map(({ status }) => status.device.id) })
    for (const { member, sync } of followers) localCapture.getWriter(command.sessionId).addSync(member.id, sync)
    localCapture.captureStill(command)
  }

  return {
    captureStill,
    addReport: readout.addReport,
    releaseDevice: readout.releaseDevice,
    isCapturing: readout.isCapturing,
    getReadout: readout.getReadout,
    hasStill: (stillId) => stillIds.has(stillId),
    endStillsSession: () => { stillsSessionFields = null }
  }
}
