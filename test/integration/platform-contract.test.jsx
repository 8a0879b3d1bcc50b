// The simulated platform, the iOS adapters, the Nitro interface and its Swift implementation must agree.

import { createIosPlatform } from '#platform/ios-platform.js'
import { createFakeCameraLibraries } from '#test/support/fake-camera-libraries.js'
import { readAdapterCalls, readNitroFieldNames, readNitroMethods, readSwiftMethods } from '#test/support/nitro-interface.js'
import { createTestWorld } from '#test/support/test-world.js'

const COMPONENT_NAMES = ['CameraPreview', 'VideoPlayer']

const getSortedKeys = (object) => Object.keys(object).sort()
const listMembers = (parts) =>
  Object.entries(parts).flatMap(([partName, part]) => Object.entries(part).map(([name, member]) => `${partName}.${name}: ${typeof member}`)).sort()

// The libraries have only what the adapters use while they are created.
function createTestIosPlatform () {
  const { cameraFactory, captureModule } = createFakeCameraLibraries()
  return createIosPlatform({
    appState: { addEventListener: () => ({ remove () {} }) },
    captureModule,
    createAsyncStorage: () => ({}),
    netInfo: { configure () {} },
    reactNativeFs: { DocumentDirectoryPath: '/Documents' },
    reactNativePermissions: { PERMISSIONS: { IOS: {} }, RESULTS: {} },
    visionCamera: { VisionCamera: cameraFactory },
    Zeroconf: class { on () {} }
  })
}

let world

beforeEach(() => { world = createTestWorld() })
afterEach(() => world.dispose())

test('the iOS platform and the simulated platform have the same members', async () => {
  const { CameraPreview, VideoPlayer, ...iosParts } = createTestIosPlatform()
  expect(listMembers(iosParts)).toEqual(listMembers((await world.createPhone()).launch()))
})

test.each(COMPONENT_NAMES)('the iOS platform has the component %s', (name) => {
  expect(createTestIosPlatform()[name]).toEqual(expect.any(Function))
})

test('the adapters call each Nitro method, and no other, with its number of arguments', () => {
  const expectedCalls = Object.entries(readNitroMethods()).map(([name, parameterNames]) => `${name}/${parameterNames.length}`)
  expect(readAdapterCalls().sort()).toEqual(expectedCalls.sort())
})

test('Swift implements each Nitro method with its argument labels', () => {
  expect(readSwiftMethods()).toEqual(readNitroMethods())
})

test('the stand-in for the native module has only Nitro methods', () => {
  expect(Object.keys(readNitroMethods())).toEqual(expect.arrayContaining(Object.keys(createFakeCameraLibraries().captureModule)))
})

test('the simulated platform returns the fields of each Nitro struct', async () => {
  const { camera, clock, fileSystem, recorder } = (await world.createPhone()).launch()
  const directory = fileSystem.documentsDirectory
  const results = {}
  recorder.onTakeEnd((result) => { results.TakeResult = result })

  results.CameraConfiguration = await world.runUntilSettled(camera.configure({ width: 1920, height: 1440, fps: 30, depthOn: true, logProfile: false }))
  results.CameraValues = camera.getValues()
  recorder.setTiming({ hostAnchorNs: 0, rigAnchorNs: 0, rate: 1, gridOriginNs: 0, periodNs: 1e9 / 30 })
  await world.runUntilSettled(recorder.startTake({ directory, startHostTimeNs: clock.getHostTimeNs(), bitsPerSecond: 1e6, matteOn: false }))
  results.SyncFrameResult = await world.runUntilSettled(recorder.captureSyncFrame({ directory, hostTimeNs: clock.getHostTimeNs() }))
  results.TakeProgress = recorder.getProgress()
  recorder.stopTake(clock.getHostTimeNs())
  await world.waitUntil(() => results.TakeResult)
  results.DirectorySize = await world.runUntilSettled(fileSystem.measureDirectory(directory))

  for (const [structName, result] of Object.entries(results)) {
    expect({ [structName]: getSortedKeys(result) }).toEqual({ [structName]: readNitroFieldNames(structName).sort() })
  }
})
