// Copies a package, unchanged, into a directory. The copy has a name that ends in ".incomplete" and
// no session.json until every other file is there, so an interrupted export never looks complete.

import { copyFileRange, COPY_CHUNK_BYTES } from '#core/sessions/file-ranges.js'
import { PackageError } from '#core/sessions/package-error.js'
import { SESSION_FILE, findUnusedName } from '#core/sessions/package-layout.js'

// iOS gives the same directory as /var/… and as /private/var/…
const toComparablePath = (path) => `${path.replace(/^\/private\//, '/')}/`

// Returns [{ file, isDirectory, sizeBytes }], each directory before its contents.
async function listTree (fileSystem, directory) {
  const entries = []
  const pendingPrefixes = ['']
  for (const prefix of pendingPrefixes) {
    for (const { name, isDirectory, sizeBytes } of await fileSystem.listDirectory(`${directory}/${prefix}`)) {
      entries.push({ file: `${prefix}${name}`, isDirectory, sizeBytes: isDirectory ? 0 : sizeBytes })
      if (isDirectory) pendingPrefixes.push(`${prefix}${name}/`)
    }
  }
  return entries
}

async function copyTree ({ fileSystem, directory, copyDirectory, onProgress }) {
  const entries = await listTree(fileSystem, directory)
  entries.sort((first, second) => Number(first.file === SESSION_FILE) - Number(second.file === SESSION_FILE))
  const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  let copiedBytes = 0

  function addProgress (byteCount) {
    copiedBytes += byteCount
    onProgress(copiedBytes / Math.max(1, totalBytes))
  }

  await fileSystem.makeDirectory(copyDirectory)
  for (const { file, isDirectory, sizeBytes } of entries) {
    const sourcePath = `${directory}/${file}`
    const destinationPath = `${copyDirectory}/${file}`
    if (isDirectory) {
      await fileSystem.makeDirectory(destinationPath)
    } else if (sizeBytes > COPY_CHUNK_BYTES) {
      // copyFile reports no progress and cannot be cancelled.
      await copyFileRange({ fileSystem, sourcePath, destinationPath, byteCount: sizeBytes, onChunk: addProgress })
    } else {
      await fileSystem.copyFile(sourcePath, destinationPath)
      addProgress(sizeBytes)
    }
  }
}

// Returns `{ directoryName }` at the destination. `onProgress` may throw to cancel.
export async function exportPackage ({ fileSystem, directory, destinationDirectory, onProgress = () => {} }) {
  if (toComparablePath(destinationDirectory).startsWith(toComparablePath(directory))) {
    throw new PackageError('destinationInsidePackage', 'A take cannot be copied into its own folder. Choose another folder.')
  }
  onProgress(0)
  const packageName = directory.split('/').pop()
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
