import { createSelector } from '@reduxjs/toolkit'

export const selectIsTakeActive = (state) => state.capture.take.status !== 'idle'

// The phones that the controls act on: `[{ device, applied }]`. A lost member receives nothing, so it is left out.
export const selectControlledPhones = createSelector(
  [(state) => state.capture.mode, (state) => state.rig.members, (state) => state.device, (state) => state.camera.applied],
  (mode, members, device, applied) => mode === 'leader' ? members.filter(({ status }) => status !== 'lost') : [{ device, applied }]
)
