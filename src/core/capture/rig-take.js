// One take across the rig, as its coordinator sees it. It outlives the leader's own recording, and it is kept
// after Stop until each follower has reported, so that one that was away still gets its stop.

import { NS_PER_S } from '#core/common/units.js'
import { getGridTimeNs } from '#core/phase/frame-grid.js'

import { createLostCondition } from './device-conditions.js'
import { createMissedTakeReport, createWarningReport } from './reporter.js'
import { createSchedule } from './schedule.js'
import { closeGap, openGap } from './session-updates.js'

export function createRigTake ({ platform, localCapture, members, command }) {
  const { sessionId } = command
  const { frameTiming } = localCapture
  const startRigTimeNs = getGridTimeNs(command.grid, command.gridIndex)
  const unreportedMembers = new Set(members)
  // A member that had no connection at any time of the take has nothing to report.
  const unreachedMembers = new Set(members.filter((member) => !member.send(command)))
  let stopCommand = null
  let hasLocalEnded = false

  // The followers record until the stop frame, and the grid must not change before it.
  const hasStopPassed = () => stopCommand !== null && frameTiming.getRigTimeNs() > getGridTimeNs(frameTiming.getGrid(), stopCommand.gridIndex)
  const isActive = () => !(hasLocalEnded && (unreportedMembers.size === 0 || hasStopPassed()))

  function handleMemberLost (member) {
    if (!isActive() || !unreportedMembers.has(member)) return
    const { kind, message } = createLostCondition(member.getStatus().device)
    const lastSeenRigTimeNs = member.getLastSeenRigTimeNs()
    localCapture.storeReport(member.id, createWarningReport(platform, { sessionId, kind, message }))
    localCapture.getWriter(sessionId).update((session) => openGap(session, member.id, lastSeenRigTimeNs))
  }

  function handleMemberConnected (member) {
    if (!unreportedMembers.has(member)) return
    member.send(stopCommand ?? command)
    unreachedMembers.delete(member)
    const rigTimeNs = frameTiming.getRigTimeNs()
    if (isActive()) localCapture.getWriter(sessionId).update((session) => closeGap(session, member.id, rigTimeNs))
  }

  function stop () {
    if (stopCommand !== null) return
    const schedule = createSchedule(frameTiming)
    stopCommand = { t: 'stop', sessionId, ...schedule, gridIndex: Math.max(schedule.gridIndex, command.gridIndex + 1) }
    for (const member of unreachedMembers) {
      unreportedMembers.delete(member)
      localCapture.storeReport(member.id, createMissedTakeReport(sessionId))
    }
    for (const member of unreportedMembers) member.send(stopCommand)
    localCapture.stopTake(stopCommand)
  }

  function getReadout (localTakeReadout) {
    const elapsedNs = frameTiming.getRigTimeNs() - startRigTimeNs
    const isStopping = stopCommand !== null || (unreportedMembers.size === 0 && localTakeReadout.status === 'stopping')
    const runningStatus = elapsedNs < 0 ? 'starting' : 'recording'
    const endNs = stopCommand === null ? elapsedNs : Math.min(elapsedNs, stopCommand.atRigNs - startRigTimeNs)
    return { ...localTakeReadout, status: isStopping ? 'stopping' : runningStatus, name: command.name, elapsedS: Math.max(0, Math.floor(endNs / NS_PER_S)) }
  }

  localCapture.startTake(command)
  members.filter((member) => member.isLost()).forEach(handleMemberLost)

  return {
    command,
    isActive,
    stop,
    getReadout,
    handleMemberLost,
    handleMemberConnected,
    getRecordingMembers: () => [...unreportedMembers],
    isComplete: () => hasLocalEnded && unreportedMembers.size === 0,
    hasLocalEnded: () => hasLocalEnded,
    markLocalEnded: () => { hasLocalEnded = true },
    // The member has reported, or is no longer in the rig.
    releaseMember: (member) => { unreportedMembers.delete(member) }
  }
}
