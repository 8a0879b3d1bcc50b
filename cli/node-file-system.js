// The fileSystem interface over the synchronous API of `node:fs` or memfs. No call waits for the
// event loop, so it is deterministic under virtual time. Reads follow a symbolic link to a file; changes
// refuse one, because its target is outside the package.

import { toFileUri } from '#core/sessions/file-uri.js'

export function createNodeFileSystem ({ fs, documentsDirectory }) {
  const { O_CREAT, O_NOFOLLOW, O_TRUNC, O_WRONLY } = fs.constants

  function withDescriptor (path, flags, runOperation) {
    const descriptor = fs.openSync(path, flags)
    try {
      return runOperation(descriptor)
    } finally {
      fs.closeSync(descriptor)
    }
  }

  function changeDurably (path, flags, runChange) {
    withDescriptor(path, flags | O_NOFOLLOW, (descriptor) => {
      runChange(descriptor)
      fs.fsyncSync(descriptor)
    })
  }

  // A link has the size of its target and is never a directory, so that no walk follows it.
  function listEntries (path) {
    return fs.readdirSync(path, { withFileTypes: true }).flatMap((entry) => {
      const stats = fs.statSync(`${path}/${entry.name}`, { throwIfNoEntry: false })
      return stats ? [{ name: entry.name, isDirectory: entry.isDirectory(), sizeBytes: stats.size }] : []
    })
  }

  function measureDirectory (path) {
    const total = { sizeBytes: 0, fileCount: 0 }
    for (const { name, isDirectory, sizeBytes } of listEntries(path)) {
      const entryTotal = isDirectory ? measureDirectory(`${path}/${name}`) : { sizeBytes, fileCount: 1 }
      total.sizeBytes += entryTotal.sizeBytes
      total.fileCount += entryTotal.fileCount
    }
    return total
  }

  function assertAbsent (path) {
    if (fs.existsSync(path)) throw Object.assign(new Error(`EEXIST: destinationPath exists: ${path}`), { code: 'EEXIST' })
  }

  return {
    documentsDirectory,
    getFileUri: toFileUri,

    async stat (path) {
      if (!fs.existsSync(path)) return null
      const stats = fs.statSync(path)
      return { isDirectory: stats.isDirectory(), sizeBytes: stats.size }
    },

    listDirectory: async (path) => listEntries(path),
    measureDirectory: async (path) => measureDirectory(path),
    makeDirectory: async (path) => { fs.mkdirSync(path, { recursive: true }) },
    readText: async (path) => fs.readFileSync(path, 'utf8'),

    async readBytes (path, offset, byteCount) {
      const bytes = new Uint8Array(byteCount)
      return bytes.subarray(0, withDescriptor(path, 'r', (descriptor) => fs.readSync(descriptor, bytes, 0, byteCount, offset)))
    },

    async replaceText (path, text) {
      const temporaryPath = `${path}.tmp`
      changeDurably(temporaryPath, O_WRONLY | O_CREAT | O_TRUNC, (descriptor) => fs.writeFileSync(descriptor, text))
      fs.renameSync(temporaryPath, path)
    },

    appendText: async (path, text) => { fs.appendFileSync(path, text) },

    async writeBytes (path, offset, bytes) {
      changeDurably(path, O_WRONLY | O_CREAT, (descriptor) => {
        let writtenBytes = 0
        while (writtenBytes < bytes.length) {
          writtenBytes += fs.writeSync(descriptor, bytes, writtenBytes, bytes.length - writtenBytes, offset + writtenBytes)
        }
      })
    },

    async truncate (path, sizeBytes) {
      changeDurably(path, O_WRONLY, (descriptor) => fs.ftruncateSync(descriptor, sizeBytes))
    },

    async copyFile (sourcePath, destinationPath) {
      fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL)
    },

    async move (sourcePath, destinationPath) {
      assertAbsent(destinationPath)
      fs.renameSync(sourcePath, destinationPath)
    },

    remove: async (path) => { fs.rmSync(path, { recursive: true, force: true }) },

    // A computer has no iCloud Backup of app data.
    excludeFromBackup: async () => {}
  }
}
