// The command line of `npm run simulate`.

import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import * as v from 'valibot'

import { FRAME_RATES } from '#core/common/common-schemas.js'
import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'

const MAX_DURATION_S = 3600
const DEFAULT_OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../build/simulation')

export const USAGE = `Usage: npm run simulate -- [options]

  --device-count N        Phones, 1 (Solo) to ${MAX_DEVICE_COUNT}. Default: 4
  --duration-s S          Length of the take in seconds. Default: 5
  --output-directory DIR  Packages go under DIR/<phone>/Sessions/. Default: build/simulation
  --fps N                 ${FRAME_RATES.join(', ')}. Default: 30
  --log-profile           Record in log where the model supports it
  --matte                 Record the subject matte
  --kill-after-s S        Send SIGKILL to every phone S seconds into the take
  --help                  Print this text`

const FLAGS = {
  'device-count': { type: 'string', default: '4' },
  'duration-s': { type: 'string' },
  'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
  fps: { type: 'string', default: '30' },
  'log-profile': { type: 'boolean', default: false },
  matte: { type: 'boolean', default: false },
  'kill-after-s': { type: 'string' }
}
const DEFAULT_DURATION_S = 5

const createNumberSchema = (isValid, requirement) => v.pipe(
  v.string(),
  v.check((text) => isValid(Number(text)), ({ input }) => `must be ${requirement}, not "${input}"`),
  v.transform(Number)
)
const secondsSchema = v.optional(createNumberSchema((value) => value > 0 && value <= MAX_DURATION_S, `a number of seconds above 0 and up to ${MAX_DURATION_S}`))

const flagsSchema = v.looseObject({
  'device-count': createNumberSchema((value) => Number.isInteger(value) && value >= 1 && value <= MAX_DEVICE_COUNT, `a whole number from 1 to ${MAX_DEVICE_COUNT}`),
  'duration-s': secondsSchema,
  'kill-after-s': secondsSchema,
  'output-directory': v.pipe(v.string(), v.nonEmpty('must not be empty')),
  fps: createNumberSchema((value) => FRAME_RATES.includes(value), `one of ${FRAME_RATES.join(', ')}`)
})

function parseFlags (args) {
  const { output: flags, issues } = v.safeParse(flagsSchema, parseArgs({ args, options: FLAGS }).values)
  if (issues) throw new Error(`--${v.getDotPath(issues[0])} ${issues[0].message}.`)
  if (flags['kill-after-s'] >= flags['duration-s']) throw new Error('--kill-after-s must be less than --duration-s.')
  return flags
}

// Throws on an invalid argument. A relative path starts at `workingDirectory`.
export function parseOptions (args, workingDirectory) {
  const flags = parseFlags(args)
  return {
    deviceCount: flags['device-count'],
    durationS: flags['duration-s'] ?? DEFAULT_DURATION_S,
    killAfterS: flags['kill-after-s'],
    outputDirectory: resolve(workingDirectory, flags['output-directory']),
    controls: { fps: flags.fps, logProfile: flags['log-profile'], matteOn: flags.matte }
  }
}
