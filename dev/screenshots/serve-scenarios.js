// Bundles the scenario page with the selected scenario files, and serves it on a free loopback port.

import { join } from 'node:path'

import { build, mergeConfig, preview } from 'vite'

import { createViteConfig } from '#dev/browser/server/create-vite-config.js'

import { SCENARIOS_DIRECTORY } from './parse-options.js'

const MODULE_ID = 'virtual:scenario-files'

// The module's default export maps each file name to that file's exports.
function createScenarioFilesPlugin (fileNames) {
  const imports = fileNames.map((fileName, index) => `import * as file${index} from ${JSON.stringify(join(SCENARIOS_DIRECTORY, `${fileName}.js`))}`)
  const properties = fileNames.map((fileName, index) => `${JSON.stringify(fileName)}: file${index}`)
  return {
    name: 'scenario-files',
    resolveId: (id) => id === MODULE_ID ? `\0${id}` : null,
    load: (id) => id === `\0${MODULE_ID}` ? [...imports, `export default { ${properties.join(', ')} }`].join('\n') : null
  }
}

export async function serveScenarios ({ fileNames, temporaryDirectory }) {
  // A development bundle reports React's warnings.
  process.env.NODE_ENV = 'development'
  const baseConfig = createViteConfig({ root: join(import.meta.dirname, 'page'), dataDirectory: join(temporaryDirectory, 'data') })
  const config = mergeConfig(baseConfig, {
    configFile: false,
    logLevel: 'error',
    plugins: [createScenarioFilesPlugin(fileNames)],
    build: { outDir: join(temporaryDirectory, 'bundle'), minify: false, reportCompressedSize: false },
    preview: { port: 0 }
  })
  await build(config)
  return preview(config)
}
