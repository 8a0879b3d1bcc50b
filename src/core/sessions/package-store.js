// The packages in Sessions/: creates them, serializes the changes of each session.json, and keeps
// the list in the store equal to the disk.

import { createEmitter } from '#core/common/emitter.js'
import { createTaskQueue } from '#core/common/task-queue.js'
import { runInBatches } from '#core/sessions/batches.js'
import { getErrorMessage } from '#core/sessions/package-error.js'
import { SESSIONS_DIRECTORY, findUnusedName, getPackageName, isPathSegment } from '#core/sessions/package-layout.js'
import { createProblemEntry, createSessionEntry, sessionSummarySchema } from '#core/sessions/session-entry.js'
import { readSession, writeSession } from '#core/sessions/session-file.js'
import { sessionSchema } from '#core/sessions/session-schema.js'
import { entryChanged, entryRemoved, listFailed, listLoaded } from '#core/sessions/sessions-slice.js'

export function createPackageStore ({ fileSystem, dispatch }) {
  const sessionsDirectory = `${fileSystem.documentsDirectory}/${SESSIONS_DIRECTORY}`
  const recordingNames = new Set()
  // Packages whose damage only the full schema finds.
  const damagedNames = new Set()
  const packageQueues = new Map()
  const enqueueCreation = createTaskQueue()
  const enqueueRefresh = createTaskQueue()
  const sessionChanges = createEmitter()
  // Entries published since the latest refresh began, which are newer than what it read. Null means removed.
  const recentEntries = new Map()

  function getDirectory (directoryName) {
    if (!isPathSegment(directoryName)) throw new Error(`directoryName must be one path segment: ${directoryName}`)
    return `${sessionsDirectory}/${directoryName}`
  }

  function enqueueChange (directoryName, runChange) {
    if (!packageQueues.has(directoryName)) packageQueues.set(directoryName, createTaskQueue())
    return packageQueues.get(directoryName)(runChange)
  }

  function publishEntry (directoryName, entry) {
    recentEntries.set(directoryName, entry)
    dispatch(entry === null ? entryRemoved(directoryName) : entryChanged(entry))
  }

  const toEntry = (directoryName, session) => createSessionEntry({ fileSystem, directory: getDirectory(directoryName), directoryName, session })
  const isAbandoned = (directoryName, session) => session.state === 'recording' && !recordingNames.has(directoryName)

  // The list must load on a full disk, so that takes can be deleted. The exclusion is tried again at each call.
  async function prepareSessionsDirectory () {
    if (await fileSystem.stat(sessionsDirectory) === null) await fileSystem.makeDirectory(sessionsDirectory)
    await fileSystem.excludeFromBackup(sessionsDirectory).catch(() => {})
  }

  function createPackage (session) {
    return enqueueCreation(async () => {
      await prepareSessionsDirectory()
      const directoryName = await findUnusedName(fileSystem, sessionsDirectory, getPackageName(session))
      const directory = getDirectory(directoryName)
      const storedSession = { ...session, path: directoryName }
      if (session.kind === 'take') recordingNames.add(directoryName)
      try {
        await fileSystem.makeDirectory(session.kind === 'take' ? `${directory}/${session.deviceId}` : directory)
        await writeSession(fileSystem, directory, storedSession)
      } catch (error) {
        recordingNames.delete(directoryName)
        await fileSystem.remove(directory)
        throw error
      }
      publishEntry(directoryName, toEntry(directoryName, storedSession))
      return { directoryName, directory }
    })
  }

  function updatePackage (directoryName, updateSession, { shouldMeasureSize = false } = {}) {
    return enqueueChange(directoryName, async () => {
      const directory = getDirectory(directoryName)
      const session = { ...updateSession(await readSession(fileSystem, directory)) }
      if (shouldMeasureSize) session.sizeBytes = (await fileSystem.measureDirectory(directory)).sizeBytes
      await writeSession(fileSystem, directory, session)
      publishEntry(directoryName, toEntry(directoryName, session))
      sessionChanges.emit(directoryName)
      return session
    })
  }

  // On a full disk the new state cannot be saved, but the take must still offer Recover.
  async function markInterrupted (directoryName, session) {
    const interruptSession = (current) => isAbandoned(directoryName, current) ? { ...current, state: 'interrupted' } : current
    try {
      return await updatePackage(directoryName, interruptSession, { shouldMeasureSize: true })
    } catch {
      return interruptSession(session)
    }
  }

  // Returns `{ entry, session }`. `session` is null when it is unreadable, and both are when the directory is gone.
  async function readPackage (directoryName, schema) {
    try {
      const storedSession = await readSession(fileSystem, getDirectory(directoryName), schema)
      const session = isAbandoned(directoryName, storedSession) ? await markInterrupted(directoryName, storedSession) : storedSession
      damagedNames.delete(directoryName)
      return { entry: toEntry(directoryName, session), session }
    } catch (error) {
      damagedNames.add(directoryName)
      return { entry: error.code === 'missing' ? null : createProblemEntry(directoryName, error), session: null }
    }
  }

  async function readEntries () {
    const directoryNames = (await fileSystem.listDirectory(sessionsDirectory))
      .filter(({ name, isDirectory }) => isDirectory && !name.startsWith('.'))
      .map(({ name }) => name)
    const entries = new Map()
    await runInBatches(directoryNames, async (directoryName) => {
      const { entry } = await readPackage(directoryName, damagedNames.has(directoryName) ? sessionSchema : sessionSummarySchema)
      entries.set(directoryName, entry)
    })
    return entries
  }

  function refresh () {
    return enqueueRefresh(async () => {
      recentEntries.clear()
      try {
        await prepareSessionsDirectory()
        const entries = new Map([...await readEntries(), ...recentEntries])
        dispatch(listLoaded([...entries.values()].filter((entry) => entry !== null)))
      } catch (error) {
        dispatch(listFailed(getErrorMessage(error)))
      }
    })
  }

  // Validates the whole session.json and updates its entry. Returns the session, or null.
  async function reloadPackage (directoryName) {
    const entryBeforeRead = recentEntries.get(directoryName)
    const { entry, session } = await readPackage(directoryName, sessionSchema)
    if (recentEntries.get(directoryName) === entryBeforeRead) publishEntry(directoryName, entry)
    return session
  }

  // A take that is released in the recording state becomes interrupted.
  async function releasePackage (directoryName) {
    recordingNames.delete(directoryName)
    await reloadPackage(directoryName)
  }

  function removePackage (directoryName) {
    return enqueueChange(directoryName, async () => {
      await fileSystem.remove(getDirectory(directoryName))
      publishEntry(directoryName, null)
    })
  }

  return {
    getDirectory,
    isRecording: (directoryName) => recordingNames.has(directoryName),
    onSessionChange: sessionChanges.subscribe,
    refresh,
    createPackage,
    updatePackage,
    reloadPackage,
    releasePackage,
    removePackage
  }
}
