// A phone's storage: the given file system with a limited capacity. A write that does not fit stores the
// bytes that do and then fails, as on a full disk. An overwrite takes space too, as on a copy-on-write volume.

import { Buffer } from 'buffer'

const DEFAULT_FREE_BYTES = 96e9

const createNoSpaceError = (path) => Object.assign(new Error(`ENOSPC: no space left on device, write '${path}'`), { code: 'ENOSPC' })

export function createStorage (fileSystem) {
  let freeBytes = DEFAULT_FREE_BYTES
  let writeCount = 0
  let firstFailingWriteNumber = Infinity

  const getFileSize = async (path) => (await fileSystem.stat(path))?.sizeBytes ?? 0

  // Counts one write and reserves its space. Returns how many of its bytes do not fit.
  function reserveSpace (path, byteCount) {
    if (++writeCount >= firstFailingWriteNumber) throw createNoSpaceError(path)
    const reservedBytes = Math.min(freeBytes, byteCount)
    freeBytes -= reservedBytes
    return byteCount - reservedBytes
  }

  function reserveAllSpace (path, byteCount) {
    const missingBytes = reserveSpace(path, byteCount)
    if (missingBytes === 0) return
    freeBytes += byteCount - missingBytes
    throw createNoSpaceError(path)
  }

  // Runs `operation`, and then frees what `path` held beyond `keptBytes`.
  async function releaseSpace (path, keptBytes, operation) {
    const entry = await fileSystem.stat(path)
    const { sizeBytes } = entry?.isDirectory ? await fileSystem.measureDirectory(path) : entry ?? { sizeBytes: 0 }
    await operation()
    freeBytes += Math.max(0, sizeBytes - keptBytes)
  }

  // The methods of one launch. `files` is `fileSystem`, cut off at a force quit.
  const createWriteMethods = (files) => ({
    async writeBytes (path, offset, bytes) {
      const missingBytes = reserveSpace(path, bytes.length)
      await files.writeBytes(path, offset, bytes.subarray(0, bytes.length - missingBytes))
      if (missingBytes > 0) throw createNoSpaceError(path)
    },
    async appendText (path, text) {
      const missingBytes = reserveSpace(path, Buffer.byteLength(text))
      await files.appendText(path, text.slice(0, Math.max(0, text.length - missingBytes)))
      if (missingBytes > 0) throw createNoSpaceError(path)
    },
    async replaceText (path, text) {
      reserveAllSpace(path, Buffer.byteLength(text))
      await releaseSpace(path, 0, () => files.replaceText(path, text))
    },
    async makeDirectory (path) {
      reserveAllSpace(path, 0)
      await files.makeDirectory(path)
    },
    // A destination outside the documents directory is on another drive.
    async copyFile (sourcePath, destinationPath) {
      reserveAllSpace(destinationPath, destinationPath.startsWith(files.documentsDirectory) ? await getFileSize(sourcePath) : 0)
      await files.copyFile(sourcePath, destinationPath)
    },
    truncate: (path, sizeBytes) => releaseSpace(path, sizeBytes, () => files.truncate(path, sizeBytes)),
    remove: (path) => releaseSpace(path, 0, () => files.remove(path))
  })

  function createFileSystem (appProcess) {
    const { documentsDirectory, getFileUri, ...asyncMethods } = fileSystem
    const files = { documentsDirectory, getFileUri, ...appProcess.guardAsyncMethods(asyncMethods) }
    return { ...files, ...appProcess.guardAsyncMethods(createWriteMethods(files)) }
  }

  return {
    createFileSystem,
    getFreeBytes: () => freeBytes,
    setFreeBytes (value) { freeBytes = value },
    getWriteCount: () => writeCount,
    // 1 fails the next write and all later ones; null ends the fault.
    failWritesFrom (writeNumber) { firstFailingWriteNumber = writeNumber === null ? Infinity : writeCount + writeNumber }
  }
}
