// Reads the native module's interface, and its uses in JavaScript and Swift, from the sources.

import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { parseSync, traverse } from '@babel/core'

const PROJECT_DIRECTORY = fileURLToPath(import.meta.url).replace(/test\/support\/[^/]+$/, '')

const readSource = (path) => readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')
const listFiles = (directory) => readdirSync(join(PROJECT_DIRECTORY, directory)).map((name) => `${directory}/${name}`)
const parseSource = (path, syntax) => parseSync(readSource(path), { configFile: false, babelrc: false, parserOpts: { plugins: [syntax] } })

// Returns the member nodes of each interface, by name.
function readInterfaces () {
  const interfaces = {}
  traverse(parseSource('modules/capture/capture-module.nitro.ts', 'typescript'), {
    TSInterfaceDeclaration ({ node }) { interfaces[node.id.name] = node.body.body }
  })
  return interfaces
}

export const readNitroFieldNames = (structName) => readInterfaces()[structName].map((field) => field.key.name)

// Returns the parameter names of each method.
export const readNitroMethods = () =>
  Object.fromEntries(readInterfaces().CaptureModule.map((method) => [method.key.name, method.parameters.map(({ name }) => name)]))

// Returns the argument labels of each method of HybridCaptureModule that is not private.
export function readSwiftMethods () {
  const source = listFiles('modules/capture/ios/Module').filter((path) => path.includes('/HybridCaptureModule')).map(readSource).join('\n')
  const declarations = [...source.matchAll(/^ {2}func (\w+)\(([^{]*)\{/gm)]
  return Object.fromEntries(declarations.map(([, name, signature]) => [name, [...signature.matchAll(/(\w+):/g)].map(([, label]) => label)]))
}

// Returns `name/argumentCount` for each `captureModule.name(…)` in the adapters.
export function readAdapterCalls () {
  const calls = new Set()
  for (const path of listFiles('src/platform')) {
    traverse(parseSource(path, 'jsx'), {
      CallExpression ({ node: { callee, arguments: callArguments } }) {
        if (callee.object?.name === 'captureModule') calls.add(`${callee.property.name}/${callArguments.length}`)
      }
    })
  }
  return [...calls]
}
