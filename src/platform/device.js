// The phone's model, battery, storage, heat and app state.

const APP_STATES = ['active', 'inactive', 'background']

export function createDevice ({ deviceInfo, appState, captureModule }) {
  async function getStatus () {
    // 'total' is the space that is free now. 'important' adds the system's estimate of what it could purge.
    const [batteryLevel, freeBytes] = await Promise.all([deviceInfo.getBatteryLevel(), deviceInfo.getFreeDiskStorage('total')])
    return {
      // The library reports an unknown level as -1 and a failed storage query as 0.
      batteryPct: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      freeBytes: freeBytes > 0 ? freeBytes : null,
      thermal: captureModule.getThermalState()
    }
  }

  function onAppStateChange (listener) {
    const subscription = appState.addEventListener('change', (state) => {
      if (APP_STATES.includes(state)) listener(state)
    })
    return () => subscription.remove()
  }

  return {
    getInfo: () => ({ model: deviceInfo.getModel(), modelId: deviceInfo.getDeviceId() }),
    getStatus,
    getRandomBytes: (byteCount) => new Uint8Array(captureModule.getRandomBytes(byteCount)),
    setKeepAwake: (isEnabled) => captureModule.setIdleTimerDisabled(isEnabled),
    onAppStateChange
  }
}
