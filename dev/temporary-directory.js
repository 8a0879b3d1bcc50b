import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

// The directory is removed when the process exits, also after an uncaught error.
export function createTemporaryDirectoryUntilExit () {
  const directory = mkdtempSync(join(tmpdir(), 'phaseline-'))
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }))
  return directory
}
