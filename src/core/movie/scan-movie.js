// Finds what a movie holds, without changing it. It accepts a finalized movie, the iPhone's order
// (each index box after its media) and the streaming order (before it), cut or zero-filled anywhere.

import { NS_PER_S } from '#core/common/units.js'
import { MovieError, encodeBoxHeader, readOrNull } from '#core/movie/boxes.js'
import { parseFragmentBox } from '#core/movie/fragment-box.js'
import { countIntactSlices, findCompleteFrames } from '#core/movie/hevc-frames.js'
import { parseMovieBox } from '#core/movie/movie-box.js'
import { createMovieReader } from '#core/movie/movie-reader.js'
import { MAX_SAMPLE_COUNT } from '#core/movie/sample-list.js'

// Top-level boxes that hold no sample and no sample table.
const AUXILIARY_TYPES = ['wide', 'free', 'skip', 'udta', 'meta', 'uuid', 'mfra', 'sidx', 'styp', 'prft']

// Returns the first box from `offset` on that is not a complete box of `skippedTypes`, and where it starts.
async function skipBoxes (reader, offset, skippedTypes) {
  let box = await reader.readBox(offset)
  while (box?.isComplete && skippedTypes.includes(box.type)) {
    offset = box.endOffset
    box = await reader.readBox(offset)
  }
  return { box, offset }
}

// Returns where the index box and the media of `samples` end, or null when that media is not all there.
async function findFragmentEnd (reader, indexBox, samples) {
  if (samples.mediaEndOffset <= indexBox.offset) return indexBox.endOffset
  const { box } = await skipBoxes(reader, indexBox.endOffset, AUXILIARY_TYPES)
  return box?.type === 'mdat' && box.isComplete && samples.mediaEndOffset <= box.endOffset ? box.endOffset : null
}

async function readFragment (reader, box, track, previousFragment) {
  const fragment = parseFragmentBox(await reader.readPayload(box), { track, boxOffset: box.offset, startTime: previousFragment.samples.endTime })
  return { ...fragment, endOffset: await findFragmentEnd(reader, box, fragment.samples) }
}

// Returns the track and its whole fragments; the samples of `movieBox` are the first.
async function readFragments (reader, movieBox, onProgress) {
  const { track, samples } = parseMovieBox(await reader.readPayload(movieBox))
  const fragments = []
  let fragment = { samples, sequenceNumber: 0, endOffset: await findFragmentEnd(reader, movieBox, samples) }
  let sampleCount = 0
  while (fragment?.endOffset) {
    fragments.push(fragment)
    sampleCount += fragment.samples.presentationTimes.length
    if (sampleCount > MAX_SAMPLE_COUNT) throw new MovieError(`more than ${MAX_SAMPLE_COUNT} samples`)
    onProgress(fragment.endOffset / reader.sizeBytes)
    const { box } = await skipBoxes(reader, fragment.endOffset, [...AUXILIARY_TYPES, 'mdat'])
    const previousFragment = fragment
    fragment = box?.type === 'moof' && box.isComplete ? await readOrNull(() => readFragment(reader, box, track, previousFragment)) : null
  }

  // A zero-filled tail can begin inside a box whose size is valid. It then spoils the last sample.
  for (; fragments.length > 0; fragments.pop()) {
    const { lastSample } = fragments[fragments.length - 1].samples
    const lastSliceCount = lastSample ? await countIntactSlices(reader, lastSample, track.nalLengthBytes) : Infinity
    if (lastSliceCount > 0) return { track, fragments, lastSliceCount }
  }
  throw new MovieError(`the samples of the moov box at offset ${movieBox.offset} are incomplete`)
}

// Finalization extends the first mdat over the fragments and renames their moov to hoov before the new
// moov is complete. `patches` reverse both steps.
async function readUnfinalizedFragments (reader, onProgress) {
  const { box: mediaBox } = await skipBoxes(reader, 0, ['ftyp', ...AUXILIARY_TYPES])
  const hiddenBox = mediaBox?.type === 'mdat' ? await reader.findBoxByFirstChild('mvhd', mediaBox.offset + mediaBox.headerBytes) : null
  if (hiddenBox === null) throw new MovieError('no complete moov box')
  return {
    ...await readFragments(reader, hiddenBox, onProgress),
    patches: [
      { offset: mediaBox.offset, bytes: encodeBoxHeader('mdat', hiddenBox.offset - mediaBox.offset, mediaBox.headerBytes) },
      { offset: hiddenBox.offset, bytes: encodeBoxHeader('moov', hiddenBox.endOffset - hiddenBox.offset) }
    ]
  }
}

async function readWholeFragments (reader, onProgress) {
  const { box } = await skipBoxes(reader, 0, ['ftyp', 'mdat', 'hoov', ...AUXILIARY_TYPES])
  const contents = box?.type === 'moov' && box.isComplete ? await readOrNull(() => readFragments(reader, box, onProgress)) : null
  return contents ? { ...contents, patches: [] } : readUnfinalizedFragments(reader, onProgress)
}

// A crash leaves at most one fragment index after the whole fragments. More mean damage inside the file.
async function assertOnlyTailFollows (reader, offset) {
  const firstBox = await reader.findBoxByFirstChild('mfhd', offset)
  if (firstBox && await reader.findBoxByFirstChild('mfhd', firstBox.endOffset)) {
    throw new MovieError(`whole fragments follow the damage at offset ${offset}`, 'damagedInterior')
  }
}

// Returns the complete frames of the unfinished fragment, or null where they cannot be identified with
// certainty: other tracks interleave their media, and reordered frames do not match the index lines.
async function readTail (reader, { track, fragments, lastSliceCount }) {
  const lastFragment = fragments[fragments.length - 1]
  const { box: firstBox } = await skipBoxes(reader, lastFragment.endOffset, AUXILIARY_TYPES)
  const indexBox = firstBox?.type === 'moof' && firstBox.isComplete ? firstBox : null
  const mediaBox = indexBox ? await reader.readBox(indexBox.endOffset) : firstBox
  const tailFragment = indexBox && await readOrNull(() => readFragment(reader, indexBox, track, lastFragment))
  const isReordered = [...fragments, tailFragment].some((fragment) => fragment?.samples.isReordered)
  if (mediaBox?.type !== 'mdat' || !track.isOnlyTrack || track.fragmentDefaults === null || isReordered) return null

  const startOffset = mediaBox.offset + mediaBox.headerBytes
  const frames = await findCompleteFrames(reader, { startOffset, nalLengthBytes: track.nalLengthBytes, previousSliceCount: lastSliceCount })
  return { indexBox, mediaBox, frames }
}

// Rejects with a MovieError when the movie has no readable track. Otherwise:
//   frameTimes   of the frames in whole fragments, ascending, in track.timescale
//   isReordered  the frames are not stored in that order, so Phaseline did not write the movie
//   endTime, endOffset, sequenceNumber   where those fragments end
//   isIntact     nothing else is in the file, and players can open it
//   patches, tail   what planMovieRepair needs
export async function scanMovie ({ fileSystem, path, sizeBytes, onProgress = () => {} }) {
  const reader = createMovieReader({ fileSystem, path, sizeBytes })
  const contents = await readWholeFragments(reader, onProgress)
  const { track, fragments, patches } = contents
  const { samples, endOffset, sequenceNumber } = fragments[fragments.length - 1]
  const hasTail = (await skipBoxes(reader, endOffset, AUXILIARY_TYPES)).offset < sizeBytes
  if (hasTail) await assertOnlyTailFollows(reader, endOffset)

  const frameTimes = fragments.flatMap((fragment) => fragment.samples.presentationTimes)
  const isReordered = fragments.some((fragment) => fragment.samples.isReordered)
  if (isReordered) frameTimes.sort((first, second) => first - second)
  return {
    track,
    frameTimes,
    isReordered,
    endTime: samples.endTime,
    endOffset: hasTail ? endOffset : sizeBytes,
    sequenceNumber,
    isIntact: !hasTail && patches.length === 0,
    patches,
    tail: hasTail ? await readTail(reader, contents) : null
  }
}

// The time from one frame of a scan to another. The frame after the whole fragments starts where they end.
export function getFrameIntervalNs ({ track, frameTimes, endTime }, startIndex, endIndex) {
  return ((frameTimes[endIndex] ?? endTime) - (frameTimes[startIndex] ?? endTime)) / track.timescale * NS_PER_S
}
