import { deviceChanged } from '#core/device/device-slice.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

export async function defaults ({ addPhone, tap, type, capture }) {
  await addPhone()
  await tap('Settings')
  await capture('settings')
  await tap('Storage reserve')
  await capture('storage-reserve')
  await tap('Cancel')
  await type('Display name', 'Balcony left, behind the curtain')
  await type('Display name', 'Balcony left, behind the curtains')
  await capture('name-error')
}

export async function genlockMismatch ({ addPhone, tap, capture }) {
  const phone = await addPhone()
  await tap('Settings')
  await phone.dispatch(deviceChanged({ genlockStatus: 'signalMismatch' }))
  await capture('genlock-mismatch', { scrollTo: 'Wrong frame rate' })
}

export async function failedSave ({ addPhone, tap, capture }) {
  const setItem = () => Promise.reject(new Error('ENOSPC'))
  await addPhone({ model: PHONE_MODELS.iphone13, platformOverrides: ({ keyValueStore }) => ({ keyValueStore: { ...keyValueStore, setItem } }) })
  await tap('Settings')
  await capture('failed-save')
}
