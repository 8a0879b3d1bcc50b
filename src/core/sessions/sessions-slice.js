// The session library as the screens see it. Everything is keyed by directory name, because a
// package that was duplicated in the Files app repeats its session id.
//
// state.sessions = {
//   status: 'loading' | 'ready' | 'failed',
//   errorMessage,                            why the list could not be read
//   entries: { [directoryName]: Entry },
//   details: { [directoryName]: Detail },    between loadSessionDetail and closeSessionDetail
//   operations: { [directoryName]: Operation }
// }
//
// Entry = {
//   directoryName,
//   state,             of a session: 'recording' | 'complete' | 'interrupted' | 'recovered' | 'failed'
//                      without one: 'damaged' | 'newerFormat' | 'notPackage'
//   problemMessage,    explains the last three states, else null
//   name,              the directory name in those three states, where the fields below are null
//   sessionId, deviceId, kind, startedAtUtc, deviceCount, stillCount, sizeBytes,
//   durationNs,        null until the end is known, and for stills
//   posterUri,         null when there is none; the file can be missing
//   isRenamed,         the directory was renamed outside the app
//   isDuplicate        a copy of another entry; set by selectSessionEntries and selectSessionEntry
// }
//
// Detail = {
//   session,           session.json (session-schema.js), or null when the entry has a problemMessage
//   videoUri, posterUri,   null when the file is absent or cannot be played yet
//   stills,            this phone's: [{ ...still, syncFrameUri, detailUri }]; a URI is null when its file is absent
//   timeline           undefined while loading, null without frames, else { frameCount, droppedFrameCount,
//                      missingDepthCount, rebuiltFrameCount, durationNs, buckets }. The buckets divide the take evenly:
//                      [{ frameCount, droppedFrameCount, missingDepthCount }]. missingDepthCount is 0 with depth off.
// }
//
// Operation = {        the package's latest, until dismissSessionOperation
//   kind: 'rename' | 'verify' | 'export' | 'delete' | 'recover',
//   status: 'running' | 'succeeded' | 'failed' | 'cancelled',
//   progress,          0 to 1, or null when it is not measurable
//   isCancellable,
//   errorMessage,      for users, when failed
//   result             verify: { frameCount, fileCount, defects: [{ code, file, message }] }, intact without defects
//                      export: { directoryName } at the destination, null for the share sheet
//                      recover: { state: 'recovered' | 'failed', failureReason, recovery }
// }

import { createSelector, createSlice } from '@reduxjs/toolkit'

const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: { status: 'loading', errorMessage: null, entries: {}, details: {}, operations: {} },
  reducers: {
    listLoaded (state, { payload: entries }) {
      state.status = 'ready'
      state.errorMessage = null
      // A package that is copied back under the name of a deleted one must not inherit its operation.
      for (const directoryName of Object.keys(state.operations)) {
        if (!Object.hasOwn(state.entries, directoryName)) delete state.operations[directoryName]
      }
      state.entries = Object.fromEntries(entries.map((entry) => [entry.directoryName, entry]))
    },
    listFailed (state, { payload: errorMessage }) {
      state.status = 'failed'
      state.errorMessage = errorMessage
    },
    entryChanged (state, { payload: entry }) {
      state.entries[entry.directoryName] = entry
    },
    entryRemoved (state, { payload: directoryName }) {
      delete state.entries[directoryName]
      delete state.details[directoryName]
    },
    detailChanged (state, { payload: { directoryName, detail } }) {
      state.details[directoryName] = { ...state.details[directoryName], ...detail }
    },
    detailClosed (state, { payload: directoryName }) {
      delete state.details[directoryName]
    },
    operationChanged (state, { payload: { directoryName, operation } }) {
      state.operations[directoryName] = operation
    },
    operationDismissed (state, { payload: directoryName }) {
      if (state.operations[directoryName]?.status !== 'running') delete state.operations[directoryName]
    }
  }
})

export const sessionsReducer = sessionsSlice.reducer
export const {
  listLoaded, listFailed, entryChanged, entryRemoved, detailChanged, detailClosed, operationChanged, operationDismissed
} = sessionsSlice.actions

const compareText = (first, second) => Number(first > second) - Number(first < second)
const getPackageKey = ({ sessionId, deviceId }) => `${sessionId}/${deviceId}`

// Of several copies, the one in its original directory is not the duplicate.
function compareEntries (first, second) {
  return compareText(second.startedAtUtc ?? '', first.startedAtUtc ?? '') ||
    Number(first.isRenamed) - Number(second.isRenamed) ||
    compareText(first.directoryName, second.directoryName)
}

export const selectSessionsStatus = (state) => state.sessions.status
export const selectSessionsErrorMessage = (state) => state.sessions.errorMessage

// Newest first; entries without a session come last.
export const selectSessionEntries = createSelector([(state) => state.sessions.entries], (entries) => {
  const packageKeys = new Set()
  return Object.values(entries).sort(compareEntries).map((entry) => {
    const isDuplicate = entry.sessionId !== null && packageKeys.has(getPackageKey(entry))
    packageKeys.add(getPackageKey(entry))
    return isDuplicate ? { ...entry, isDuplicate } : entry
  })
})

// A directory can have the name of an Object.prototype member, such as "constructor".
const getOwnValue = (values, key) => Object.hasOwn(values, key) ? values[key] : null

export const selectSessionEntry = (state, directoryName) => selectSessionEntries(state).find((entry) => entry.directoryName === directoryName) ?? null
export const selectSessionDetail = (state, directoryName) => getOwnValue(state.sessions.details, directoryName)
export const selectHasRunningOperation = (state) => Object.values(state.sessions.operations).some(({ status }) => status === 'running')
export const selectSessionOperation = (state, directoryName) => getOwnValue(state.sessions.operations, directoryName)
