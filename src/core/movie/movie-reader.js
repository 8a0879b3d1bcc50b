// Ranged reads of one movie. A small read-ahead fetches a fragment's index and the headers after it
// in one call, so that a scan reads a fraction of a percent of the file.

import { LARGE_BOX_HEADER_BYTES, MovieError, parseBoxHeader } from '#core/movie/boxes.js'
import { decodeLatin1 } from '#core/movie/bytes.js'

const READ_AHEAD_BYTES = 2048
const MAX_INDEX_BOX_BYTES = 32 * 1024 * 1024
const SEARCH_CHUNK_BYTES = 256 * 1024
const MAX_SEARCH_BYTES = 64 * 1024 * 1024
// From the start of a box to the type of its first child.
const FIRST_CHILD_TYPE_OFFSET = 12

export function createMovieReader ({ fileSystem, path, sizeBytes }) {
  let cachedOffset = 0
  let cachedBytes = new Uint8Array(0)

  // The result is shorter at the end of the file.
  async function readBytes (offset, byteCount) {
    const endOffset = Math.min(offset + byteCount, sizeBytes)
    if (offset >= endOffset) return new Uint8Array(0)
    if (offset < cachedOffset || endOffset > cachedOffset + cachedBytes.length) {
      cachedBytes = await fileSystem.readBytes(path, offset, Math.max(endOffset - offset, READ_AHEAD_BYTES))
      cachedOffset = offset
    }
    return cachedBytes.subarray(offset - cachedOffset, endOffset - cachedOffset)
  }

  // Returns the top-level box at `offset`, or null. An open mdat has size 0 or ends past the file.
  async function readBox (offset) {
    const header = parseBoxHeader(await readBytes(offset, LARGE_BOX_HEADER_BYTES))
    if (header === null) return null
    const { type, headerBytes } = header
    const endOffset = offset + header.sizeBytes
    return { type, headerBytes, offset, endOffset, isComplete: header.sizeBytes >= headerBytes && endOffset <= sizeBytes }
  }

  function readPayload ({ type, offset, headerBytes, endOffset }) {
    if (endOffset - offset > MAX_INDEX_BOX_BYTES) throw new MovieError(`${type} box at offset ${offset} exceeds ${MAX_INDEX_BOX_BYTES} bytes`)
    return readBytes(offset + headerBytes, endOffset - offset - headerBytes)
  }

  // Searches the bytes after `startOffset` for a box whose first child has `childType`. Returns it, or null.
  async function findBoxByFirstChild (childType, startOffset) {
    const endOffset = Math.min(sizeBytes, startOffset + MAX_SEARCH_BYTES)
    for (let offset = startOffset + FIRST_CHILD_TYPE_OFFSET; offset < endOffset; offset += SEARCH_CHUNK_BYTES) {
      const text = decodeLatin1(await readBytes(offset, SEARCH_CHUNK_BYTES + childType.length - 1))
      for (let index = text.indexOf(childType); index !== -1; index = text.indexOf(childType, index + 1)) {
        const box = await readBox(offset + index - FIRST_CHILD_TYPE_OFFSET)
        if (box?.isComplete) return box
      }
    }
    return null
  }

  return { sizeBytes, readBytes, readBox, readPayload, findBoxByFirstChild }
}
