// Makes frames.jsonl describe exactly the frames of the recovered movie. Every frame of a whole fragment
// gets a line, rebuilt from the movie's sample times if need be. A frame of the unfinished fragment is
// kept only with its own line. The file is rewritten from its first change on.

import { NS_PER_S } from '#core/common/units.js'
import { encodeLatin1 } from '#core/movie/bytes.js'
import { getDroppedFrameCount, scanFrameIndex } from '#core/sessions/frame-index.js'
import { PackageError } from '#core/sessions/package-error.js'

// `anchor` is a frame whose times are known, and `previousFrame` is the one before `index`, or null.
function rebuildFrame ({ index, anchor, previousFrame, getMovieTimeNs, periodNs }) {
  const elapsedNs = getMovieTimeNs(index) - getMovieTimeNs(anchor.index)
  const rigTimeNs = Math.round(anchor.rigTimeNs + elapsedNs)
  const rigFrameIndex = (anchor.rigFrameIndex ?? 0) + Math.round(elapsedNs / periodNs)
  return {
    index,
    rigFrameIndex,
    droppedFrameCount: previousFrame ? Math.max(0, Math.round((rigTimeNs - previousFrame.rigTimeNs) / periodNs) - 1) : 0,
    rigTimeNs,
    exposureStartNs: rigTimeNs,
    exposureDurNs: null,
    hostTimeNs: Number.isFinite(anchor.hostTimeNs) ? Math.round(anchor.hostTimeNs + elapsedNs) : null,
    iso: null,
    fx: null,
    fy: null,
    cx: null,
    cy: null,
    hasDepth: false,
    hasMatte: false,
    isRebuilt: true
  }
}

// Without any line, the first frame is placed where the session says the recording began.
function getSessionAnchor (session) {
  const report = session.syncReport.find(({ deviceId }) => deviceId === session.deviceId)
  return { index: 0, rigTimeNs: report?.firstRigTimeNs ?? session.startRigTimeNs, rigFrameIndex: report?.firstRigFrameIndex ?? 0, hostTimeNs: null }
}

// A crash leaves at most one unreadable record. NUL bytes are skipped so that UTF-16 text is recognized too.
const countRecords = (text) => text.replaceAll('\0', '').split('"rigTimeNs"').length - 1

// `scan` is from scanMovie. `depthIndexes` and `matteIndexes` are the frames that have a complete file.
// Returns the file's edit, the frames that matter to the movie and to session.json, and counts.
export async function reconcileIndex ({ fileSystem, path, sizeBytes, session, scan, depthIndexes, matteIndexes, onProgress }) {
  const wholeFrameCount = scan.frameTimes.length
  const maxFrameCount = wholeFrameCount + (scan.tail?.frames.length ?? 0)
  const { periodNs } = session.frameGrid
  const getMovieTimeNs = (index) => (scan.frameTimes[index] ?? scan.endTime) / scan.track.timescale * NS_PER_S

  const result = { frameCount: 0, droppedFrameCount: 0, rebuiltLineCount: 0, removedLineCount: 0, firstFrame: null, lastFrame: null, tailFrames: [] }
  const rewrittenLines = []
  let keptBytes = null
  let anchor = null
  let unreadRecordCount = 0

  // `line` is the frame's line in the file, or null for a rebuilt frame.
  function addFrame (frame, line) {
    const hasDepth = depthIndexes.has(frame.index)
    const hasMatte = matteIndexes.has(frame.index)
    const isTextValid = line !== null && frame.hasDepth === hasDepth && frame.hasMatte === hasMatte
    if (line !== null && !(isTextValid && line.isTerminated)) keptBytes ??= line.offset
    if (keptBytes !== null) rewrittenLines.push(isTextValid && line.offset > 0 ? line.text : JSON.stringify({ ...frame, hasDepth, hasMatte }))

    if (frame.index >= wholeFrameCount) result.tailFrames.push(frame)
    if (frame.isRebuilt) result.rebuiltLineCount++
    result.droppedFrameCount += getDroppedFrameCount(frame)
    result.firstFrame ??= frame
    result.lastFrame = frame
    result.frameCount++
  }

  function rebuildFramesBefore (endIndex, offset) {
    while (result.frameCount < endIndex) {
      keptBytes ??= offset
      addFrame(rebuildFrame({ index: result.frameCount, anchor, previousFrame: result.lastFrame, getMovieTimeNs, periodNs }), null)
    }
  }

  // Lines may be missing before `frame` only within whole fragments, and only if its time leaves room for them.
  function isUsable (frame) {
    if (frame === null || frame.index < result.frameCount || frame.index >= maxFrameCount) return false
    if (frame.index >= wholeFrameCount && ![frame, result.firstFrame ?? frame].every(({ hostTimeNs }) => Number.isFinite(hostTimeNs))) return false
    if (frame.index === result.frameCount) return anchor === null || frame.rigTimeNs > anchor.rigTimeNs
    if (frame.index > wholeFrameCount) return false
    return anchor === null || frame.rigTimeNs > anchor.rigTimeNs + getMovieTimeNs(frame.index - 1) - getMovieTimeNs(anchor.index)
  }

  function onLine (line) {
    if (!isUsable(line.frame)) {
      keptBytes ??= line.offset
      result.removedLineCount++
      if (anchor === null && line.frame === null) unreadRecordCount += countRecords(line.text)
      return
    }
    anchor ??= line.frame
    rebuildFramesBefore(line.frame.index, line.offset)
    addFrame(line.frame, line)
    anchor = line.frame
  }

  const terminatedBytes = await scanFrameIndex({ fileSystem, path, sizeBytes, onLine, onProgress })
  if (anchor === null && unreadRecordCount > 1) {
    throw new PackageError('reformattedIndex', 'frames.jsonl was saved in another format. Save it as UTF-8 with one JSON object on each line, then recover again. Nothing was changed.')
  }
  anchor ??= getSessionAnchor(session)
  rebuildFramesBefore(wholeFrameCount, terminatedBytes)

  const appendedText = rewrittenLines.length > 0 ? `${rewrittenLines.join('\n')}\n` : ''
  return { ...result, edit: { keptBytes: keptBytes ?? terminatedBytes, patches: [], appendedBytes: encodeLatin1(appendedText) } }
}
