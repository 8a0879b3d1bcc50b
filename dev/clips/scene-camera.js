// A pinhole camera on a circle around the stage. Pixel coordinates have their origin at the top-left corner of the image.

import { traceRay } from './studio-scene.js'
import { addScaledVector, addVectors, getCrossProduct, getDotProduct, normalizeVector, rotateAboutY, scaleVector, subtractVectors } from './vector.js'

const POSITION = [0, 1.4, 2.75]
const TARGET = [0, 0.93, 0]
const DEPTH_RANGE = 5
const EDGE_DEPTH_STEP = 0.04
const SUBPIXEL_OFFSETS = [[0.125, 0.375], [0.375, 0.875], [0.625, 0.125], [0.875, 0.625], [0.3, 0.3], [0.7, 0.7]]

// With `isSensorOriented`, the image is that of a phone in portrait: it is upright after a quarter turn clockwise.
export function createSceneCamera ({ azimuth, width, height, focalLengthPx, isSensorOriented }) {
  const origin = rotateAboutY(POSITION, azimuth)
  const forward = normalizeVector(subtractVectors(TARGET, origin))
  const right = normalizeVector(getCrossProduct(forward, [0, 1, 0]))
  const down = getCrossProduct(forward, right)
  const [xAxis, yAxis] = isSensorOriented ? [down, scaleVector(right, -1)] : [right, down]

  function tracePixel (capsules, x, y) {
    const offset = addScaledVector(scaleVector(xAxis, x - width / 2), yAxis, y - height / 2)
    const direction = normalizeVector(addScaledVector(offset, forward, focalLengthPx))
    const { color, distance, isSubject } = traceRay(capsules, origin, direction)
    return { color, isSubject, depth: distance * getDotProduct(direction, forward) }
  }

  const tracePixelCenters = (capsules) => Array.from({ length: width * height }, (_, index) => tracePixel(capsules, index % width + 0.5, Math.floor(index / width) + 0.5))

  function isOnSubjectEdge (samples, index) {
    const sample = samples[index]
    const isAcrossEdge = (neighbor = sample) => (sample.isSubject || neighbor.isSubject) && Math.abs(sample.depth - neighbor.depth) > EDGE_DEPTH_STEP
    return isAcrossEdge(samples[index - 1]) || isAcrossEdge(samples[index + 1]) || isAcrossEdge(samples[index - width]) || isAcrossEdge(samples[index + width])
  }

  // Returns gamma-encoded 16-bit RGB and an 8-bit matte. Only the mannequin's edges are supersampled.
  function renderImage (capsules) {
    const rgb = new Uint16Array(width * height * 3)
    const matte = new Uint8Array(width * height)
    tracePixelCenters(capsules).forEach((centerSample, index, centerSamples) => {
      const samples = isOnSubjectEdge(centerSamples, index)
        ? SUBPIXEL_OFFSETS.map(([x, y]) => tracePixel(capsules, index % width + x, Math.floor(index / width) + y))
        : [centerSample]
      const colorSum = samples.reduce((sum, { color }) => addVectors(sum, color), [0, 0, 0])
      for (let channel = 0; channel < 3; channel++) rgb[index * 3 + channel] = 65535 * Math.min(1, colorSum[channel] / samples.length) ** (1 / 2.2)
      matte[index] = 255 * samples.filter(({ isSubject }) => isSubject).length / samples.length
    })
    return { rgb, matte }
  }

  // Returns metres along the optical axis, and NaN beyond the range of a LiDAR sensor.
  const renderDepth = (capsules) => Float32Array.from(tracePixelCenters(capsules), ({ depth }) => depth <= DEPTH_RANGE ? depth : NaN)

  return { renderImage, renderDepth }
}
