// Steps that fill the session library. Each takes the scenario's API first.

import { captureStill, leaveCaptureMode, startSolo } from '#core/capture/capture-actions.js'
import { createId } from '#core/common/ids.js'

import { startRecording, stopRecording } from './scenario-steps.js'

export const LONG_NAME = 'Full routine with wardrobe no. 2'

export const getPackageDirectory = (phone, directoryName) => `${phone.documentsDirectory}/Sessions/${directoryName}`

export async function editSessionFile (phone, directory, getChanges) {
  const session = JSON.parse(await phone.fileSystem.readText(`${directory}/session.json`))
  await phone.fileSystem.replaceText(`${directory}/session.json`, JSON.stringify({ ...session, ...getChanges(session) }))
}

export async function takeStill ({ advanceTime, waitUntil }, phone) {
  await phone.dispatch(captureStill())
  await advanceTime(500)
  await waitUntil(() => phone.getState().capture.still?.status === 'done')
}

// Records in the phone's current mode, leaves that mode, and returns the package's directory.
export async function recordAndLeave (api, phone, { duringTake } = {}) {
  await startRecording(api, phone, 1000)
  await duringTake?.()
  await stopRecording(api, phone)
  const { directoryName } = phone.getState().capture.savedTake
  await phone.dispatch(leaveCaptureMode())
  return getPackageDirectory(phone, directoryName)
}

export async function recordSoloTake (api, phone, options) {
  await phone.dispatch(startSolo())
  return recordAndLeave(api, phone, options)
}

export async function recordInterruptedTake (api, phone, durationMs) {
  await phone.dispatch(startSolo())
  await startRecording(api, phone, durationMs)
  await phone.relaunch()
}

// The viewfinder covers the tabs during a take, so this opens a package as the recorder would, without a take.
export async function createRecordingPackage (phone, templateDirectory) {
  const template = JSON.parse(await phone.platform.fileSystem.readText(`${templateDirectory}/session.json`))
  const session = { ...template, id: createId(phone.platform.device), name: 'Take 2', state: 'recording', endRigTimeNs: null, stopReason: null }
  await phone.dispatch((dispatch, getState, { sessionLibrary }) => sessionLibrary.createPackage(session))
}
