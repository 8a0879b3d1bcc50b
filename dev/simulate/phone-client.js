// Starts one phone's process and calls its commands (phone-commands.js), one at a time.

import { fork } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

export function startPhoneProcess ({ phoneIndex, outputDirectory, seed }) {
  const displayName = `Phone ${String(phoneIndex + 1).padStart(2, '0')}`
  const documentsDirectory = join(outputDirectory, displayName.toLowerCase().replace(' ', '-'))
  const child = fork(join(import.meta.dirname, 'phone-process.js'), [JSON.stringify({ phoneIndex, displayName, documentsDirectory, seed })])
  const exitPromise = once(child, 'exit')

  async function call (commandName, parameter) {
    child.send({ commandName, parameter }, () => {}) // A failed send shows as the exit below.
    const { result, errorMessage } = await Promise.race([
      once(child, 'message').then(([reply]) => reply),
      exitPromise.then(([exitCode, signal]) => ({ errorMessage: `the process ended with ${signal ?? `exit code ${exitCode}`}` }))
    ])
    if (errorMessage) throw new Error(`${displayName}, ${commandName}: ${errorMessage}`)
    return result
  }

  async function kill () {
    child.kill('SIGKILL')
    await exitPromise
  }

  return { call, kill }
}
