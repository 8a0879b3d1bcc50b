// Writes a movie in the order in which an iPhone does: `ftyp, wide mdat moov, wide mdat moof, wide mdat moof, …`.
// Each sample goes to the open mdat, whose size is 0 until its fragment ends. `finish` extends the first mdat
// over all fragments, renames the first moov to hoov and appends a complete moov.

import { Buffer } from 'buffer'

import { NS_PER_S } from '#core/common/units.js'
import { MAX_UINT32, encodeBox, encodeBoxHeader, encodeFragmentBox, encodeMovieBox, encodeUint32s, splitUint64 } from './movie-boxes.js'

const BOX_HEADER_BYTES = 8
const FILE_TYPE_BOX = encodeBox('ftyp', Buffer.from('qt  \0\0\0\0qt  '))
const OPEN_MEDIA_HEADER = Buffer.concat([encodeBox('wide'), encodeBoxHeader('mdat', 0)])

// `write(offset, bytes)` receives each write in order. `video` is `{ sampleDescription, width, height }`, as in a clip.
export function createMovieWriter ({ write, video, rotationDegrees = 90, timescale = 1e6, fragmentDurationS = 0.5, firstFragmentDurationS = fragmentDurationS }) {
  const track = { ...video, rotationDegrees, timescale }
  const chunks = []
  let sizeBytes = 0
  let firstMovieBoxOffset = null
  let fragmentStartTime = 0
  let lastSampleTime = 0

  const toMediaTime = (timeNs) => Math.round(timeNs / NS_PER_S * timescale)

  function append (bytes) {
    write(sizeBytes, bytes)
    sizeBytes += bytes.length
  }

  // Makes the mdat that starts with `chunk` end at the end of the file. A 64-bit size takes the place of the wide box.
  function closeMediaBox (chunk) {
    const headerOffset = chunk[0].offset - BOX_HEADER_BYTES
    const wideOffset = headerOffset - BOX_HEADER_BYTES
    if (sizeBytes - headerOffset <= MAX_UINT32) write(headerOffset, encodeUint32s([sizeBytes - headerOffset]))
    else write(wideOffset, Buffer.concat([encodeBoxHeader('mdat', 1), encodeUint32s(splitUint64(sizeBytes - wideOffset))]))
  }

  function endFragment () {
    closeMediaBox(chunks.at(-1))
    if (chunks.length === 1) {
      firstMovieBoxOffset = sizeBytes
      append(encodeMovieBox({ track, chunks, isFragmented: true }))
    } else {
      append(encodeFragmentBox({ sequenceNumber: chunks.length - 1, chunk: chunks.at(-1) }))
    }
  }

  function startFragment (time) {
    append(OPEN_MEDIA_HEADER)
    chunks.push([])
    fragmentStartTime = time
  }

  // `timeNs` counts from the first sample. Returns the offset at which this sample ends.
  function addSample ({ bytes, isKeyframe, timeNs }) {
    const time = toMediaTime(timeNs)
    if (chunks.length === 0) {
      append(FILE_TYPE_BOX)
      startFragment(time)
    } else {
      chunks.at(-1).at(-1).duration = time - lastSampleTime
    }
    if (time - fragmentStartTime >= (chunks.length === 1 ? firstFragmentDurationS : fragmentDurationS) * timescale) {
      endFragment()
      startFragment(time)
    }
    chunks.at(-1).push({ offset: sizeBytes, sizeBytes: bytes.length, duration: 0, isKeyframe })
    lastSampleTime = time
    append(bytes)
    return sizeBytes
  }

  function finish (lastSampleDurationNs) {
    if (chunks.length === 0) return
    chunks.at(-1).at(-1).duration = toMediaTime(lastSampleDurationNs)
    closeMediaBox(chunks[0])
    if (firstMovieBoxOffset !== null) write(firstMovieBoxOffset + 4, Buffer.from('hoov'))
    append(encodeMovieBox({ track, chunks, isFragmented: false }))
  }

  return { addSample, finish }
}
