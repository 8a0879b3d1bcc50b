import { updateControls } from '#core/camera/camera-actions.js'
import { leaveCaptureMode, startSolo } from '#core/capture/capture-actions.js'
import { deviceChanged } from '#core/device/device-slice.js'
import { listFailed, operationChanged, selectSessionEntries } from '#core/sessions/sessions-slice.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

import { LONG_NAME, createRecordingPackage, editSessionFile, getPackageDirectory, recordAndLeave, recordInterruptedTake, recordSoloTake, takeStill } from '../library-steps.js'
import { startRecording } from '../scenario-steps.js'

const DAY_MS = 86400000

async function openNewestSession ({ tap }, phone) {
  await tap('Sessions')
  await tap(`${selectSessionEntries(phone.getState())[0].name},`)
}

export async function list (api) {
  const { addPhone, tap, capture } = api
  const phone = await addPhone()
  for (const [name, ageDays] of [['Warm-up', 1], [LONG_NAME, 0]]) {
    const directory = await recordSoloTake(api, phone)
    await editSessionFile(phone, directory, ({ startedAtUtc }) => ({ name, startedAtUtc: new Date(Date.parse(startedAtUtc) - ageDays * DAY_MS).toISOString() }))
  }
  await recordInterruptedTake(api, phone, 1500)
  await phone.dispatch(startSolo())
  await api.advanceTime(1500)
  await takeStill(api, phone)
  await phone.dispatch(leaveCaptureMode())
  for (const [directoryName, text] of [['2027-01-08_091500_front_1a2b3c4d', '{'], ['2027-03-01_120000_left_5e6f7a8b', '{"formatVersion":2}'], ['Notes', null]]) {
    await phone.fileSystem.makeDirectory(getPackageDirectory(phone, directoryName))
    if (text !== null) await phone.fileSystem.replaceText(`${getPackageDirectory(phone, directoryName)}/session.json`, text)
  }
  await tap('Sessions')
  await capture('list')
  await capture('list-other-folders', { scrollTo: 'Not a take' })
  await tap('Newer format')
  await capture('detail-newer-format')
  await tap('Back to Sessions')
  await tap('Stills,')
  await capture('detail-stills-only')
  await tap('Back to Sessions')
  await tap('Damaged')
  await capture('detail-damaged')
  await phone.fileSystem.remove(getPackageDirectory(phone, '2027-01-08_091500_front_1a2b3c4d'))
  phone.setAppState('inactive')
  phone.setAppState('active')
  await api.advanceTime(300)
  await capture('detail-removed')
}

export async function recordingPackage (api) {
  const phone = await api.addPhone()
  await createRecordingPackage(phone, await recordSoloTake(api, phone))
  await api.tap('Sessions')
  await api.capture('list-recording')
  await api.tap('Take 2,')
  await api.capture('detail-recording')
}

export async function unreadableList ({ addPhone, tap, capture }) {
  const phone = await addPhone()
  await tap('Sessions')
  await phone.dispatch(listFailed('A file could not be read or written. Try again. (EIO)'))
  await capture('list-failed')
}

export async function soloDetail (api) {
  const { addPhone, advanceTime, tap, capture } = api
  const phone = await addPhone()
  await phone.dispatch(startSolo())
  await phone.dispatch(updateControls({ depthOn: true, matteOn: true }))
  await recordAndLeave(api, phone, {
    async duringTake () {
      phone.dropFrames(3)
      await takeStill(api, phone)
      phone.dropDepthFrames(8)
      phone.setThermal('serious')
      await takeStill(api, phone)
      await advanceTime(1000)
    }
  })
  await openNewestSession(api, phone)
  await capture('detail')
  await tap('Playback position')
  await capture('detail-scrubbed')
  await capture('detail-timing', { scrollTo: 'Dropped frames' })
  await capture('detail-end', { scrollTo: 'In the Files app' })
  await tap('Still 1')
  await capture('still')
}

export async function stillWithoutDetailShot (api) {
  const phone = await api.addPhone({ model: PHONE_MODELS.iphone15Pro })
  await phone.dispatch(startSolo())
  await phone.dispatch(updateControls({ logProfile: true }))
  await api.advanceTime(1500)
  await recordAndLeave(api, phone, { duringTake: () => takeStill(api, phone) })
  await openNewestSession(api, phone)
  await api.tap('Still 1')
  await api.capture('still-without-detail-shot')
}

export async function actions (api) {
  const { addPhone, tap, type, capture } = api
  const phone = await addPhone()
  const directory = await recordSoloTake(api, phone)
  const { directoryName, deviceId } = selectSessionEntries(phone.getState())[0]
  const showExport = (changes) => phone.dispatch(operationChanged({ directoryName, operation: { kind: 'export', isCancellable: true, ...changes } }))
  await openNewestSession(api, phone)

  await tap('Rename')
  await type('Name', `${LONG_NAME}!`)
  await tap('Save')
  await capture('rename-error')
  await type('Name', LONG_NAME)
  await tap('Save')
  await tap('Delete')
  await capture('delete')
  await tap('Cancel')

  await tap('Verify')
  await capture('verify-intact')
  await tap('Done')
  await phone.fileSystem.remove(`${directory}/${deviceId}/audio.wav`)
  await phone.fileSystem.truncate(`${directory}/${deviceId}/frames.jsonl`, 3000)
  await tap('Verify')
  await capture('verify-defects')
  await tap('Done')

  await tap('Export')
  await capture('export')
  await tap('Cancel')
  await showExport({ status: 'running', progress: 0.42 })
  await capture('export-progress')
  await showExport({ status: 'succeeded', result: { directoryName } })
  await capture('export-done')
  await showExport({ status: 'failed', errorMessage: 'This drive cannot hold a file over 4 GB. Use a drive formatted as exFAT or APFS.' })
  await capture('export-failed')
}

export async function recovery (api) {
  const { addPhone, tap, capture } = api
  const phone = await addPhone()
  await recordInterruptedTake(api, phone, 2300)
  await openNewestSession(api, phone)
  await capture('interrupted')
  await tap('Recover')
  await capture('recovered')
  await capture('recovered-report', { scrollTo: 'Frames kept' })

  await recordInterruptedTake(api, phone, 500)
  const { directoryName, deviceId } = selectSessionEntries(phone.getState())[0]
  await phone.fileSystem.truncate(`${getPackageDirectory(phone, directoryName)}/${deviceId}/video.mov`, 0)
  await openNewestSession(api, phone)
  await tap('Recover')
  await capture('recovery-failed')
}

export async function renderError (api) {
  const phone = await api.addPhone()
  await api.tap('Settings')
  await phone.dispatch(startSolo())
  await startRecording(api, phone, 3000)
  // Settings has no words for this status, so it throws. React logs the error, which would fail the run.
  console.error = () => {}
  await phone.dispatch(deviceChanged({ genlockStatus: 'invalid' }))
  await api.advanceTime(300)
  await api.capture('render-error')
}
