// Exposure, white balance and focus. Each automatic mode reacts late and then moves to its target in SETTLE_TIME_NS.
// Each phone meters the same scene slightly differently, and a value reads back near what was set, not equal to it.

import { clamp } from '#core/common/math.js'
import { NS_PER_MS } from '#core/common/units.js'

const SETTLE_TIME_NS = 400 * NS_PER_MS
const REACTION_TIME_NS = 60 * NS_PER_MS
const F_NUMBER = 1.78
const PREFERRED_SHUTTER_S = 1 / 60
const SHUTTER_STEP_S = 1e-6
const WB_READBACK_ERROR_K = 0.3
export const MIN_SHUTTER_S = 1 / 24000
export const DEFAULT_SCENE_EV = 6
const SCENE = { wbK: 5200, tint: 4, focus: 0.62 }

const getExposureEv = ({ iso, shutterS }) => Math.log2(F_NUMBER ** 2 / shutterS * 100 / iso)

function createSettlingValue (scheduler, initialValue) {
  let transition = { startValue: initialValue, endValue: initialValue, startNs: -Infinity }
  const getProgress = () => clamp((scheduler.getTimeNs() - transition.startNs) / SETTLE_TIME_NS, 0, 1)
  const getValue = () => transition.endValue + (transition.startValue - transition.endValue) * (1 - getProgress()) ** 2
  return {
    getValue,
    isSettling: () => getProgress() > 0 && getProgress() < 1,
    settleTo (endValue) { transition = { startValue: getValue(), endValue, startNs: scheduler.getTimeNs() + REACTION_TIME_NS } },
    jumpTo (value) { transition = { startValue: value, endValue: value, startNs: -Infinity } }
  }
}

export function createCameraControls ({ scheduler, model, meteringErrors, getSceneEv }) {
  const exposureEv = createSettlingValue(scheduler, DEFAULT_SCENE_EV + 2)
  const wbK = createSettlingValue(scheduler, 4000)
  const tint = createSettlingValue(scheduler, 0)
  const focus = createSettlingValue(scheduler, 1)
  let customExposure = null
  let evBias = 0
  let frameDurationS

  const getTargetEv = () => getSceneEv() + meteringErrors.ev - evBias

  // Auto exposure changes ISO first, and the shutter only where ISO is at a limit.
  function getExposure () {
    if (customExposure) return customExposure
    const isoShutterProduct = 100 * F_NUMBER ** 2 / 2 ** exposureEv.getValue()
    const iso = clamp(isoShutterProduct / PREFERRED_SHUTTER_S, model.minIso, model.maxIso)
    return { iso, shutterS: clamp(isoShutterProduct / iso, MIN_SHUTTER_S, frameDurationS) }
  }

  function updateMetering () {
    if (!customExposure) exposureEv.settleTo(getTargetEv())
  }

  function setExposure (exposure) {
    customExposure = exposure && { iso: Math.fround(exposure.iso), shutterS: Math.round(exposure.shutterS / SHUTTER_STEP_S) * SHUTTER_STEP_S }
    if (customExposure) exposureEv.jumpTo(getExposureEv(customExposure))
    updateMetering()
  }

  function setExposureBias (value) {
    evBias = value
    updateMetering()
  }

  function setWhiteBalance (whiteBalance) {
    if (whiteBalance) {
      wbK.jumpTo(clamp(whiteBalance.wbK, model.minWbK, model.maxWbK) + WB_READBACK_ERROR_K)
      tint.jumpTo(whiteBalance.tint)
    } else {
      wbK.settleTo(SCENE.wbK + meteringErrors.wbK)
      tint.settleTo(SCENE.tint + meteringErrors.tint)
    }
  }

  function setFocus (lensPosition) {
    if (lensPosition === null) focus.settleTo(SCENE.focus + meteringErrors.focus)
    else focus.jumpTo(Math.fround(lensPosition))
  }

  function resetToAuto (fps) {
    frameDurationS = 1 / fps
    evBias = 0
    setExposure(null)
    setWhiteBalance(null)
    setFocus(null)
  }

  function getValues () {
    const exposure = getExposure()
    return {
      ...exposure,
      wbK: wbK.getValue(),
      tint: tint.getValue(),
      focus: focus.getValue(),
      evBias,
      exposureOffsetEv: getTargetEv() - getExposureEv(exposure),
      isAdjusting: [exposureEv, wbK, focus].some((value) => value.isSettling())
    }
  }

  // What a preview needs to draw the scene as these controls would render it.
  const getAppearance = () => ({
    brightnessEv: getSceneEv() - getExposureEv(getExposure()),
    wbK: wbK.getValue(),
    sceneWbK: SCENE.wbK,
    tint: tint.getValue(),
    focus: focus.getValue(),
    sceneFocus: SCENE.focus
  })

  return { resetToAuto, updateMetering, setExposure, setExposureBias, setWhiteBalance, setFocus, getExposure, getValues, getAppearance }
}

export const sampleMeteringErrors = (random) => ({
  ev: random.getUniform(-0.3, 0.3),
  wbK: random.getUniform(-200, 200),
  tint: random.getUniform(-4, 4),
  focus: random.getUniform(-0.04, 0.04)
})
