import { within } from '@testing-library/react-native'

import { leadRig, readJoinCode, requestAdmission } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

test('check 3: the leader lists a phone that joined with the code, with a sync badge within 5 s of admission', async () => {
  const world = createAppWorld()
  const leader = await leadRig(world)
  const follower = await requestAdmission(world, readJoinCode(leader))

  await leader.press('Admit Left')
  await leader.findByText(/^(Good|Fair|Poor)$/, { timeoutMs: 5000 })

  const row = within(leader.screen.getByRole('button', { name: 'Left' }))
  expect(row.getByText(/^(Good|Fair|Poor)$/)).toBeOnTheScreen()
  expect(row.getByText(/\d µs$/)).toBeOnTheScreen()
  expect(leader.screen.getByText('Phones 2 of 16')).toBeOnTheScreen()
  expect(follower.screen.getByText('Leader connected')).toBeOnTheScreen()
})
