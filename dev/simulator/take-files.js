// The files of one take. Each write starts at once, so `fileSystem` must apply writes in call order.
// No write starts after one has failed.

export function createTakeFiles ({ fileSystem, directory, recordsMedia, onError }) {
  let lastWrite = Promise.resolve()
  let writeError = null

  function fail (error) {
    writeError ??= error
    onError()
  }

  function startWrite (runWrite) {
    if (writeError !== null) return
    const write = runWrite().catch(fail)
    lastWrite = lastWrite.then(() => write)
  }

  return {
    makeDirectory: (name) => startWrite(() => fileSystem.makeDirectory(`${directory}/${name}`)),
    createEmptyFile: (name) => startWrite(() => fileSystem.appendText(`${directory}/${name}`, '')),
    appendLine: (name, record) => startWrite(() => fileSystem.appendText(`${directory}/${name}`, `${JSON.stringify(record)}\n`)),
    replaceJson: (name, value) => startWrite(() => fileSystem.replaceText(`${directory}/${name}`, JSON.stringify(value, null, 2))),
    writeMedia (name, offset, bytes) {
      if (recordsMedia) startWrite(() => fileSystem.writeBytes(`${directory}/${name}`, offset, bytes))
    },
    fail,
    // Resolves with the first error, or null.
    waitForWrites: () => lastWrite.then(() => writeError)
  }
}
