// Follows the genlock accessory whenever that is safe. Following can stop the camera, so it never starts during a take.
// After a loss or a mismatch the camera goes back to software alignment. A lost signal is tried again every 5 s.

import { NS_PER_S } from '#core/common/units.js'

const RETRY_DELAY_NS = 5 * NS_PER_S
const FOLLOWING_STATUSES = ['calibrating', 'locked']
const FAULT_STATUSES = ['signalLost', 'signalMismatch']

export function createGenlockController ({ platform: { camera, clock, genlock }, cameraController, raiseWarning }) {
  let status = genlock.getStatus()
  let faultStatus = null
  let followedFormat = null
  let mismatchedFps = null
  let retryAtNs = -Infinity

  function canFollow () {
    const format = cameraController.getFormat()
    return genlock.getStatus() === 'ready' && cameraController.getStatus() === 'running' && !cameraController.isLocked() &&
      format !== followedFormat && format.fps !== mismatchedFps && clock.getHostTimeNs() >= retryAtNs
  }

  async function startFollowing () {
    if (!canFollow()) return
    followedFormat = cameraController.getFormat()
    try {
      await genlock.follow(followedFormat.fps)
    } catch {
      raiseWarning('genlockMismatch', (name) => `${name} can’t use genlock with these camera settings and uses software alignment.`)
    }
  }

  function followIfReady () {
    if (canFollow()) cameraController.runTask(startFollowing)
  }

  // A failed unfollow leaves nothing to undo: the next change of format ends following too.
  // The frame duration is set again, because following replaced it and Solo does not steer.
  function stopFollowing () {
    cameraController.runTask(async () => {
      await genlock.unfollow().catch(() => {})
      if (followedFormat !== null) camera.setFrameDuration(NS_PER_S / followedFormat.fps)
      followedFormat = null
    })
  }

  function handleMismatch () {
    mismatchedFps = followedFormat?.fps ?? null
    raiseWarning('genlockMismatch', (name) => `The genlock signal on ${name} is not ${mismatchedFps} fps. It uses software alignment until you change the frame rate, or change the signal and plug the accessory in again.`)
    stopFollowing()
    cameraController.restart()
  }

  function handleStatus (nextStatus) {
    const previousStatus = status
    status = nextStatus
    if (status !== 'ready') faultStatus = FAULT_STATUSES.includes(status) ? status : null
    if (status === 'notConnected') mismatchedFps = null

    // An unplugged accessory can show as `ready` first. So does a change of format, which is not a loss.
    const hasStoppedFollowing = FOLLOWING_STATUSES.includes(previousStatus) && !FOLLOWING_STATUSES.includes(status)
    if (status === 'signalMismatch') {
      handleMismatch()
    } else if ((hasStoppedFollowing || status === 'signalLost') && followedFormat === cameraController.getFormat()) {
      retryAtNs = clock.getHostTimeNs() + RETRY_DELAY_NS
      if (previousStatus === 'locked') raiseWarning('genlockLost', (name) => `${name} lost genlock and continues with software alignment. Check its cable.`)
      stopFollowing()
    }
    followIfReady()
  }

  const subscriptions = [genlock.onChange(handleStatus), cameraController.onIdle(followIfReady)]

  return {
    update: followIfReady,
    isFollowing: () => FOLLOWING_STATUSES.includes(status),
    isLocked: () => status === 'locked',
    // False while the accessory calibrates, and after a change that `onChange` has yet to report.
    isSettled: () => status !== 'calibrating' && status === genlock.getStatus(),
    // The fault that ended following, which the accessory's own status no longer shows; or null.
    getFaultStatus: () => faultStatus,
    close: () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }
}
