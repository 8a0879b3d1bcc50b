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

export function createTakeCoordinator ({ platform, dispatch, getState, deviceMonitor, publishReadouts, localCapture, getPhones, isCapturingStill, onTakeStart }) {
  // The findings that the operator has accepted: for earlier takes, and since the last press of Record.
  let acceptedSetupKeys = []
  let confirmedKeys = []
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

  function checkAndBeginTake () {
    const phones = getPhones()
    const findings = runPreTakeCheck(phones)
    const isBlocked = findings.some(({ isBlocking }) => isBlocking)
    const isAccepted = ({ key }) => acceptedSetupKeys.includes(key) || confirmedKeys.includes(key)
    if (isBlocked || !findings.every(isAccepted)) {
      dispatch(preTakeCheckChanged({ isBlocked, findings }))
      return
    }
    acceptedSetupKeys = findings.filter(({ kind }) => SETUP_FINDING_KINDS.includes(kind)).map(({ key }) => key)
    confirmedKeys = []
    beginTake(phones)
  }

  async function prepareTake (acceptedKeys) {
    if (preparation !== null || getActiveTake() !== null) return
    confirmedKeys = acceptedKeys
    const ownPreparation = {}
    const isCancelled = () => preparation !== ownPreparation
    preparation = ownPreparation
    dispatch(preTakeCheckChanged(null))
    publishReadouts()
    await deviceMonitor.refresh()
    await waitUntil(platform.clock, () => isCancelled() || (!isCapturingStill() && getPhones().every(isPhoneSettled)), SETTLE_TIMEOUT_MS)
    if (isCancelled()) return
    preparation = null
    checkAndBeginTake()
    publishReadouts()
  }

  // Answers accumulate, so findings that come and go cannot ask for ever.
  function confirmTake () {
    const findings = getState().capture.preTakeCheck?.findings ?? []
    return prepareTake([...confirmedKeys, ...findings.map(({ key }) => key)])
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
    startTake: () => prepareTake([]),
    confirmTake,
    stopTake,
    getReadout,
    getActiveTake,
    getOpenTakes: () => openTakes,
    isPreparing: () => preparation !== null,
    findTake: (sessionId) => openTakes.find((take) => take.command.sessionId === sessionId)
  }
}
