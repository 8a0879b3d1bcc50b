// Whether the phone is on a network that a rig can use: Wi-Fi with or without internet, or its own Personal Hotspot.
// The interfaces' addresses decide, because NetInfo's connection type and its events follow the route to the internet.

export const POLL_INTERVAL_MS = 2000

const NO_ADDRESS = '0.0.0.0'
const HOTSPOT_INTERFACE_PREFIX = 'bridge'

export function createNetwork ({ netInfo, captureModule }) {
  // By default NetInfo polls a Google host from its first use.
  netInfo.configure({ reachabilityShouldRun: () => false })

  async function getStatus () {
    const { details } = await netInfo.fetch('wifi')
    const isOnWifi = details.ipAddress !== NO_ADDRESS
    const isHotspotHost = captureModule.getNetworkInterfaceNames().some((name) => name.startsWith(HOTSPOT_INTERFACE_PREFIX))
    return { hasWifi: isOnWifi || isHotspotHost }
  }

  // Reports the first reading, then each change.
  function onChange (listener) {
    let isSubscribed = true
    let reportedStatus = null

    async function reportChange () {
      const status = await getStatus()
      if (!isSubscribed || status.hasWifi === reportedStatus?.hasWifi) return
      reportedStatus = status
      listener(status)
    }

    const removeNetInfoListener = netInfo.addEventListener(reportChange)
    const intervalId = setInterval(reportChange, POLL_INTERVAL_MS)
    return () => {
      isSubscribed = false
      removeNetInfoListener()
      clearInterval(intervalId)
    }
  }

  return { getStatus, onChange }
}
