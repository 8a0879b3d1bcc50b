// The banner's warnings: events, which stay until the next take, and then the conditions that hold now.

const MAX_EVENT_COUNT = 32
// A report of these kinds records a condition in the package. The banner shows the condition itself.
const CONDITION_KINDS = ['thermal', 'storage', 'controlRejected', 'lostDevice']

export function createWarningList () {
  let events = []
  return {
    addReport (deviceId, report) {
      if (report.type !== 'warning' || CONDITION_KINDS.includes(report.warning.kind)) return
      const { id, kind, message } = report.warning
      const otherEvents = events.filter((event) => event.key !== id && event.message !== message)
      events = [{ key: id, kind, deviceId, message }, ...otherEvents].slice(0, MAX_EVENT_COUNT)
    },
    clear () {
      events = []
    },
    getWarnings: (conditions) => [...events, ...conditions]
  }
}
