import { requestCapturePermissions } from '#core/device/device-actions.js'

import { preTakeCheckChanged } from './capture-slice.js'

// Resolves false if the camera or the microphone is not permitted.
export const startSolo = () => async (dispatch, getState, { captureModes }) => {
  if (!await dispatch(requestCapturePermissions())) return false
  await captureModes.enterSolo()
  return true
}

// Leaves Solo, closes the rig, leaves the rig or withdraws a join request. A running take is stopped and saved first.
export const leaveCaptureMode = () => (dispatch, getState, { captureModes }) => captureModes.leave()

// Runs the pre-take check. The take starts if that finds nothing; otherwise `capture.preTakeCheck` holds the findings.
export const startTake = () => (dispatch, getState, { captureModes }) => captureModes.getCoordinator()?.startTake()

// "Record anyway". The check runs again, so a finding that the operator has not seen still asks.
export const confirmTake = () => (dispatch, getState, { captureModes }) => captureModes.getCoordinator()?.confirmTake()

export const dismissPreTakeCheck = () => preTakeCheckChanged(null)

// Stops the whole rig on a leader, and only this phone on a follower.
export const stopTake = () => (dispatch, getState, { captureModes }) => captureModes.stopTake()

export const captureStill = () => (dispatch, getState, { captureModes }) => captureModes.getCoordinator()?.captureStill()
