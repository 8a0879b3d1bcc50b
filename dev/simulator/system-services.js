// platform.device, permissions, network and keyValueStore, over the phone's `conditions`.

import { assertBoolean, assertOneOf, assertState } from './assertions.js'

const REQUESTABLE_PERMISSIONS = ['camera', 'microphone']

export function createSystemServices ({ appProcess, model, conditions, storage, storedItems, random }) {
  const appStateEvent = appProcess.createEvent()
  const networkEvent = appProcess.createEvent()

  function getPermissionStatus (name) {
    assertOneOf('name', name, REQUESTABLE_PERMISSIONS)
    return conditions.permissions[name]
  }

  // The simulated user allows each prompt.
  function answerPrompt (name) {
    if (conditions.permissions[name] === 'undetermined') conditions.permissions[name] = 'granted'
    return conditions.permissions[name]
  }

  const device = {
    ...appProcess.guardAsyncMethods({
      getStatus: () => ({ batteryPct: conditions.batteryPct, freeBytes: storage.getFreeBytes(), thermal: conditions.thermal })
    }),
    getInfo: () => ({ model: model.name, modelId: model.modelId }),
    getRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, random.getUint32),
    setKeepAwake (isEnabled) {
      assertBoolean('isEnabled', isEnabled)
      if (appProcess.isRunning()) conditions.isKeptAwake = isEnabled
    },
    onAppStateChange: appStateEvent.subscribe
  }

  const permissions = appProcess.guardAsyncMethods({
    getStatus: getPermissionStatus,
    request (name) {
      assertOneOf('name', name, REQUESTABLE_PERMISSIONS)
      return answerPrompt(name)
    },
    checkLocalNetwork: () => answerPrompt('localNetwork'),
    openSettings () { conditions.settingsOpenCount++ }
  })

  const network = {
    ...appProcess.guardAsyncMethods({ getStatus: () => ({ hasWifi: conditions.hasWifi }) }),
    onChange: networkEvent.subscribe
  }

  const keyValueStore = appProcess.guardAsyncMethods({
    getItem: (key) => storedItems.get(key) ?? null,
    setItem (key, text) {
      assertState(typeof text === 'string', `keyValueStore.setItem: the value of ${key} must be a string`)
      storedItems.set(key, text)
    }
  })

  return { services: { device, permissions, network, keyValueStore }, emitAppState: appStateEvent.emit, emitNetworkStatus: networkEvent.emit }
}
