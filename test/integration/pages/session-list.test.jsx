import { leaveCaptureMode, startSolo } from '#core/capture/capture-actions.js'
import { createAppWorld } from '#test/support/render-app.jsx'
import { editInFilesApp, editSessionFile, getSessionsDirectory, recordSoloTake, takeStill } from '#test/support/session-flows.js'

let world, phone

const getRowLabels = () => phone.screen.getAllByRole('button', { name: /^Take \d,/ }).map((row) => row.props.accessibilityLabel)

beforeEach(async () => {
  world = createAppWorld()
  phone = await world.addPhone()
})

test('the empty list leads to Capture', async () => {
  await phone.press('Sessions')
  await phone.press('Go to Capture')
  expect(phone.screen.getByRole('button', { name: 'Capture' })).toBeSelected()
})

test('a row gives the name, state, time, duration, phone count and size', async () => {
  await recordSoloTake(world, phone)
  await phone.press('Sessions')
  expect(getRowLabels()).toEqual([expect.stringMatching(/^Take 1, Complete, \d\d:\d\d, 0:0[12], 1 phone, [\d.]+ [KM]B$/)])
})

test('the newest take is first', async () => {
  await recordSoloTake(world, phone)
  await recordSoloTake(world, phone)
  await phone.press('Sessions')
  expect(getRowLabels()).toEqual([expect.stringMatching(/^Take 2/), expect.stringMatching(/^Take 1/)])
})

test('a stills-only session gives its still count in place of a duration', async () => {
  await phone.dispatch(startSolo())
  await world.waitUntil(() => phone.getState().camera.applied !== null)
  await takeStill(world, phone)
  await phone.dispatch(leaveCaptureMode())
  await phone.press('Sessions')
  expect(await phone.findByRole('button', /Complete, \d\d:\d\d, 1 still, 1 phone/)).toBeOnTheScreen()
})

describe('after an edit in the Files app', () => {
  let directory

  beforeEach(async () => {
    directory = await recordSoloTake(world, phone)
    await phone.press('Sessions')
  })

  test('a removed package leaves the list', async () => {
    await editInFilesApp(world, phone, () => world.fs.rmSync(directory, { recursive: true }))
    expect(await phone.findByText('No takes yet. Record one from Capture.')).toBeOnTheScreen()
  })

  test('a duplicated package is marked as a copy', async () => {
    await editInFilesApp(world, phone, () => world.fs.cpSync(directory, `${directory} 2`, { recursive: true }))
    expect(getRowLabels().map((label) => label.includes('Copy'))).toEqual([false, true])
  })

  test('a package with a damaged session.json is listed as damaged', async () => {
    await editInFilesApp(world, phone, () => world.fs.writeFileSync(`${directory}/session.json`, '{'))
    expect(await phone.findByText('Damaged')).toBeOnTheScreen()
  })

  test('a package of a newer format asks for an update', async () => {
    await editInFilesApp(world, phone, () => editSessionFile(world, directory, { formatVersion: 2 }))
    expect(await phone.findByRole('button', /^Update to open, Newer format/)).toBeOnTheScreen()
  })

  test('a stray folder is listed apart and hides no take', async () => {
    await editInFilesApp(world, phone, () => world.fs.mkdirSync(`${getSessionsDirectory(phone)}/Notes`))
    expect(await phone.findByRole('button', 'Added in Files, Not a take, Notes')).toBeOnTheScreen()
    expect(getRowLabels()).toHaveLength(1)
  })

  test('the list is read again when its tab regains focus', async () => {
    await phone.press('Settings')
    editSessionFile(world, directory, { name: 'Edited' })
    await phone.press('Sessions')
    expect(await phone.findByText('Edited')).toBeOnTheScreen()
  })
})
