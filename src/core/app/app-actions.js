import { refreshPermissions } from '#core/device/device-actions.js'
import { loadSettings } from '#core/settings/settings-actions.js'

export const launchApp = () => async (dispatch, getState, { platform, deviceMonitor, sessionLibrary, captureModes }) => {
  await Promise.all([dispatch(loadSettings()), dispatch(refreshPermissions()), deviceMonitor.start(), sessionLibrary.initialize()])
  captureModes.start()
  platform.device.onAppStateChange((appState) => {
    if (appState === 'active') dispatch(refreshPermissions())
  })
}
