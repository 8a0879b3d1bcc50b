// An admitted follower: obeys the leader's messages, and sends back its status and reports.

import { findConditions } from '#core/capture/device-conditions.js'
import { createLocalCapture } from '#core/capture/local-capture.js'
import { NO_SYNC } from '#core/capture/phone-snapshots.js'
import { createStillReadout } from '#core/capture/still-readout.js'
import { createWarningList } from '#core/capture/warning-list.js'
import { NS_PER_S } from '#core/common/units.js'

import { createClockLog } from './clock-log.js'
import { createFollowerClock } from './follower-clock.js'
import { createGapRecorder } from './gap-recorder.js'
import { STATUS_INTERVAL_NS } from './protocol.js'
import { createReportOutbox } from './report-outbox.js'

const MAX_SYNC_AGE_NS = 1.2 * NS_PER_S

export function createFollower ({ services, rig, send }) {
  const { platform: { clock, fileSystem }, deviceMonitor, publishReadouts } = services
  const deviceId = deviceMonitor.getDevice().id
  const localCapture = createLocalCapture({ ...services, rig, role: 'follower' })
  const { cameraController, frameTiming, getActiveTake } = localCapture
  const outbox = createReportOutbox(send)
  const warningList = createWarningList()
  const stillReadout = createStillReadout(clock)
  const gapRecorder = createGapRecorder({ clock, deviceId, localCapture })
  const logClockSample = createClockLog({ fileSystem, deviceId })
  const followerClock = createFollowerClock({
    clock,
    send,
    isRecording: cameraController.isLocked,
    onMapping: frameTiming.setMapping,
    onSample: (sample) => logClockSample(sample, getActiveTake())
  })
  let sync = { measurement: NO_SYNC, receivedAtNs: -Infinity }
  let statusSentAtNs = -Infinity

  function sendStatus (status = localCapture.getStatus()) {
    statusSentAtNs = clock.getHostTimeNs()
    send({ t: 'status', status })
  }

  cameraController.onIdle(() => sendStatus())
  localCapture.onReport((report) => {
    outbox.addReport(report)
    warningList.addReport(deviceId, report)
    stillReadout.addReport(deviceId, report)
    if (report.type !== 'take') return
    // The warning about a stop on this phone is for the leader, not for the person who pressed Stop.
    if (localCapture.getSavedTake()?.stopReason === 'localStop') warningList.clear()
    // A take that waits behind this one must not inherit an estimate from before a pause.
    followerClock.update()
    publishReadouts()
  })

  const handlers = {
    clockPing: followerClock.handlePing,
    settings: cameraController.setRequest,
    stop: localCapture.stopTake,
    sync ({ grid, reportCount, measurement }, receivedAtNs) {
      sync = { measurement, receivedAtNs }
      frameTiming.setGrid(grid)
      outbox.acknowledge(reportCount)
      getActiveTake()?.writer.addSync(deviceId, measurement)
    },
    // A repeated start, or one for a session that has ended, is ignored.
    start (command) {
      if (localCapture.hasSession(command.sessionId)) return
      warningList.clear()
      frameTiming.setGrid(command.grid)
      localCapture.startTake(command)
    },
    still (command) {
      stillReadout.start({ id: command.id, expectedCount: 1, pendingDeviceIds: [deviceId] })
      localCapture.getWriter(command.sessionId).addSync(deviceId, getSync())
      localCapture.captureStill(command)
    }
  }

  const getSync = () => clock.getHostTimeNs() - sync.receivedAtNs > MAX_SYNC_AGE_NS ? NO_SYNC : sync.measurement

  function createReadouts (status) {
    const readouts = localCapture.getReadouts(status)
    const capture = { ...readouts.capture, still: stillReadout.getReadout(), warnings: warningList.getWarnings(findConditions(status)) }
    return { ...readouts, capture, rig: { sync: getSync() } }
  }

  return {
    stopNow: localCapture.stopNow,
    waitUntilSaved: localCapture.waitUntilSaved,
    getReadouts: () => createReadouts(localCapture.getStatus()),

    handleConnected () {
      sendStatus()
      outbox.resend()
    },

    handleMessage (message, receivedHostTimeNs) {
      handlers[message.t](message, receivedHostTimeNs)
      gapRecorder.handleMessage(receivedHostTimeNs)
    },

    update () {
      const status = localCapture.getStatus()
      localCapture.update(status)
      gapRecorder.update()
      if (clock.getHostTimeNs() - statusSentAtNs >= STATUS_INTERVAL_NS) sendStatus(status)
      return createReadouts(status)
    },

    close () {
      followerClock.close()
      return localCapture.close()
    }
  }
}
