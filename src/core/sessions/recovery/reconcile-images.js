// Makes the depth or matte directory hold only complete files, each named by its frame in the recovered movie.

import { runInBatches } from '#core/sessions/batches.js'
import { isImageComplete, listImageSizes } from '#core/sessions/image-files.js'
import { getImageFile } from '#core/sessions/package-layout.js'

// A power loss can tear what was written in about the last 30 s. Older files are only checked for size 0.
const INSPECTED_IMAGE_COUNT = 2000

// `indexes` are the frames that have a file, ascending.
export async function inspectImages (fileSystem, deviceDirectory, kind) {
  const sizesByIndex = await listImageSizes(fileSystem, deviceDirectory, kind)
  const indexes = [...sizesByIndex.keys()].sort((first, second) => first - second)
  const completeIndexes = new Set(indexes.filter((index) => sizesByIndex.get(index) > 0))
  await runInBatches(indexes.slice(-INSPECTED_IMAGE_COUNT), async (index) => {
    const path = `${deviceDirectory}/${getImageFile(kind, index)}`
    if (!await isImageComplete({ fileSystem, kind, path, sizeBytes: sizesByIndex.get(index) })) completeIndexes.delete(index)
  })
  return { kind, indexes, completeIndexes }
}

// Takes the results of inspectImages and reconcileIndex. After the removals, each rename in turn finds its destination free.
export function planImageChanges ({ kind, indexes, completeIndexes }, { frameCount, unencodedIndexes }) {
  const removedFiles = []
  const renames = []
  let earlierUnencodedCount = 0
  for (const index of indexes) {
    while (unencodedIndexes[earlierUnencodedCount] < index) earlierUnencodedCount++
    const movieIndex = index - earlierUnencodedCount
    if (index === unencodedIndexes[earlierUnencodedCount] || movieIndex >= frameCount || !completeIndexes.has(index)) {
      removedFiles.push(getImageFile(kind, index))
    } else if (movieIndex !== index) {
      renames.push({ sourceFile: getImageFile(kind, index), destinationFile: getImageFile(kind, movieIndex) })
    }
  }
  return { keptCount: indexes.length - removedFiles.length, removedFiles, renames }
}
