import { AccessibilityInfo } from 'react-native'

import { BYTES_PER_GB } from '#core/common/units.js'
import { openSolo, pressRecord, pressStop, rotateToLandscape } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

// React Native's Jest preset records these calls.
const announceSpy = AccessibilityInfo.announceForAccessibilityWithOptions
const findAnnouncements = (pattern) => announceSpy.mock.calls.map(([message]) => message).filter((message) => pattern.test(message))

let world, phone

beforeEach(async () => {
  world = createAppWorld()
  phone = await openSolo(world)
  announceSpy.mockClear()
})

test('VoiceOver is told when a take starts and when it stops', async () => {
  await pressRecord(phone)
  await world.advanceTime(500)
  await pressStop(phone)
  expect(findAnnouncements(/^Recording/)).toEqual(['Recording started', 'Recording stopped'])
})

test('a rotation does not announce the start again', async () => {
  await pressRecord(phone)
  await rotateToLandscape(world, phone)
  expect(findAnnouncements(/^Recording/)).toEqual(['Recording started'])
})

test('a warning behind a more urgent one is announced', async () => {
  phone.setThermal('serious')
  await phone.findByText(/is hot/)
  phone.setFreeBytes(1.5 * BYTES_PER_GB)
  await phone.findByRole('button', '1 more warning')
  expect(findAnnouncements(/of storage left/)).toHaveLength(1)
})

test('a warning whose figure changes is announced once', async () => {
  phone.setFreeBytes(1.5 * BYTES_PER_GB)
  await phone.findByText(/1\.5 GB of storage left/)
  phone.setFreeBytes(1.4 * BYTES_PER_GB)
  await phone.findByText(/1\.4 GB of storage left/)
  expect(findAnnouncements(/of storage left/)).toHaveLength(1)
})
