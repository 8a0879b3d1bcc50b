// Decides, without writing, every change that recovery makes to one device's files.
// An edit is `{ file, keptBytes, patches, appendedBytes }`: keep a prefix, patch it, append to it.

import { NS_PER_S } from '#core/common/units.js'
import { MovieError } from '#core/movie/boxes.js'
import { planMovieRepair } from '#core/movie/repair-movie.js'
import { scanMovie } from '#core/movie/scan-movie.js'
import { getFileSize, readTailText } from '#core/sessions/file-ranges.js'
import { AUDIO_FILE, AUDIO_INDEX_FILE, CLOCK_LOG_FILE, FRAME_INDEX_FILE, VIDEO_FILE } from '#core/sessions/package-layout.js'
import { inspectImages, planImageChanges } from '#core/sessions/recovery/reconcile-images.js'
import { reconcileIndex } from '#core/sessions/recovery/reconcile-index.js'
import { WAV_HEADER_BYTES, WAV_SAMPLE_BYTES, encodeWavHeader, getWavSampleCount } from '#core/sessions/wav-header.js'

const LOG_TAIL_BYTES = 256 * 1024
const NO_BYTES = new Uint8Array(0)

// A sample's time is its host time minus the first frame's. The last frame lasts one period.
function getTailEndTimes ({ firstFrame, tailFrames }, { track, frameTimes }, periodNs) {
  const toMovieTime = (hostTimeNs) => (frameTimes[0] ?? 0) + Math.round((hostTimeNs - firstFrame.hostTimeNs) / NS_PER_S * track.timescale)
  return tailFrames.map((frame, index) => toMovieTime(tailFrames[index + 1]?.hostTimeNs ?? frame.hostTimeNs + periodNs))
}

function planAudioEdit (sampleCount) {
  const patches = [{ offset: 0, bytes: encodeWavHeader(sampleCount) }]
  return { file: AUDIO_FILE, keptBytes: WAV_HEADER_BYTES + sampleCount * WAV_SAMPLE_BYTES, patches, appendedBytes: NO_BYTES }
}

// Removes a torn last line.
async function planLogEdits (fileSystem, deviceDirectory, file) {
  const path = `${deviceDirectory}/${file}`
  const sizeBytes = await getFileSize(fileSystem, path)
  if (sizeBytes === null) return []
  const tailText = await readTailText(fileSystem, path, sizeBytes, LOG_TAIL_BYTES)
  return [{ file, keptBytes: sizeBytes - tailText.length + tailText.lastIndexOf('\n') + 1, patches: [], appendedBytes: NO_BYTES }]
}

// Without any measured line the times are assumed, so the sync report does not get them.
function getFrameFigures ({ firstFrame, lastFrame, droppedFrameCount }) {
  const getRigFrameIndex = ({ rigFrameIndex }) => Number.isFinite(rigFrameIndex) ? rigFrameIndex : null
  const timeFigures = { firstRigTimeNs: firstFrame.rigTimeNs, firstRigFrameIndex: getRigFrameIndex(firstFrame), lastRigFrameIndex: getRigFrameIndex(lastFrame) }
  return { ...firstFrame.hostTimeNs === null ? {} : timeFigures, droppedFrameCount: Math.min(droppedFrameCount, Number.MAX_SAFE_INTEGER) }
}

// Returns `{ edits, removedFiles, renames, summary }`, with paths relative to `deviceDirectory`.
// Rejects with a MovieError when no frame can be kept.
export async function planRecovery ({ fileSystem, deviceDirectory, session, onProgress }) {
  const moviePath = `${deviceDirectory}/${VIDEO_FILE}`
  const indexPath = `${deviceDirectory}/${FRAME_INDEX_FILE}`
  const movieBytes = await getFileSize(fileSystem, moviePath) ?? 0
  const scan = await scanMovie({ fileSystem, path: moviePath, sizeBytes: movieBytes, onProgress: (fraction) => onProgress(fraction / 2) })

  const depthImages = await inspectImages(fileSystem, deviceDirectory, 'depth')
  const matteImages = await inspectImages(fileSystem, deviceDirectory, 'matte')
  const reconciledIndex = await reconcileIndex({
    fileSystem,
    path: indexPath,
    sizeBytes: await getFileSize(fileSystem, indexPath) ?? 0,
    session,
    scan,
    depthIndexes: depthImages.completeIndexes,
    matteIndexes: matteImages.completeIndexes,
    onProgress: (fraction) => onProgress((1 + fraction) / 2)
  })
  const { frameCount, lastFrame } = reconciledIndex
  if (frameCount === 0) throw new MovieError('no complete frame')

  const { periodNs } = session.frameGrid
  const movieEdit = planMovieRepair(scan, getTailEndTimes(reconciledIndex, scan, periodNs))
  const depth = planImageChanges(depthImages, reconciledIndex)
  const matte = planImageChanges(matteImages, reconciledIndex)
  const removedFiles = [...depth.removedFiles, ...matte.removedFiles]
  const audioBytes = await getFileSize(fileSystem, `${deviceDirectory}/${AUDIO_FILE}`)
  const audioSampleCount = getWavSampleCount(audioBytes ?? 0)

  return {
    edits: [
      { file: VIDEO_FILE, ...movieEdit },
      { file: FRAME_INDEX_FILE, ...reconciledIndex.edit },
      ...audioBytes === null ? [] : [planAudioEdit(audioSampleCount)],
      ...await planLogEdits(fileSystem, deviceDirectory, AUDIO_INDEX_FILE),
      ...await planLogEdits(fileSystem, deviceDirectory, CLOCK_LOG_FILE)
    ],
    removedFiles,
    renames: [...depth.renames, ...matte.renames],
    summary: {
      trackCounts: { video: frameCount, depth: depth.keptCount, matte: matte.keptCount, audio: audioSampleCount },
      endRigTimeNs: Math.round(lastFrame.rigTimeNs + periodNs),
      frameFigures: getFrameFigures(reconciledIndex),
      recovery: {
        frameCount,
        salvagedFrameCount: reconciledIndex.tailFrames.length,
        rebuiltLineCount: reconciledIndex.rebuiltLineCount,
        removedLineCount: reconciledIndex.removedLineCount,
        removedImageCount: removedFiles.length,
        removedMovieBytes: movieBytes - movieEdit.keptBytes
      }
    }
  }
}
