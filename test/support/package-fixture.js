// A package as a force quit leaves it: a rig leader's take with depth, matte and audio, in memory or on disk.

import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { memfs } from 'memfs'

import { createNodeFileSystem } from '#cli/node-file-system.js'
import { getImageFile } from '#core/sessions/package-layout.js'
import { recoverPackage } from '#core/sessions/recovery/recover-package.js'
import { verifyPackage } from '#core/sessions/verify-package.js'
import { encodeWavHeader } from '#core/sessions/wav-header.js'
import { readClip } from '#dev/simulate/read-clip.js'
import { PERIOD_NS, recordMovie } from '#test/support/movie-fixture.js'

export const FORMAT_1_SESSION = JSON.parse(readFileSync(join(import.meta.dirname, '../fixtures/format-1/session.json'), 'utf8'))
export const RECOVERY_UTC_MS = Date.UTC(2027, 0, 11)
export const AUDIO_SAMPLE_COUNT = 4800
const HOST_ORIGIN_NS = 9e11

export const createRange = (count) => Array.from({ length: count }, (_, index) => index)
export const toJsonLines = (records) => records.map((record) => `${JSON.stringify(record)}\n`).join('')

export function createRecordingSession (overrides) {
  const [leader, follower] = FORMAT_1_SESSION.devices
  const devices = [{ ...leader, stopReason: null }, follower]
  return { ...FORMAT_1_SESSION, state: 'recording', endRigTimeNs: null, devices, stopReason: null, recovery: null, ...overrides }
}

export function createFrames (gridIndexes, { periodNs = PERIOD_NS, hasImages = true } = {}) {
  return gridIndexes.map((gridIndex, index) => ({
    index,
    rigFrameIndex: gridIndex,
    droppedFrameCount: index === 0 ? 0 : gridIndex - gridIndexes[index - 1] - 1,
    rigTimeNs: FORMAT_1_SESSION.startRigTimeNs + gridIndex * periodNs,
    exposureStartNs: FORMAT_1_SESSION.startRigTimeNs + gridIndex * periodNs,
    exposureDurNs: 1e7,
    hostTimeNs: HOST_ORIGIN_NS + gridIndex * periodNs,
    iso: 200,
    fx: 1344.8271484375,
    fy: 1344.8271484375,
    cx: 961.3052978515625,
    cy: 724.1416015625,
    hasDepth: hasImages,
    hasMatte: hasImages
  }))
}

// Returns { 'relative/path': its bytes as Latin-1 text } for each file under `directory`.
export function readTree (fs, directory, prefix = '') {
  return Object.assign({}, ...fs.readdirSync(directory).map((name) => fs.statSync(`${directory}/${name}`).isDirectory()
    ? readTree(fs, `${directory}/${name}`, `${prefix}${name}/`)
    : { [`${prefix}${name}`]: fs.readFileSync(`${directory}/${name}`).toString('latin1') }))
}

// The returned helpers take paths relative to the device's directory.
export async function createPackageFixture ({
  fs = memfs().fs,
  documentsDirectory = '/documents',
  directoryName = FORMAT_1_SESSION.path,
  frameCount = 40,
  gridIndexes = createRange(frameCount),
  hasImages = true,
  session = createRecordingSession()
} = {}) {
  const directory = `${documentsDirectory}/Sessions/${directoryName}`
  const fileSystem = createNodeFileSystem({ fs, documentsDirectory })
  const getPath = (file) => join(directory, session.deviceId, file)
  const readFile = (file) => fs.readFileSync(getPath(file))
  const clip = await readClip()
  const movie = await recordMovie(gridIndexes)
  const frames = createFrames(gridIndexes, { hasImages })

  function writeFile (file, contents) {
    fs.mkdirSync(dirname(getPath(file)), { recursive: true })
    fs.writeFileSync(getPath(file), contents)
  }

  writeFile('../session.json', JSON.stringify(session, null, 2))
  writeFile('video.mov', movie.bytes)
  writeFile('frames.jsonl', toJsonLines(frames))
  writeFile('audio.wav', Buffer.concat([encodeWavHeader(0), Buffer.alloc(2 * AUDIO_SAMPLE_COUNT, 1)]))
  writeFile('audio.jsonl', toJsonLines([{ sampleIndex: 0, rigTimeNs: session.startRigTimeNs, hostTimeNs: HOST_ORIGIN_NS }]))
  writeFile('calibration.json', JSON.stringify({ rotationDegrees: 90, video: clip.camera, depth: null, distortion: null }))
  writeFile('poster.jpg', clip.poster)
  for (const { index } of hasImages ? frames : []) {
    writeFile(getImageFile('depth', index), clip.depthFrames[index % clip.frameCount])
    writeFile(getImageFile('matte', index), clip.matteFrames[index % clip.frameCount])
  }

  const readSession = () => JSON.parse(readFile('../session.json'))
  return {
    fs,
    fileSystem,
    directory,
    directoryName,
    movie,
    frames,
    getPath,
    readFile,
    writeFile,
    readSession,
    updateSession: (changes) => writeFile('../session.json', JSON.stringify({ ...readSession(), ...changes })),
    hasFile: (file) => fs.existsSync(getPath(file)),
    removeFile: (file) => fs.rmSync(getPath(file), { recursive: true }),
    truncateFile: (file, sizeBytes) => writeFile(file, readFile(file).subarray(0, sizeBytes)),
    readFrames: () => String(readFile('frames.jsonl')).trim().split('\n').map((line) => JSON.parse(line)),
    readTree: () => readTree(fs, directory),
    recover: (overrides) => recoverPackage({ fileSystem, directory, nowUtcMs: RECOVERY_UTC_MS, ...overrides }),
    listDefects: async () => (await verifyPackage({ fileSystem, directory })).defects
  }
}
