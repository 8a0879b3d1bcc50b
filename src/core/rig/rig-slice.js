import { createSlice } from '@reduxjs/toolkit'

import { NO_SYNC } from '#core/capture/phone-snapshots.js'
import { captureModeEnded, createReadoutReducer, readoutsUpdated } from '#core/common/readouts.js'

const initialState = {
  id: null,
  name: null,
  // { badge, clockOffsetUs, offsetBoundUs, jitterUs, limitingFigure, phaseErrorUs }: the rig's worst on a leader, its own on a follower.
  sync: NO_SYNC,

  // On a leader.
  joinCode: null,
  // `forming`, `ready`, `recording` or `stopping`.
  state: null,
  // Why the rig could not be opened.
  openErrorMessage: null,
  // The Device records of the phones that wait for admission.
  requests: [],
  // The leader first: { device, isLeader, status: 'admitted' | 'lost', sync (as above), syncMethod: 'software' | 'genlock' | 'none',
  //   phaseStatus: 'aligned' | 'aligning' | 'unresponsive' | 'noData', cameraStatus, applied, takeStatus, droppedFrameCount }.
  // A lost member's device and applied values are the last that it sent.
  members: [],

  // On a follower.
  // [{ rigId, rigName, host, port, isCompatible }]
  foundRigs: [],
  // `idle`, `connecting`, `waiting`, `connected`, `reconnecting`, `removed` or `closed`.
  connection: 'idle',
  // Why the last request failed: `wrongCode`, `rateLimited`, `full`, `declined`, `versionMismatch`, `duplicateDevice`, `closed` or `unreachable`.
  joinError: null,
  leaderName: null
}

const rigSlice = createSlice({
  name: 'rig',
  initialState,
  reducers: {
    rigChanged: (state, { payload }) => ({ ...state, ...payload })
  },
  extraReducers: (builder) => builder
    .addCase(readoutsUpdated, createReadoutReducer('rig'))
    .addCase(captureModeEnded, (state) => ({ ...initialState, foundRigs: state.foundRigs }))
})

export const { rigChanged } = rigSlice.actions
export const rigReducer = rigSlice.reducer
