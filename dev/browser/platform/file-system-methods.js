// The asynchronous methods of the fileSystem interface, and how many of their leading arguments are paths.
export const PATH_ARGUMENT_COUNTS = {
  stat: 1,
  listDirectory: 1,
  measureDirectory: 1,
  makeDirectory: 1,
  readText: 1,
  readBytes: 1,
  replaceText: 1,
  appendText: 1,
  writeBytes: 1,
  truncate: 1,
  remove: 1,
  excludeFromBackup: 1,
  copyFile: 2,
  move: 2
}
