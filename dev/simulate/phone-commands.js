// What a person does on one phone during `npm run simulate`, through the actions that the screens dispatch.

import { launchApp } from '#core/app/app-actions.js'
import { updateControls } from '#core/camera/camera-actions.js'
import { confirmTake, startSolo, startTake, stopTake } from '#core/capture/capture-actions.js'
import { NS_PER_MS } from '#core/common/units.js'
import { delay, waitUntil } from '#core/common/waiting.js'
import { admitDevice, joinRig, openRig } from '#core/rig/rig-actions.js'
import { SESSIONS_DIRECTORY } from '#core/sessions/package-layout.js'
import { readSession } from '#core/sessions/session-file.js'

const STEP_TIMEOUT_MS = 60000
const REPORT_POLL_INTERVAL_MS = 100

const isAligned = ({ isLeader, status, phaseStatus, sync }) => status === 'admitted' && phaseStatus === 'aligned' && (isLeader || sync.badge !== 'noData')

function hasAllReports ({ deviceId, devices }) {
  const isLeader = devices.some(({ id, role }) => id === deviceId && role === 'leader')
  return !isLeader || devices.every(({ stopReason }) => stopReason !== null)
}

export function createPhoneCommands ({ platform: { clock, fileSystem }, store: { dispatch, getState }, getAdvertisedRig }) {
  const sessionsDirectory = `${fileSystem.documentsDirectory}/${SESSIONS_DIRECTORY}`
  const listPackageNames = async () => (await fileSystem.listDirectory(sessionsDirectory)).map(({ name }) => name)
  let earlierPackageNames
  let recordPressNs

  async function waitForState (description, predicate) {
    if (!await waitUntil(clock, () => predicate(getState()), STEP_TIMEOUT_MS)) throw new Error(`timed out after ${STEP_TIMEOUT_MS} ms waiting for ${description}`)
  }

  const waitForCamera = () => waitForState('the camera', ({ camera }) => camera.status === 'running' && !camera.isMetering)

  async function applyControls (controls) {
    dispatch(updateControls(controls))
    await waitForState('the frame rate', ({ camera }) => camera.applied?.fps === controls.fps)
    await waitForCamera()
  }

  return {
    async launch () {
      await dispatch(launchApp())
      earlierPackageNames = await listPackageNames()
    },

    async startSolo (controls) {
      await dispatch(startSolo())
      await applyControls(controls)
    },

    async openRig (controls) {
      if (!await dispatch(openRig('Simulated rig'))) throw new Error(getState().rig.openErrorMessage)
      await applyControls(controls)
      return { rig: getAdvertisedRig(), joinCode: getState().rig.joinCode }
    },

    async joinRig (invitation) {
      await dispatch(joinRig(invitation))
      await waitForState('the leader to answer', ({ rig }) => rig.connection === 'waiting' || rig.joinError !== null)
      if (getState().rig.joinError !== null) throw new Error(`joinError is ${getState().rig.joinError}`)
    },

    async admitNextDevice () {
      await waitForState('a join request', ({ rig }) => rig.requests.length > 0)
      const { id } = getState().rig.requests[0]
      await dispatch(admitDevice(id))
      await waitForState('the admission', ({ rig }) => rig.members.some(({ device }) => device.id === id))
    },

    async waitForAlignment () {
      await waitForCamera()
      await waitForState('clock sync and phase alignment', ({ rig }) => rig.members.every(isAligned))
    },

    // Answers the pre-take check with "Record anyway", and returns its messages.
    async startTake () {
      await dispatch(startTake())
      const messages = getState().capture.preTakeCheck?.findings.map(({ message }) => message) ?? []
      if (messages.length > 0) await dispatch(confirmTake())
      recordPressNs = clock.getHostTimeNs()
      await waitForState('the take to start', ({ capture }) => capture.take.status !== 'idle')
      return messages
    },

    // Start and stop have the same lead time, so the take is as long as the interval between the presses.
    async stopTakeAfter (durationS) {
      await delay(clock, durationS * 1000 - (clock.getHostTimeNs() - recordPressNs) / NS_PER_MS)
      await dispatch(stopTake())
    },

    // Returns the package's directory.
    async waitForRecording () {
      await waitForState('the first frame', ({ capture }) => capture.take.status === 'recording')
      return `${sessionsDirectory}/${(await listPackageNames()).find((name) => !earlierPackageNames.includes(name))}`
    },

    // A leader's package is final only when it holds each follower's report.
    async waitForSavedTake () {
      await waitForState('the take to be saved', ({ capture }) => capture.savedTake !== null && capture.take.status === 'idle')
      const directory = `${sessionsDirectory}/${getState().capture.savedTake.directoryName}`
      for (let elapsedMs = 0; elapsedMs < STEP_TIMEOUT_MS; elapsedMs += REPORT_POLL_INTERVAL_MS) {
        const session = await readSession(fileSystem, directory)
        if (hasAllReports(session)) return { directory, session }
        await delay(clock, REPORT_POLL_INTERVAL_MS)
      }
      throw new Error(`timed out after ${STEP_TIMEOUT_MS} ms waiting for the followers' reports`)
    }
  }
}
