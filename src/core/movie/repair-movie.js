// Plans the edit that makes a scanned movie playable: it keeps the whole fragments, closes the
// unfinished one after its last complete frame, and removes the rest. No media byte moves.

import { encodeBoxHeader } from '#core/movie/boxes.js'
import { encodeFragmentBox } from '#core/movie/fragment-box.js'

// `tailEndTimes` has one time for each frame of `scan.tail` to keep: where that frame ends, in the
// track's timescale. Returns `{ keptBytes, patches, appendedBytes }`.
export function planMovieRepair (scan, tailEndTimes) {
  if (tailEndTimes.length === 0) return { keptBytes: scan.endOffset, patches: scan.patches, appendedBytes: new Uint8Array(0) }

  const { indexBox, mediaBox, frames } = scan.tail
  let time = scan.endTime
  const samples = tailEndTimes.map((endTime, index) => {
    const duration = Math.max(1, endTime - time)
    time += duration
    return { ...frames[index], duration }
  })
  const lastSample = samples[samples.length - 1]
  const keptBytes = lastSample.offset + lastSample.sizeBytes

  const patches = [...scan.patches, { offset: mediaBox.offset, bytes: encodeBoxHeader('mdat', keptBytes - mediaBox.offset, mediaBox.headerBytes) }]
  // In the streaming order, the fragment's own index lists frames that never arrived.
  if (indexBox) patches.push({ offset: indexBox.offset, bytes: encodeBoxHeader('free', indexBox.endOffset - indexBox.offset) })

  const appendedBytes = encodeFragmentBox({ track: scan.track, sequenceNumber: scan.sequenceNumber + 1, startTime: scan.endTime, samples })
  return { keptBytes, patches, appendedBytes }
}
