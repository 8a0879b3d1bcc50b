// File helpers. Copies go in chunks, so that memory does not grow with the file.

import { decodeLatin1 } from '#core/movie/bytes.js'

export const COPY_CHUNK_BYTES = 8 * 1024 * 1024

export async function copyFileRange ({ fileSystem, sourcePath, sourceOffset = 0, destinationPath, destinationOffset = 0, byteCount, onChunk = () => {} }) {
  for (let copiedBytes = 0; copiedBytes < byteCount;) {
    const bytes = await fileSystem.readBytes(sourcePath, sourceOffset + copiedBytes, Math.min(COPY_CHUNK_BYTES, byteCount - copiedBytes))
    if (bytes.length === 0) throw new Error(`${sourcePath} ends at offset ${sourceOffset + copiedBytes}, before ${sourceOffset + byteCount}`)
    await fileSystem.writeBytes(destinationPath, destinationOffset + copiedBytes, bytes)
    copiedBytes += bytes.length
    onChunk(bytes.length)
  }
}

// Returns the last `maxByteCount` bytes of a file as Latin-1 text, or all of a shorter file.
export async function readTailText (fileSystem, path, sizeBytes, maxByteCount) {
  const byteCount = Math.min(sizeBytes, maxByteCount)
  return decodeLatin1(await fileSystem.readBytes(path, sizeBytes - byteCount, byteCount))
}

// Returns null when no file is at `path`.
export async function getFileSize (fileSystem, path) {
  const stats = await fileSystem.stat(path)
  return stats === null || stats.isDirectory ? null : stats.sizeBytes
}
