// Renders the simulated cameras' footage into data/. Needs ffmpeg with libx265.
// Usage: node dev/clips/render-clips.js [ANGLE_INDEX…]

import { execFileSync } from 'node:child_process'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { CLIPS_DIRECTORY } from './clips-directory.js'
import { createMannequin } from './mannequin.js'
import { createSceneCamera } from './scene-camera.js'

const AZIMUTHS = [0, -0.75, 1.05, Math.PI]
const FRAME_COUNT = 48
const VIDEO = { width: 480, height: 360, focalLengthPx: 520 }
const DEPTH_SCALE = 1 / 3
const DETAIL_SCALE = 3

const FRAME_SEQUENCE = '-start_number 0'
const JPEG = '-pix_fmt yuvj420p -q:v 3'
const HEVC = '-c:v libx265 -tag:v hvc1 -crf 22 -x265-params log-level=error:bframes=0:keyint=12:min-keyint=12:scenecut=0:open-gop=0:info=0'
const LOG_CURVE = 'colorlevels=romin=0.15:gomin=0.15:bomin=0.15:romax=0.7:gomax=0.7:bomax=0.7'

const scaleImageSize = ({ width, height, focalLengthPx }, scale) => ({ width: width * scale, height: height * scale, focalLengthPx: focalLengthPx * scale })

// `outputs` is ffmpeg's command line after the input.
function encodeFrames ({ directory, frames, size, pixelFormat, outputs }) {
  const commandLine = `-v error -y -f rawvideo -framerate 30 -pix_fmt ${pixelFormat} -s ${size.width}x${size.height} -i - ${outputs.join(' ')}`
  const input = Buffer.concat(frames.map((frame) => Buffer.from(frame.buffer)))
  execFileSync('ffmpeg', commandLine.split(' '), { cwd: directory, input })
}

function renderAngle (angleIndex) {
  const directory = join(CLIPS_DIRECTORY, `angle-${angleIndex}`)
  for (const name of ['frames', 'depth', 'matte']) mkdirSync(`${directory}/${name}`, { recursive: true })
  const poses = Array.from({ length: FRAME_COUNT }, (_, frameIndex) => createMannequin(2 * Math.PI * frameIndex / FRAME_COUNT))
  const createCamera = (size, isSensorOriented = true) => createSceneCamera({ ...size, azimuth: AZIMUTHS[angleIndex], isSensorOriented })
  const encodeColor = (images, size, outputs) => encodeFrames({ directory, frames: images.map(({ rgb }) => rgb), size, pixelFormat: 'rgb48le', outputs })

  const images = poses.map(createCamera(VIDEO).renderImage)
  encodeColor(images, VIDEO, [
    `${JPEG} ${FRAME_SEQUENCE} frames/%02d.jpg`,
    `${JPEG} -vf transpose=clock -frames:v 1 poster.jpg`,
    `${HEVC} -vf scale=out_color_matrix=bt709 -pix_fmt yuv420p -color_primaries bt709 -color_trc bt709 -colorspace bt709 video.mov`,
    `${HEVC} -vf ${LOG_CURVE},scale=out_color_matrix=bt2020 -pix_fmt yuv420p10le -color_primaries bt2020 -colorspace bt2020nc video-log.mov`
  ])
  encodeFrames({ directory, frames: images.map(({ matte }) => matte), size: VIDEO, pixelFormat: 'gray', outputs: [`${FRAME_SEQUENCE} matte/%02d.png`] })

  const depthSize = scaleImageSize(VIDEO, DEPTH_SCALE)
  const depthMaps = poses.map(createCamera(depthSize).renderDepth)
  encodeFrames({ directory, frames: depthMaps, size: depthSize, pixelFormat: 'grayf32le', outputs: [`-format half -compression zip16 ${FRAME_SEQUENCE} depth/%02d.exr`] })

  const detailSize = scaleImageSize(VIDEO, DETAIL_SCALE)
  encodeColor([createCamera(detailSize).renderImage(poses[0])], detailSize, [`${JPEG} detail.jpg`])

  // The empty stage, upright and wider than the video, fills the sides of a preview in landscape.
  const stageSize = { width: 640, height: VIDEO.width, focalLengthPx: VIDEO.focalLengthPx }
  encodeColor([createCamera(stageSize, false).renderImage([])], stageSize, [`${JPEG} stage.jpg`])

  const { width, height, focalLengthPx } = VIDEO
  const camera = { width, height, fx: focalLengthPx, fy: focalLengthPx, cx: width / 2, cy: height / 2, depthWidth: depthSize.width, depthHeight: depthSize.height }
  writeFileSync(`${directory}/camera.json`, `${JSON.stringify(camera, null, 2)}\n`)
}

const angleIndexes = process.argv.length > 2 ? process.argv.slice(2).map(Number) : AZIMUTHS.keys()
for (const angleIndex of angleIndexes) {
  if (!(angleIndex in AZIMUTHS)) throw new Error(`ANGLE_INDEX must be 0 to ${AZIMUTHS.length - 1}, not ${angleIndex}.`)
  renderAngle(angleIndex)
}
