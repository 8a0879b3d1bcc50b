// Checks one device's recording: the movie against the index, the index against the depth and matte
// files, and the audio header. Each function reports through `addDefect(code, file, message)`.

import { MovieError } from '#core/movie/boxes.js'
import { areBytesEqual } from '#core/movie/bytes.js'
import { getFrameIntervalNs, scanMovie } from '#core/movie/scan-movie.js'
import { runInBatches } from '#core/sessions/batches.js'
import { getFileSize } from '#core/sessions/file-ranges.js'
import { scanFrameIndex } from '#core/sessions/frame-index.js'
import { IMAGE_FLAGS, IMAGE_KINDS, isImageComplete, listImageSizes } from '#core/sessions/image-files.js'
import { CALIBRATION_FILE, FRAME_INDEX_FILE, getImageFile, getTrackFile } from '#core/sessions/package-layout.js'
import { WAV_HEADER_BYTES, encodeWavHeader, getWavSampleCount } from '#core/sessions/wav-header.js'

const PROGRESS_RANGES = { movie: [0, 0.2], index: [0.2, 0.4], depth: [0.4, 0.7], matte: [0.7, 1] }

function reportProgress ({ onProgress }, stage, fraction) {
  const [start, end] = PROGRESS_RANGES[stage]
  onProgress(start + (end - start) * fraction)
}

// Returns the movie's scan, or null when it cannot be read.
async function checkMovie (context) {
  const { fileSystem, directory, session, requireFile, addDefect } = context
  const file = getTrackFile(session.deviceId, 'video')
  const sizeBytes = await requireFile(file)
  if (sizeBytes === null) return null
  try {
    const scan = await scanMovie({ fileSystem, path: `${directory}/${file}`, sizeBytes, onProgress: (fraction) => reportProgress(context, 'movie', fraction) })
    if (!scan.isIntact) addDefect('movieUnfinished', file, `The video is cut off or damaged after frame ${scan.frameTimes.length}.`)
    return scan
  } catch (error) {
    if (!(error instanceof MovieError)) throw error
    addDefect('movieUnreadable', file, `The video cannot be read: ${error.message}.`)
    return null
  }
}

// Whether the time between two consecutive lines differs from that between their frames in the movie.
function isIntervalMismatched (scan, previousFrame, frame, periodNs) {
  if (scan === null || scan.isReordered || frame.index !== previousFrame?.index + 1 || frame.index >= scan.frameTimes.length) return false
  if (frame.hostTimeNs === null || previousFrame.hostTimeNs === null) return false
  return Math.abs(frame.hostTimeNs - previousFrame.hostTimeNs - getFrameIntervalNs(scan, previousFrame.index, frame.index)) > periodNs / 2
}

// Returns the line count and, for each image kind, the frames flagged with it. Null without an index.
async function checkIndex (context, scan) {
  const { fileSystem, directory, session, requireFile, addDefect } = context
  const file = `${session.deviceId}/${FRAME_INDEX_FILE}`
  const sizeBytes = await requireFile(file)
  if (sizeBytes === null) return null
  const flaggedIndexes = { depth: new Set(), matte: new Set() }
  let lineCount = 0
  let expectedIndex = 0
  let previousFrame = null

  function onLine ({ frame, lineNumber }) {
    if (frame === null) {
      addDefect('damagedLine', file, `Line ${lineNumber} of the frame index is damaged.`)
    } else {
      if (frame.index !== expectedIndex) addDefect('indexOrder', file, `Line ${lineNumber} is for frame ${frame.index}, but frame ${expectedIndex} was expected.`)
      if (frame.rigTimeNs <= previousFrame?.rigTimeNs) addDefect('timeOrder', file, `The time on line ${lineNumber} is not later than the one before it.`)
      if (isIntervalMismatched(scan, previousFrame, frame, session.frameGrid.periodNs)) {
        addDefect('sampleTimeMismatch', file, `The time on line ${lineNumber} is not that of frame ${frame.index} in the video.`)
      }
      for (const kind of IMAGE_KINDS) if (frame[IMAGE_FLAGS[kind]]) flaggedIndexes[kind].add(frame.index)
      previousFrame = frame
    }
    expectedIndex = (frame?.index ?? expectedIndex) + 1
    lineCount++
  }

  await scanFrameIndex({ fileSystem, path: `${directory}/${file}`, sizeBytes, onLine, onProgress: (fraction) => reportProgress(context, 'index', fraction) })
  return { file, lineCount, flaggedIndexes }
}

// Returns the number of files. `flaggedIndexes` is null without an index.
async function checkImages (context, kind, flaggedIndexes) {
  const { fileSystem, directory, session, addDefect } = context
  const getFile = (index) => `${session.deviceId}/${getImageFile(kind, index)}`
  const sizesByIndex = await listImageSizes(fileSystem, `${directory}/${session.deviceId}`, kind)
  for (const index of flaggedIndexes ?? []) {
    if (!sizesByIndex.has(index)) addDefect('missingImage', getFile(index), `The ${kind} of frame ${index} is missing.`)
  }
  let checkedCount = 0
  await runInBatches([...sizesByIndex], async ([index, sizeBytes]) => {
    const file = getFile(index)
    if (flaggedIndexes?.has(index) === false) addDefect('unlistedImage', file, `The frame index does not list the ${kind} of frame ${index}.`)
    else if (!await isImageComplete({ fileSystem, kind, path: `${directory}/${file}`, sizeBytes })) addDefect('damagedImage', file, `The ${kind} of frame ${index} is cut off or damaged.`)
    reportProgress(context, kind, ++checkedCount / sizesByIndex.size)
  })
  return sizesByIndex.size
}

// Returns the sample count, or null without the file.
async function checkAudio ({ fileSystem, directory, session, addDefect }) {
  const file = getTrackFile(session.deviceId, 'audio')
  const sizeBytes = await getFileSize(fileSystem, `${directory}/${file}`)
  if (sizeBytes === null) return null
  const sampleCount = getWavSampleCount(sizeBytes)
  if (!areBytesEqual(await fileSystem.readBytes(`${directory}/${file}`, 0, WAV_HEADER_BYTES), encodeWavHeader(sampleCount))) {
    addDefect('audioHeader', file, 'The audio file’s header does not match its length or format.')
  }
  return sampleCount
}

async function checkCalibration ({ fileSystem, directory, session, requireFile, addDefect }) {
  const file = `${session.deviceId}/${CALIBRATION_FILE}`
  if (await requireFile(file) === null) return
  const text = await fileSystem.readText(`${directory}/${file}`)
  try {
    JSON.parse(text.trim())
  } catch {
    addDefect('damagedFile', file, 'The lens calibration is damaged.')
  }
}

// Returns what each kind of track holds: a count, or null when its file cannot be read.
export async function verifyRecording (context) {
  const scan = await checkMovie(context)
  const index = await checkIndex(context, scan)
  const frameCount = scan?.frameTimes.length ?? null
  if (scan !== null && index !== null && frameCount !== index.lineCount) {
    context.addDefect('frameCountMismatch', index.file, `The video has ${frameCount} frames, but the frame index has ${index.lineCount} lines.`)
  }
  await checkCalibration(context)
  return {
    video: frameCount,
    audio: await checkAudio(context),
    depth: await checkImages(context, 'depth', index?.flaggedIndexes.depth),
    matte: await checkImages(context, 'matte', index?.flaggedIndexes.matte)
  }
}
