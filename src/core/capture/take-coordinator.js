// Decides when a take starts: waits for the cameras, runs the pre-take check, and keeps the takes that are still open.

import { createId } from '#core/common/ids.js'
import { waitUntil } from '#core/common/waiting.js'
import { updateSettings } from '#core/settings/settings-actions.js'

import { IDLE_TAKE, preTakeCheckChanged, selectNextTakeName } from './capture-slice.js'
import { SETUP_FINDING_KINDS, runPreTakeCheck } from './pre-take-check.js'
import { createRigTake } from './rig-take.js'
import { createSchedule, createSessionFields } from './schedule.js'

const SETTLE_TIMEOUT_MS = 4000

// A camera that is interrupted or has failed will not settle, so the check does not wait for it.
const isPhoneSettled = ({ status, isLost, hasCurrentSettings }) =>
  isLost || ['interrupted', 'failed'].includes(status.cameraStatus) || (hasCurrentSettings && status.takeStatus === 'idle')

export function createTakeCoordinator ({ platform, dispatch, getState, deviceMonitor, publishReadouts, localCapture, getPhones, isBusy, onTakeStart }) {
  const acceptedSetupKeys = new Set()
  let openTakes = []
  let preparation = null

  const getActiveTake = () => openTakes.find((take) => take.isActive()) ?? null

  function beginTake (phones) {
    const name = selectNextTakeName(getState())
    dispatch(updateSettings({ nextTakeNumber: getState().settings.nextTakeNumber + 1 }))
    onTakeStart()
    const command = {
      t: 'start',
      ...createSessionFields(platform, { sessionId: createId(platform.device), name }),
      grid: localCapture.frameTiming.getGrid(),
      devices: phones.map(({ status }) => status.device),
      ...createSchedule(localCapture.frameTiming)
    }
    const take = createRigTake({ platform, localCapture, command, members: phones.slice(1).map(({ member }) => member) })
    openTakes = [...openTakes.filter((openTake) => !openTake.isComplete()), take]
  }

  function checkAndBegin (acceptedFindings) {
    const phones = getPhones()
    const findings = runPreTakeCheck(phones)
    const isBlocked = findings.some(({ isBlocking }) => isBlocking)
    const isAccepted = ({ key }) => acceptedSetupKeys.has(key) || acceptedFindings.some((finding) => finding.key === key)
    if (isBlocked || !findings.every(isAccepted)) {
      dispatch(preTakeCheckChanged({ isBlocked, findings }))
      return
    }
    acceptedSetupKeys.clear()
    for (const { kind, key } of findings) {
      if (SETUP_FINDING_KINDS.includes(kind)) acceptedSetupKeys.add(key)
    }
    beginTake(phones)
  }

  async function startTake (acceptedFindings) {
    if (preparation !== null || getActiveTake() !== null) return
    const ownPreparation = {}
    const isCancelled = () => preparation !== ownPreparation
    preparation = ownPreparation
    dispatch(preTakeCheckChanged(null))
    publishReadouts()
    await deviceMonitor.refresh()
    await waitUntil(platform.clock, () => isCancelled() || (!isBusy() && getPhones().every(isPhoneSettled)), SETTLE_TIMEOUT_MS)
    if (isCancelled()) return
    preparation = null
    checkAndBegin(acceptedFindings)
    publishReadouts()
  }

  function stopTake () {
    preparation = null
    getActiveTake()?.stop()
    publishReadouts()
  }

  function getReadout (localTakeReadout) {
    if (preparation !== null) return { ...IDLE_TAKE, status: 'starting', name: selectNextTakeName(getState()) }
    return getActiveTake()?.getReadout(localTakeReadout) ?? IDLE_TAKE
  }

  return {
    startTake,
    stopTake,
    getReadout,
    getActiveTake,
    getOpenTakes: () => openTakes,
    isPreparing: () => preparation !== null,
    findTake: (sessionId) => openTakes.find((take) => take.command.sessionId === sessionId)
  }
}
