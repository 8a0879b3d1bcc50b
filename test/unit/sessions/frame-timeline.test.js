import { MAX_BUCKET_COUNT, readFrameTimeline } from '#core/sessions/frame-timeline.js'
import { FORMAT_1_SESSION, createFrames, createPackageFixture, createRange, toJsonLines } from '#test/support/package-fixture.js'

async function readTimeline (frames, settings) {
  const fixture = await createPackageFixture({ frameCount: 1 })
  fixture.writeFile('frames.jsonl', toJsonLines(frames))
  return readFrameTimeline({ ...fixture, session: { ...FORMAT_1_SESSION, settings: { ...FORMAT_1_SESSION.settings, ...settings } } })
}

const listBucketsWith = ({ buckets }, field) => buckets.flatMap((bucket, index) => bucket[field] > 0 ? [index] : [])

test('divides an index of several read chunks evenly', async () => {
  const { buckets } = await readTimeline(createFrames(createRange(1200)))
  expect(buckets.map(({ frameCount }) => frameCount)).toEqual(Array(MAX_BUCKET_COUNT).fill(20))
})

test('places a stall in each bucket that it spans', async () => {
  const timeline = await readTimeline(createFrames(createRange(600).filter((gridIndex) => gridIndex < 100 || gridIndex >= 130)))
  expect([timeline.droppedFrameCount, listBucketsWith(timeline, 'droppedFrameCount')]).toEqual([30, [10, 11, 12]])
})

test('places a frame without depth', async () => {
  const timeline = await readTimeline(createFrames(createRange(600)).map((frame) => ({ ...frame, hasDepth: frame.index !== 599 })))
  expect([timeline.missingDepthCount, listBucketsWith(timeline, 'missingDepthCount')]).toEqual([1, [59]])
})

test('misses no depth when depth was off', async () => {
  expect((await readTimeline(createFrames(createRange(5), { hasImages: false }), { depthOn: false })).missingDepthCount).toBe(0)
})

test('is null without frames', async () => {
  expect(await readTimeline([])).toBeNull()
})
