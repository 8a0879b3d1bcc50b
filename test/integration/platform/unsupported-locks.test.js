// The iOS adapter rejects a manual value that the camera cannot lock, and accepts only Auto.

import { createRig, createSoloPhone, getBannerMessages, pressRecord, readLastSession, recordTake, setControls } from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

const acceptOnlyAuto = (setControl) => (value) => value === null ? setControl(null) : Promise.reject(new Error('Locking is unsupported.'))

const platformOverrides = ({ camera }) => ({
  camera: {
    ...camera,
    setExposure: acceptOnlyAuto(camera.setExposure),
    setWhiteBalance: acceptOnlyAuto(camera.setWhiteBalance),
    setFocus: acceptOnlyAuto(camera.setFocus)
  }
})

let world
beforeEach(() => { world = createTestWorld() })

test.each([
  ['ISO', { iso: 3200 }],
  ['White balance', { wbK: 3000 }],
  ['Focus', { focus: 0.1 }]
])('the banner reports that %s was not applied', async (label, changes) => {
  const phone = await createSoloPhone(world, { platformOverrides })
  await setControls(world, phone, changes)
  expect(getBannerMessages(phone)).toEqual([expect.stringContaining(`${label} on Front is`)])
})

test('a take completes and records the rejected control', async () => {
  const phone = await createSoloPhone(world, { platformOverrides })
  await setControls(world, phone, { focus: 0.1 })
  await recordTake(world, phone)
  expect(readLastSession(world, phone)).toMatchObject({ state: 'complete', warnings: [{ kind: 'controlRejected' }] })
})

test('the pre-take check names a follower that cannot be steered without custom exposure', async () => {
  const [leader] = await createRig(world, { followers: [{ platformOverrides }] })
  expect((await pressRecord(leader)).findings).toMatchObject([{ isBlocking: false, message: 'Left is not aligned: its camera ignores timing changes.' }])
})
