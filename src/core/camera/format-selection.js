// Chooses the camera format. Where the controls cannot all be met, the frame rate wins, then depth, then log.

const PREFERRED_PIXEL_COUNT = 1920 * 1440

const isFourByThree = ({ width, height }) => width * 3 === height * 4
const getSizeDistance = ({ width, height }) => Math.abs(Math.log(width * height / PREFERRED_PIXEL_COUNT))

function applyPreference (formats, isPreferred) {
  const preferredFormats = formats.filter(isPreferred)
  return preferredFormats.length > 0 ? preferredFormats : formats
}

// Returns the argument of `camera.configure`.
export function selectFormat (formats, { fps, depthOn, logProfile }) {
  const reachableFps = Math.min(fps, Math.max(...formats.map((format) => format.maxFps)))
  const preferences = [
    (format) => format.maxFps >= reachableFps,
    (format) => !depthOn || format.supportsDepth,
    (format) => !logProfile || format.supportsLog,
    isFourByThree
  ]
  const [format] = [...preferences.reduce(applyPreference, formats)].sort((first, second) => getSizeDistance(first) - getSizeDistance(second))
  return {
    width: format.width,
    height: format.height,
    fps: reachableFps,
    depthOn: depthOn && format.supportsDepth,
    logProfile: logProfile && format.supportsLog
  }
}
