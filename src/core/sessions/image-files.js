// The per-frame depth and matte files: which exist, and whether one was written to its end.

import { createView, decodeLatin1 } from '#core/movie/bytes.js'
import { TRACK_CODECS, getImageDirectory } from '#core/sessions/package-layout.js'

export const IMAGE_FLAGS = { depth: 'hasDepth', matte: 'hasMatte' }
export const IMAGE_KINDS = Object.keys(IMAGE_FLAGS)

const PNG_TRAILER = 'IEND\xAE\x42\x60\x82'
const EXR_MAGIC = '\x76\x2F\x31\x01'
const EXR_PREAMBLE_BYTES = 8
const EXR_HEAD_BYTES = 4096
const EXR_CHUNK_HEADER_BYTES = 8
const EXR_OFFSET_BYTES = 8
const ZLIB_CHECKSUM_BYTES = 4

// Returns the offset of the last chunk of a scan line OpenEXR file, or null. The chunk table follows
// the attributes and ends where the first chunk begins.
function findLastExrChunk (head) {
  const text = decodeLatin1(head)
  const view = createView(head)
  if (!text.startsWith(EXR_MAGIC)) return null
  let offset = EXR_PREAMBLE_BYTES
  while (head[offset] > 0) {
    const nameEnd = text.indexOf('\0', offset)
    const sizeOffset = text.indexOf('\0', nameEnd + 1) + 1
    if (nameEnd === -1 || sizeOffset === 0 || sizeOffset + 4 > head.length) return null
    offset = sizeOffset + 4 + view.getUint32(sizeOffset, true)
  }
  const tableOffset = offset + 1
  if (tableOffset + EXR_OFFSET_BYTES > head.length) return null
  const tableEnd = view.getUint32(tableOffset, true)
  return tableEnd >= tableOffset + EXR_OFFSET_BYTES && tableEnd <= head.length ? view.getUint32(tableEnd - EXR_OFFSET_BYTES, true) : null
}

async function isExrComplete (fileSystem, path, sizeBytes) {
  const chunkOffset = findLastExrChunk(await fileSystem.readBytes(path, 0, EXR_HEAD_BYTES))
  if (chunkOffset === null || chunkOffset + EXR_CHUNK_HEADER_BYTES >= sizeBytes) return false
  const chunkHeader = createView(await fileSystem.readBytes(path, chunkOffset, EXR_CHUNK_HEADER_BYTES))
  if (chunkOffset + EXR_CHUNK_HEADER_BYTES + chunkHeader.getUint32(4, true) !== sizeBytes) return false
  return (await fileSystem.readBytes(path, sizeBytes - ZLIB_CHECKSUM_BYTES, ZLIB_CHECKSUM_BYTES)).some((byte) => byte !== 0)
}

async function isPngComplete (fileSystem, path, sizeBytes) {
  return sizeBytes > PNG_TRAILER.length && decodeLatin1(await fileSystem.readBytes(path, sizeBytes - PNG_TRAILER.length, PNG_TRAILER.length)) === PNG_TRAILER
}

export function isImageComplete ({ fileSystem, kind, path, sizeBytes }) {
  return kind === 'depth' ? isExrComplete(fileSystem, path, sizeBytes) : isPngComplete(fileSystem, path, sizeBytes)
}

// Returns `sizesByIndex`, a Map from frame index to file size, and the names of files whose write never finished.
export async function listImages (fileSystem, deviceDirectory, kind) {
  const directory = `${deviceDirectory}/${getImageDirectory(kind)}`
  const namePattern = new RegExp(`^(\\d{6}|[1-9]\\d{6})\\.${TRACK_CODECS[kind]}(\\..+)?$`)
  const sizesByIndex = new Map()
  const temporaryNames = []
  const entries = (await fileSystem.stat(directory))?.isDirectory ? await fileSystem.listDirectory(directory) : []
  for (const { name, isDirectory, sizeBytes } of entries) {
    const match = isDirectory ? null : namePattern.exec(name)
    if (match?.[2]) temporaryNames.push(name)
    else if (match) sizesByIndex.set(Number(match[1]), sizeBytes)
  }
  return { sizesByIndex, temporaryNames }
}
