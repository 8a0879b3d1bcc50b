// Holds the active mode (Solo, leader or follower) and publishes the readouts. A mode has `update()`, which runs four
// times a second and returns its readouts, `getReadouts()`, `stopTake()` and `close()`.

import isEqual from 'fast-deep-equal'

import { controlsChanged } from '#core/camera/camera-slice.js'
import { READOUT_INTERVAL_MS, captureModeEnded, readoutsUpdated } from '#core/common/readouts.js'
import { createTaskQueue } from '#core/common/task-queue.js'
import { createFollowerMode } from '#core/rig/follower-mode.js'
import { openLeaderMode } from '#core/rig/leader-mode.js'

import { captureModeStarted } from './capture-slice.js'
import { createSoloMode } from './solo-mode.js'

export function createCaptureModes (appServices) {
  const { platform, deviceMonitor, dispatch, getState } = appServices
  const services = { ...appServices, publishReadouts }
  const enqueueTask = createTaskQueue()
  let mode = null
  let isClosing = false
  let lastDeviceReadouts = null

  function dispatchReadouts ({ genlockFaultStatus, ...readouts }) {
    const device = { ...deviceMonitor.getCondition(), genlockStatus: genlockFaultStatus ?? platform.genlock.getStatus() }
    if (readouts.camera === undefined && isEqual(device, lastDeviceReadouts)) return
    lastDeviceReadouts = device
    dispatch(readoutsUpdated({ ...readouts, device }))
  }

  // For a change that the user caused or must see at once.
  function publishReadouts () {
    dispatchReadouts(mode?.getReadouts() ?? {})
  }

  function update () {
    const readouts = mode?.update() ?? {}
    const capture = readouts.capture && { ...readouts.capture, audioLevelDb: platform.recorder.getAudioLevelDb() }
    dispatchReadouts({ ...readouts, capture })
  }

  async function closeMode () {
    if (mode === null) return
    isClosing = true
    try {
      await mode.close()
    } finally {
      mode = null
      isClosing = false
      dispatch(captureModeEnded())
    }
  }

  function resetFormatControls () {
    const { camera: { controls }, settings, device } = getState()
    dispatch(controlsChanged({ ...controls, fps: settings.defaultFps, logProfile: controls.logProfile && device.supportsLog }))
  }

  // Entering the mode that is already active, as a double tap does, changes nothing.
  function enterCoordinatorMode (name, createMode) {
    return enqueueTask(async () => {
      if (getState().capture.mode === name) return
      await closeMode()
      resetFormatControls()
      mode = await createMode()
      dispatch(captureModeStarted(name))
      publishReadouts()
    })
  }

  return {
    start () {
      publishReadouts()
      platform.clock.setInterval(update, READOUT_INTERVAL_MS)
    },
    enterSolo: () => enterCoordinatorMode('solo', () => createSoloMode(services)),
    enterLeader: (rigName) => enterCoordinatorMode('leader', () => openLeaderMode(services, rigName)),
    enterFollower: (request) => enqueueTask(async () => {
      await closeMode()
      mode = createFollowerMode(services, request)
    }),
    leave: () => enqueueTask(closeMode),
    stopTake: () => mode?.stopTake(),
    getCoordinator: () => isClosing ? undefined : mode?.coordinator,
    getLeader: () => isClosing ? undefined : mode?.leader
  }
}
