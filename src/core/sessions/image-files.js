// Image files: which depth and matte frames exist, and whether an image was written to its end.

import { createView, decodeLatin1 } from '#core/movie/bytes.js'
import { readTailText } from '#core/sessions/file-ranges.js'
import { TRACK_CODECS, getImageDirectory } from '#core/sessions/package-layout.js'

export const IMAGE_FLAGS = { depth: 'hasDepth', matte: 'hasMatte' }
export const IMAGE_KINDS = Object.keys(IMAGE_FLAGS)

const PNG_TRAILER = 'IEND\xAE\x42\x60\x82'
const JPEG_END_MARKER = '\xFF\xD9'
// A camera may pad a JPEG after its end marker.
const JPEG_TAIL_BYTES = 4096
const EXR_MAGIC = '\x76\x2F\x31\x01'
const EXR_PREAMBLE_BYTES = 8
const EXR_HEAD_BYTES = 4096
const EXR_CHUNK_HEADER_BYTES = 8
const EXR_OFFSET_BYTES = 8
const ZLIB_CHECKSUM_BYTES = 4

// Returns the offset of the last chunk of a scan line OpenEXR file, or null. The chunk table follows
// the attributes and ends where the first chunk begins.
function findLastExrChunk (head) {
  if (decodeLatin1(head.subarray(0, EXR_MAGIC.length)) !== EXR_MAGIC) return null
  const view = createView(head)
  let offset = EXR_PREAMBLE_BYTES
  while (head[offset] > 0) {
    const nameEnd = head.indexOf(0, offset)
    const sizeOffset = head.indexOf(0, nameEnd + 1) + 1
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
  const chunk = await fileSystem.readBytes(path, chunkOffset, sizeBytes - chunkOffset)
  const endsWithFile = EXR_CHUNK_HEADER_BYTES + createView(chunk).getUint32(4, true) === chunk.length
  return endsWithFile && chunk.subarray(-ZLIB_CHECKSUM_BYTES).some((byte) => byte !== 0)
}

async function isPngComplete (fileSystem, path, sizeBytes) {
  return await readTailText(fileSystem, path, sizeBytes, PNG_TRAILER.length) === PNG_TRAILER
}

async function isJpegComplete (fileSystem, path, sizeBytes) {
  return (await readTailText(fileSystem, path, sizeBytes, JPEG_TAIL_BYTES)).includes(JPEG_END_MARKER)
}

const COMPLETENESS_CHECKS = { depth: isExrComplete, matte: isPngComplete, photo: isJpegComplete }

// `kind` is 'depth', 'matte' or 'photo'.
export const isImageComplete = ({ fileSystem, kind, path, sizeBytes }) => COMPLETENESS_CHECKS[kind](fileSystem, path, sizeBytes)

// Returns a Map from frame index to file size. Files with other names are not the recorder's.
export async function listImageSizes (fileSystem, deviceDirectory, kind) {
  const directory = `${deviceDirectory}/${getImageDirectory(kind)}`
  const namePattern = new RegExp(`^(\\d{6}|[1-9]\\d{6})\\.${TRACK_CODECS[kind]}$`)
  const entries = (await fileSystem.stat(directory))?.isDirectory ? await fileSystem.listDirectory(directory) : []
  return new Map(entries
    .filter(({ name, isDirectory }) => !isDirectory && namePattern.test(name))
    .map(({ name, sizeBytes }) => [Number.parseInt(name, 10), sizeBytes]))
}
