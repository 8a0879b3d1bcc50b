// The contents of calibration.json for a clip. The rendered lens has no distortion, so its tables are zero.

import { CLIP_ROTATION_DEGREES } from './clip-loader.js'

const LOOKUP_TABLE = Array(42).fill(0)

export function getCalibration ({ camera: { width, height, fx, fy, cx, cy, depthWidth, depthHeight }, hasDepth }) {
  const reference = { referenceWidth: width, referenceHeight: height }
  return {
    rotationDegrees: CLIP_ROTATION_DEGREES,
    pixelConvention: 'origin at the top-left corner of the top-left pixel; x right, y down',
    video: { width, height, fx, fy, cx, cy },
    depth: hasDepth ? { width: depthWidth, height: depthHeight, ...reference, fx, fy, cx, cy } : null,
    distortion: hasDepth
      ? { model: 'appleRadialLookupTable', ...reference, centerX: cx, centerY: cy, lookupTable: LOOKUP_TABLE, inverseLookupTable: LOOKUP_TABLE }
      : null
  }
}
