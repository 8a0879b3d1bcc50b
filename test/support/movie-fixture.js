// A movie from the simulator's writer, at any moment of its recording or finalization.

import { readClip } from '#dev/simulate/read-clip.js'
import { createMovieWriter } from '#dev/simulator/movie-writer.js'

export const PERIOD_NS = 33333333
// At 30 fps, the 0.5 s fragments hold 15 frames.
export const FRAGMENT_FRAME_COUNT = 15

export function applyWrites (writes) {
  const movie = Buffer.alloc(Math.max(...writes.map(({ offset, bytes }) => offset + bytes.length)))
  for (const { offset, bytes } of writes) movie.set(bytes, offset)
  return movie
}

export const zeroFillFrom = (bytes, offset) => Buffer.from(bytes).fill(0, offset)

// `bytes` is the movie as a crash after its last frame leaves it. `gridIndexes` places each frame in time.
export async function recordMovie (gridIndexes) {
  const { video } = await readClip()
  const writes = []
  const writer = createMovieWriter({ write: (offset, bytes) => writes.push({ offset, bytes }), video })
  const frameEndOffsets = gridIndexes.map((gridIndex, index) => writer.addSample({ ...video.samples[index % video.samples.length], timeNs: gridIndex * PERIOD_NS }))
  const recordingWriteCount = writes.length
  const bytes = applyWrites(writes)
  writer.finish(PERIOD_NS)
  const indexBoxes = writes.slice(0, recordingWriteCount).filter((write) => ['moov', 'moof'].includes(write.bytes.toString('latin1', 4, 8)))
  return {
    bytes,
    finalizedBytes: applyWrites(writes),
    recordingWrites: writes.slice(0, recordingWriteCount),
    finalizationWrites: writes.slice(recordingWriteCount),
    frameEndOffsets,
    indexBoxes: indexBoxes.map(({ offset, bytes }) => ({ offset, endOffset: offset + bytes.length })),
    countFramesBefore: (offset) => frameEndOffsets.filter((endOffset) => endOffset <= offset).length
  }
}
