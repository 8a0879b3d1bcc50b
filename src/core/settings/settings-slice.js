import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_SETTINGS } from './settings-schema.js'

const settingsSlice = createSlice({
  name: 'settings',
  // `isReadOnly` keeps the defaults from overwriting stored settings that could not be read.
  initialState: { isLoaded: false, isReadOnly: false, deviceId: null, displayName: '', ...DEFAULT_SETTINGS, saveErrorMessage: null },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload })
  }
})

export const { settingsChanged } = settingsSlice.actions
export const settingsReducer = settingsSlice.reducer
