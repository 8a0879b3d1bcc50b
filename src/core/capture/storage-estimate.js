// The video bitrate, and the data rate that the storage check assumes. The estimate is never shown as a readout.

import { BYTES_PER_MB } from '#core/common/units.js'

// About three times the Camera app's rate, because reconstruction needs fine texture: 50 Mbit/s at 1920×1440 and 30 fps.
const BITS_PER_PIXEL = 0.6
const LOG_BITS_PER_PIXEL = 0.8
// A half float that does not compress.
const DEPTH_BYTES_PER_PIXEL = 2
const MATTE_BYTES_PER_FRAME = 10000
const INDEX_BYTES_PER_FRAME = 300
const AUDIO_BYTES_PER_S = 96000

export const MIN_RECORDING_TIME_S = 5 * 60
// A take stops here, which leaves room to finish the movie and session.json.
const NEARLY_FULL_BYTES = 100 * BYTES_PER_MB

export const getVideoBitsPerSecond = ({ width, height, fps, logProfile }) =>
  Math.round(width * height * fps * (logProfile ? LOG_BITS_PER_PIXEL : BITS_PER_PIXEL))

export function estimateBytesPerSecond (format, { matteOn }) {
  const depthBytes = format.depthOn ? format.depthWidth * format.depthHeight * DEPTH_BYTES_PER_PIXEL : 0
  const frameBytes = INDEX_BYTES_PER_FRAME + depthBytes + (matteOn ? MATTE_BYTES_PER_FRAME : 0)
  return Math.round(getVideoBitsPerSecond(format) / 8 + format.fps * frameBytes + AUDIO_BYTES_PER_S)
}

export const isNearlyFull = ({ freeBytes }) => freeBytes !== null && freeBytes < NEARLY_FULL_BYTES
