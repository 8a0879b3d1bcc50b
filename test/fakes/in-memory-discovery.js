// RigDiscovery over the in-memory network: a browser sees the rigs of the hosts that are online.

const RESOLVE_DELAY_MS = 150

export function createInMemoryDiscovery ({ networkHost, appProcess }) {
  function setRig (rig) {
    if (appProcess.isRunning()) networkHost.advertise(rig)
  }

  function browse (listener) {
    let isBrowsing = true
    let reportedJson = '[]'
    const scheduleReport = () => appProcess.runAfter(RESOLVE_DELAY_MS, () => {
      const rigs = networkHost.getVisibleRigs()
      if (!isBrowsing || JSON.stringify(rigs) === reportedJson) return
      reportedJson = JSON.stringify(rigs)
      listener(rigs)
    })
    const unsubscribe = networkHost.onRigsChange(scheduleReport)
    scheduleReport()
    return () => {
      isBrowsing = false
      unsubscribe()
    }
  }

  appProcess.onQuit(() => networkHost.advertise(null))

  return {
    advertise: ({ rigId, rigName, port, protocolVersion }) => setRig({ rigId, rigName, port, protocolVersion }),
    stopAdvertising: () => setRig(null),
    browse
  }
}
