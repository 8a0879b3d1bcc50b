import { createAppWorld } from '#test/support/render-app.jsx'

test('check 1: on a fresh install, the Sessions tab shows the empty message', async () => {
  const phone = await createAppWorld().addPhone()

  await phone.press('Sessions')

  expect(await phone.findByText('No takes yet. Record one from Capture.')).toBeOnTheScreen()
})
