import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { readJson, readText } from './ios-project-files.js'

const dependencyNames = Object.keys(readJson('package.json').dependencies)
const hasPodspec = (name) => fs.readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec'))
const nativeDependencyNames = dependencyNames.filter((name) => name !== 'react-native' && hasPodspec(name))

let config

beforeAll(() => {
  config = JSON.parse(execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config', '--platform', 'ios']))
})

test('autolinking links exactly the native dependencies', () => {
  const linkedNames = Object.values(config.dependencies).filter(({ platforms }) => platforms.ios?.podspecPath).map(({ name }) => name)
  expect(linkedNames.sort()).toEqual(nativeDependencyNames.sort())
})

test('the CLI finds the Xcode project and reads react-native.config.cjs', () => {
  expect(config.project.ios).toMatchObject({ sourceDir: path.resolve('ios'), automaticPodsInstallation: false })
})

// npm installs a peer by itself, but autolinking reads only package.json.
test.each(nativeDependencyNames)('the required peers of %s are direct dependencies', (name) => {
  const { peerDependencies = {}, peerDependenciesMeta = {} } = readJson(`node_modules/${name}/package.json`)
  const requiredPeers = Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta[peer]?.optional)
  expect(dependencyNames).toEqual(expect.arrayContaining(requiredPeers))
})

test('the Podfile links the capture module by its podspec', () => {
  const [, podName, podDirectory] = readText('ios/Podfile').match(/pod '(\w+)', :path => '(.+)'/)
  expect(readText(path.join('ios', podDirectory, `${podName}.podspec`))).toContain(`name = "${podName}"`)
})

test('each script that the Podfile requires exists', () => {
  const scriptPaths = [...readText('ios/Podfile').matchAll(/^require_relative '(.+)'$/gm)].map(([, script]) => path.join('ios', `${script}.rb`))
  expect(scriptPaths.map((scriptPath) => fs.existsSync(scriptPath))).toEqual([true, true])
})
