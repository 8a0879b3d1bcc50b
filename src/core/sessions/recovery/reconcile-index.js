// Makes frames.jsonl describe exactly the frames of the recovered movie. Every frame of a whole fragment
// gets a line, rebuilt from the movie's sample times if need be. A frame of the unfinished fragment is
// kept only with its own line. The line of a frame that the encoder dropped is removed, and the lines after
// it are renumbered. The file is rewritten from its first change on.

import { encodeLatin1 } from '#core/movie/bytes.js'
import { getFrameIntervalNs } from '#core/movie/scan-movie.js'
import { getDroppedFrameCount, scanFrameIndex } from '#core/sessions/frame-index.js'
import { PackageError } from '#core/sessions/package-error.js'

// `anchor` is a frame whose times are known, and `previousFrame` is the one before `index`, or null.
function rebuildFrame ({ index, anchor, previousFrame, scan, periodNs }) {
  const elapsedNs = getFrameIntervalNs(scan, anchor.index, index)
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
// Returns the file's edit, the frames that matter to the movie and to session.json, counts, and
// `unencodedIndexes`: the original indexes of the frames that the encoder dropped.
export async function reconcileIndex ({ fileSystem, path, sizeBytes, session, scan, depthIndexes, matteIndexes, onProgress }) {
  const wholeFrameCount = scan.frameTimes.length
  const maxFrameCount = wholeFrameCount + (scan.tail?.frames.length ?? 0)
  const { periodNs } = session.frameGrid

  const result = { frameCount: 0, droppedFrameCount: 0, rebuiltLineCount: 0, removedLineCount: 0, firstFrame: null, lastFrame: null, tailFrames: [] }
  const rewrittenLines = []
  const unencodedIndexes = []
  let keptBytes = null
  let anchor = null
  let unreadRecordCount = 0
  // Dropped frames that were counted on removed lines, and that the next line counts instead.
  let carriedDropCount = 0

  // `line` is the frame's line in the file, or null for a rebuilt frame.
  function addFrame (frame, line) {
    const originalIndex = frame.index + unencodedIndexes.length
    const hasDepth = depthIndexes.has(originalIndex)
    const hasMatte = matteIndexes.has(originalIndex)
    const isTextValid = frame === line?.frame && frame.hasDepth === hasDepth && frame.hasMatte === hasMatte
    if (line !== null && !(isTextValid && line.isTerminated)) keptBytes ??= line.offset
    if (keptBytes !== null) rewrittenLines.push(isTextValid && line.offset > 0 ? line.text : JSON.stringify({ ...frame, hasDepth, hasMatte }))

    if (frame.index >= wholeFrameCount) result.tailFrames.push(frame)
    if (frame.isRebuilt) result.rebuiltLineCount++
    result.droppedFrameCount += getDroppedFrameCount(frame)
    result.firstFrame ??= frame
    result.lastFrame = frame
    result.frameCount++
    carriedDropCount = 0
  }

  function rebuildFramesBefore (endIndex, offset) {
    while (result.frameCount < endIndex) {
      keptBytes ??= offset
      addFrame(rebuildFrame({ index: result.frameCount, anchor, previousFrame: result.lastFrame, scan, periodNs }), null)
    }
  }

  // Lines may be missing before `frame` only within whole fragments, and only if its time leaves room for them.
  function isUsable (frame) {
    if (frame === null || frame.index < result.frameCount || frame.index >= maxFrameCount) return false
    if (frame.index >= wholeFrameCount && ![frame, result.firstFrame ?? frame].every(({ hostTimeNs }) => Number.isFinite(hostTimeNs))) return false
    if (frame.index === result.frameCount) return anchor === null || frame.rigTimeNs > anchor.rigTimeNs
    if (frame.index > wholeFrameCount) return false
    return anchor === null || frame.rigTimeNs > anchor.rigTimeNs + getFrameIntervalNs(scan, anchor.index, frame.index - 1)
  }

  // By both of its clocks, a usable `frame` is earlier than the movie's frame at its index.
  function isUnencoded (frame) {
    if (anchor === null || scan.isReordered || frame.index !== result.frameCount || frame.index > wholeFrameCount) return false
    const lineIntervalNs = Math.max(frame.rigTimeNs - anchor.rigTimeNs, frame.hostTimeNs - anchor.hostTimeNs)
    return getFrameIntervalNs(scan, anchor.index, frame.index) - lineIntervalNs > periodNs / 2
  }

  function renumberFrame (frame) {
    if (frame === null || unencodedIndexes.length === 0) return frame
    return { ...frame, index: frame.index - unencodedIndexes.length, droppedFrameCount: getDroppedFrameCount(frame) + carriedDropCount }
  }

  function removeLine (line) {
    keptBytes ??= line.offset
    result.removedLineCount++
    if (anchor === null && line.frame === null) unreadRecordCount += countRecords(line.text)
  }

  function onLine (line) {
    const frame = renumberFrame(line.frame)
    if (!isUsable(frame)) {
      removeLine(line)
    } else if (isUnencoded(frame)) {
      removeLine(line)
      unencodedIndexes.push(line.frame.index)
      carriedDropCount = getDroppedFrameCount(frame) + 1
    } else {
      anchor ??= frame
      rebuildFramesBefore(frame.index, line.offset)
      addFrame(frame, line)
      anchor = frame
    }
  }

  const terminatedBytes = await scanFrameIndex({ fileSystem, path, sizeBytes, onLine, onProgress })
  if (anchor === null && unreadRecordCount > 1) {
    throw new PackageError('reformattedIndex', 'frames.jsonl was saved in another format. Save it as UTF-8 with one JSON object on each line, then recover again. Nothing was changed.')
  }
  anchor ??= getSessionAnchor(session)
  rebuildFramesBefore(wholeFrameCount, terminatedBytes)

  const appendedText = rewrittenLines.length > 0 ? `${rewrittenLines.join('\n')}\n` : ''
  return { ...result, unencodedIndexes, edit: { keptBytes: keptBytes ?? terminatedBytes, patches: [], appendedBytes: encodeLatin1(appendedText) } }
}
