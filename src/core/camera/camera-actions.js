import { mergeControls } from './camera-controls.js'
import { controlsChanged } from './camera-slice.js'

// Changes some controls, on every phone of a rig. A control with a lock reason keeps its value.
export const updateControls = (changes) => (dispatch, getState, { captureModes }) => {
  const { camera: { controls, applied }, capture } = getState()
  dispatch(controlsChanged(mergeControls({ controls, changes, applied, isTakeActive: capture.take.status !== 'idle' })))
  captureModes.getCoordinator()?.applyControls()
}

// Meters the Auto values again where they are held: in a rig, or under parity lock. Does nothing during a take.
export const meterAgain = () => (dispatch, getState, { captureModes }) => captureModes.getCoordinator()?.meterAgain()
