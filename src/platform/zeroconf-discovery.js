// RigDiscovery over react-native-zeroconf. The library abandons a publication or a scan at its first error, as when
// the app was suspended or local network access was off, so both restart until the caller stops them.

import { RIG_SERVICE_TYPE } from '#platform/bonjour-types.js'
import { parseRigServices, toRigService } from '#platform/rig-service.js'

export const RETRY_DELAY_MS = 2000

export function createZeroconfDiscovery (Zeroconf) {
  let stopPublication = null

  function startPublication (service) {
    const zeroconf = new Zeroconf()
    let publishedService
    let retryTimeoutId

    function publish () {
      publishedService = zeroconf.publishService(service)
    }

    // Only a registered service can be unpublished, under the name that Bonjour gave it. A rejection means that
    // registration failed, which leaves nothing to unpublish.
    function unpublish () {
      publishedService.then(({ name }) => zeroconf.unpublishService(name)).catch(() => {})
    }

    zeroconf.on('error', (error) => {
      if (!error.serviceName?.startsWith(service.name)) return
      clearTimeout(retryTimeoutId)
      retryTimeoutId = setTimeout(() => {
        unpublish()
        publish()
      }, RETRY_DELAY_MS)
    })
    publish()

    return () => {
      clearTimeout(retryTimeoutId)
      zeroconf.removeDeviceListeners()
      unpublish()
    }
  }

  function stopAdvertising () {
    stopPublication?.()
    stopPublication = null
  }

  function advertise (rig) {
    stopAdvertising()
    stopPublication = startPublication(toRigService(rig))
  }

  // Each instance of the library runs its own scan.
  function browse (listener) {
    const zeroconf = new Zeroconf()
    let reportedRigsJson = '[]'
    let retryTimeoutId

    zeroconf.on('update', () => {
      const rigs = parseRigServices(Object.values(zeroconf.getServices()))
      const rigsJson = JSON.stringify(rigs)
      if (rigsJson === reportedRigsJson) return
      reportedRigsJson = rigsJson
      listener(rigs)
    })

    zeroconf.on('error', (error) => {
      // An error that names a service leaves the scan running.
      if (error.serviceName) return
      clearTimeout(retryTimeoutId)
      retryTimeoutId = setTimeout(() => zeroconf.scan(RIG_SERVICE_TYPE), RETRY_DELAY_MS)
    })
    zeroconf.scan(RIG_SERVICE_TYPE)

    return () => {
      clearTimeout(retryTimeoutId)
      zeroconf.removeDeviceListeners()
      zeroconf.stop()
    }
  }

  return { advertise, stopAdvertising, browse }
}
