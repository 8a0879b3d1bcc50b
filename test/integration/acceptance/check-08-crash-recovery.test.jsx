import { createAppWorld } from '#test/support/render-app.jsx'
import { getSessionsDirectory, listPackageNames, openSession, readSessionFile } from '#test/support/session-flows.js'

test('check 8: after a force quit during a take, Recover gives a recovered session with a playable video', async () => {
  const world = createAppWorld()
  const phone = await world.addPhone()
  await phone.press(/^Solo/)
  await phone.press('Record')
  await world.advanceTime(3000)
  phone.forceQuit()

  await phone.relaunchApp()
  await openSession(phone, /^Take 1, Interrupted/)
  await phone.press('Recover')

  expect(await phone.findByText('Recovered')).toBeOnTheScreen()
  const directory = `${getSessionsDirectory(phone)}/${listPackageNames(world, phone)[0]}`
  const session = readSessionFile(world, directory)
  expect(session.state).toBe('recovered')
  expect(session.recovery.frameCount).toBeGreaterThan(30)

  await phone.press('Play')
  expect(phone.screen.getByTestId('video-player').props.uri).toBe(phone.platform.fileSystem.getFileUri(`${directory}/${session.deviceId}/video.mov`))
  await phone.press('Verify')
  expect(await phone.findByText('No problems found')).toBeOnTheScreen()
})
