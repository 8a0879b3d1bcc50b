// The fileSystem interface on iOS. @dr.pogodin/react-native-fs handles directories. File contents go
// through the capture module, which passes no base64, takes 64-bit offsets and makes writes durable.

import { Buffer } from 'buffer'

import { toFileUri } from '#core/sessions/file-uri.js'

// Nitro takes a whole ArrayBuffer, and `bytes` can be a view of a larger one.
const toArrayBuffer = ({ buffer, byteOffset, byteLength }) => byteLength === buffer.byteLength ? buffer : buffer.slice(byteOffset, byteOffset + byteLength)

const describeItem = (item) => ({ isDirectory: item.isDirectory(), sizeBytes: item.size })

export function createFileSystem ({ reactNativeFs, captureModule }) {
  // The library rejects an absent path in both stat and unlink.
  async function stat (path) {
    return await reactNativeFs.exists(path) ? describeItem(await reactNativeFs.stat(path)) : null
  }

  async function remove (path) {
    if (await reactNativeFs.exists(path)) await reactNativeFs.unlink(path)
  }

  const writeBytes = (path, offset, bytes) => captureModule.writeFileRange(path, offset, toArrayBuffer(bytes))

  async function replaceText (path, text) {
    const temporaryPath = `${path}.tmp`
    await remove(temporaryPath)
    await writeBytes(temporaryPath, 0, Buffer.from(text))
    await captureModule.replaceFile(temporaryPath, path)
  }

  return {
    documentsDirectory: reactNativeFs.DocumentDirectoryPath,
    getFileUri: toFileUri,
    stat,
    listDirectory: async (path) => (await reactNativeFs.readDir(path)).map((item) => ({ name: item.name, ...describeItem(item) })),
    measureDirectory: (path) => captureModule.measureDirectory(path),
    makeDirectory: (path) => reactNativeFs.mkdir(path),
    readText: (path) => captureModule.readTextFile(path),
    readBytes: async (path, offset, byteCount) => new Uint8Array(await captureModule.readFileRange(path, offset, byteCount)),
    replaceText,
    appendText: (path, text) => reactNativeFs.appendFile(path, text, 'utf8'),
    writeBytes,
    truncate: (path, sizeBytes) => captureModule.truncateFile(path, sizeBytes),
    copyFile: (sourcePath, destinationPath) => reactNativeFs.copyFile(sourcePath, destinationPath),
    move: (sourcePath, destinationPath) => reactNativeFs.moveFile(sourcePath, destinationPath),
    remove,
    excludeFromBackup: (path) => captureModule.excludeFromBackup(path)
  }
}
