// Builds the release bundle with the script, compiler and options that Xcode's build phase uses, without a Mac.
// Exits 1 if Metro or Hermes rejects the app, or if the bundle holds tooling.

import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { findToolingModules } from '#cli/tooling-modules.js'
import { BYTES_PER_MB } from '#core/common/units.js'

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const BUNDLE_FILE = 'build/main.jsbundle'
const SOURCE_MAP_FILE = 'build/main.jsbundle.map'
const BYTECODE_FILE = 'build/main.hbc'
const HERMESC_FILES = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

function runCommand (command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: 'inherit' })
}

function writeBundle () {
  fs.mkdirSync(path.dirname(BUNDLE_FILE), { recursive: true })
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/bundle.js',
    '--entry-file', 'index.js',
    '--platform', 'ios',
    '--dev', 'false',
    '--minify', 'false',
    '--bundle-output', BUNDLE_FILE,
    '--sourcemap-output', SOURCE_MAP_FILE
  ])
  return JSON.parse(fs.readFileSync(SOURCE_MAP_FILE, 'utf8')).sources
}

// -w hides a warning for each global that React Native defines at run time.
function compileBundle () {
  const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_FILES[process.platform])
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', BYTECODE_FILE, BUNDLE_FILE])
}

const formatFileSize = (file) => `${(fs.statSync(file).size / BYTES_PER_MB).toFixed(1)} MB`

try {
  process.chdir(PROJECT_DIRECTORY)
  const modulePaths = writeBundle()
  const toolingModules = findToolingModules(modulePaths, PROJECT_DIRECTORY)
  if (toolingModules.length > 0) throw new Error(`${BUNDLE_FILE} contains tooling:\n${toolingModules.join('\n')}`)
  compileBundle()
  console.log(`${BUNDLE_FILE}: ${modulePaths.length} modules, ${formatFileSize(BUNDLE_FILE)}, no tooling`)
  console.log(`${BYTECODE_FILE}: ${formatFileSize(BYTECODE_FILE)} of Hermes bytecode`)
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
