// The rule that keeps simulators, fakes and scripts out of the phone's bundle.

import path from 'node:path'

const TOOLING_DIRECTORIES = ['bench', 'cli', 'dev', 'test']

// Returns those of the absolute `modulePaths` that are tooling, relative to `projectDirectory`.
export function findToolingModules (modulePaths, projectDirectory) {
  return modulePaths
    .map((modulePath) => path.relative(projectDirectory, modulePath))
    .filter((relativePath) => TOOLING_DIRECTORIES.includes(relativePath.split(path.sep)[0]))
}
