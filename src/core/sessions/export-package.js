// Copies a package, unchanged, into a directory. The copy has a name that ends in ".incomplete" and
// no session.json until every other file is there, so an interrupted export never looks complete.

import { runInBatches } from '#core/sessions/batches.js'
import { COPY_CHUNK_BYTES, copyFileRange } from '#core/sessions/file-ranges.js'
import { PackageError } from '#core/sessions/package-error.js'
import { SESSION_FILE, findUnusedName, getFileName } from '#core/sessions/package-layout.js'

// iOS gives the same directory as /var/… and as /private/var/…
const toComparablePath = (path) => `${path.replace(/^\/private\//, '/')}/`

// Returns `files`, as [{ file, sizeBytes }], and `prefixes`: '' and each directory with a trailing slash.
async function listTree (fileSystem, directory) {
  const files = []
  const prefixes = ['']
  for (const prefix of prefixes) {
    for (const { name, isDirectory, sizeBytes } of await fileSystem.listDirectory(`${directory}/${prefix}`)) {
      if (isDirectory) prefixes.push(`${prefix}${name}/`)
      else files.push({ file: `${prefix}${name}`, sizeBytes })
    }
  }
  return { files, prefixes }
}

async function copyTree ({ fileSystem, directory, copyDirectory, onProgress }) {
  const { files, prefixes } = await listTree(fileSystem, directory)
  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  let copiedBytes = 0

  function addProgress (byteCount) {
    copiedBytes += byteCount
    onProgress(copiedBytes / Math.max(1, totalBytes))
  }

  async function copyFile ({ file, sizeBytes }) {
    const sourcePath = `${directory}/${file}`
    const destinationPath = `${copyDirectory}/${file}`
    // fileSystem.copyFile reports no progress and cannot be cancelled.
    if (sizeBytes > COPY_CHUNK_BYTES) return copyFileRange({ fileSystem, sourcePath, destinationPath, byteCount: sizeBytes, onChunk: addProgress })
    await fileSystem.copyFile(sourcePath, destinationPath)
    addProgress(sizeBytes)
  }

  for (const prefix of prefixes) await fileSystem.makeDirectory(`${copyDirectory}/${prefix}`)
  const mediaFiles = files.filter(({ file }) => file !== SESSION_FILE)
  await runInBatches(mediaFiles.filter(({ sizeBytes }) => sizeBytes <= COPY_CHUNK_BYTES), copyFile)
  // Large files go one at a time, because each holds a chunk in memory.
  for (const largeFile of mediaFiles.filter(({ sizeBytes }) => sizeBytes > COPY_CHUNK_BYTES)) await copyFile(largeFile)
  const sessionFile = files.find(({ file }) => file === SESSION_FILE)
  if (sessionFile) await copyFile(sessionFile)
}

// Returns `{ directoryName }` at the destination. `onProgress` may throw to cancel.
export async function exportPackage ({ fileSystem, directory, destinationDirectory, onProgress = () => {} }) {
  if (toComparablePath(destinationDirectory).startsWith(toComparablePath(directory))) {
    throw new PackageError('destinationInsidePackage', 'A take cannot be copied into its own folder. Choose another folder.')
  }
  onProgress(0)
  const packageName = getFileName(directory)
  const copyDirectory = `${destinationDirectory}/${await findUnusedName(fileSystem, destinationDirectory, `${packageName}.incomplete`)}`
  try {
    await copyTree({ fileSystem, directory, copyDirectory, onProgress })
    const directoryName = await findUnusedName(fileSystem, destinationDirectory, packageName)
    await fileSystem.move(copyDirectory, `${destinationDirectory}/${directoryName}`)
    return { directoryName }
  } catch (error) {
    // The removal fails too when the drive was unplugged; the first error is the one to report.
    await fileSystem.remove(copyDirectory).catch(() => {})
    throw error
  }
}
