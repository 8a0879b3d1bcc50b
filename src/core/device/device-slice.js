// This phone: what it can do, its condition, and its permissions.

import { createSlice } from '@reduxjs/toolkit'

import { createReadoutReducer, readoutsUpdated } from '#core/common/readouts.js'

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    model: '',
    modelId: '',
    hasDepth: false,
    supportsLog: false,
    supportsGenlock: false,
    batteryPct: null,
    freeBytes: null,
    thermal: 'nominal',
    hasWifi: false,
    // A status of the platform's `genlock`. `signalLost` and `signalMismatch` last until the accessory is followed again or removed.
    genlockStatus: 'unsupported',
    // Each is `undetermined`, `granted` or `denied`. `localNetwork` is `checking` during the first probe.
    permissions: { camera: 'undetermined', microphone: 'undetermined', localNetwork: 'undetermined' }
  },
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
    permissionsChanged: (state, { payload }) => { Object.assign(state.permissions, payload) }
  },
  extraReducers: (builder) => builder.addCase(readoutsUpdated, createReadoutReducer('device'))
})

export const { deviceChanged, permissionsChanged } = deviceSlice.actions
export const deviceReducer = deviceSlice.reducer

export const selectHasCapturePermissions = ({ device: { permissions } }) => permissions.camera === 'granted' && permissions.microphone === 'granted'
