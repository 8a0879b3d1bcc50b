import { openRig } from '#core/rig/rig-actions.js'
import { formRig } from '#dev/screenshots/scenario-steps.js'
import { createAppWorld } from '#test/support/render-app.jsx'
import { editSessionFile, openSession, readSessionFile, recordAndLeave } from '#test/support/session-flows.js'

const FOLLOWER_FIGURES = { badge: 'fair', clockOffsetUs: -640, offsetBoundUs: 1500, jitterUs: 212, phaseErrorUs: 14, lateCommands: [] }

let world, leader, follower, directory, session

// Replaces the follower's measurements with known ones, then opens the session.
async function openReport (entryChanges, sessionChanges) {
  const syncReport = session.syncReport.map((entry) => entry.deviceId === session.deviceId ? entry : { ...entry, ...FOLLOWER_FIGURES, ...entryChanges })
  editSessionFile(world, directory, { syncReport, ...sessionChanges })
  await openSession(leader)
}

beforeEach(async () => {
  world = createAppWorld()
  leader = await world.addPhone({ displayName: 'Front', recordsMedia: false })
  await leader.dispatch(openRig('Studio A'))
  const followers = await formRig(world, leader, { followerCount: 1, getOptions: () => ({ displayName: 'Left', recordsMedia: false }) })
  follower = followers[0]
  directory = await recordAndLeave(world, leader)
  session = readSessionFile(world, directory)
})

test('a phone’s row gives its badge, and its offset with the bound', async () => {
  await openReport()
  expect(await leader.findByRole('button', 'Left, Fair, Offset −640 µs, ±1,500 µs')).toBeOnTheScreen()
})

test('the chart switches to jitter', async () => {
  await openReport()
  await leader.press('Jitter')
  expect(await leader.findByRole('button', 'Left, Fair, Jitter 212 µs')).toBeOnTheScreen()
})

test('the figures follow the units setting', async () => {
  await leader.press('Settings')
  await leader.press('Milliseconds')
  await openReport()
  expect(await leader.findByRole('button', /^Left, .*−0\.640 ms/)).toBeOnTheScreen()
})

test('a late command is marked', async () => {
  await openReport({ lateCommands: [{ command: 'start', latenessUs: 42000 }] })
  await leader.press(/^Left, Late start/)
  expect(leader.screen.getByLabelText('Late start, 42,000 µs')).toBeOnTheScreen()
})

test('a phone’s sheet says which method it used, and from when', async () => {
  const { startRigTimeNs } = session
  await openReport({ syncMethods: [{ method: 'genlock', startRigTimeNs }, { method: 'software', startRigTimeNs: startRigTimeNs + 12e9 }] })
  await leader.press(/^Left,/)
  expect(leader.screen.getByLabelText('Genlock, From 0:00')).toBeOnTheScreen()
  expect(leader.screen.getByLabelText('Software, From 0:12')).toBeOnTheScreen()
})

test('a phone’s sheet lists that phone’s tracks', async () => {
  const { frameCount } = session.tracks.find(({ deviceId, kind }) => deviceId !== session.deviceId && kind === 'video')
  await openReport()
  await leader.press(/^Left,/)
  expect(leader.screen.getByLabelText(`Video, HEVC, ${frameCount} frames`)).toBeOnTheScreen()
})

test('a phone whose report never arrived is marked', async () => {
  await openReport({}, { devices: session.devices.map((device) => ({ ...device, stopReason: null })) })
  expect(await leader.findByRole('button', /^Left, No report/)).toBeOnTheScreen()
})

test('a follower’s report lists only the follower, and points to the leader’s', async () => {
  await follower.relaunchApp()
  await openSession(follower)
  await follower.findByRole('button', /^Left, .*Offset/)
  expect(follower.screen.queryByRole('button', { name: /^Front,/ })).toBeNull()
  expect(follower.screen.getByText(/The leader’s copy covers all 2 phones/)).toBeOnTheScreen()
})

test('a gap is drawn on the timeline under the phone’s name', async () => {
  const { id } = session.devices.find(({ role }) => role === 'follower')
  await openReport({}, { gaps: [{ deviceId: id, startRigTimeNs: session.startRigTimeNs + 1e9, endRigTimeNs: null }] })
  expect(await leader.findByLabel('Left lost, 0:01 to the end')).toBeOnTheScreen()
})
