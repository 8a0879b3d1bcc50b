// The labels for the states and parts of a session.

export const SESSION_STATE_BADGES = {
  recording: { label: 'Recording', color: 'error', hasDot: true },
  complete: { label: 'Complete', color: 'success' },
  interrupted: { label: 'Interrupted', color: 'warning' },
  recovered: { label: 'Recovered', color: 'textSecondary' },
  failed: { label: 'Failed', color: 'error' },
  damaged: { label: 'Damaged', color: 'error' },
  newerFormat: { label: 'Newer format', color: 'warning' },
  notPackage: { label: 'Not a take', color: 'textSecondary' }
}

export const OPERATION_LABELS = {
  rename: { running: 'Renaming', failed: 'Rename failed' },
  verify: { running: 'Verifying', failed: 'Verify failed' },
  export: { running: 'Exporting', failed: 'Export failed' },
  delete: { running: 'Deleting', failed: 'Delete failed' },
  recover: { running: 'Recovering', failed: 'Recovery failed' }
}

export const ROLE_LABELS = { solo: 'Solo', leader: 'Leader', follower: 'Follower' }
