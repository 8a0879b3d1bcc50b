import { createSlice } from '@reduxjs/toolkit'

import { captureModeEnded, createReadoutReducer, readoutsUpdated } from '#core/common/readouts.js'

import { DEFAULT_CONTROLS } from './camera-controls.js'

const initialState = {
  // What the operator asked for. A follower's arrive from its leader and are not stored here.
  controls: DEFAULT_CONTROLS,
  // `off`, `starting`, `running`, `interrupted` or `failed`. A failed camera restarts by itself.
  status: 'off',
  // Why the camera is interrupted or has failed, in the user's words.
  statusMessage: null,
  // The values read back from the camera (appliedSettingsSchema), or null while it is not running.
  applied: null,
  isMetering: false
}

const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    controlsChanged: (state, { payload }) => { state.controls = payload }
  },
  extraReducers: (builder) => builder
    .addCase(readoutsUpdated, createReadoutReducer('camera'))
    .addCase(captureModeEnded, (state) => ({ ...initialState, controls: state.controls }))
})

export const { controlsChanged } = cameraSlice.actions
export const cameraReducer = cameraSlice.reducer
