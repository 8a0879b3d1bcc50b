// The fileSystem interface over the synchronous API of `node:fs` or memfs. No call waits for the
// event loop, so it is deterministic under virtual time.

import { toFileUri } from '#core/sessions/file-uri.js'

export function createNodeFileSystem ({ fs, documentsDirectory }) {
  const describeStats = (stats) => ({ isDirectory: stats.isDirectory(), sizeBytes: stats.size })

  function withDescriptor (path, flags, runOperation) {
    const descriptor = fs.openSync(path, flags)
    try {
      return runOperation(descriptor)
    } finally {
      fs.closeSync(descriptor)
    }
  }

  function changeDurably (path, flags, runChange) {
    withDescriptor(path, flags, (descriptor) => {
      runChange(descriptor)
      fs.fsyncSync(descriptor)
    })
  }

  function listEntries (path) {
    return fs.readdirSync(path).flatMap((name) => {
      const stats = fs.lstatSync(`${path}/${name}`, { throwIfNoEntry: false })
      return stats ? [{ name, ...describeStats(stats) }] : []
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
      return fs.existsSync(path) ? describeStats(fs.statSync(path)) : null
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
      changeDurably(temporaryPath, 'w', (descriptor) => fs.writeFileSync(descriptor, text))
      fs.renameSync(temporaryPath, path)
    },

    appendText: async (path, text) => { fs.appendFileSync(path, text) },

    async writeBytes (path, offset, bytes) {
      changeDurably(path, fs.constants.O_WRONLY | fs.constants.O_CREAT, (descriptor) => {
        let writtenBytes = 0
        while (writtenBytes < bytes.length) {
          writtenBytes += fs.writeSync(descriptor, bytes, writtenBytes, bytes.length - writtenBytes, offset + writtenBytes)
        }
      })
    },

    async truncate (path, sizeBytes) {
      changeDurably(path, 'r+', (descriptor) => fs.ftruncateSync(descriptor, sizeBytes))
    },

    async copyFile (sourcePath, destinationPath) {
      fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL)
    },

    async move (sourcePath, destinationPath) {
      assertAbsent(destinationPath)
      fs.renameSync(sourcePath, destinationPath)
    },

    replaceFile: async (sourcePath, destinationPath) => { fs.renameSync(sourcePath, destinationPath) },
    remove: async (path) => { fs.rmSync(path, { recursive: true, force: true }) },

    // A computer has no iCloud Backup of app data.
    excludeFromBackup: async () => {}
  }
}
