// The exposure, white balance and focus methods of platform.camera. VisionCamera does not check that a lock is
// supported, and AVFoundation ends the app if it is not. Auto modes go through the native module, because
// VisionCamera can only restore all three at once.

import { clamp } from '#core/common/math.js'

const CONFIRMATION_TIMEOUT_MS = 1000

// AVFoundation confirms a change with the first frame that shows it. An interrupted camera keeps the value
// but delivers no frame, and must not block the caller.
function waitForConfirmation (confirmation) {
  let timerId
  const timeout = new Promise((resolve) => { timerId = setTimeout(resolve, CONFIRMATION_TIMEOUT_MS) })
  return Promise.race([confirmation, timeout]).finally(() => clearTimeout(timerId))
}

export function createCameraControls ({ captureModule, requireController }) {
  function requireSupport (flagName) {
    const controller = requireController()
    if (!controller.device[flagName]) throw new Error(`${flagName} is false for this camera.`)
    return controller
  }

  async function setExposure (exposure) {
    if (exposure === null) return captureModule.setAutoExposure()
    await waitForConfirmation(requireSupport('supportsExposureLocking').setExposureLocked(exposure.shutterS, exposure.iso))
  }

  async function setExposureBias (evBias) {
    await waitForConfirmation(requireController().setExposureBias(evBias))
  }

  async function setWhiteBalance (whiteBalance) {
    if (whiteBalance === null) return captureModule.setAutoWhiteBalance()
    const controller = requireSupport('supportsWhiteBalanceLocking')
    const gains = controller.convertWhiteBalanceTemperatureAndTintValues({ temperature: whiteBalance.wbK, tint: whiteBalance.tint })
    const clampGain = (gain) => clamp(gain, 1, controller.device.maxWhiteBalanceGain)
    await waitForConfirmation(controller.setWhiteBalanceLocked({
      redGain: clampGain(gains.redGain),
      greenGain: clampGain(gains.greenGain),
      blueGain: clampGain(gains.blueGain)
    }))
  }

  async function setFocus (lensPosition) {
    if (lensPosition === null) return captureModule.setAutoFocus()
    await waitForConfirmation(requireSupport('supportsFocusLocking').setFocusLocked(lensPosition))
  }

  return { setExposure, setExposureBias, setWhiteBalance, setFocus }
}
