import fs from 'node:fs'

import { PROBE_SERVICE_TYPE, RIG_SERVICE_TYPE } from '#platform/bonjour-types.js'

import { readPropertyList, readText } from './ios-project-files.js'

const infoPlist = readPropertyList('ios/Phaseline/Info.plist')
const privacyManifest = readPropertyList('ios/Phaseline/PrivacyInfo.xcprivacy')

test.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'NSLocalNetworkUsageDescription'])('%s is a sentence', (key) => {
  expect(infoPlist[key]).toMatch(/^Phaseline .+\.$/)
})

test('NSBonjourServices lists the service types that the adapters use', () => {
  const expectedTypes = [RIG_SERVICE_TYPE, PROBE_SERVICE_TYPE].map(({ type, protocol }) => `_${type}._${protocol}`)
  expect(infoPlist.NSBonjourServices).toEqual(expectedTypes)
})

test.each([RIG_SERVICE_TYPE, PROBE_SERVICE_TYPE])('$type is a valid service name of at most 15 characters', ({ type }) => {
  expect(type).toMatch(/^[a-z][a-z-]{0,13}[a-z]$/)
})

test('packages are visible in the Files app', () => {
  expect(infoPlist).toMatchObject({ UIFileSharingEnabled: true, LSSupportsOpeningDocumentsInPlace: true })
})

test('UIAppFonts lists each font', () => {
  expect(infoPlist.UIAppFonts).toEqual(fs.readdirSync('assets/fonts').filter((file) => file.endsWith('.otf')).sort())
})

test('the scene manifest names a window scene delegate', () => {
  const [configuration] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
  const className = configuration.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')
  expect(readText(`ios/Phaseline/${className}.swift`)).toContain(`class ${className}: UIResponder, UIWindowSceneDelegate`)
})

test('the launch screen names assets of the catalog', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen
  expect(fs.readdirSync('ios/Phaseline/Images.xcassets')).toEqual(expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`]))
})

test("React Native's StatusBar controls the status bar", () => {
  expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(false)
})

test('viewfinders can rotate to both landscape orientations', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft', 'UIInterfaceOrientationLandscapeRight']))
})

test.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])('the privacy manifest gives a reason for %s', (category) => {
  const entry = privacyManifest.NSPrivacyAccessedAPITypes.find((type) => type.NSPrivacyAccessedAPIType === `NSPrivacyAccessedAPICategory${category}`)
  expect(entry.NSPrivacyAccessedAPITypeReasons).not.toHaveLength(0)
})

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] })
})
