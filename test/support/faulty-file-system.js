// A fileSystem whose write number `failingWriteNumber` (from 1) stores half of its bytes and fails.
// After a 'crash' nothing more is written; after 'diskFull' only the writes that need no space work.

const SPACE_CONSUMING_METHODS = ['makeDirectory', 'replaceText', 'appendText', 'writeBytes', 'copyFile']
const WRITE_METHODS = [...SPACE_CONSUMING_METHODS, 'truncate', 'move', 'remove']

export const FAULT_KINDS = ['crash', 'diskFull']

export function createFaultyFileSystem (fileSystem, { faultKind, failingWriteNumber }) {
  const getFirstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1)
  const partialWrites = {
    writeBytes: (path, offset, bytes) => fileSystem.writeBytes(path, offset, getFirstHalf(bytes)),
    replaceText: (path, text) => fileSystem.writeBytes(`${path}.tmp`, 0, getFirstHalf(Buffer.from(text))),
    copyFile: async (sourcePath, destinationPath) => fileSystem.writeBytes(destinationPath, 0, await fileSystem.readBytes(sourcePath, 0, 10))
  }
  let writeCount = 0

  const failMethod = (methodName) => async (...parameters) => {
    if (++writeCount < failingWriteNumber) return fileSystem[methodName](...parameters)
    if (writeCount === failingWriteNumber) await partialWrites[methodName]?.(...parameters)
    throw Object.assign(new Error(`${faultKind} at ${methodName}`), { code: faultKind === 'diskFull' ? 'ENOSPC' : 'EIO' })
  }

  const failingMethods = faultKind === 'crash' ? WRITE_METHODS : SPACE_CONSUMING_METHODS
  return {
    ...fileSystem,
    ...Object.fromEntries(failingMethods.map((methodName) => [methodName, failMethod(methodName)])),
    getWriteCount: () => writeCount
  }
}

// Returns how many writes of `runOperation(fileSystem)` can fail in the way `faultKind` names.
export async function countWrites (fileSystem, faultKind, runOperation) {
  const countingFileSystem = createFaultyFileSystem(fileSystem, { faultKind, failingWriteNumber: Infinity })
  await runOperation(countingFileSystem)
  return countingFileSystem.getWriteCount()
}
