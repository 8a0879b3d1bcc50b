// audio.wav: a 44-byte header, then mono 16-bit samples at 48 kHz.

import { createView, encodeLatin1 } from '#core/movie/bytes.js'

export const WAV_HEADER_BYTES = 44
export const WAV_SAMPLE_BYTES = 2

const SAMPLE_RATE = 48000
const PCM_FORMAT = 1
const FORMAT_CHUNK_BYTES = 16
const RIFF_HEADER_BYTES = 8

export const getWavSampleCount = (sizeBytes) => Math.max(0, Math.floor((sizeBytes - WAV_HEADER_BYTES) / WAV_SAMPLE_BYTES))

export function encodeWavHeader (sampleCount) {
  const dataBytes = sampleCount * WAV_SAMPLE_BYTES
  const header = new Uint8Array(WAV_HEADER_BYTES)
  const view = createView(header)
  header.set(encodeLatin1('RIFF'), 0)
  view.setUint32(4, WAV_HEADER_BYTES - RIFF_HEADER_BYTES + dataBytes, true)
  header.set(encodeLatin1('WAVEfmt '), 8)
  view.setUint32(16, FORMAT_CHUNK_BYTES, true)
  view.setUint16(20, PCM_FORMAT, true)
  view.setUint16(22, 1, true)
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE * WAV_SAMPLE_BYTES, true)
  view.setUint16(32, WAV_SAMPLE_BYTES, true)
  view.setUint16(34, WAV_SAMPLE_BYTES * 8, true)
  header.set(encodeLatin1('data'), 36)
  view.setUint32(40, dataBytes, true)
  return header
}
