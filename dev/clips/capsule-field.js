// The signed distance field of smoothly joined capsules, and the ray queries on it.

import { clamp } from '#core/common/math.js'

import { addScaledVector, getDotProduct, normalizeVector, subtractVectors } from './vector.js'

const BLEND_RADIUS = 0.03
const HIT_DISTANCE = 0.0004
const MAX_STEP_COUNT = 80

export function createCapsule (start, end, startRadius, endRadius) {
  const axis = subtractVectors(end, start)
  const axisLengthSquared = getDotProduct(axis, axis)
  const taper = (endRadius - startRadius) / Math.sqrt(axisLengthSquared * (axisLengthSquared - (endRadius - startRadius) ** 2))
  return { start, axis, axisLengthSquared, startRadius, endRadius, taper }
}

// `taper` moves the nearest sphere towards the thick end, which makes the side tangent to both end spheres.
function getCapsuleDistance ({ start, axis, axisLengthSquared, startRadius, endRadius, taper }, point) {
  const x = point[0] - start[0]
  const y = point[1] - start[1]
  const z = point[2] - start[2]
  const projection = (x * axis[0] + y * axis[1] + z * axis[2]) / axisLengthSquared
  const radialDistance = Math.sqrt(Math.abs(x * x + y * y + z * z - projection * projection * axisLengthSquared))
  const fraction = clamp(projection + taper * radialDistance, 0, 1)
  const axisDistance = Math.sqrt((x - axis[0] * fraction) ** 2 + (y - axis[1] * fraction) ** 2 + (z - axis[2] * fraction) ** 2)
  return axisDistance - startRadius - (endRadius - startRadius) * fraction
}

export function getFieldDistance (capsules, point) {
  let distance = 1e3
  for (const capsule of capsules) {
    const capsuleDistance = getCapsuleDistance(capsule, point)
    const overlap = Math.max(0, 1 - Math.abs(distance - capsuleDistance) / BLEND_RADIUS)
    distance = Math.min(distance, capsuleDistance) - overlap ** 3 * BLEND_RADIUS / 6
  }
  return distance
}

export function getFieldNormal (capsules, point) {
  const getSlope = (axis) => getFieldDistance(capsules, addScaledVector(point, axis, 0.006)) - getFieldDistance(capsules, addScaledVector(point, axis, -0.006))
  return normalizeVector([getSlope([1, 0, 0]), getSlope([0, 1, 0]), getSlope([0, 0, 1])])
}

// Where a ray passes closest to a capsule's axis: the distance along the ray, and from there to the capsule's surface.
function getClosestApproach ({ start, axis, axisLengthSquared, startRadius, endRadius }, origin, direction) {
  const x = origin[0] - start[0]
  const y = origin[1] - start[1]
  const z = origin[2] - start[2]
  const axisAlongRay = axis[0] * direction[0] + axis[1] * direction[1] + axis[2] * direction[2]
  const originAlongRay = x * direction[0] + y * direction[1] + z * direction[2]
  const originAlongAxis = x * axis[0] + y * axis[1] + z * axis[2]
  const fraction = clamp((originAlongAxis - originAlongRay * axisAlongRay) / (axisLengthSquared - axisAlongRay ** 2), 0, 1)
  const rayDistance = fraction * axisAlongRay - originAlongRay
  const axisDistance = Math.sqrt(
    (x + direction[0] * rayDistance - axis[0] * fraction) ** 2 +
    (y + direction[1] * rayDistance - axis[1] * fraction) ** 2 +
    (z + direction[2] * rayDistance - axis[2] * fraction) ** 2
  )
  return { rayDistance, clearance: axisDistance - startRadius - (endRadius - startRadius) * fraction }
}

// Returns the distance along the ray to the surface, or Infinity. Only the capsules near the ray are evaluated.
export function marchRay (capsules, origin, direction) {
  const nearCapsules = capsules.filter((capsule) => getClosestApproach(capsule, origin, direction).clearance < BLEND_RADIUS)
  let rayDistance = 0
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT && rayDistance < 10; stepIndex++) {
    const distance = getFieldDistance(nearCapsules, addScaledVector(origin, direction, rayDistance))
    if (distance < HIT_DISTANCE) return rayDistance
    rayDistance += distance
  }
  return Infinity
}

// The visible fraction of a light of `angularRadius`. Capsules nearer than `minDistance` fade out, which avoids self-shadowing.
export function getLightVisibility (capsules, point, lightDirection, { angularRadius, minDistance }) {
  let visibility = 1
  for (const capsule of capsules) {
    const { rayDistance, clearance } = getClosestApproach(capsule, point, lightDirection)
    if (rayDistance <= 0) continue
    const coverage = clamp(0.5 - 0.5 * clearance / (angularRadius * rayDistance), 0, 1)
    visibility *= 1 - coverage * coverage * (3 - 2 * coverage) * Math.min(1, (rayDistance / minDistance) ** 2)
  }
  return visibility
}
