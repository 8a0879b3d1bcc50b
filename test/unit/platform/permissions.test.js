import { RIG_SERVICE_TYPE } from '#platform/bonjour-types.js'
import { createPermissions } from '#platform/permissions.js'

function createFixture ({ permissionResult, probeResult }) {
  const reactNativePermissions = {
    PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA', MICROPHONE: 'ios.permission.MICROPHONE' } },
    RESULTS: { UNAVAILABLE: 'unavailable', BLOCKED: 'blocked', DENIED: 'denied', GRANTED: 'granted' },
    check: jest.fn(async () => permissionResult),
    request: jest.fn(async () => permissionResult)
  }
  const zeroconf = { checkLocalNetworkAccess: jest.fn(async () => probeResult), removeDeviceListeners: jest.fn() }
  const permissions = createPermissions({ reactNativePermissions, Zeroconf: jest.fn(() => zeroconf) })
  return { permissions, reactNativePermissions, zeroconf }
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied']
])('the library result %s is the status %s', async (permissionResult, expectedStatus) => {
  expect(await createFixture({ permissionResult }).permissions.getStatus('camera')).toBe(expectedStatus)
})

test.each([
  ['camera', 'ios.permission.CAMERA'],
  ['microphone', 'ios.permission.MICROPHONE']
])('a request for the %s asks for %s', async (name, expectedId) => {
  const { permissions, reactNativePermissions } = createFixture({ permissionResult: 'granted' })
  await permissions.request(name)
  expect(reactNativePermissions.request).toHaveBeenCalledWith(expectedId)
})

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['unknown', 'granted']
])('the probe result %s is the local network status %s', async (probeResult, expectedStatus) => {
  expect(await createFixture({ probeResult }).permissions.checkLocalNetwork()).toBe(expectedStatus)
})

test('the probe does not advertise the service type of rigs', async () => {
  const { permissions, zeroconf } = createFixture({ probeResult: 'granted' })
  await permissions.checkLocalNetwork()
  expect(zeroconf.checkLocalNetworkAccess.mock.lastCall[0].type).not.toBe(RIG_SERVICE_TYPE.type)
})
