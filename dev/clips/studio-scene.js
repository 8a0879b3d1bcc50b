// The lit studio around the mannequin: a floor with a painted ring, a distant backdrop, a warm key light and a cool rim light.

import { clamp } from '#core/common/math.js'

import { getFieldDistance, getFieldNormal, getLightVisibility, marchRay } from './capsule-field.js'
import { addScaledVector, getDotProduct, normalizeVector, scaleVector, subtractVectors } from './vector.js'

const KEY_LIGHT = { direction: normalizeVector([-0.5, 0.85, 0.62]), color: [1, 0.9, 0.79] }
const RIM_LIGHT = { direction: normalizeVector([0.8, 0.35, -0.6]), color: [0.3, 0.5, 0.75] }
const FILL_LIGHT = { direction: normalizeVector([-0.4, 0.3, -0.85]), color: [0.3, 0.26, 0.22] }
const AMBIENT_COLOR = [0.15, 0.155, 0.18]
const MANNEQUIN_ALBEDO = [0.76, 0.61, 0.49]
const FLOOR_ALBEDO = [0.27, 0.26, 0.255]
const RING_RADIUS = 0.72

function getSmoothStep (start, end, value) {
  const fraction = clamp((value - start) / (end - start), 0, 1)
  return fraction * fraction * (3 - 2 * fraction)
}

const multiplyColors = (a, b) => [a[0] * b[0], a[1] * b[1], a[2] * b[2]]

function shadeMannequin (capsules, point, direction) {
  const normal = getFieldNormal(capsules, point)
  const getDiffuse = (light, wrap) => Math.max(0, (getDotProduct(normal, light.direction) + wrap) / (1 + wrap))
  const openness = clamp(getFieldDistance(capsules, addScaledVector(point, normal, 0.09)) / 0.09, 0.2, 1)
  const keyVisibility = getLightVisibility(capsules, addScaledVector(point, normal, 0.025), KEY_LIGHT.direction, { angularRadius: 0.22, minDistance: 0.2 })
  const highlight = Math.max(0, getDotProduct(normal, normalizeVector(subtractVectors(KEY_LIGHT.direction, direction)))) ** 36

  let light = scaleVector(AMBIENT_COLOR, openness * (0.8 + 0.2 * normal[1]))
  light = addScaledVector(light, KEY_LIGHT.color, getDiffuse(KEY_LIGHT, 0.15) * (0.2 + 0.75 * keyVisibility))
  light = addScaledVector(light, RIM_LIGHT.color, getDiffuse(RIM_LIGHT, 0.1) * openness)
  light = addScaledVector(light, FILL_LIGHT.color, getDiffuse(FILL_LIGHT, 0) * openness)
  return addScaledVector(multiplyColors(light, MANNEQUIN_ALBEDO), KEY_LIGHT.color, 0.12 * highlight * keyVisibility)
}

// The backdrop is brightest behind the centre of the stage, as seen from `origin`.
function shadeBackdrop (origin, direction) {
  const alignment = getDotProduct(direction, normalizeVector(subtractVectors([0, 1.15, 0], origin)))
  return addScaledVector([0.011, 0.012, 0.014], [0.04, 0.05, 0.066], Math.exp((alignment - 1) * 22))
}

function shadeFloor (capsules, point, backdropColor) {
  const radius = Math.sqrt(point[0] ** 2 + point[2] ** 2)
  const spotlight = (1 - getSmoothStep(0.1, 2.5, radius)) ** 1.6
  if (spotlight === 0) return backdropColor
  const paint = 1 - getSmoothStep(0.002, 0.016, Math.abs(radius - RING_RADIUS))
  const keyVisibility = getLightVisibility(capsules, point, KEY_LIGHT.direction, { angularRadius: 0.075, minDistance: 0.01 })
  const openness = radius < RING_RADIUS ? 0.35 + 0.65 * getSmoothStep(-0.03, 0.12, getFieldDistance(capsules, point)) : 1
  const light = addScaledVector(AMBIENT_COLOR, KEY_LIGHT.color, 0.08 + 0.72 * keyVisibility)
  return addScaledVector(backdropColor, multiplyColors(light, FLOOR_ALBEDO), spotlight * openness * (1 + 0.8 * paint))
}

// Returns the linear colour, the distance along the ray (Infinity for the backdrop) and whether the ray hit the mannequin.
export function traceRay (capsules, origin, direction) {
  const floorDistance = direction[1] < 0 ? -origin[1] / direction[1] : Infinity
  const subjectDistance = marchRay(capsules, origin, direction)
  if (subjectDistance < floorDistance) {
    return { color: shadeMannequin(capsules, addScaledVector(origin, direction, subjectDistance), direction), distance: subjectDistance, isSubject: true }
  }
  const backdropColor = shadeBackdrop(origin, direction)
  const color = floorDistance === Infinity ? backdropColor : shadeFloor(capsules, addScaledVector(origin, direction, floorDistance), backdropColor)
  return { color, distance: floorDistance, isSubject: false }
}
