// Every value that changes by itself reaches the store in one action, at most four times a second.

import { createAction, original } from '@reduxjs/toolkit'
import isEqual from 'fast-deep-equal'

export const READOUT_INTERVAL_MS = 250

// The payload maps a slice's name to some of that slice's fields.
export const readoutsUpdated = createAction('readouts/updated')

// Dispatched when this phone leaves Solo or a rig.
export const captureModeEnded = createAction('capture/modeEnded')

// A field that is equal keeps its identity, so a component that selects it does not render again.
export const createReadoutReducer = (sliceName) => (state, { payload }) => {
  const previousState = original(state)
  const changedEntries = Object.entries(payload[sliceName] ?? {}).filter(([name, value]) => !isEqual(previousState[name], value))
  return changedEntries.length === 0 ? previousState : { ...previousState, ...Object.fromEntries(changedEntries) }
}
