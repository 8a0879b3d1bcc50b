// Checks a package without changing it, and names each defect. Tracks and stills of other devices
// are stored on their own phones and are not checked.

import { getFileSize } from '#core/sessions/file-ranges.js'
import { isImageComplete } from '#core/sessions/image-files.js'
import { PackageError } from '#core/sessions/package-error.js'
import { SESSION_FILE, getFileName, getTrackFile, isPackageFile } from '#core/sessions/package-layout.js'
import { readSession } from '#core/sessions/session-file.js'
import { FINISHED_STATES } from '#core/sessions/session-schema.js'
import { verifyRecording } from '#core/sessions/verify-recording.js'

export const MAX_DEFECTS_PER_CODE = 20

const STILL_IMAGE_KINDS = { syncFrameFile: 'photo', syncDepthFile: 'depth', detailFile: 'photo' }

// A lost depth directory has thousands of defects; the rest of each code is given as a count.
function createDefectList () {
  const defects = []
  const countsByCode = new Map()
  return {
    addDefect (code, file, message) {
      countsByCode.set(code, (countsByCode.get(code) ?? 0) + 1)
      if (countsByCode.get(code) <= MAX_DEFECTS_PER_CODE) defects.push({ code, file, message })
    },
    listDefects: () => defects.flatMap((defect, index) => {
      const omittedCount = countsByCode.get(defect.code) - MAX_DEFECTS_PER_CODE
      const isLastOfCode = !defects.slice(index + 1).some(({ code }) => code === defect.code)
      return omittedCount > 0 && isLastOfCode ? [defect, { code: defect.code, file: null, message: `And ${omittedCount} more like this.` }] : [defect]
    })
  }
}

async function checkTracks ({ session, requireFile, addDefect }, counts) {
  const tracks = session.tracks.filter(({ deviceId }) => deviceId === session.deviceId)
  for (const [kind, count] of Object.entries(counts)) {
    const file = getTrackFile(session.deviceId, kind)
    const track = tracks.find((candidate) => candidate.kind === kind)
    const listedCount = track?.frameCount ?? 0
    if (track && track.file !== file) addDefect('invalidPath', SESSION_FILE, `The ${kind} track is listed at “${track.file}” instead of “${file}”.`)
    if (kind === 'audio' && count === null && listedCount > 0) await requireFile(file)
    // An unfinished take has no final counts.
    if (count !== null && count !== listedCount && FINISHED_STATES.includes(session.state)) {
      addDefect('trackCountMismatch', file, `The ${kind} track has ${count} ${kind === 'audio' ? 'samples' : 'frames'}, but ${SESSION_FILE} lists ${listedCount}.`)
    }
  }
}

async function checkStillFile ({ fileSystem, directory, requireFile, addDefect }, file, kind) {
  if (!isPackageFile(file)) return addDefect('invalidPath', SESSION_FILE, `A still is listed at “${file}”, outside the take’s folder.`)
  const sizeBytes = await requireFile(file)
  if (sizeBytes !== null && !await isImageComplete({ fileSystem, kind, path: `${directory}/${file}`, sizeBytes })) {
    addDefect('damagedImage', file, `${getFileName(file)} is cut off or damaged.`)
  }
}

async function checkStills (context) {
  const { stills, deviceId } = context.session
  for (const still of stills.filter((still) => still.deviceId === deviceId)) {
    for (const [field, kind] of Object.entries(STILL_IMAGE_KINDS)) {
      if (still[field] !== null) await checkStillFile(context, still[field], kind)
    }
  }
}

// Resolves with `{ frameCount, fileCount, defects: [{ code, file, message }] }`. `onProgress` may throw to cancel.
export async function verifyPackage ({ fileSystem, directory, onProgress = () => {} }) {
  const { addDefect, listDefects } = createDefectList()
  let session
  try {
    session = await readSession(fileSystem, directory)
  } catch (error) {
    if (!(error instanceof PackageError) || error.code === 'missing') throw error
    return { frameCount: 0, fileCount: 0, defects: [{ code: error.code, file: SESSION_FILE, message: error.message }] }
  }

  // Returns the size of `file`, or null after reporting it.
  async function requireFile (file) {
    const sizeBytes = await getFileSize(fileSystem, `${directory}/${file}`)
    if (!sizeBytes) addDefect('missingFile', file, `${getFileName(file)} is ${sizeBytes === null ? 'missing' : 'empty'}.`)
    return sizeBytes || null
  }

  const context = { fileSystem, directory, session, requireFile, addDefect, onProgress }
  if (session.state === 'failed') addDefect('failed', SESSION_FILE, session.failureReason ?? 'This take failed.')
  else if (!FINISHED_STATES.includes(session.state)) addDefect('interrupted', SESSION_FILE, 'This take was interrupted. Recover it first.')
  const counts = session.kind === 'take' ? await verifyRecording(context) : {}
  await checkTracks(context, counts)
  await checkStills(context)
  return { frameCount: counts.video ?? 0, fileCount: (await fileSystem.measureDirectory(directory)).fileCount, defects: listDefects() }
}
