// Translates between the phone's formats and VisionCamera, which takes weighted constraints instead of a format.

const STANDARD_DYNAMIC_RANGE = { bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'full' }
const LOG_DYNAMIC_RANGE = { bitDepth: 'hdr-10-bit', colorSpace: 'apple-log', colorRange: 'video' }

// Repeated, the video size outweighs the photo size plus VisionCamera's own preferences for auto focus and photo quality.
const VIDEO_SIZE_CONSTRAINT_COUNT = 3

const supportsDepth = (nativeFormat) => nativeFormat.maxDepthFps !== undefined

// A depth format is offered only at the rates at which each frame can have its depth.
export const toPlatformFormat = (nativeFormat) => ({
  width: nativeFormat.width,
  height: nativeFormat.height,
  maxFps: Math.min(nativeFormat.maxFps, nativeFormat.maxDepthFps ?? Infinity),
  supportsDepth: supportsDepth(nativeFormat),
  supportsLog: nativeFormat.supportsLog
})

// The LiDAR camera is used only for depth, and only if the phone has one.
export function selectDevice (nativeFormats, depthOn) {
  const hasDepth = depthOn && nativeFormats.some(supportsDepth)
  const deviceFormats = nativeFormats.filter((format) => supportsDepth(format) === hasDepth)
  if (deviceFormats.length === 0) throw new Error('The phone has no rear camera.')
  return { deviceId: deviceFormats[0].deviceId, deviceFormats, hasDepth }
}

// An earlier constraint weighs more. VisionCamera applies the first frame rate only, so the second just prefers a
// format that can run faster, which frame steering needs. It is omitted where it would favour another size.
export function getConstraints ({ request: { width, height, fps, logProfile }, deviceFormats, videoOutput, photoOutput }) {
  const hasFasterFormat = deviceFormats.map(toPlatformFormat).some((format) =>
    format.width === width && format.height === height && format.supportsLog === logProfile && format.maxFps > fps
  )
  return [
    ...Array(VIDEO_SIZE_CONSTRAINT_COUNT).fill({ resolutionBias: videoOutput }),
    { videoDynamicRange: logProfile ? LOG_DYNAMIC_RANGE : STANDARD_DYNAMIC_RANGE },
    { fps },
    // Formats of one video size differ in photo size. In log this constraint could outweigh the colour space.
    ...(logProfile ? [] : [{ resolutionBias: photoOutput }]),
    ...(hasFasterFormat ? [{ fps: fps + 1 }] : []),
    { videoStabilizationMode: 'off' },
    { previewStabilizationMode: 'off' }
  ]
}
