import { permissionsChanged, selectHasCapturePermissions } from './device-slice.js'

const CAPTURE_PERMISSIONS = ['camera', 'microphone']

// Shows the system prompts that are still unanswered. Resolves true if both permissions are granted.
export const requestCapturePermissions = () => async (dispatch, getState, { platform }) => {
  for (const name of CAPTURE_PERMISSIONS) {
    dispatch(permissionsChanged({ [name]: await platform.permissions.request(name) }))
  }
  return selectHasCapturePermissions(getState())
}

// Probes local-network access, which prompts the first time. Resolves true if it is granted.
export const checkLocalNetwork = () => async (dispatch, getState, { platform }) => {
  const previousStatus = getState().device.permissions.localNetwork
  if (previousStatus === 'undetermined') dispatch(permissionsChanged({ localNetwork: 'checking' }))
  const localNetwork = await platform.permissions.checkLocalNetwork()
  dispatch(permissionsChanged({ localNetwork }))
  return localNetwork === 'granted'
}

// Reads the permissions without prompting. A denied local network is probed again, because its prompt may have been open.
export const refreshPermissions = () => async (dispatch, getState, { platform }) => {
  for (const name of CAPTURE_PERMISSIONS) {
    dispatch(permissionsChanged({ [name]: await platform.permissions.getStatus(name) }))
  }
  if (getState().device.permissions.localNetwork === 'denied') await dispatch(checkLocalNetwork())
}

export const openSystemSettings = () => (dispatch, getState, { platform }) => platform.permissions.openSettings()
