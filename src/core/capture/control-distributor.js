// Sends the operator's controls to every camera. Under parity lock the followers get the leader's metered values in
// place of Auto. Each change has a revision, which a phone reports back once its camera has applied it.

import isEqual from 'fast-deep-equal'

import { PARITY_CONTROL_NAMES } from '#core/camera/camera-controls.js'

export function createControlDistributor ({ getState, cameraController, roster }) {
  let ownRequest = null
  let meteringCount = 0
  let meteredValues = null
  let settingsMessage = null

  function applyControls () {
    const { controls } = getState().camera
    if (isEqual(controls, ownRequest?.controls) && meteringCount === ownRequest.meteringCount) return
    ownRequest = { controls, meteringCount, revision: (ownRequest?.revision ?? 0) + 1 }
    cameraController.setRequest(ownRequest)
  }

  // The camera is read once for each request, so that read-back noise is not sent as a change.
  function getParityValues () {
    const { controls, revision } = ownRequest
    if (!controls.parityLocked) return {}
    if (meteredValues?.revision !== revision && cameraController.getSettledRevision() === revision && cameraController.getStatus() === 'running') {
      meteredValues = { ...cameraController.getSettings(), revision }
    }
    return Object.fromEntries(PARITY_CONTROL_NAMES.map((name) => [name, controls[name] ?? meteredValues?.[name] ?? null]))
  }

  // Called four times a second, which also limits the messages that a dragged ruler causes.
  function sendChanges () {
    const controls = { ...ownRequest.controls, ...getParityValues() }
    if (isEqual(controls, settingsMessage?.controls) && meteringCount === settingsMessage.meteringCount) return
    settingsMessage = { t: 'settings', revision: (settingsMessage?.revision ?? 0) + 1, meteringCount, controls }
    for (const member of roster.getMembers()) member.send(settingsMessage)
  }

  applyControls()
  sendChanges()

  return {
    applyControls,
    sendChanges,
    getSettingsMessage: () => settingsMessage,
    getOwnRevision: () => ownRequest.revision,

    meterAgain () {
      meteringCount++
      applyControls()
    }
  }
}
