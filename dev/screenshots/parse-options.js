// The command line of `npm run screenshots`.

import { readdirSync } from 'node:fs'
import { parse, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { VARIANTS } from './page-driver.js'

export const SCENARIOS_DIRECTORY = resolve(import.meta.dirname, 'scenarios')
const DEFAULT_OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../build/screenshots')
const VARIANT_NAMES = Object.keys(VARIANTS)

export const USAGE = `Usage: npm run screenshots -- [FILE_PREFIX…] [options]

  FILE_PREFIX             Selects files of dev/screenshots/scenarios/. Default: all
  --only PATTERN          Selects scenarios by name, with a regular expression that ignores case
  --variants LIST         Default: ${VARIANT_NAMES.join(',')}
  --output-directory DIR  Images go under DIR/<file>/. Default: build/screenshots
  --picture PATH          Also saves the captures of one file side by side, without captions
  --help                  Print this text`

const FLAGS = {
  only: { type: 'string', default: '' },
  variants: { type: 'string', default: VARIANT_NAMES.join(',') },
  'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
  picture: { type: 'string' }
}

function selectFileNames (prefixes) {
  const fileNames = readdirSync(SCENARIOS_DIRECTORY).map((file) => parse(file).name)
  const unknownPrefix = prefixes.find((prefix) => !fileNames.some((fileName) => fileName.startsWith(prefix)))
  if (unknownPrefix !== undefined) throw new Error(`No scenario file starts with "${unknownPrefix}". The files are: ${fileNames.join(', ')}.`)
  return fileNames.filter((fileName) => prefixes.length === 0 || prefixes.some((prefix) => fileName.startsWith(prefix)))
}

// Throws on an invalid argument. A relative path starts at `workingDirectory`.
export function parseOptions (args, workingDirectory) {
  const { values: flags, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true })
  const fileNames = selectFileNames(positionals)
  if (flags.picture && fileNames.length > 1) throw new Error(`--picture takes one scenario file, not ${fileNames.join(', ')}.`)
  const variantNames = flags.variants.split(',')
  if (!variantNames.every((name) => VARIANT_NAMES.includes(name))) throw new Error(`--variants takes ${VARIANT_NAMES.join(', ')}, not "${flags.variants}".`)
  return {
    fileNames,
    variantNames,
    namePattern: new RegExp(flags.only, 'i'),
    outputDirectory: resolve(workingDirectory, flags['output-directory']),
    picturePath: flags.picture && resolve(workingDirectory, flags.picture)
  }
}
