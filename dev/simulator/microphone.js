// The simulated sound: a 220 Hz tone whose level rises and falls once a second.

import { Buffer } from 'buffer'

import { NS_PER_S } from '#core/common/units.js'

export const SAMPLE_RATE_HZ = 48000
export const BYTES_PER_SAMPLE = 2
const TONE_HZ = 220

export const getLevelDb = (timeNs) => -22 + 8 * Math.sin(2 * Math.PI * timeNs / NS_PER_S)

// One period of the sound, as signed 16-bit little-endian PCM.
const ONE_SECOND = Buffer.alloc(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE)
for (let sampleIndex = 0; sampleIndex < SAMPLE_RATE_HZ; sampleIndex++) {
  const timeS = sampleIndex / SAMPLE_RATE_HZ
  const amplitude = 32767 * 10 ** (getLevelDb(timeS * NS_PER_S) / 20)
  ONE_SECOND.writeInt16LE(Math.round(amplitude * Math.sin(2 * Math.PI * TONE_HZ * timeS)), sampleIndex * BYTES_PER_SAMPLE)
}

// The range must not cross a whole second.
export function getSamples (firstSampleIndex, sampleCount) {
  const offset = firstSampleIndex % SAMPLE_RATE_HZ * BYTES_PER_SAMPLE
  return ONE_SECOND.subarray(offset, offset + sampleCount * BYTES_PER_SAMPLE)
}
