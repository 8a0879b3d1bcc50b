// The labels for each state, with the role token that colours it.

import { STOP_CAUSES } from '#core/capture/stop-messages.js'

export const SYNC_BADGES = {
  good: { label: 'Good', color: 'success' },
  fair: { label: 'Fair', color: 'warning' },
  poor: { label: 'Poor', color: 'error' },
  noData: { label: 'No data', color: 'textSecondary' }
}

export const SYNC_METHOD_LABELS = { software: 'Software', genlock: 'Genlock', none: 'Not aligned' }

export const THERMAL_LABELS = {
  nominal: { label: 'Normal', color: 'textSecondary' },
  fair: { label: 'Warm', color: 'textSecondary' },
  serious: { label: 'Hot', color: 'warning' },
  critical: { label: 'Too hot', color: 'error' }
}

export const GENLOCK_LABELS = {
  unsupported: { label: 'Unsupported', color: 'textSecondary', description: 'This phone can’t use a sync accessory. It aligns its shutter in software.' },
  notConnected: { label: 'Not connected', color: 'textSecondary', description: 'Plug in a wired sync accessory to use genlock. Until then, shutters align in software.' },
  ready: { label: 'Connected', color: 'text', description: 'The camera locks to the accessory when a viewfinder is open, between takes.' },
  calibrating: { label: 'Calibrating', color: 'warning', description: 'The camera is locking to the signal. Wait for Locked before you record.' },
  locked: { label: 'Locked', color: 'success', description: 'The accessory times each frame, in place of software alignment.' },
  signalLost: { label: 'Signal lost', color: 'error', description: 'The accessory has no signal. Check its cable and the sync generator.' },
  signalMismatch: { label: 'Wrong frame rate', color: 'error', description: 'The signal doesn’t match the camera’s frame rate. Set both to the same rate, then plug the accessory in again.' }
}

export const STOP_REASON_TEXTS = {
  ...Object.fromEntries(Object.entries(STOP_CAUSES).map(([stopReason, cause]) => [stopReason, `Stopped because ${cause}.`])),
  operator: 'Stopped by the operator.',
  rigClosed: 'Stopped because the rig was closed.',
  removed: 'Stopped because the phone was removed from the rig.',
  startFailed: 'The recording could not start.',
  crash: 'Phaseline quit during the take.'
}
