// Writes audio.wav in buffers of 100 ms, and a line of audio.jsonl each second. The WAV header holds no sizes until `finish`.

import { Buffer } from 'buffer'

import { NS_PER_MS, NS_PER_S } from '#core/common/units.js'
import { BYTES_PER_SAMPLE, SAMPLE_RATE_HZ, getSamples } from './microphone.js'

const HEADER_BYTES = 44
const PRE_ROLL_NS = 20 * NS_PER_MS
const BUFFER_SAMPLE_COUNT = SAMPLE_RATE_HZ / 10

// Independent of the app's encoder, as the native recorder's is, so that Verify compares two implementations.
function encodeHeader (dataBytes) {
  const header = Buffer.alloc(HEADER_BYTES)
  header.write('RIFF', 0)
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16) // Size of the fmt chunk
  header.writeUInt16LE(1, 20) // PCM
  header.writeUInt16LE(1, 22) // Channels
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataBytes, 40)
  return header
}

export function createAudioWriter ({ files, toRigTimeNs }) {
  let startHostTimeNs = null
  let sampleCount = 0
  const getHostTimeNs = (sampleIndex) => Math.round(startHostTimeNs + sampleIndex / SAMPLE_RATE_HZ * NS_PER_S)

  function writeBuffer () {
    files.writeMedia('audio.wav', HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE, getSamples(sampleCount, BUFFER_SAMPLE_COUNT))
    if (sampleCount % SAMPLE_RATE_HZ === 0) {
      const hostTimeNs = getHostTimeNs(sampleCount)
      files.appendLine('audio.jsonl', { sampleIndex: sampleCount, rigTimeNs: toRigTimeNs(hostTimeNs), hostTimeNs })
    }
    sampleCount += BUFFER_SAMPLE_COUNT
  }

  // The first call starts the audio, shortly before `hostTimeNs`.
  function writeUntil (hostTimeNs) {
    startHostTimeNs ??= hostTimeNs - PRE_ROLL_NS
    while (getHostTimeNs(sampleCount) <= hostTimeNs) writeBuffer()
  }

  files.writeMedia('audio.wav', 0, encodeHeader(0))
  files.createEmptyFile('audio.jsonl')

  return {
    writeUntil,
    finish: () => files.writeMedia('audio.wav', 0, encodeHeader(sampleCount * BYTES_PER_SAMPLE)),
    getSampleCount: () => sampleCount
  }
}
