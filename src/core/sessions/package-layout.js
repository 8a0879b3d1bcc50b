// The names in a package. Each function returns a path relative to the package, unless it is given
// a directory. docs/package-format.md describes the files.

import { format } from 'date-fns/format'

export const SESSIONS_DIRECTORY = 'Sessions'
export const SESSION_FILE = 'session.json'

// Inside `<deviceId>/`.
export const VIDEO_FILE = 'video.mov'
export const AUDIO_FILE = 'audio.wav'
export const AUDIO_INDEX_FILE = 'audio.jsonl'
export const FRAME_INDEX_FILE = 'frames.jsonl'
export const CLOCK_LOG_FILE = 'clock.jsonl'
export const CALIBRATION_FILE = 'calibration.json'
export const POSTER_FILE = 'poster.jpg'
export const RECOVERY_DIRECTORY = 'recovery'

export const TRACK_CODECS = { video: 'hevc', depth: 'exr', audio: 'pcm_s16le', matte: 'png' }

const TRACK_FILES = { video: VIDEO_FILE, depth: 'depth', audio: AUDIO_FILE, matte: 'matte' }
const FRAME_NUMBER_DIGITS = 6
const SESSION_ID_DIGITS = 8

export const getTrackFile = (deviceId, kind) => `${deviceId}/${TRACK_FILES[kind]}`
export const getImageDirectory = (kind) => TRACK_FILES[kind]
export const getClockLogFile = (deviceId) => `${deviceId}/${CLOCK_LOG_FILE}`
export const getStillDirectory = (stillId) => `stills/${stillId}`

// `kind` is 'depth' or 'matte'. The result is relative to `<deviceId>/`.
export function getImageFile (kind, frameIndex) {
  return `${TRACK_FILES[kind]}/${String(frameIndex).padStart(FRAME_NUMBER_DIGITS, '0')}.${TRACK_CODECS[kind]}`
}

export function getStillFiles (stillId) {
  const directory = getStillDirectory(stillId)
  return {
    syncFrameFile: `${directory}/sync.jpg`,
    syncDepthFile: `${directory}/depth.exr`,
    detailFile: `${directory}/detail.jpg`
  }
}

// Local start time, device name and session id. ASCII only, so that every drive format accepts it.
export function getPackageName (session) {
  const displayName = session.devices.find(({ id }) => id === session.deviceId)?.displayName ?? ''
  const slug = displayName.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toLowerCase().match(/[a-z0-9]+/g)?.join('-') ?? 'phone'
  return `${format(new Date(session.startedAtUtc), 'yyyy-MM-dd_HHmmss')}_${slug}_${session.id.slice(0, SESSION_ID_DIGITS)}`
}

export const getFileName = (path) => path.split('/').pop()

export const isPathSegment = (name) => typeof name === 'string' && !['', '.', '..'].includes(name) && !name.includes('/') && !name.includes('\0')

export const isPackageFile = (file) => typeof file === 'string' && file.split('/').every(isPathSegment)

// Returns the absolute path of `file`, or null when `file` is null or could leave `directory`.
export const resolvePackageFile = (directory, file) => isPackageFile(file) ? `${directory}/${file}` : null

// Returns `name`, or `name` with the lowest suffix (-2, -3, …) that is absent from `parentDirectory`.
export async function findUnusedName (fileSystem, parentDirectory, name) {
  for (let number = 1; ; number++) {
    const candidateName = number === 1 ? name : `${name}-${number}`
    if (await fileSystem.stat(`${parentDirectory}/${candidateName}`) === null) return candidateName
  }
}
