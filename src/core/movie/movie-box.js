// Parses the moov box: the HEVC track, and the samples that its tables list.

import { MovieError, createFieldReader, filterPayloads, findPayload, listBoxes, requirePayload } from '#core/movie/boxes.js'
import { decodeLatin1 } from '#core/movie/bytes.js'
import { createSampleList } from '#core/movie/sample-list.js'

const HANDLER_TYPE_OFFSET = 8
const SAMPLE_ENTRIES_OFFSET = 8
const VIDEO_SAMPLE_ENTRY_BYTES = 78
const NAL_LENGTH_SIZE_OFFSET = 21

const listChildren = (boxes, type) => listBoxes(requirePayload(boxes, type))

// The track id of tkhd and the timescale of mvhd and mdhd each follow two times.
function readFieldAfterTimes (payload) {
  const fields = createFieldReader(payload)
  fields.readTime()
  fields.readTime()
  const value = fields.readUint32()
  if (value === 0) throw new MovieError('track id or timescale is 0')
  return value
}

function isVideoTrack (trackBoxes) {
  const handler = requirePayload(listChildren(trackBoxes, 'mdia'), 'hdlr')
  return decodeLatin1(handler.subarray(HANDLER_TYPE_OFFSET, HANDLER_TYPE_OFFSET + 4)) === 'vide'
}

function readNalLengthBytes (tableBoxes) {
  const entries = listBoxes(requirePayload(tableBoxes, 'stsd').subarray(SAMPLE_ENTRIES_OFFSET))
  const entry = findPayload(entries, 'hvc1') ?? requirePayload(entries, 'hev1')
  const configuration = requirePayload(listBoxes(entry.subarray(VIDEO_SAMPLE_ENTRY_BYTES)), 'hvcC')
  return (configuration[NAL_LENGTH_SIZE_OFFSET] & 3) + 1
}

function readFragmentDefaults (movieBoxes, trackId) {
  const extendsPayload = findPayload(movieBoxes, 'mvex')
  if (extendsPayload === null) return null
  const fields = filterPayloads(listBoxes(extendsPayload), 'trex').map(createFieldReader).find((candidate) => candidate.readUint32() === trackId)
  if (!fields) throw new MovieError(`missing trex box for trackId ${trackId}`)
  fields.readUint32()
  return { duration: fields.readUint32(), sizeBytes: fields.readUint32(), flags: fields.readUint32() }
}

// Returns a function that gives the next sample's value from a table of (count, value) runs.
function createRunReader (payload) {
  const fields = createFieldReader(payload)
  fields.readUint32()
  let remainingCount = 0
  let value = 0
  return function readNextValue () {
    while (remainingCount === 0) {
      remainingCount = fields.readUint32()
      value = fields.readInt32()
    }
    remainingCount--
    return value
  }
}

function readTable (payload, readEntry) {
  const fields = createFieldReader(payload)
  const entries = []
  for (let remainingCount = fields.readUint32(); remainingCount > 0; remainingCount--) entries.push(readEntry(fields))
  return entries
}

function readSamples (tableBoxes) {
  const largeOffsets = findPayload(tableBoxes, 'co64')
  const chunkOffsets = largeOffsets
    ? readTable(largeOffsets, (fields) => fields.readUint64())
    : readTable(requirePayload(tableBoxes, 'stco'), (fields) => fields.readUint32())
  const chunkRuns = readTable(requirePayload(tableBoxes, 'stsc'), (fields) => ({
    firstChunkNumber: fields.readUint32(), sampleCount: fields.readUint32(), descriptionIndex: fields.readUint32()
  }))
  const compositionOffsets = findPayload(tableBoxes, 'ctts')
  const readDuration = createRunReader(requirePayload(tableBoxes, 'stts'))
  const readCompositionOffset = compositionOffsets ? createRunReader(compositionOffsets) : () => 0
  const sizeFields = createFieldReader(requirePayload(tableBoxes, 'stsz'))
  const commonSizeBytes = sizeFields.readUint32()
  const sampleCount = sizeFields.readUint32()

  const samples = createSampleList(0)
  let runIndex = 0
  chunkOffsets.forEach((chunkOffset, chunkIndex) => {
    while (chunkRuns[runIndex + 1]?.firstChunkNumber <= chunkIndex + 1) runIndex++
    let offset = chunkOffset
    for (let remainingCount = chunkRuns[runIndex]?.sampleCount; remainingCount > 0; remainingCount--) {
      samples.addSample(offset, commonSizeBytes || sizeFields.readUint32(), readDuration(), readCompositionOffset(), false)
      offset = samples.mediaEndOffset
    }
  })
  if (samples.presentationTimes.length !== sampleCount) {
    throw new MovieError(`stsz lists ${sampleCount} samples, the chunks hold ${samples.presentationTimes.length}`)
  }
  return samples
}

// Returns `{ track, samples }`. `track.fragmentDefaults` is null in a finalized movie.
export function parseMovieBox (payload) {
  const movieBoxes = listBoxes(payload)
  const tracks = filterPayloads(movieBoxes, 'trak').map(listBoxes)
  const trackBoxes = tracks.find(isVideoTrack)
  if (!trackBoxes) throw new MovieError('no video track')
  const mediaBoxes = listChildren(trackBoxes, 'mdia')
  const tableBoxes = listChildren(listChildren(mediaBoxes, 'minf'), 'stbl')
  const id = readFieldAfterTimes(requirePayload(trackBoxes, 'tkhd'))
  return {
    track: {
      id,
      isOnlyTrack: tracks.length === 1,
      timescale: readFieldAfterTimes(requirePayload(mediaBoxes, 'mdhd')),
      movieTimescale: readFieldAfterTimes(requirePayload(movieBoxes, 'mvhd')),
      hasEditList: findPayload(trackBoxes, 'edts') !== null,
      nalLengthBytes: readNalLengthBytes(tableBoxes),
      fragmentDefaults: readFragmentDefaults(movieBoxes, id)
    },
    samples: readSamples(tableBoxes)
  }
}
