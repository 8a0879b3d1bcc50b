// Encodes the QuickTime boxes of a movie with one video track. It shares no code with the app's movie repair,
// so that each tests the other.
// A sample is `{ offset, sizeBytes, duration, isKeyframe }`; a chunk is an array of adjacent samples.

import { Buffer } from 'buffer'

export const MAX_UINT32 = 2 ** 32 - 1
const TRACK_ID = 1
const MOVIE_TIMESCALE = 600
const FIXED_ONE = 0x10000
const TKHD_ENABLED_FLAGS = 0xf
const TFHD_BASE_DATA_OFFSET = 0x1
const TRUN_OFFSET_DURATION_SIZE_FLAGS = 0x701
const KEYFRAME_FLAGS = 0x02000000
const DEPENDENT_FRAME_FLAGS = 0x01010000

export function encodeUint32s (values) {
  const bytes = Buffer.alloc(4 * values.length)
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, 4 * index))
  return bytes
}

export const splitUint64 = (value) => [Math.floor(value / 2 ** 32), value % 2 ** 32]
export const encodeBoxHeader = (type, sizeBytes) => Buffer.concat([encodeUint32s([sizeBytes]), Buffer.from(type)])

export function encodeBox (type, ...parts) {
  const body = Buffer.concat(parts)
  return Buffer.concat([encodeBoxHeader(type, 8 + body.length), body])
}

// The first word of a full box holds its version and flags.
const encodeWordBox = (type, words) => encodeBox(type, encodeUint32s(words))
const encodeTable = (type, rows) => encodeWordBox(type, [0, rows.length].concat(rows.flat()))
const encodeHandler = (componentType, subtype) => encodeBox('hdlr', Buffer.alloc(4), Buffer.from(`${componentType}${subtype}appl`), Buffer.alloc(9))

function getMatrix ({ rotationDegrees, width, height }) {
  const [a, b, c, d, x, y] = {
    0: [1, 0, 0, 1, 0, 0],
    90: [0, 1, -1, 0, height, 0],
    180: [-1, 0, 0, -1, width, height],
    270: [0, -1, 1, 0, 0, width]
  }[rotationDegrees].map((value) => value * FIXED_ONE)
  return [a, b, 0, c, d, 0, x, y, 0x40000000]
}

function getDurationRuns (samples) {
  const runs = []
  for (const { duration } of samples) {
    if (runs.at(-1)?.[1] === duration) runs.at(-1)[0]++
    else runs.push([1, duration])
  }
  return runs
}

function encodeSampleTable (sampleDescription, chunks) {
  const samples = chunks.flat()
  const chunkOffsets = chunks.map((chunk) => chunk[0].offset)
  return encodeBox('stbl',
    encodeBox('stsd', sampleDescription),
    encodeTable('stts', getDurationRuns(samples)),
    encodeTable('stss', samples.flatMap(({ isKeyframe }, index) => isKeyframe ? [index + 1] : [])),
    encodeTable('stsc', chunks.map((chunk, index) => [index + 1, chunk.length, 1])),
    encodeWordBox('stsz', [0, 0, samples.length].concat(samples.map(({ sizeBytes }) => sizeBytes))),
    chunkOffsets.at(-1) > MAX_UINT32 ? encodeTable('co64', chunkOffsets.map(splitUint64)) : encodeTable('stco', chunkOffsets)
  )
}

function encodeMediaHeader (timescale, duration) {
  const undeterminedLanguage = 0x55c40000
  return duration > MAX_UINT32
    ? encodeWordBox('mdhd', [0x01000000, 0, 0, 0, 0, timescale, ...splitUint64(duration), undeterminedLanguage])
    : encodeWordBox('mdhd', [0, 0, 0, timescale, duration, undeterminedLanguage])
}

export function encodeMovieBox ({ track, chunks, isFragmented }) {
  const { sampleDescription, timescale, width, height } = track
  const mediaDuration = chunks.flat().reduce((sum, { duration }) => sum + duration, 0)
  const movieDuration = Math.ceil(mediaDuration / timescale * MOVIE_TIMESCALE)
  const fullVolume = 0x01000000
  return encodeBox('moov',
    encodeWordBox('mvhd', [0, 0, 0, MOVIE_TIMESCALE, movieDuration, FIXED_ONE, fullVolume, 0, 0, ...getMatrix({ rotationDegrees: 0 }), 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
    encodeBox('trak',
      encodeWordBox('tkhd', [TKHD_ENABLED_FLAGS, 0, 0, TRACK_ID, 0, movieDuration, 0, 0, 0, 0, ...getMatrix(track), width * FIXED_ONE, height * FIXED_ONE]),
      encodeBox('edts', encodeTable('elst', [[movieDuration, 0, FIXED_ONE]])),
      encodeBox('mdia',
        encodeMediaHeader(timescale, mediaDuration),
        encodeHandler('mhlr', 'vide'),
        encodeBox('minf',
          encodeWordBox('vmhd', [1, 0x00408000, 0x80008000]),
          encodeHandler('dhlr', 'alis'),
          encodeBox('dinf', encodeBox('dref', encodeUint32s([0, 1]), encodeWordBox('alis', [1]))),
          encodeSampleTable(sampleDescription, chunks)
        )
      )
    ),
    ...isFragmented ? [encodeBox('mvex', encodeWordBox('trex', [0, TRACK_ID, 1, 0, 0, DEPENDENT_FRAME_FLAGS]))] : []
  )
}

// As on an iPhone, the data offset is absolute and there is no tfdt box.
export function encodeFragmentBox ({ sequenceNumber, chunk }) {
  const sampleRows = chunk.flatMap(({ duration, sizeBytes, isKeyframe }) => [duration, sizeBytes, isKeyframe ? KEYFRAME_FLAGS : DEPENDENT_FRAME_FLAGS])
  return encodeBox('moof',
    encodeWordBox('mfhd', [0, sequenceNumber]),
    encodeBox('traf',
      encodeWordBox('tfhd', [TFHD_BASE_DATA_OFFSET, TRACK_ID, ...splitUint64(chunk[0].offset)]),
      encodeWordBox('trun', [TRUN_OFFSET_DURATION_SIZE_FLAGS, chunk.length, 0, ...sampleRows])
    )
  )
}
