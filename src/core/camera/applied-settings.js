const roundValue = (value, digitCount) => Number.isFinite(value) ? Number(value.toFixed(digitCount)) : null

// Builds appliedSettingsSchema from the camera's read-back `values` and its `format`. Either can be null.
export function createAppliedSettings ({ values, format, controls }) {
  const lensPosition = roundValue(values?.focus, 3)
  return {
    iso: roundValue(values?.iso, 0),
    shutterS: roundValue(values?.shutterS, 9),
    wbK: roundValue(values?.wbK, 0),
    tint: roundValue(values?.tint, 0),
    focus: controls.focus === null ? null : lensPosition,
    lensPosition,
    evBias: roundValue(values?.evBias, 2),
    parityLocked: controls.parityLocked,
    logProfile: format?.logProfile ?? false,
    depthOn: format?.depthOn ?? false,
    matteOn: controls.matteOn,
    fps: format?.fps ?? controls.fps,
    width: format?.width ?? 0,
    height: format?.height ?? 0
  }
}
