// Runs the project's commands as a user would, and reads the packages that `npm run simulate` writes.

import { execFile } from 'node:child_process'
import fs, { mkdtempSync, readdirSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { readPackage } from './read-package.js'

export const PROJECT_DIRECTORY = join(import.meta.dirname, '../..')

export const createTemporaryDirectory = () => mkdtempSync(join(tmpdir(), 'phaseline simulate é '))

function runProgram (program, args, options) {
  return new Promise((resolve) => {
    execFile(program, args, options, (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }))
  })
}

export const runScript = (scriptName, args, workingDirectory = PROJECT_DIRECTORY) =>
  runProgram('npm', ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', scriptName, '--', ...args], { cwd: workingDirectory })

// Decodes the file's first stream.
export async function probeStream (path) {
  const { stdout, stderr } = await runProgram('ffprobe', ['-v', 'warning', '-count_frames', '-show_streams', '-of', 'json', path])
  return { ...JSON.parse(stdout).streams[0], stderr }
}

// Returns the packages of all phones, the leader's first.
export async function runSimulation (outputDirectory, args) {
  const { exitCode, stdout, stderr } = await runScript('simulate', ['--output-directory', outputDirectory, ...args])
  if (exitCode !== 0 || stderr !== '') throw new Error(`npm run simulate ended with exit code ${exitCode}:\n${stdout}${stderr}`)
  return readdirSync(outputDirectory).sort()
    .map((phoneName) => join(outputDirectory, phoneName, 'Sessions'))
    .flatMap((sessionsDirectory) => readdirSync(sessionsDirectory).map((name) => readPackage(fs, join(sessionsDirectory, name))))
}
