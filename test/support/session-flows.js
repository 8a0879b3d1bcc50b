// Puts sessions on the phones of an app world (render-app.jsx), and changes their packages as the Files app would.

import { leaveCaptureMode, startSolo } from '#core/capture/capture-actions.js'
import { startRecording, stopRecording } from '#dev/screenshots/scenario-steps.js'

const TAKE_DURATION_MS = 1000

export const getSessionsDirectory = (phone) => `${phone.documentsDirectory}/Sessions`

export const listPackageNames = (world, phone) => world.fs.readdirSync(getSessionsDirectory(phone))

export const readSessionFile = (world, directory) => JSON.parse(world.fs.readFileSync(`${directory}/session.json`, 'utf8'))

export function editSessionFile (world, directory, changes) {
  world.fs.writeFileSync(`${directory}/session.json`, JSON.stringify({ ...readSessionFile(world, directory), ...changes }))
}

// Records in the phone's current mode, leaves that mode, and returns the package's directory.
export async function recordAndLeave (world, phone, { duringTake } = {}) {
  await startRecording(world, phone, TAKE_DURATION_MS)
  await duringTake?.()
  await stopRecording(world, phone)
  const { directoryName } = phone.getState().capture.savedTake
  await phone.dispatch(leaveCaptureMode())
  return `${getSessionsDirectory(phone)}/${directoryName}`
}

export async function recordSoloTake (world, phone, options) {
  await phone.dispatch(startSolo())
  return recordAndLeave(world, phone, options)
}

export async function openSession (phone, name = /^Take 1,/) {
  await phone.press('Sessions')
  await phone.press(name)
}

export async function editInFilesApp (world, phone, editFiles) {
  await world.perform(() => phone.setAppState('background'))
  editFiles()
  await world.perform(() => phone.setAppState('active'))
}
