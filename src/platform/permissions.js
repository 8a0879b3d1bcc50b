// Camera and microphone permissions from react-native-permissions. iOS has no API that reads the local network
// permission, so react-native-zeroconf probes it.

import { PROBE_SERVICE_TYPE } from '#platform/bonjour-types.js'

export function createPermissions ({ reactNativePermissions, Zeroconf }) {
  const { PERMISSIONS, RESULTS } = reactNativePermissions
  const permissionIds = { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }

  // The library's DENIED means not yet requested. A refusal is BLOCKED, and a Screen Time restriction is UNAVAILABLE.
  function toStatus (result) {
    if (result === RESULTS.GRANTED) return 'granted'
    return result === RESULTS.DENIED ? 'undetermined' : 'denied'
  }

  async function checkLocalNetwork () {
    const zeroconf = new Zeroconf()
    try {
      // 'unknown' is a timeout without a refusal from the system, as without Wi-Fi.
      const result = await zeroconf.checkLocalNetworkAccess(PROBE_SERVICE_TYPE)
      return result === 'denied' ? 'denied' : 'granted'
    } finally {
      zeroconf.removeDeviceListeners()
    }
  }

  return {
    getStatus: async (name) => toStatus(await reactNativePermissions.check(permissionIds[name])),
    request: async (name) => toStatus(await reactNativePermissions.request(permissionIds[name])),
    checkLocalNetwork,
    openSettings: () => reactNativePermissions.openSettings('application')
  }
}
