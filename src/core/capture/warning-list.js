// The banner's warnings: events, which stay until the next take, and then the conditions that hold now.
// Each phone keeps only its latest event of each kind, so frequent ones cannot displace a rare one.

// A report of these kinds records a condition in the package. The banner shows the condition itself.
const CONDITION_KINDS = ['thermal', 'storage', 'controlRejected', 'lostDevice']

export function createWarningList () {
  let events = []
  return {
    addReport (deviceId, report) {
      if (report.type !== 'warning' || CONDITION_KINDS.includes(report.warning.kind)) return
      const { id, kind, message } = report.warning
      const otherEvents = events.filter((event) => event.deviceId !== deviceId || event.kind !== kind)
      events = [{ key: id, kind, deviceId, message }, ...otherEvents]
    },
    clear () {
      events = []
    },
    getWarnings: (conditions) => [...events, ...conditions]
  }
}
