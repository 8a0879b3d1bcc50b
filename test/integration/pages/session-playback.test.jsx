import { fireEvent } from '@testing-library/react-native'

import { createAppWorld } from '#test/support/render-app.jsx'
import { openSession, recordSoloTake } from '#test/support/session-flows.js'

let phone, durationS

const getPlayer = () => phone.screen.getByTestId('video-player')
const getScrubber = () => phone.screen.getByRole('adjustable', { name: 'Playback position' })

beforeEach(async () => {
  const world = createAppWorld()
  phone = await world.addPhone()
  await recordSoloTake(world, phone)
  await openSession(phone)
  await phone.findByText('Dropped frames')
  durationS = Object.values(phone.getState().sessions.details)[0].timeline.durationNs / 1e9
})

test('no movie is loaded before Play', () => {
  expect(phone.screen.queryByTestId('video-player')).toBeNull()
})

test('Pause pauses the movie', async () => {
  await phone.press('Play')
  expect(getPlayer().props.isPaused).toBe(false)
  await phone.press('Pause')
  expect(getPlayer().props.isPaused).toBe(true)
})

test('a touch on the scrubber seeks to that fraction of the take', () => {
  fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: 200 } } })
  fireEvent(getScrubber(), 'responderGrant', { nativeEvent: { locationX: 50 } })
  expect(getPlayer().props.positionS).toBeCloseTo(durationS / 4)
})

test('VoiceOver moves the scrubber by a tenth of the take', () => {
  fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
  expect(getPlayer().props.positionS).toBeCloseTo(durationS / 10)
})

test('Play after the end seeks to the start again', async () => {
  await phone.press('Play')
  const firstPositionS = getPlayer().props.positionS
  fireEvent(getPlayer(), 'end')
  await phone.press('Play')
  expect(getPlayer().props.positionS).not.toBe(firstPositionS)
  expect(getPlayer().props.positionS).toBeCloseTo(0, 3)
})

test('the movie is unloaded when another tab is opened', async () => {
  await phone.press('Play')
  await phone.press('Settings')
  expect(phone.screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull()
})

test('a movie that cannot be played points to Verify', async () => {
  await phone.press('Play')
  fireEvent(getPlayer(), 'error', new Error('decoder failed'))
  expect(phone.screen.getByRole('alert')).toHaveTextContent(/can’t be played. Verify/)
})
