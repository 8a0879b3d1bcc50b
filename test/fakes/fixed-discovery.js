// RigDiscovery that finds the given rigs and nothing else. `onAdvertise` receives what the app would publish.

export function createFixedDiscovery ({ rigs = [], onAdvertise = () => {} } = {}) {
  return {
    advertise: onAdvertise,
    stopAdvertising () {},
    browse (listener) {
      let isBrowsing = true
      queueMicrotask(() => isBrowsing && listener(rigs))
      return () => { isBrowsing = false }
    }
  }
}
