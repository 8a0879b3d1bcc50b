// What the viewfinder shows besides the camera's values and the rig.

import { createSelector, createSlice } from '@reduxjs/toolkit'

import { captureModeEnded, createReadoutReducer, readoutsUpdated } from '#core/common/readouts.js'

// `status` is `idle`, `starting`, `recording` or `stopping`: the whole rig's on a leader, this phone's on a follower.
// `name` is the running take's. `isLocalRecording` is false while a leader's rig records without it.
export const IDLE_TAKE = { status: 'idle', name: null, elapsedS: 0, droppedFrameCount: 0, isLocalRecording: false }

const initialState = {
  // null, `solo`, `leader` or `follower`. A follower enters its mode at admission and stays until it leaves.
  mode: null,
  take: IDLE_TAKE,
  // The last take that this phone finished, until the next starts: { name, directoryName, state, stopReason }.
  savedTake: null,
  audioLevelDb: null,
  // Set when Record needs an answer: { isBlocked, findings: [{ key, kind, deviceId, isBlocking, message }] }.
  preTakeCheck: null,
  // For a few seconds from each still: { id, status: 'capturing' | 'done', deliveredCount, expectedCount }.
  still: null,
  // { key, kind, deviceId, message }: events, newest first, then the conditions that hold now, in the order of the phones.
  warnings: [],
  dismissedWarningKeys: []
}

const reduceReadouts = createReadoutReducer('capture')

// A condition that ends and returns is shown again.
function removeEndedDismissals (state) {
  const dismissedWarningKeys = state.dismissedWarningKeys.filter((key) => state.warnings.some((warning) => warning.key === key))
  return dismissedWarningKeys.length === state.dismissedWarningKeys.length ? state : { ...state, dismissedWarningKeys }
}

const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    captureModeStarted: (state, { payload }) => { state.mode = payload },
    preTakeCheckChanged: (state, { payload }) => { state.preTakeCheck = payload },
    warningDismissed: (state, { payload }) => { state.dismissedWarningKeys.push(payload) }
  },
  extraReducers: (builder) => builder
    .addCase(readoutsUpdated, (state, action) => removeEndedDismissals(reduceReadouts(state, action)))
    .addCase(captureModeEnded, () => initialState)
})

export const { captureModeStarted, preTakeCheckChanged, warningDismissed } = captureSlice.actions
export const captureReducer = captureSlice.reducer

export const selectVisibleWarnings = createSelector(
  [(state) => state.capture.warnings, (state) => state.capture.dismissedWarningKeys],
  (warnings, dismissedKeys) => warnings.filter(({ key }) => !dismissedKeys.includes(key))
)

export const selectNextTakeName = (state) => `Take ${state.settings.nextTakeNumber}`
