import { createSelector } from '@reduxjs/toolkit'

import { getControlLockReason } from '#core/camera/camera-controls.js'

export const selectIsTakeActive = (state) => state.capture.take.status !== 'idle'

export const selectControlLockReason = (state, name) => getControlLockReason(name, { controls: state.camera.controls, isTakeActive: selectIsTakeActive(state) })

// The phones that the controls act on: `[{ device, applied }]`. What a lost member applied is unknown.
export const selectControlledPhones = createSelector(
  [(state) => state.capture.mode, (state) => state.rig.members, (state) => state.device, (state) => state.camera.applied],
  (mode, members, device, applied) => {
    if (mode !== 'leader') return [{ device, applied }]
    return members.map((member) => ({ device: member.device, applied: member.status === 'lost' ? null : member.applied }))
  }
)
