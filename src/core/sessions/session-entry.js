// Turns a directory of Sessions/ into a list entry (see sessions-slice.js). The list validates only
// the fields that it shows, and opens no file but session.json.

import * as v from 'valibot'

import { PackageError, getErrorMessage } from '#core/sessions/package-error.js'
import { POSTER_FILE, resolvePackageFile } from '#core/sessions/package-layout.js'
import { sessionSchema } from '#core/sessions/session-schema.js'

// Delete would remove the takes that a user has sorted into such a directory.
const NESTED_TAKES_NOTE = 'Any takes inside it are listed once you move them back to Sessions in the Files app.'

const listSchema = v.custom(Array.isArray)

export const sessionSummarySchema = v.object({
  ...v.pick(sessionSchema, ['formatVersion', 'id', 'name', 'kind', 'state', 'deviceId', 'startedAtUtc', 'startRigTimeNs', 'endRigTimeNs', 'sizeBytes']).entries,
  devices: listSchema,
  stills: listSchema
})

export function getPosterPath (directory, session) {
  if (session.kind === 'stills') return resolvePackageFile(directory, session.stills.find((still) => still?.deviceId === session.deviceId)?.syncFrameFile)
  return session.state === 'recording' ? null : `${directory}/${session.deviceId}/${POSTER_FILE}`
}

export function createSessionEntry ({ fileSystem, directory, directoryName, session }) {
  const posterPath = getPosterPath(directory, session)
  const hasDuration = session.kind === 'take' && session.endRigTimeNs !== null
  return {
    directoryName,
    state: session.state,
    problemMessage: null,
    name: session.name,
    sessionId: session.id,
    deviceId: session.deviceId,
    kind: session.kind,
    startedAtUtc: session.startedAtUtc,
    deviceCount: session.devices.length,
    stillCount: new Set(session.stills.map((still) => still?.id)).size,
    sizeBytes: session.sizeBytes,
    durationNs: hasDuration ? Math.max(0, session.endRigTimeNs - session.startRigTimeNs) : null,
    posterUri: posterPath && fileSystem.getFileUri(posterPath),
    isRenamed: session.path !== directoryName,
    isDuplicate: false
  }
}

// `error` is the rejection of readSession.
export function createProblemEntry (directoryName, error) {
  return {
    directoryName,
    state: error instanceof PackageError ? error.code : 'damaged',
    problemMessage: error.code === 'notPackage' ? `${error.message} ${NESTED_TAKES_NOTE}` : getErrorMessage(error),
    name: directoryName,
    sessionId: null,
    deviceId: null,
    kind: null,
    startedAtUtc: null,
    deviceCount: null,
    stillCount: null,
    sizeBytes: null,
    durationNs: null,
    posterUri: null,
    isRenamed: false,
    isDuplicate: false
  }
}
