import { clamp } from '#core/common/math.js'
import { getMaxShutterS } from '#core/phase/frame-grid.js'

// Returns the ISO and shutter to set, inside the format's range. An Auto value is chosen so that
// ISO × shutter equals that of `metered`; `metered` is unused when both are manual.
export function resolveExposure ({ controls, metered, format }) {
  const clampIso = (iso) => clamp(iso, format.minIso, format.maxIso)
  const clampShutter = (shutterS) => clamp(shutterS, format.minShutterS, Math.min(format.maxShutterS, getMaxShutterS(format.fps)))
  const getMeteredProduct = () => metered.iso * metered.shutterS

  if (controls.iso === null) {
    const shutterS = clampShutter(controls.shutterS ?? metered.shutterS)
    return { iso: clampIso(getMeteredProduct() / shutterS), shutterS }
  }
  const iso = clampIso(controls.iso)
  return { iso, shutterS: clampShutter(controls.shutterS ?? getMeteredProduct() / iso) }
}
