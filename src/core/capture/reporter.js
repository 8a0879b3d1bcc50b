// Sends this phone's reports to its own package and to the listener, which is the coordinator or the link to the leader.

import { MAX_MESSAGE_LENGTH } from '#core/common/common-schemas.js'
import { createEmitter } from '#core/common/emitter.js'
import { createId } from '#core/common/ids.js'
import { NS_PER_MS, toMicroseconds } from '#core/common/units.js'

import { applyReport } from './session-updates.js'

export function createWarningReport ({ clock, device }, { sessionId, kind, message }) {
  const warning = { id: createId(device), kind, message: message.slice(0, MAX_MESSAGE_LENGTH), at: new Date(clock.getUtcMs()).toISOString() }
  return { type: 'warning', sessionId, warning }
}

// The report of a phone that recorded nothing of the take.
export const createMissedTakeReport = (sessionId) => ({
  type: 'take',
  sessionId,
  stopReason: 'startFailed',
  settings: null,
  frameCounts: {},
  timing: { firstRigTimeNs: null, firstRigFrameIndex: null, lastRigFrameIndex: null, droppedFrameCount: null, syncMethods: [] }
})

export function createReporter ({ platform, deviceMonitor, writers }) {
  const reportEvent = createEmitter()

  function storeReport (deviceId, report) {
    writers.get(report.sessionId)?.update((session) => applyReport(session, deviceId, report))
  }

  function sendReport (report) {
    storeReport(deviceMonitor.getDevice().id, report)
    reportEvent.emit(report)
  }

  // `formatMessage` receives this phone's name.
  function raiseWarning (sessionId, kind, formatMessage) {
    sendReport(createWarningReport(platform, { sessionId, kind, message: formatMessage(deviceMonitor.getDevice().displayName) }))
  }

  function reportIfLate ({ sessionId, t: command, atRigNs }, rigTimeNs) {
    const latenessNs = rigTimeNs - atRigNs
    if (latenessNs <= 0) return
    sendReport({ type: 'late', sessionId, command, latenessUs: toMicroseconds(latenessNs) })
    raiseWarning(sessionId, 'lateCommand', (name) => `${name} was ${Math.ceil(latenessNs / NS_PER_MS)} ms late for the ${command}.`)
  }

  return { storeReport, raiseWarning, reportIfLate, emitReport: reportEvent.emit, onReport: reportEvent.subscribe }
}
