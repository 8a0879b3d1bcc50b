// Reads frames.jsonl in chunks, so that memory does not grow with the take.

import { decodeLatin1 } from '#core/movie/bytes.js'

const CHUNK_BYTES = 128 * 1024
const MAX_LINE_BYTES = 64 * 1024
const UTF8_BYTE_ORDER_MARK = '\xEF\xBB\xBF'

// Returns the frame record, or null when `text` is not one.
function parseFrameLine (text) {
  try {
    const frame = JSON.parse(text)
    return Number.isSafeInteger(frame.index) && frame.index >= 0 && Number.isFinite(frame.rigTimeNs) ? frame : null
  } catch {
    return null
  }
}

export const getDroppedFrameCount = ({ droppedFrameCount }) => Number.isSafeInteger(droppedFrameCount) && droppedFrameCount > 0 ? droppedFrameCount : 0

// Calls `onLine({ frame, text, lineNumber, offset, isTerminated })` for each line that is not blank.
// `frame` is null for a damaged line, and `text` has no line feed. `onProgress` may throw to stop.
// Returns the offset after the last line feed.
export async function scanFrameIndex ({ fileSystem, path, sizeBytes, onLine, onProgress = () => {} }) {
  let lineNumber = 0
  let lineOffset = 0
  let partialLine = ''

  function emitLine (text, isTerminated) {
    lineNumber++
    const json = lineOffset === 0 && text.startsWith(UTF8_BYTE_ORDER_MARK) ? text.slice(UTF8_BYTE_ORDER_MARK.length) : text
    if (json.trim() !== '') onLine({ frame: parseFrameLine(json), text, lineNumber, offset: lineOffset, isTerminated })
  }

  for (let chunkOffset = 0; chunkOffset < sizeBytes; chunkOffset += CHUNK_BYTES) {
    const chunk = decodeLatin1(await fileSystem.readBytes(path, chunkOffset, Math.min(CHUNK_BYTES, sizeBytes - chunkOffset)))
    let start = 0
    for (let end = chunk.indexOf('\n'); end !== -1; end = chunk.indexOf('\n', start)) {
      emitLine(partialLine + chunk.slice(start, end), true)
      partialLine = ''
      start = end + 1
      lineOffset = chunkOffset + start
    }
    partialLine = (partialLine + chunk.slice(start)).slice(0, MAX_LINE_BYTES)
    onProgress((chunkOffset + chunk.length) / sizeBytes)
  }
  emitLine(partialLine, false)
  return lineOffset
}
