// Decides, without writing, every change that recovery makes to one device's files.
// An edit is `{ file, keptBytes, patches, appendedBytes }`: keep a prefix, patch it, append to it.

import { NS_PER_S } from '#core/common/units.js'
import { MovieError } from '#core/movie/boxes.js'
import { decodeLatin1 } from '#core/movie/bytes.js'
import { planMovieRepair } from '#core/movie/repair-movie.js'
import { scanMovie } from '#core/movie/scan-movie.js'
import { getFileSize } from '#core/sessions/file-ranges.js'
import { isImageComplete, listImages } from '#core/sessions/image-files.js'
import {
  AUDIO_FILE, AUDIO_INDEX_FILE, CLOCK_LOG_FILE, FRAME_INDEX_FILE, VIDEO_FILE, getImageDirectory, getImageFile
} from '#core/sessions/package-layout.js'
import { reconcileIndex } from '#core/sessions/recovery/reconcile-index.js'
import { WAV_HEADER_BYTES, WAV_SAMPLE_BYTES, encodeWavHeader, getWavSampleCount } from '#core/sessions/wav-header.js'

// A power loss can tear what was written in about the last 30 s. Older files are only checked for size 0.
const INSPECTED_IMAGE_COUNT = 2000
const LOG_TAIL_BYTES = 256 * 1024
const NO_BYTES = new Uint8Array(0)

async function inspectImages (fileSystem, deviceDirectory, kind) {
  const { sizesByIndex, temporaryNames } = await listImages(fileSystem, deviceDirectory, kind)
  const indexes = [...sizesByIndex.keys()].sort((first, second) => first - second)
  const completeIndexes = new Set(indexes.filter((index) => sizesByIndex.get(index) > 0))
  for (const index of indexes.slice(-INSPECTED_IMAGE_COUNT)) {
    const path = `${deviceDirectory}/${getImageFile(kind, index)}`
    if (!await isImageComplete({ fileSystem, kind, path, sizeBytes: sizesByIndex.get(index) })) completeIndexes.delete(index)
  }
  return { kind, indexes, completeIndexes, temporaryNames }
}

function divideImages ({ kind, indexes, completeIndexes, temporaryNames }, frameCount) {
  const removedIndexes = indexes.filter((index) => index >= frameCount || !completeIndexes.has(index))
  return {
    keptCount: indexes.length - removedIndexes.length,
    removedFiles: [...removedIndexes.map((index) => getImageFile(kind, index)), ...temporaryNames.map((name) => `${getImageDirectory(kind)}/${name}`)]
  }
}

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
  const tailOffset = Math.max(0, sizeBytes - LOG_TAIL_BYTES)
  const tailText = decodeLatin1(await fileSystem.readBytes(path, tailOffset, sizeBytes - tailOffset))
  return [{ file, keptBytes: tailOffset + tailText.lastIndexOf('\n') + 1, patches: [], appendedBytes: NO_BYTES }]
}

// Returns `{ edits, removedFiles, summary }`, with paths relative to `deviceDirectory`.
// Rejects with a MovieError when no frame can be kept.
export async function planRecovery ({ fileSystem, deviceDirectory, session, onProgress }) {
  const moviePath = `${deviceDirectory}/${VIDEO_FILE}`
  const indexPath = `${deviceDirectory}/${FRAME_INDEX_FILE}`
  const movieBytes = await getFileSize(fileSystem, moviePath) ?? 0
  const scan = await scanMovie({ fileSystem, path: moviePath, sizeBytes: movieBytes, onProgress: (fraction) => onProgress(fraction / 2) })

  const depthImages = await inspectImages(fileSystem, deviceDirectory, 'depth')
  const matteImages = await inspectImages(fileSystem, deviceDirectory, 'matte')
  const index = await reconcileIndex({
    fileSystem,
    path: indexPath,
    sizeBytes: await getFileSize(fileSystem, indexPath) ?? 0,
    session,
    scan,
    depthIndexes: depthImages.completeIndexes,
    matteIndexes: matteImages.completeIndexes,
    onProgress: (fraction) => onProgress((1 + fraction) / 2)
  })
  const { frameCount, firstFrame, lastFrame } = index
  if (frameCount === 0) throw new MovieError('no complete frame')

  const { periodNs } = session.frameGrid
  const movieEdit = planMovieRepair(scan, getTailEndTimes(index, scan, periodNs))
  const depth = divideImages(depthImages, frameCount)
  const matte = divideImages(matteImages, frameCount)
  const removedFiles = [...depth.removedFiles, ...matte.removedFiles]
  const audioBytes = await getFileSize(fileSystem, `${deviceDirectory}/${AUDIO_FILE}`)
  const audioSampleCount = getWavSampleCount(audioBytes ?? 0)
  const getRigFrameIndex = ({ rigFrameIndex }) => Number.isFinite(rigFrameIndex) ? rigFrameIndex : null

  return {
    edits: [
      { file: VIDEO_FILE, ...movieEdit },
      { file: FRAME_INDEX_FILE, ...index.edit },
      ...audioBytes === null ? [] : [planAudioEdit(audioSampleCount)],
      ...await planLogEdits(fileSystem, deviceDirectory, AUDIO_INDEX_FILE),
      ...await planLogEdits(fileSystem, deviceDirectory, CLOCK_LOG_FILE)
    ],
    removedFiles,
    summary: {
      trackCounts: { video: frameCount, depth: depth.keptCount, matte: matte.keptCount, audio: audioSampleCount },
      endRigTimeNs: Math.round(lastFrame.rigTimeNs + periodNs),
      frameFigures: {
        firstRigTimeNs: firstFrame.rigTimeNs,
        firstRigFrameIndex: getRigFrameIndex(firstFrame),
        lastRigFrameIndex: getRigFrameIndex(lastFrame),
        droppedFrameCount: Math.min(index.droppedFrameCount, Number.MAX_SAFE_INTEGER)
      },
      recovery: {
        frameCount,
        salvagedFrameCount: index.tailFrames.length,
        rebuiltLineCount: index.rebuiltLineCount,
        removedLineCount: index.removedLineCount,
        removedImageCount: removedFiles.length,
        removedMovieBytes: movieBytes - movieEdit.keptBytes
      }
    }
  }
}
