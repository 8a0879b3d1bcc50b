// Loads one angle of dev/clips/data/. A clip's files are in sensor orientation, except its poster.

import { Buffer } from 'buffer'

import { NS_PER_S } from '#core/common/units.js'

const CLIP_FPS = 30
export const CLIP_ANGLE_COUNT = 4
export const CLIP_ROTATION_DEGREES = 90

// A JPEG APP1 segment with one Exif tag: Orientation = 6, rotate 90° clockwise to display.
const EXIF_ORIENTATION_SEGMENT = Buffer.from('ffe10022' + '457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000', 'hex')
const JPEG_MARKER_BYTES = 2

const addExifOrientation = (jpeg) => Buffer.concat([jpeg.subarray(0, JPEG_MARKER_BYTES), EXIF_ORIENTATION_SEGMENT, jpeg.subarray(JPEG_MARKER_BYTES)])

function findBoxBody (bytes, [type, ...childTypes]) {
  for (let offset = 0; offset < bytes.length; offset += bytes.readUInt32BE(offset)) {
    if (bytes.toString('latin1', offset + 4, offset + 8) !== type) continue
    const body = bytes.subarray(offset + 8, offset + bytes.readUInt32BE(offset))
    return childTypes.length === 0 ? body : findBoxBody(body, childTypes)
  }
  throw new Error(`The clip has no ${type} box`)
}

// A clip has one track, so its samples follow one another from the start of its mdat.
function parseVideo (bytes, { width, height }) {
  const getTable = (type) => findBoxBody(bytes, ['moov', 'trak', 'mdia', 'minf', 'stbl', type])
  const readEntries = (table, countOffset) => Array.from({ length: table.readUInt32BE(countOffset) }, (_, index) => table.readUInt32BE(countOffset + 4 + 4 * index))
  const keyframeNumbers = readEntries(getTable('stss'), 4)
  const media = findBoxBody(bytes, ['mdat'])
  let offset = 0
  const samples = readEntries(getTable('stsz'), 8).map((sizeBytes, index) => {
    offset += sizeBytes
    return { bytes: media.subarray(offset - sizeBytes, offset), isKeyframe: keyframeNumbers.includes(index + 1) }
  })
  return { sampleDescription: getTable('stsd'), width, height, samples }
}

// The scene moves in true time, so all phones see the same pose at one instant.
export const getClipFrameIndex = (clip, trueTimeNs) => Math.floor(trueTimeNs * CLIP_FPS / NS_PER_S) % clip.frameCount

// `readFile(relativePath)` returns a promise of a Uint8Array.
export async function loadClip (readFile) {
  const readBuffer = async (path) => Buffer.from(await readFile(path))
  const camera = JSON.parse(await readBuffer('camera.json'))
  const video = parseVideo(await readBuffer('video.mov'), camera)
  const readSequence = (directory, extension) => Promise.all(video.samples.map((_, index) => readBuffer(`${directory}/${String(index).padStart(2, '0')}.${extension}`)))
  return {
    camera,
    video,
    logVideo: parseVideo(await readBuffer('video-log.mov'), camera),
    frameCount: video.samples.length,
    syncFrames: (await readSequence('frames', 'jpg')).map(addExifOrientation),
    depthFrames: await readSequence('depth', 'exr'),
    matteFrames: await readSequence('matte', 'png'),
    poster: await readBuffer('poster.jpg'),
    detailShot: addExifOrientation(await readBuffer('detail.jpg'))
  }
}
