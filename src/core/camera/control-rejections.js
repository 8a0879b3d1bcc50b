// Finds the controls whose value on the camera differs from the request by more than the camera's own rounding.

import { CONTROL_LABELS, formatControlValue } from './control-format.js'

const TOLERANCES = {
  iso: (iso) => Math.max(1, 0.01 * iso),
  shutterS: (shutterS) => Math.max(15e-6, 0.02 * shutterS),
  wbK: (wbK) => 0.02 * wbK,
  tint: () => 3,
  focus: () => 0.02,
  evBias: () => 0.05,
  fps: () => 0.5
}

export const FORMAT_CONTROL_NAMES = ['fps', 'depthOn', 'logProfile']

// A phone without a depth sensor ignores the depth control.
export function findRejections ({ controls, applied, hasDepth }) {
  const valueNames = Object.keys(TOLERANCES).filter((name) =>
    controls[name] !== null && applied[name] !== null && Math.abs(applied[name] - controls[name]) > TOLERANCES[name](controls[name]))
  const toggleNames = (hasDepth ? ['depthOn', 'logProfile'] : ['logProfile']).filter((name) => controls[name] && !applied[name])
  return [...valueNames, ...toggleNames].map((name) => ({ name, requestedValue: controls[name], appliedValue: applied[name] }))
}

export function describeRejection ({ name, requestedValue, appliedValue }, { device, applied }) {
  const { displayName } = device
  const atFrameRate = applied ? `at ${applied.fps} fps` : 'at this frame rate'
  if (name === 'depthOn') return `${displayName} can’t record depth ${atFrameRate} and records without it. Lower the frame rate to get depth.`
  if (name === 'logProfile' && !device.supportsLog) return `${displayName} has no log profile and records standard colour.`
  if (name === 'logProfile') return `${displayName} can’t record log ${applied?.depthOn ? 'with depth' : atFrameRate} and records standard colour.`
  const [requestedText, appliedText] = [requestedValue, appliedValue].map((value) => formatControlValue(name, Number(value)))
  return `${CONTROL_LABELS[name]} on ${displayName} is ${appliedText}: it can’t reach ${requestedText}.`
}
