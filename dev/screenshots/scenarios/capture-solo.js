import { updateControls } from '#core/camera/camera-actions.js'
import { readoutsUpdated } from '#core/common/readouts.js'
import { BYTES_PER_GB } from '#core/common/units.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

import { startRecording } from '../scenario-steps.js'

async function openSolo ({ addPhone, tap, advanceTime }, options) {
  const phone = await addPhone({ displayName: 'Front', ...options })
  await tap('Solo')
  await advanceTime(2000)
  return phone
}

export async function take (api) {
  const { tap, advanceTime, capture } = api
  const phone = await openSolo(api)
  await capture('solo-idle', { landscape: true })
  await startRecording(api, phone, 2000)
  phone.dropFrames(2)
  await tap('Still')
  await advanceTime(1200)
  await capture('solo-recording', { landscape: true })
  await tap('Back to Capture')
  await capture('solo-exit-question', { landscape: true })
  await tap('Keep recording')
  await advanceTime(4000)
  await tap('Stop')
  await advanceTime(1000)
  await capture('solo-saved')
}

export async function controls (api) {
  const { tap, advanceTime, capture } = api
  const phone = await openSolo(api, { model: PHONE_MODELS.iphone15 })
  await tap('Controls')
  await capture('controls-auto', { landscape: true })
  await phone.dispatch(updateControls({ iso: 6400, shutterS: 1 / 8000, wbK: 10000, tint: -150 }))
  await advanceTime(1000)
  await capture('controls-clamped')
  await tap('Exposure bias')
  await capture('controls-locked')
  await tap('Done')
  await tap('Format')
  await capture('controls-format', { landscape: true })
}

export async function preTakeCheck (api) {
  const { tap, advanceTime, capture } = api
  const phone = await openSolo(api)
  phone.setFreeBytes(1.2 * BYTES_PER_GB)
  phone.setThermal('serious')
  await tap('Record')
  await capture('pre-take-warnings')
  await tap('Cancel')
  phone.setThermal('critical')
  await tap('Record')
  await advanceTime(500)
  await capture('pre-take-blocked')
}

export async function interruption (api) {
  const { advanceTime, capture } = api
  const phone = await openSolo(api)
  await startRecording(api, phone, 1000)
  phone.interruptCamera('call')
  await advanceTime(1500)
  await capture('camera-interrupted', { landscape: true })
}

// A phone can offer log in 16:9 only. The simulated image stays 4:3, and is letterboxed inside the frame.
export async function widescreenFormat (api) {
  const phone = await openSolo(api)
  await phone.dispatch(updateControls({ parityLocked: true, matteOn: true, logProfile: true }))
  await api.advanceTime(2000)
  await startRecording(api, phone, 1000)
  const applied = { ...phone.getState().camera.applied, width: 1920, height: 1080, iso: 6400, shutterS: 1 / 8000, wbK: 10000, tint: -150 }
  phone.store.dispatch(readoutsUpdated({ camera: { applied } }))
  await api.capture('widescreen-recording', { landscape: true })
}

export async function genlock (api) {
  const phone = await openSolo(api)
  phone.setGenlockSignal({ fps: 30 })
  await api.waitUntil(() => phone.getState().device.genlockStatus === 'locked')
  await api.capture('genlock-locked')
  await startRecording(api, phone, 1000)
  phone.setGenlockSignal({ fps: null })
  await api.advanceTime(1000)
  await api.capture('genlock-lost', { landscape: true })
  await api.tap('Format')
  await api.capture('controls-during-take')
}

export async function cameraStarting (api) {
  await openSolo(api, { platformOverrides: ({ camera }) => ({ camera: { ...camera, configure: () => new Promise(() => {}) } }) })
  await api.capture('camera-starting')
}

export async function cameraFailed (api) {
  const phone = await openSolo(api)
  phone.interruptCamera('error')
  await api.advanceTime(300)
  await api.capture('camera-failed')
}
