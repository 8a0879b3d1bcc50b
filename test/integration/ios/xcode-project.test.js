import fs from 'node:fs'

import { listBuildPhaseFiles, listObjectIds, listObjects, listSettingValues, readJson, readText } from './ios-project-files.js'

const ASSET_CATALOG = 'ios/Phaseline/Images.xcassets'
const PNG_COLOR_TYPE_RGB = 2

const listFiles = (directory) => fs.readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`)

test('each id in the project and its scheme names exactly one object', () => {
  const text = readText('ios/Phaseline.xcodeproj/project.pbxproj') + readText('ios/Phaseline.xcodeproj/xcshareddata/xcschemes/Phaseline.xcscheme')
  expect([...new Set(text.match(/\b[0-9A-F]{24}\b/g))].sort()).toEqual(listObjectIds().sort())
})

test('the target compiles exactly the Swift files of the app', () => {
  const expectedFiles = listFiles('ios/Phaseline').filter((file) => file.endsWith('.swift'))
  expect(listBuildPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(expectedFiles.sort())
})

test('the target copies the asset catalog, the privacy manifest, and each font and licence', () => {
  const expectedFiles = [ASSET_CATALOG, 'ios/Phaseline/PrivacyInfo.xcprivacy', ...listFiles('assets/fonts')]
  expect(listBuildPhaseFiles('PBXResourcesBuildPhase').sort()).toEqual(expectedFiles.sort())
})

test('the app is for iPhone only', () => {
  expect(listSettingValues('TARGETED_DEVICE_FAMILY')).toEqual(['1'])
})

test('the project and the Podfile have one deployment target', () => {
  const [, podfileVersion] = readText('ios/Podfile').match(/^platform :ios, '(.+)'$/m)
  expect(listSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([podfileVersion])
})

test('the app has the version of package.json', () => {
  expect(listSettingValues('MARKETING_VERSION')).toEqual([readJson('package.json').version])
})

test('the Podfile integrates the target', () => {
  expect(readText('ios/Podfile')).toContain(`target '${listObjects('PBXNativeTarget')[0].name}' do`)
})

test('the scene starts the component that index.js registers', () => {
  expect(readText('ios/Phaseline/SceneDelegate.swift')).toContain(`withModuleName: "${readJson('app.json').name}"`)
})

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('%s lists exactly its images', (name) => {
  const directory = `${ASSET_CATALOG}/${name}`
  const listedFiles = readJson(`${directory}/Contents.json`).images.map(({ filename }) => filename)
  expect(fs.readdirSync(directory).filter((file) => file.endsWith('.png')).sort()).toEqual(listedFiles.sort())
})

test('the icon is 1024 pixels square with no alpha channel', () => {
  const png = fs.readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/app-icon.png`)
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] }
  expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB })
})
