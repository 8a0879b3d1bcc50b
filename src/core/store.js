import { configureStore } from '@reduxjs/toolkit'

import { cameraReducer } from '#core/camera/camera-slice.js'
import { createCaptureModes } from '#core/capture/capture-modes.js'
import { captureReducer } from '#core/capture/capture-slice.js'
import { createDeviceMonitor } from '#core/device/device-monitor.js'
import { deviceReducer } from '#core/device/device-slice.js'
import { createKeepAwakeListener } from '#core/device/keep-awake.js'
import { rigReducer } from '#core/rig/rig-slice.js'
import { createSessionLibrary } from '#core/sessions/session-library.js'
import { sessionsReducer } from '#core/sessions/sessions-slice.js'
import { settingsReducer } from '#core/settings/settings-slice.js'

// Thunks receive `services` as their third argument. Nothing runs until `launchApp` is dispatched.
export function createStore (platform) {
  const services = { platform }
  const store = configureStore({
    reducer: { settings: settingsReducer, device: deviceReducer, camera: cameraReducer, capture: captureReducer, rig: rigReducer, sessions: sessionsReducer },
    // Both checks walk the whole state at each action, which would delay clock pings in a development build.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
  })
  const { dispatch, getState } = store
  services.deviceMonitor = createDeviceMonitor({ platform, dispatch, getState })
  services.sessionLibrary = createSessionLibrary({ platform, dispatch })
  services.captureModes = createCaptureModes({ ...services, dispatch, getState })
  store.subscribe(createKeepAwakeListener({ platform, getState }))
  return store
}
