// Runs a rig from the phone that owns its clock and frame grid. Solo is a rig whose `roster` has no members.

import { createLeaderMapping } from '#core/clock/clock-mapping.js'
import { waitUntil } from '#core/common/waiting.js'
import { selectPeriodNs } from '#core/phase/frame-grid.js'

import { createControlDistributor } from './control-distributor.js'
import { createLostCondition, findConditions } from './device-conditions.js'
import { createLocalCapture } from './local-capture.js'
import { createLeaderSnapshot, createMemberSnapshot } from './phone-snapshots.js'
import { createStillCoordinator } from './still-coordinator.js'
import { createTakeCoordinator } from './take-coordinator.js'
import { createWarningList } from './warning-list.js'

const FINAL_REPORT_TIMEOUT_MS = 3000

export function createCoordinator ({ services, rig, roster }) {
  const { platform, getState, publishReadouts } = services
  const localCapture = createLocalCapture({ ...services, rig, role: rig ? 'leader' : 'solo' })
  const { cameraController, frameTiming } = localCapture
  const warningList = createWarningList()
  const distributor = createControlDistributor({ getState, cameraController, roster })
  const stills = createStillCoordinator({ platform, localCapture })
  const takes = createTakeCoordinator({ ...services, localCapture, getPhones, isCapturingStill: stills.isCapturing, onTakeStart: handleTakeStart })

  function handleTakeStart () {
    warningList.clear()
    stills.endStillsSession()
  }

  // Members are compared with the settings as they stand now, so a change that is still unsent is sent first.
  function getPhones () {
    distributor.sendChanges()
    const leaderStatus = localCapture.getStatus()
    const context = { leaderStatus, periodNs: frameTiming.getGrid().periodNs, revision: distributor.getSettingsMessage().revision }
    return [createLeaderSnapshot(leaderStatus, distributor.getOwnRevision()), ...roster.getMembers().map((member) => createMemberSnapshot(member, context))]
  }

  // A camera that is not running keeps its old format, while the other phones follow the controls.
  function updateGridPeriod () {
    const format = cameraController.getFormat()
    const memberDurationsNs = roster.getMembers().map((member) => member.getStatus().minFrameDurationNs)
    const minFrameDurationsNs = rig ? [format?.minFrameDurationNs, ...memberDurationsNs].filter(Number.isFinite) : []
    const { fps } = cameraController.getStatus() === 'running' ? format : getState().camera.controls
    frameTiming.setGridPeriod(selectPeriodNs({ fps, minFrameDurationsNs }))
  }

  // A leader that has dropped out of a take can resume at another phase, and the phones that record must not follow it.
  function updateGridFixed () {
    frameTiming.setGridFixed(takes.getActiveTake()?.hasLocalEnded() ?? false)
  }

  function showReport (deviceId, report) {
    warningList.addReport(deviceId, report)
    stills.addReport(deviceId, report)
  }

  localCapture.onReport((report) => {
    showReport(getState().settings.deviceId, report)
    if (report.type !== 'take') return
    takes.findTake(report.sessionId).markLocalEnded()
    updateGridFixed()
    publishReadouts()
  })

  function handleMemberReport (member, report) {
    if (report.type === 'still' && !stills.hasStill(report.stillId)) return
    showReport(member.id, report)
    localCapture.storeReport(member.id, report)
    if (report.type === 'take') takes.findTake(report.sessionId)?.releaseMember(member)
  }

  function captureStill () {
    const take = takes.getActiveTake()
    if (takes.isPreparing()) return
    const phones = getPhones().filter(({ isLeader, member }) => isLeader || take === null || take.getRecordingMembers().includes(member))
    stills.captureStill({ phones, takeCommand: take?.command })
    publishReadouts()
  }

  // Called four times a second.
  function update (phones) {
    const take = takes.getActiveTake()
    localCapture.update(phones[0].status)
    updateGridFixed()
    if (take === null) {
      updateGridPeriod()
      return
    }
    const recordingMembers = take.getRecordingMembers()
    const writer = localCapture.getWriter(take.command.sessionId)
    for (const { member, sync } of phones) {
      if (recordingMembers.includes(member)) writer.addSync(member.id, sync)
    }
  }

  function getReadouts (phones) {
    const readouts = localCapture.getReadouts(phones[0].status)
    const conditions = phones.flatMap(({ status, isLost }) => isLost ? [createLostCondition(status.device)] : findConditions(status))
    const capture = { ...readouts.capture, take: takes.getReadout(readouts.capture.take), still: stills.getReadout(), warnings: warningList.getWarnings(conditions) }
    return { ...readouts, capture }
  }

  // Stops a running take, and gives the followers that are connected time to report it.
  async function finishTakes () {
    takes.stopTake()
    await localCapture.waitUntilSaved()
    const hasAllReports = () => takes.getOpenTakes().every((take) => take.getRecordingMembers().every((member) => member.isLost()))
    await waitUntil(platform.clock, hasAllReports, FINAL_REPORT_TIMEOUT_MS)
  }

  frameTiming.setMapping(createLeaderMapping(platform.clock.getHostTimeNs()))
  updateGridPeriod()

  return {
    frameTiming,
    getPhones,
    update,
    getReadouts,
    captureStill,
    finishTakes,
    handleMemberReport,
    close: localCapture.close,
    startTake: takes.startTake,
    confirmTake: takes.confirmTake,
    stopTake: takes.stopTake,
    applyControls: distributor.applyControls,

    meterAgain () {
      if (takes.getActiveTake() === null) distributor.meterAgain()
    },

    handleMemberConnected (member) {
      member.send(distributor.getSettingsMessage())
      for (const take of takes.getOpenTakes()) take.handleMemberConnected(member)
    },

    handleMemberLost (member) {
      stills.releaseDevice(member.id)
      takes.getActiveTake()?.handleMemberLost(member)
    },

    handleMemberRemoved (member) {
      stills.releaseDevice(member.id)
      for (const take of takes.getOpenTakes()) take.releaseMember(member)
    }
  }
}
