// Collects the video samples that one index box describes, and rejects impossible ones as they
// arrive, so that a damaged count cannot exhaust memory.

import { MovieError } from '#core/movie/boxes.js'

// Over nine hours at 60 fps.
export const MAX_SAMPLE_COUNT = 2e6

// Times are in the track's timescale. Samples must be stored in decode order.
export function createSampleList (startTime) {
  const list = { presentationTimes: [], lastSample: null, isReordered: false, endTime: startTime, mediaEndOffset: 0, addSample }

  function addSample (offset, sizeBytes, duration, compositionOffset, isSync) {
    if (sizeBytes === 0 || offset < list.mediaEndOffset || list.presentationTimes.length === MAX_SAMPLE_COUNT) {
      throw new MovieError(`invalid sample ${list.presentationTimes.length}: offset ${offset}, sizeBytes ${sizeBytes}`)
    }
    list.presentationTimes.push(list.endTime + compositionOffset)
    list.lastSample = { offset, sizeBytes, isSync }
    if (compositionOffset !== 0) list.isReordered = true
    list.endTime += duration
    list.mediaEndOffset = offset + sizeBytes
  }

  return list
}
