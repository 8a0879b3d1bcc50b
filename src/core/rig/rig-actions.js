import * as v from 'valibot'

import { nameSchema } from '#core/common/common-schemas.js'
import { checkLocalNetwork, requestCapturePermissions } from '#core/device/device-actions.js'

import { PROTOCOL_VERSION, joinCodeSchema } from './protocol.js'
import { rigChanged } from './rig-slice.js'

// Asks for everything that a rig needs. Resolves true if all of it is granted.
const requestRigPermissions = () => async (dispatch) => await dispatch(requestCapturePermissions()) && dispatch(checkLocalNetwork())

// Resolves true once the rig is advertised. Otherwise a permission is missing, or `rig.openErrorMessage` is set.
export const openRig = (name) => async (dispatch, getState, { captureModes }) => {
  const rigName = v.parse(nameSchema, name)
  if (!await dispatch(requestRigPermissions())) return false
  try {
    await captureModes.enterLeader(rigName)
    return true
  } catch (error) {
    dispatch(rigChanged({ openErrorMessage: `The rig could not be opened (${error.message}). Check Wi-Fi and try again.` }))
    return false
  }
}

// Does nothing while the rig has MAX_DEVICE_COUNT phones.
export const admitDevice = (deviceId) => (dispatch, getState, { captureModes }) => captureModes.getLeader()?.admitDevice(deviceId)
export const declineDevice = (deviceId) => (dispatch, getState, { captureModes }) => captureModes.getLeader()?.declineDevice(deviceId)
export const removeDevice = (deviceId) => (dispatch, getState, { captureModes }) => captureModes.getLeader()?.removeDevice(deviceId)

// Keeps `rig.foundRigs` current. Returns the function that stops searching.
export const searchForRigs = () => (dispatch, getState, { platform }) => {
  const stopBrowsing = platform.rigDiscovery.browse((rigs) => {
    const foundRigs = rigs.map(({ protocolVersion, ...rig }) => ({ ...rig, isCompatible: protocolVersion === PROTOCOL_VERSION }))
    dispatch(rigChanged({ foundRigs }))
  })
  return () => {
    stopBrowsing()
    dispatch(rigChanged({ foundRigs: [] }))
  }
}

// Asks to join `rig`, an entry of `rig.foundRigs`. The answer arrives in `rig.connection` and `rig.joinError`.
export const joinRig = ({ rig, joinCode }) => async (dispatch, getState, { captureModes }) => {
  v.parse(joinCodeSchema, joinCode)
  if (await dispatch(requestCapturePermissions())) await captureModes.enterFollower({ rig, joinCode })
}

export const clearJoinError = () => rigChanged({ joinError: null })
