// Starts the real app's store on a simulated phone, as index.js does on an iPhone.

import { launchApp } from '#core/app/app-actions.js'
import { createStore } from '#core/store.js'

const GRANTED_PERMISSIONS = { camera: 'granted', microphone: 'granted', localNetwork: 'granted' }

// Grants each permission that `statusesByName` does not name.
export function initializePermissions (phone, statusesByName) {
  for (const [name, status] of Object.entries({ ...GRANTED_PERMISSIONS, ...statusesByName })) phone.setPermission(name, status)
}

// Sets the phone's `platform` and `store` at once, and resolves when the app has launched.
// `platformOverrides(platform)` returns the parts of the platform to replace.
export function startApp (phone, platformOverrides) {
  const platform = phone.launch()
  phone.platform = { ...platform, ...platformOverrides?.(platform) }
  phone.store = createStore(phone.platform)
  return phone.store.dispatch(launchApp())
}
