// Opens sessions on the phones of an app world (render-app.jsx), and changes their packages
// as the Files app would.

import { readPackage } from '#test/support/read-package.js'

export { createRecordingPackage, recordAndLeave, recordSoloTake, takeStill } from '#dev/screenshots/library-steps.js'

export const getSessionsDirectory = (phone) => `${phone.documentsDirectory}/Sessions`

export const listPackageNames = (world, phone) => world.fs.readdirSync(getSessionsDirectory(phone))

export const readSessionFile = (world, directory) => readPackage(world.fs, directory).session

export function editSessionFile (world, directory, changes) {
  world.fs.writeFileSync(`${directory}/session.json`, JSON.stringify({ ...readSessionFile(world, directory), ...changes }))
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
