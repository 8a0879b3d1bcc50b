// What the Sessions screens dispatch. No thunk rejects: each operation resolves with its final
// Operation (see sessions-slice.js), which is also in the store.

import { operationDismissed } from '#core/sessions/sessions-slice.js'

const callLibrary = (methodName) => (...parameters) => (dispatch, getState, { sessionLibrary }) => sessionLibrary[methodName](...parameters)

// () Reads Sessions/ again, because users edit it in the Files app.
export const refreshSessions = callLibrary('refresh')

// (directoryName) The detail then follows each change of the package, until it is closed.
export const loadSessionDetail = callLibrary('loadDetail')
export const closeSessionDetail = callLibrary('closeDetail')

// (directoryName, name)
export const renameSession = callLibrary('renamePackage')

// (directoryName)
export const verifySession = callLibrary('verifyPackage')
export const recoverSession = callLibrary('recoverPackage')
export const deleteSession = callLibrary('deletePackage')
export const shareSession = callLibrary('sharePackage')
export const exportSessionToDirectory = callLibrary('exportPackage')
export const cancelSessionOperation = callLibrary('cancelOperation')
export const dismissSessionOperation = operationDismissed
