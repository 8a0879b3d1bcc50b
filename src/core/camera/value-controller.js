// Sets exposure, white balance and focus. An Auto value is continuous in Solo. In a rig it is metered once and then
// held, because frame steering needs custom exposure; parity lock holds exposure and white balance in Solo too.

import { clamp } from '#core/common/math.js'
import { delay, limitWait, waitUntil } from '#core/common/waiting.js'

import { resolveExposure } from './exposure.js'

// A setter does not answer while the camera is interrupted.
const SETTER_TIMEOUT_MS = 2000
// The camera can take a few frames to report that it is adjusting.
const MIN_METERING_MS = 300
const MAX_METERING_MS = 2000
const EXPOSURE_DEADBAND_EV = 0.1
const EXPOSURE_GAIN = 0.5

export function createValueController ({ platform: { camera, clock }, isRig, isRunning }) {
  // For each group that is held: the camera's values when it was metered.
  const metered = { exposure: null, whiteBalance: null, focus: null }
  // The groups that hold values from a take or an interruption. They are metered at the next request outside a take.
  const provisionalGroups = new Set()
  let lastRequest = null
  let exposure = null
  let isMetering = false

  // A value that the camera refuses shows in the read-back values, which is where rejections are found.
  const waitForSetters = (...setters) => limitWait(clock, Promise.allSettled(setters), SETTER_TIMEOUT_MS)

  async function waitUntilSteady () {
    await delay(clock, MIN_METERING_MS)
    await waitUntil(clock, () => !camera.getValues()?.isAdjusting, MAX_METERING_MS)
  }

  function getHeldGroups ({ iso, shutterS, wbK, focus, parityLocked }) {
    const isHeld = isRig || parityLocked
    const isHeldByGroup = {
      exposure: isHeld && (iso === null || shutterS === null),
      whiteBalance: isHeld && wbK === null,
      focus: isRig && focus === null
    }
    return Object.keys(metered).filter((group) => isHeldByGroup[group])
  }

  function discardOutdatedMetering ({ request, heldGroups, isRecording }) {
    const isMeteringRequested = request.meteringCount !== lastRequest?.meteringCount
    for (const group of Object.keys(metered)) {
      if (!heldGroups.includes(group) || isMeteringRequested || (provisionalGroups.has(group) && !isRecording)) metered[group] = null
    }
    if (request.controls.evBias !== lastRequest?.controls.evBias) metered.exposure = null
  }

  async function runAutoModes (groups) {
    const setters = { exposure: camera.setExposure, whiteBalance: camera.setWhiteBalance, focus: camera.setFocus }
    isMetering = true
    if (groups.includes('exposure')) exposure = null
    await waitForSetters(...groups.map((group) => setters[group](null)))
    await waitUntilSteady()
    isMetering = false
  }

  function selectExposure (controls, format) {
    const isContinuous = controls.iso === null && controls.shutterS === null && metered.exposure === null
    const reference = metered.exposure ?? camera.getValues()
    return isContinuous || reference === null ? null : resolveExposure({ controls, metered: reference, format })
  }

  // During a take nothing is metered: a group that turns Auto holds its present values.
  async function applyValues ({ request, format, isRecording }) {
    const { controls } = request
    const heldGroups = getHeldGroups(controls)
    discardOutdatedMetering({ request, heldGroups, isRecording })
    lastRequest = request
    await waitForSetters(camera.setExposureBias(clamp(controls.evBias, format.minEvBias, format.maxEvBias)))

    const unmeteredGroups = heldGroups.filter((group) => metered[group] === null)
    if (unmeteredGroups.length > 0 && !isRecording) await runAutoModes(unmeteredGroups)
    for (const group of unmeteredGroups) {
      metered[group] = camera.getValues()
      if (isRecording || !isRunning()) provisionalGroups.add(group)
      else provisionalGroups.delete(group)
    }

    const whiteBalance = controls.wbK === null ? metered.whiteBalance : controls
    exposure = selectExposure(controls, format)
    await waitForSetters(
      camera.setExposure(exposure),
      camera.setWhiteBalance(whiteBalance && { wbK: whiteBalance.wbK, tint: whiteBalance.tint }),
      camera.setFocus(controls.focus ?? metered.focus?.focus ?? null)
    )
  }

  // iOS has no ISO or shutter priority. With one of them manual and nothing held, this moves the other towards the target.
  function trackExposure (format) {
    const { controls } = lastRequest
    if ((controls.iso === null) === (controls.shutterS === null) || metered.exposure !== null) return
    const values = camera.getValues()
    if (values === null || Math.abs(values.exposureOffsetEv) < EXPOSURE_DEADBAND_EV) return
    const target = { iso: values.iso * 2 ** (-EXPOSURE_GAIN * values.exposureOffsetEv), shutterS: values.shutterS }
    exposure = resolveExposure({ controls, metered: target, format })
    waitForSetters(camera.setExposure(exposure))
  }

  return {
    applyValues,
    trackExposure,
    waitUntilSteady,
    isMetering: () => isMetering,
    // Null under auto exposure.
    getCustomExposure: () => exposure
  }
}
