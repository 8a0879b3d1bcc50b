import { createAppWorld } from '#test/support/render-app.jsx'
import { createRecordingPackage, editInFilesApp, openSession, readSessionFile, recordSoloTake } from '#test/support/session-flows.js'

const DRIVE_DIRECTORY = '/drive'

let world, phone, directory
// While this is a pending promise, each file copy waits for it.
let copyGate

function withGatedCopies ({ fileSystem }) {
  const copyFile = async (...paths) => {
    await copyGate
    return fileSystem.copyFile(...paths)
  }
  return { fileSystem: { ...fileSystem, copyFile } }
}

function holdCopies () {
  let releaseCopies
  copyGate = new Promise((resolve) => { releaseCopies = resolve })
  return releaseCopies
}

async function exportToDrive () {
  world.fs.mkdirSync(DRIVE_DIRECTORY)
  phone.exporter.setPickedDirectory(DRIVE_DIRECTORY)
  await phone.press('Export')
  await phone.press(/^Save to a folder/)
}

beforeEach(async () => {
  copyGate = null
  world = createAppWorld()
  phone = await world.addPhone({ platformOverrides: withGatedCopies })
  directory = await recordSoloTake(world, phone)
  await openSession(phone)
})

describe('Rename', () => {
  async function renameTo (name) {
    await phone.press('Rename')
    await phone.typeText('Name', name)
    await phone.press('Save')
  }

  test('shows the new name in the list', async () => {
    await renameTo('Spin / 回転 🎬')
    await phone.press('Back to Sessions')
    expect(await phone.findByRole('button', /^Spin \/ 回転 🎬, Complete/)).toBeOnTheScreen()
  })

  test('refuses an empty name beside the field', async () => {
    await renameTo('  ')
    expect(phone.screen.getByRole('alert')).toHaveTextContent('Enter a name.')
    expect(readSessionFile(world, directory).name).toBe('Take 1')
  })

  test('keeps the typed name when the save fails', async () => {
    phone.failWritesFrom(0)
    await renameTo('Warm-up')
    expect(phone.screen.getByRole('alert')).toHaveTextContent(/free space/)
    expect(phone.screen.getByLabelText('Name')).toHaveDisplayValue('Warm-up')
  })
})

describe('Verify', () => {
  test('finds no problem in a complete take', async () => {
    await phone.press('Verify')
    expect(await phone.findByText('No problems found')).toBeOnTheScreen()
  })

  test('names a missing file', async () => {
    world.fs.rmSync(`${directory}/${readSessionFile(world, directory).deviceId}/audio.wav`)
    await phone.press('Verify')
    expect(await phone.findByText('1 problem found')).toBeOnTheScreen()
    expect(phone.screen.getByText('audio.wav')).toBeOnTheScreen()
  })
})

describe('Export', () => {
  test('passes the package to the share sheet', async () => {
    await phone.press('Export')
    await phone.press(/^Share/)
    expect(phone.exporter.sharedPaths).toEqual([directory])
  })

  test('names the copy in the picked folder', async () => {
    await exportToDrive()
    const notice = await phone.findByRole('alert', /^Exported/)
    expect(notice.props.accessibilityLabel).toContain(world.fs.readdirSync(DRIVE_DIRECTORY)[0])
  })

  test('shows its progress in place of Delete', async () => {
    holdCopies()
    await exportToDrive()
    expect(await phone.findByRole('progressbar', 'Exporting')).toBeOnTheScreen()
    expect(phone.screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })

  test('shows its progress in the list after the page is closed', async () => {
    holdCopies()
    await exportToDrive()
    await phone.press('Back to Sessions')
    expect(await phone.findByRole('button', /^Take 1, .*Exporting \d+%/)).toBeOnTheScreen()
  })

  test('leaves nothing at the destination when cancelled', async () => {
    const releaseCopies = holdCopies()
    await exportToDrive()
    await phone.press('Cancel')
    releaseCopies()
    await phone.findByRole('button', 'Export')
    expect(world.fs.readdirSync(DRIVE_DIRECTORY)).toEqual([])
  })

  test('says why it failed', async () => {
    phone.exporter.setShareResult(new Error('EACCES'))
    await phone.press('Export')
    await phone.press(/^Share/)
    expect(await phone.findByRole('alert', /^Export failed\. .*not allowed/)).toBeOnTheScreen()
  })
})

test('Delete removes nothing when its question is cancelled', async () => {
  await phone.press('Delete')
  await phone.press('Cancel')
  expect(world.fs.existsSync(directory)).toBe(true)
})

test.each(['Export', 'Verify', 'Delete'])('%s is disabled, with the reason, while a take is recording', async (name) => {
  await phone.press('Back to Sessions')
  await createRecordingPackage(phone, directory)
  await phone.press(/^Take 2, Recording/)
  await phone.findByRole('alert', /^Still recording/)
  expect(phone.screen.getByRole('button', { name })).toBeDisabled()
})

test('a complete take offers no Recover', () => {
  expect(phone.screen.queryByRole('button', { name: 'Recover' })).toBeNull()
})

test('a damaged package can still be exported', async () => {
  await editInFilesApp(world, phone, () => world.fs.writeFileSync(`${directory}/session.json`, '{'))
  await phone.findByRole('alert', /is damaged/)
  await phone.press('Export')
  await phone.press(/^Share/)
  expect(phone.exporter.sharedPaths).toEqual([directory])
})

test('the page says so when its package is removed in the Files app', async () => {
  await editInFilesApp(world, phone, () => world.fs.rmSync(directory, { recursive: true }))
  expect(await phone.findByText(/renamed, moved or deleted in Files/)).toBeOnTheScreen()
})
