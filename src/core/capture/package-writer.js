// Writes the changes to one session.json in order. Changes wait until the package exists, and a change whose write
// fails is written with the next one, so a full disk delays it and does not lose it.

import { getWorstSync } from '#core/clock/sync-quality.js'
import { createTaskQueue } from '#core/common/task-queue.js'
import { NS_PER_S } from '#core/common/units.js'

import { setSyncFigures } from './session-updates.js'

const SYNC_SAVE_INTERVAL_NS = 10 * NS_PER_S
// Reached only when the package is gone or the disk stays full.
const MAX_PENDING_CHANGE_COUNT = 2000

export function createPackageWriter ({ clock, sessionLibrary }) {
  const enqueueTask = createTaskQueue()
  const worstSyncByDeviceId = new Map()
  let pendingChanges = []
  let location = null
  let syncSavedAtNs = -Infinity

  function applySyncFigures (session) {
    return [...worstSyncByDeviceId].reduce((nextSession, [deviceId, sync]) => setSyncFigures(nextSession, deviceId, sync), session)
  }

  async function writePendingChanges (options) {
    const changes = [...pendingChanges]
    const applyChanges = (session) => applySyncFigures(changes.reduce((nextSession, change) => change(nextSession), session))
    const session = await sessionLibrary.updatePackage(location.directoryName, applyChanges, options)
    pendingChanges = pendingChanges.slice(changes.length)
    return session
  }

  function writeInBackground () {
    enqueueTask(() => location && pendingChanges.length > 0 && writePendingChanges({ shouldMeasureSize: false })).catch(() => {})
  }

  function update (change) {
    if (pendingChanges.length < MAX_PENDING_CHANGE_COUNT) pendingChanges.push(change)
    writeInBackground()
  }

  return {
    update,
    // { directoryName, directory }, or null before `create` has succeeded.
    getLocation: () => location,

    async create (session) {
      location = await sessionLibrary.createPackage(session)
      writeInBackground()
    },

    // Resolves with the stored session once `change` and everything before it are on disk.
    save (change) {
      pendingChanges.push(change)
      return enqueueTask(() => writePendingChanges({ shouldMeasureSize: true }))
    },

    // The sync report keeps the worst of each figure. It is written with every other change, and every 10 s.
    addSync (deviceId, sync) {
      worstSyncByDeviceId.set(deviceId, getWorstSync([worstSyncByDeviceId.get(deviceId) ?? sync, sync]))
      if (clock.getHostTimeNs() - syncSavedAtNs < SYNC_SAVE_INTERVAL_NS) return
      syncSavedAtNs = clock.getHostTimeNs()
      update((session) => session)
    }
  }
}
