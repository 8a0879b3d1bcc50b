// What `npm run verify` and `npm run recover` share: the argument, the report and the exit code.

import fs from 'node:fs'
import { resolve } from 'node:path'

import { createNodeFileSystem } from '#cli/node-file-system.js'
import { getErrorMessage } from '#core/sessions/package-error.js'

export function printDefects (defects) {
  for (const { code, file, message } of defects) console.log(`  ${file === null ? '' : `${file}: `}${message} [${code}]`)
}

// Calls `processPackage({ fileSystem, directory })` for each argument; it resolves with false on failure.
export async function runPackageCommand (commandName, processPackage) {
  const typedPaths = process.argv.slice(2)
  const isHelpRequested = typedPaths.includes('--help') || typedPaths.includes('-h')
  if (isHelpRequested || typedPaths.length === 0) {
    console.log(`Usage: npm run ${commandName} -- SESSION_DIR...\nSESSION_DIR is a package: the directory that holds session.json.`)
    process.exitCode = isHelpRequested ? 0 : 1
    return
  }

  // npm runs a script in the project root, and passes the directory that it was typed in as INIT_CWD.
  const workingDirectory = process.env.npm_lifecycle_event === commandName ? process.env.INIT_CWD : process.cwd()
  const fileSystem = createNodeFileSystem({ fs, documentsDirectory: workingDirectory })
  for (const typedPath of typedPaths) {
    const directory = resolve(workingDirectory, typedPath)
    try {
      if (!(await fileSystem.stat(directory))?.isDirectory) {
        console.error(`SESSION_DIR is not a directory: ${directory}`)
        process.exitCode = 1
      } else if (!await processPackage({ fileSystem, directory })) {
        process.exitCode = 1
      }
    } catch (error) {
      console.error(`${directory}: ${getErrorMessage(error)}`)
      process.exitCode = 1
    }
  }
}
