// GET /angle-N returns every file of one clip in one response, by relative path.

import { readFileSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { CLIPS_DIRECTORY } from '#dev/clips/clips-directory.js'

import { serializeMessage } from '../platform/message-codec.js'

function readClipFiles (directory) {
  const paths = readdirSync(directory, { recursive: true }).filter((path) => statSync(join(directory, path)).isFile())
  return Object.fromEntries(paths.map((path) => [path, new Uint8Array(readFileSync(join(directory, path)))]))
}

export function createClipEndpoint () {
  return function handleRequest (request, response, next) {
    const clipName = request.url.slice(1)
    if (!readdirSync(CLIPS_DIRECTORY).includes(clipName)) return next()
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(serializeMessage(readClipFiles(join(CLIPS_DIRECTORY, clipName))))
  }
}
