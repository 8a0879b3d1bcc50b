import { createGenlock } from '#platform/genlock.js'
import { createFakeCameraLibraries } from '#test/support/fake-camera-libraries.js'

test('each listener receives a new status', () => {
  const { state, captureModule } = createFakeCameraLibraries()
  const genlock = createGenlock(captureModule)
  const statuses = []
  genlock.onChange((status) => statuses.push(`first ${status}`))
  genlock.onChange((status) => statuses.push(`second ${status}`))
  state.listeners.genlock('locked')
  expect(statuses).toEqual(['first locked', 'second locked'])
})

test('follow rejects when the native module throws', async () => {
  await expect(createGenlock(createFakeCameraLibraries().captureModule).follow(30)).rejects.toThrow('The camera is not running.')
})
