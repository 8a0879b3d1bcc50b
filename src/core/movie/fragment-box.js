// Parses and builds the moof box, the index of one fragment.

import {
  MovieError, createFieldReader, encodeBox, encodeUint32s, filterPayloads, findPayload, listBoxes, requirePayload, splitUint64
} from '#core/movie/boxes.js'
import { createSampleList } from '#core/movie/sample-list.js'

const TFHD = { baseOffset: 0x1, descriptionIndex: 0x2, duration: 0x8, size: 0x10, flags: 0x20, baseIsMoof: 0x20000 }
const TRUN = { dataOffset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400, compositionOffset: 0x800 }
const NON_SYNC_FLAG = 0x10000
const SYNC_SAMPLE_FLAGS = 0x02000000
const DEPENDENT_SAMPLE_FLAGS = 0x01000000 | NON_SYNC_FLAG
const VERSION_1 = 0x01000000
const NORMAL_RATE = 0x10000

// `fields` is a tfhd box, after its track id.
function readFragmentHeader (fields, { defaults, boxOffset, isFirstTrack }) {
  const { flags } = fields
  if (!(flags & (TFHD.baseOffset | TFHD.baseIsMoof)) && !isFirstTrack) throw new MovieError('video data offset depends on another track')
  const baseOffset = flags & TFHD.baseOffset ? fields.readUint64() : boxOffset
  if (flags & TFHD.descriptionIndex) fields.readUint32()
  return {
    baseOffset,
    duration: flags & TFHD.duration ? fields.readUint32() : defaults.duration,
    sizeBytes: flags & TFHD.size ? fields.readUint32() : defaults.sizeBytes,
    flags: flags & TFHD.flags ? fields.readUint32() : defaults.flags
  }
}

function addRun (samples, payload, header) {
  const { flags, readUint32, readInt32, getRemainingBytes } = createFieldReader(payload)
  const sampleCount = readUint32()
  let offset = flags & TRUN.dataOffset ? header.baseOffset + readInt32() : samples.mediaEndOffset || header.baseOffset
  let defaultFlags = flags & TRUN.firstFlags ? readUint32() : header.flags
  for (let index = 0; index < sampleCount; index++) {
    const duration = flags & TRUN.duration ? readUint32() : header.duration
    const sizeBytes = flags & TRUN.size ? readUint32() : header.sizeBytes
    const sampleFlags = flags & TRUN.flags ? readUint32() : defaultFlags
    samples.addSample(offset, sizeBytes, duration, flags & TRUN.compositionOffset ? readInt32() : 0, !(sampleFlags & NON_SYNC_FLAG))
    offset += sizeBytes
    defaultFlags = header.flags
  }
  if (getRemainingBytes() > 0) throw new MovieError(`trun box is longer than its ${sampleCount} samples`)
}

// Returns `{ samples, sequenceNumber }`. `startTime` is where the previous fragment ended.
export function parseFragmentBox (payload, { track, boxOffset, startTime }) {
  if (track.fragmentDefaults === null) throw new MovieError('moof box in a movie without mvex')
  const boxes = listBoxes(payload)
  const samples = createSampleList(startTime)
  filterPayloads(boxes, 'traf').map(listBoxes).forEach((trackBoxes, trackIndex) => {
    const fields = createFieldReader(requirePayload(trackBoxes, 'tfhd'))
    if (fields.readUint32() !== track.id) return
    const header = readFragmentHeader(fields, { defaults: track.fragmentDefaults, boxOffset, isFirstTrack: trackIndex === 0 })
    const decodeTime = findPayload(trackBoxes, 'tfdt')
    if (decodeTime) samples.endTime = createFieldReader(decodeTime).readTime()
    for (const run of filterPayloads(trackBoxes, 'trun')) addRun(samples, run, header)
  })
  if (track.isOnlyTrack && samples.lastSample === null) throw new MovieError(`moof box at offset ${boxOffset} has no samples`)
  return { samples, sequenceNumber: createFieldReader(requirePayload(boxes, 'mfhd')).readUint32() }
}

// An iPhone repeats the track's edit list in each fragment, extended to that fragment's end.
function encodeEditList (track, endTime) {
  const duration = Math.ceil(endTime * track.movieTimescale / track.timescale)
  return encodeBox('edts', encodeBox('elst', encodeUint32s([VERSION_1, 1, ...splitUint64(duration), ...splitUint64(0), NORMAL_RATE])))
}

// Builds a moof box in the iPhone's form. `samples` are adjacent: [{ offset, sizeBytes, duration, isSync }].
export function encodeFragmentBox ({ track, sequenceNumber, startTime, samples }) {
  const endTime = samples.reduce((time, { duration }) => time + duration, startTime)
  const entries = samples.flatMap(({ duration, sizeBytes, isSync }) => [duration, sizeBytes, isSync ? SYNC_SAMPLE_FLAGS : DEPENDENT_SAMPLE_FLAGS])
  return encodeBox('moof',
    encodeBox('mfhd', encodeUint32s([0, sequenceNumber])),
    encodeBox('traf',
      encodeBox('tfhd', encodeUint32s([TFHD.baseOffset, track.id, ...splitUint64(samples[0].offset)])),
      track.hasEditList ? encodeEditList(track, endTime) : new Uint8Array(0),
      encodeBox('trun', encodeUint32s([TRUN.dataOffset | TRUN.duration | TRUN.size | TRUN.flags, samples.length, 0]), encodeUint32s(entries))
    )
  )
}
