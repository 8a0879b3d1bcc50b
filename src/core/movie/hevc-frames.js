// Finds frame boundaries in HEVC media by its length-prefixed NAL units (ITU-T H.265, 7.3.1 and 7.4.2).
// Only unit headers and last bytes are read.

import { BOX_HEADER_BYTES } from '#core/movie/boxes.js'

const NAL_HEADER_BYTES = 2
const LAST_NON_IRAP_TYPE = 9
const FIRST_IRAP_TYPE = 16
const LAST_IRAP_TYPE = 21
// Parameter sets, the access unit delimiter and prefix SEI.
const PREFIX_TYPES = [32, 33, 34, 35, 39]
// End of sequence, end of bitstream, filler, suffix SEI, and the two that carry Dolby Vision metadata.
const SUFFIX_TYPES = [36, 37, 38, 40, 62, 63]
const MAX_UNINDEXED_FRAME_COUNT = 1e5

// Returns the unit at `offset`, or null when no valid header is there.
async function readNalUnit (reader, offset, nalLengthBytes) {
  const bytes = await reader.readBytes(offset, nalLengthBytes + NAL_HEADER_BYTES + 1)
  if (bytes.length < nalLengthBytes + NAL_HEADER_BYTES) return null
  const sizeBytes = bytes.subarray(0, nalLengthBytes).reduce((value, byte) => value * 256 + byte, 0)
  const [firstByte, secondByte, sliceByte] = bytes.subarray(nalLengthBytes)
  // A set forbidden bit gives a type above 63.
  const type = firstByte >> 1
  const isSync = type >= FIRST_IRAP_TYPE && type <= LAST_IRAP_TYPE
  const isSlice = isSync || type <= LAST_NON_IRAP_TYPE
  const isPrefix = PREFIX_TYPES.includes(type)
  const layerId = (firstByte & 1) << 5 | secondByte >> 3
  const hasTemporalId = (secondByte & 7) !== 0
  if (sizeBytes < NAL_HEADER_BYTES || layerId !== 0 || !hasTemporalId || !(isSlice || isPrefix || SUFFIX_TYPES.includes(type))) return null

  // A conforming unit never ends with a zero byte. One that does is padded by the encoder if a header
  // follows it, and otherwise reaches into a zero-filled tail.
  const endOffset = offset + nalLengthBytes + sizeBytes
  const isComplete = (await reader.readBytes(endOffset - 1, 1 + BOX_HEADER_BYTES)).some((byte) => byte !== 0)
  return { isSlice, isSync, isPrefix, isFirstSlice: isSlice && sliceByte >= 0x80, endOffset, isComplete }
}

// Returns the slice count of an indexed sample, or 0 when its bytes are not the frame that the index describes.
export async function countIntactSlices (reader, { offset, sizeBytes, isSync }, nalLengthBytes) {
  let sliceCount = 0
  let unitOffset = offset
  while (unitOffset < offset + sizeBytes) {
    const unit = await readNalUnit(reader, unitOffset, nalLengthBytes)
    if (unit === null || !unit.isComplete || (unit.isSlice && isSync && !unit.isSync)) return 0
    if (unit.isSlice) sliceCount++
    unitOffset = unit.endOffset
  }
  return unitOffset === offset + sizeBytes ? sliceCount : 0
}

// Returns the complete frames from `startOffset` on: [{ offset, sizeBytes, isSync }]. A cut between two
// slices looks like the end of a frame, so the last frame needs as many slices as the one before it.
// `previousSliceCount` is that of the frame before `startOffset`, or Infinity.
export async function findCompleteFrames (reader, { startOffset, nalLengthBytes, previousSliceCount }) {
  const createFrame = (offset) => ({ offset, sizeBytes: 0, isSync: false, sliceCount: 0 })
  const frames = []
  let frame = createFrame(startOffset)

  while (frames.length < MAX_UNINDEXED_FRAME_COUNT) {
    const unitOffset = frame.offset + frame.sizeBytes
    const unit = await readNalUnit(reader, unitOffset, nalLengthBytes)
    if (unit === null) break
    if (frame.sliceCount > 0 && (unit.isPrefix || unit.isFirstSlice)) {
      frames.push(frame)
      frame = createFrame(unitOffset)
    }
    if (!unit.isComplete || (frame.sliceCount === 0 && !unit.isPrefix && !unit.isFirstSlice)) break
    frame.sizeBytes = unit.endOffset - frame.offset
    frame.isSync ||= unit.isSync
    if (unit.isSlice) frame.sliceCount++
  }

  const expectedSliceCount = frames[frames.length - 1]?.sliceCount ?? previousSliceCount
  return frame.sliceCount >= expectedSliceCount ? [...frames, frame] : frames
}
