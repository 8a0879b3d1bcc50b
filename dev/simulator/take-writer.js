// Turns the frames of one take into its files. Frame n of a take is frame n of the looping clip, so that the
// movie starts on a keyframe and every sample follows its reference frame.

import { NS_PER_MS } from '#core/common/units.js'
import { createAudioWriter } from './audio-writer.js'
import { getCalibration } from './calibration.js'
import { CLIP_ROTATION_DEGREES } from './clip-loader.js'
import { createMovieWriter } from './movie-writer.js'

// The timescale and the short first fragment are those of the native writer.
const MOVIE_OPTIONS = { rotationDegrees: CLIP_ROTATION_DEGREES, timescale: 240000, firstFragmentDurationS: 0.1 }
const MIN_MATTE_DURATION_NS = 15 * NS_PER_MS
const MAX_MATTE_DURATION_NS = 35 * NS_PER_MS

export function createTakeWriter ({ files, clip, configuration, matteOn, recordsMedia, startHostTimeNs, getTiming, random }) {
  const video = configuration.logProfile ? clip.logVideo : clip.video
  const movieWriter = createMovieWriter({ ...MOVIE_OPTIONS, video, write: (offset, bytes) => files.writeMedia('video.mov', offset, bytes) })
  const counts = { frameCount: 0, droppedFrameCount: 0, depthFrameCount: 0, matteFrameCount: 0 }
  const audioWriter = createAudioWriter({ files, toRigTimeNs })
  let firstLine = null
  let lastLine = null
  let matteBusyUntilNs = 0

  function toRigTimeNs (hostTimeNs) {
    const { hostAnchorNs, rigAnchorNs, rate } = getTiming()
    return Math.round(rigAnchorNs + (hostTimeNs - hostAnchorNs) * rate)
  }

  function countDroppedFrames (hostTimeNs) {
    const { periodNs } = getTiming()
    if (lastLine === null) return Math.floor((hostTimeNs - startHostTimeNs) / periodNs)
    return Math.max(0, Math.round((hostTimeNs - lastLine.hostTimeNs) / periodNs) - 1)
  }

  // Segmentation takes one frame at a time and skips the frames that arrive meanwhile.
  function tryStartMatte (hostTimeNs) {
    if (!matteOn || hostTimeNs < matteBusyUntilNs) return false
    matteBusyUntilNs = hostTimeNs + random.getUniform(MIN_MATTE_DURATION_NS, MAX_MATTE_DURATION_NS)
    return true
  }

  function createLine ({ hostTimeNs, exposureDurNs, iso, hasDepth }) {
    const { gridOriginNs, periodNs } = getTiming()
    const { fx, fy, cx, cy } = clip.camera
    const rigTimeNs = toRigTimeNs(hostTimeNs)
    return {
      index: counts.frameCount,
      // Adding 0 turns -0 into 0.
      rigFrameIndex: Math.round((rigTimeNs - gridOriginNs) / periodNs) + 0,
      droppedFrameCount: countDroppedFrames(hostTimeNs),
      rigTimeNs,
      exposureStartNs: rigTimeNs,
      exposureDurNs,
      hostTimeNs,
      iso,
      fx,
      fy,
      cx,
      cy,
      hasDepth,
      hasMatte: tryStartMatte(hostTimeNs)
    }
  }

  function writeMedia ({ index, hostTimeNs, hasDepth, hasMatte }) {
    const clipFrameIndex = index % clip.frameCount
    const fileStem = String(index).padStart(6, '0')
    movieWriter.addSample({ ...video.samples[clipFrameIndex], timeNs: hostTimeNs - firstLine.hostTimeNs })
    if (hasDepth) files.writeMedia(`depth/${fileStem}.exr`, 0, clip.depthFrames[clipFrameIndex])
    if (hasMatte) files.writeMedia(`matte/${fileStem}.png`, 0, clip.matteFrames[clipFrameIndex])
  }

  function addFrame (frame) {
    const line = createLine(frame)
    if (firstLine === null) {
      firstLine = line
      files.writeMedia('poster.jpg', 0, clip.poster)
    }
    const isFirstDepthFrame = line.hasDepth && counts.depthFrameCount === 0
    if (line === firstLine || isFirstDepthFrame) files.replaceJson('calibration.json', getCalibration({ camera: clip.camera, hasDepth: line.hasDepth }))
    // As on the phone, a line precedes its sample, so that no sample on disk lacks its line.
    files.appendLine('frames.jsonl', line)
    if (recordsMedia) writeMedia(line)
    audioWriter.writeUntil(line.hostTimeNs)
    lastLine = line
    counts.frameCount++
    counts.droppedFrameCount += line.droppedFrameCount
    if (line.hasDepth) counts.depthFrameCount++
    if (line.hasMatte) counts.matteFrameCount++
  }

  function finish () {
    if (lastLine !== null) {
      const { periodNs } = getTiming()
      movieWriter.finish(periodNs)
      audioWriter.writeUntil(lastLine.hostTimeNs + periodNs)
      audioWriter.finish()
    }
    return {
      ...counts,
      audioSampleCount: audioWriter.getSampleCount(),
      firstRigTimeNs: firstLine?.rigTimeNs ?? null,
      lastRigTimeNs: lastLine?.rigTimeNs ?? null,
      firstRigFrameIndex: firstLine?.rigFrameIndex ?? null,
      lastRigFrameIndex: lastLine?.rigFrameIndex ?? null
    }
  }

  files.createEmptyFile('frames.jsonl')
  if (configuration.depthOn) files.makeDirectory('depth')
  if (matteOn) files.makeDirectory('matte')

  return { addFrame, finish, getProgress: () => ({ frameCount: counts.frameCount, droppedFrameCount: counts.droppedFrameCount }) }
}
