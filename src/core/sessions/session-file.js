// Reads and writes session.json. The parsed JSON is returned as it is, not the schema's output,
// so that a rewrite keeps the fields that this release does not know.

import * as v from 'valibot'

import { PackageError } from '#core/sessions/package-error.js'
import { SESSION_FILE } from '#core/sessions/package-layout.js'
import { FORMAT_VERSION, sessionSchema } from '#core/sessions/session-schema.js'

const MAX_SESSION_FILE_BYTES = 16 * 1024 * 1024

const createDamageError = (detail) => new PackageError('damaged', `This take’s ${SESSION_FILE} is damaged: ${detail}. Its other files are untouched and can be exported.`)

function findInvalidField (schema, session) {
  const { issues } = v.safeParse(schema, session, { abortEarly: true })
  return issues ? v.getDotPath(issues[0]) ?? 'the top level' : null
}

function parseJson (text) {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''))
  } catch {
    throw createDamageError('it is not valid UTF-8 JSON')
  }
}

// Rejects with a PackageError whose code is 'missing', 'notPackage', 'newerFormat' or 'damaged'.
export async function readSession (fileSystem, directory, schema = sessionSchema) {
  const path = `${directory}/${SESSION_FILE}`
  const stats = await fileSystem.stat(path)
  if (stats === null || stats.isDirectory) {
    if (await fileSystem.stat(directory) === null) throw new PackageError('missing', 'This take’s folder was moved or deleted.')
    throw new PackageError('notPackage', `This folder has no ${SESSION_FILE}, so it is not a take.`)
  }
  if (stats.sizeBytes > MAX_SESSION_FILE_BYTES) throw createDamageError('it is too large')

  const session = parseJson(await fileSystem.readText(path))
  if (Number.isInteger(session?.formatVersion) && session.formatVersion > FORMAT_VERSION) {
    throw new PackageError('newerFormat', `A newer Phaseline saved this take (format ${session.formatVersion}). Update the app to open it.`)
  }
  const invalidField = findInvalidField(schema, session)
  if (invalidField !== null) throw createDamageError(`${invalidField} is missing or invalid`)
  return session
}

// Refuses a session that could not be read back.
export async function writeSession (fileSystem, directory, session) {
  const invalidField = findInvalidField(sessionSchema, session)
  if (invalidField !== null) throw new Error(`session does not match sessionSchema at ${invalidField}`)
  await fileSystem.replaceText(`${directory}/${SESSION_FILE}`, `${JSON.stringify(session, null, 2)}\n`)
}
