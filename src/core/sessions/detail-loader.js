// Loads the detail of a package (see sessions-slice.js), and again after each change while it is open.

import { createTaskQueue } from '#core/common/task-queue.js'
import { readFrameTimeline } from '#core/sessions/frame-timeline.js'
import { getTrackFile, resolvePackageFile } from '#core/sessions/package-layout.js'
import { getPosterPath } from '#core/sessions/session-entry.js'
import { FINISHED_STATES } from '#core/sessions/session-schema.js'
import { detailChanged, detailClosed } from '#core/sessions/sessions-slice.js'

export function createDetailLoader ({ fileSystem, packageStore, dispatch }) {
  // directoryName → the session state that its timeline was read in.
  const openDetails = new Map()
  const enqueueLoad = createTaskQueue()

  async function findFileUri (path) {
    const stats = path && await fileSystem.stat(path).catch(() => null)
    return stats && !stats.isDirectory ? fileSystem.getFileUri(path) : null
  }

  async function readMedia (directory, session) {
    const findPackageFileUri = (file) => findFileUri(resolvePackageFile(directory, file))
    return {
      videoUri: FINISHED_STATES.includes(session.state) ? await findPackageFileUri(getTrackFile(session.deviceId, 'video')) : null,
      posterUri: await findFileUri(getPosterPath(directory, session)),
      stills: await Promise.all(session.stills.filter(({ deviceId }) => deviceId === session.deviceId).map(async (still) => ({
        ...still,
        syncFrameUri: await findPackageFileUri(still.syncFrameFile),
        detailUri: await findPackageFileUri(still.detailFile)
      })))
    }
  }

  function publishDetail (directoryName, detail) {
    if (openDetails.has(directoryName)) dispatch(detailChanged({ directoryName, detail }))
  }

  // Returns the session, or null.
  async function reloadSession (directoryName) {
    const session = await packageStore.reloadPackage(directoryName)
    publishDetail(directoryName, session === null
      ? { session, videoUri: null, posterUri: null, stills: [], timeline: null }
      : { session, ...await readMedia(packageStore.getDirectory(directoryName), session) })
    return session
  }

  async function reloadDetail (directoryName) {
    const session = await enqueueLoad(() => reloadSession(directoryName))
    if (session === null || !openDetails.has(directoryName) || openDetails.get(directoryName) === session.state) return
    openDetails.set(directoryName, session.state)

    const isCurrent = () => openDetails.get(directoryName) === session.state
    const directory = packageStore.getDirectory(directoryName)
    // Verify names what is wrong with an unreadable index.
    const timeline = session.state === 'recording' ? null : await readFrameTimeline({ fileSystem, directory, session, isCurrent }).catch(() => null)
    if (isCurrent()) publishDetail(directoryName, { timeline })
  }

  packageStore.onSessionChange((directoryName) => {
    if (openDetails.has(directoryName)) reloadDetail(directoryName)
  })

  return {
    loadDetail (directoryName) {
      openDetails.set(directoryName, null)
      return reloadDetail(directoryName)
    },
    closeDetail (directoryName) {
      openDetails.delete(directoryName)
      dispatch(detailClosed(directoryName))
    }
  }
}
