// Keeps the screen on while a locked phone would end something: the camera, a join request, or work on a package.

import { selectHasRunningOperation } from '#core/sessions/sessions-slice.js'

const REQUESTING_CONNECTIONS = ['connecting', 'waiting']

const selectIsBusy = (state) => state.capture.mode !== null || REQUESTING_CONNECTIONS.includes(state.rig.connection) || selectHasRunningOperation(state)

// Returns a store listener.
export function createKeepAwakeListener ({ platform, getState }) {
  let isKeptAwake = false
  return function updateKeepAwake () {
    if (isKeptAwake === selectIsBusy(getState())) return
    isKeptAwake = !isKeptAwake
    platform.device.setKeepAwake(isKeptAwake)
  }
}
