// Counts dropped frames and frames without depth along a take, in buckets of equal duration.

import { clamp } from '#core/common/math.js'
import { getDroppedFrameCount, scanFrameIndex } from '#core/sessions/frame-index.js'
import { createCancellation } from '#core/sessions/operation-runner.js'
import { FRAME_INDEX_FILE } from '#core/sessions/package-layout.js'

export const MAX_BUCKET_COUNT = 60

const createCounts = () => ({ frameCount: 0, droppedFrameCount: 0, missingDepthCount: 0 })

// Returns the timeline (see sessions-slice.js), or null without frames. Rejects once `isCurrent()` is false.
export async function readFrameTimeline ({ fileSystem, directory, session, isCurrent = () => true }) {
  const path = `${directory}/${session.deviceId}/${FRAME_INDEX_FILE}`
  const frames = []
  let rebuiltFrameCount = 0
  await scanFrameIndex({
    fileSystem,
    path,
    sizeBytes: (await fileSystem.stat(path))?.sizeBytes ?? 0,
    onProgress () {
      if (!isCurrent()) throw createCancellation()
    },
    onLine ({ frame }) {
      if (frame === null) return
      frames.push({ timeNs: frame.rigTimeNs, droppedFrameCount: getDroppedFrameCount(frame), isDepthMissing: session.settings.depthOn && !frame.hasDepth })
      if (frame.isRebuilt) rebuiltFrameCount++
    }
  })
  if (frames.length === 0) return null

  const { periodNs } = session.frameGrid
  const startNs = frames[0].timeNs
  const durationNs = Math.max(0, frames[frames.length - 1].timeNs - startNs) + periodNs
  const totals = createCounts()
  const buckets = Array.from({ length: Math.min(MAX_BUCKET_COUNT, frames.length) }, createCounts)
  // A frame belongs to the bucket that holds its middle.
  const findBucket = (timeNs) => buckets[clamp(Math.floor((timeNs + periodNs / 2 - startNs) / durationNs * buckets.length), 0, buckets.length - 1)]

  function addCount (timeNs, field, count) {
    findBucket(timeNs)[field] += count
    totals[field] += count
  }

  for (const { timeNs, droppedFrameCount, isDepthMissing } of frames) {
    addCount(timeNs, 'frameCount', 1)
    if (isDepthMissing) addCount(timeNs, 'missingDepthCount', 1)
    // A long stall spans several buckets, so its frames are spread over the time before this one.
    const stepFrameCount = Math.ceil(droppedFrameCount / (MAX_BUCKET_COUNT * 2))
    for (let remainingCount = droppedFrameCount; remainingCount > 0; remainingCount -= stepFrameCount) {
      addCount(timeNs - remainingCount * periodNs, 'droppedFrameCount', Math.min(stepFrameCount, remainingCount))
    }
  }
  return { ...totals, rebuiltFrameCount, durationNs: Math.round(durationNs), buckets }
}
