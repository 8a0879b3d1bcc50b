// The session library and its slice over an in-memory disk, without the rest of the app.

import { configureStore } from '@reduxjs/toolkit'
import { memfs } from 'memfs'

import { createNodeFileSystem } from '#cli/node-file-system.js'
import { createSessionLibrary } from '#core/sessions/session-library.js'
import { selectSessionDetail, selectSessionEntries, selectSessionEntry, selectSessionOperation, sessionsReducer } from '#core/sessions/sessions-slice.js'
import { createScriptedExporter } from '#dev/simulator/scripted-exporter.js'
import { RECOVERY_UTC_MS, createPackageFixture } from '#test/support/package-fixture.js'

export const SESSIONS_PATH = '/documents/Sessions'

// A test injects a fault by replacing a method of `fileSystem`.
export function createLibraryFixture () {
  const { fs } = memfs()
  const fileSystem = createNodeFileSystem({ fs, documentsDirectory: '/documents' })
  const exporter = createScriptedExporter()
  const services = {}
  const store = configureStore({
    reducer: { sessions: sessionsReducer },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false })
  })
  const platform = { fileSystem, exporter: exporter.methods, clock: { getUtcMs: () => RECOVERY_UTC_MS } }
  services.sessionLibrary = createSessionLibrary({ platform, dispatch: store.dispatch })
  return {
    fs,
    fileSystem,
    store,
    library: services.sessionLibrary,
    exporter: exporter.controls,
    addPackage: (options) => createPackageFixture({ fs, frameCount: 20, ...options }),
    getEntries: () => selectSessionEntries(store.getState()),
    getEntry: (directoryName) => selectSessionEntry(store.getState(), directoryName),
    getDetail: (directoryName) => selectSessionDetail(store.getState(), directoryName),
    getOperation: (directoryName) => selectSessionOperation(store.getState(), directoryName)
  }
}

export const rejectWithNoSpace = () => Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }))
