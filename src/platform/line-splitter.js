// Splits a byte stream into lines. A line is decoded only when complete, so a chunk may end inside a UTF-8 sequence.

import { Buffer } from 'buffer'

const NEWLINE_BYTE = 0x0a

export function createLineSplitter (maxLineBytes) {
  let fragments = []
  let fragmentBytes = 0

  function completeLine (chunk, startIndex, endIndex) {
    if (fragments.length === 0) return chunk.toString('utf8', startIndex, endIndex)
    const line = Buffer.concat([...fragments, chunk.subarray(startIndex, endIndex)]).toString('utf8')
    fragments = []
    fragmentBytes = 0
    return line
  }

  // Returns the lines that `chunk` completes. `isOverLimit` means that the line after them exceeds maxLineBytes.
  return function splitLines (chunk) {
    const lines = []
    let startIndex = 0
    while (startIndex < chunk.length) {
      const newlineIndex = chunk.indexOf(NEWLINE_BYTE, startIndex)
      const endIndex = newlineIndex === -1 ? chunk.length : newlineIndex
      if (fragmentBytes + endIndex - startIndex > maxLineBytes) return { lines, isOverLimit: true }

      if (newlineIndex === -1) {
        fragments.push(chunk.subarray(startIndex))
        fragmentBytes += endIndex - startIndex
      } else {
        lines.push(completeLine(chunk, startIndex, endIndex))
      }
      startIndex = endIndex + 1
    }
    return { lines, isOverLimit: false }
  }
}
