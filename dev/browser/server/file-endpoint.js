// The simulated phones' storage. Every path is resolved inside `dataDirectory`, and other origins are refused.
// POST / runs a batch of fileSystem calls in order. GET /<path> returns one file, for images.

import fs from 'node:fs'
import { extname, join } from 'node:path'
import { text as readStreamText } from 'node:stream/consumers'

import { createNodeFileSystem } from '#cli/node-file-system.js'

import { PATH_ARGUMENT_COUNTS } from '../platform/file-system-methods.js'
import { parseMessage, serializeMessage } from '../platform/message-codec.js'

const CONTENT_TYPES = { '.jpg': 'image/jpeg', '.png': 'image/png' }

// A browser sends Sec-Fetch-Site with every request to a loopback address, and a page cannot set it.
const isSameOrigin = ({ headers }) => headers['sec-fetch-site'] === 'same-origin'

export function createFileEndpoint (dataDirectory) {
  // A simulated crash loses no page cache, and one fsync per frame cannot keep up with a rig.
  const fileSystem = createNodeFileSystem({ fs: { ...fs, fsyncSync () {} }, documentsDirectory: dataDirectory })

  function resolvePath (path) {
    const segments = path.split(/[/\\]/).filter((segment) => segment !== '' && segment !== '.')
    if (segments.length === 0 || segments.includes('..')) throw new Error(`path must be inside the data directory: ${path}`)
    return join(dataDirectory, ...segments)
  }

  async function runCall ({ method, args }) {
    try {
      if (!Object.hasOwn(PATH_ARGUMENT_COUNTS, method)) throw new Error(`Unknown fileSystem method: ${method}`)
      const resolvedArgs = args.map((argument, index) => index < PATH_ARGUMENT_COUNTS[method] ? resolvePath(argument) : argument)
      return { value: await fileSystem[method](...resolvedArgs) }
    } catch ({ message, code }) {
      return { error: { message, code } }
    }
  }

  async function runBatch (request, response) {
    const results = []
    for (const call of parseMessage(await readStreamText(request))) results.push(await runCall(call))
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(serializeMessage(results))
  }

  async function sendFile (request, response) {
    const path = resolvePath(decodeURIComponent(request.url))
    const bytes = await fs.promises.readFile(path)
    response.writeHead(200, { 'Content-Type': CONTENT_TYPES[extname(path)] ?? 'application/octet-stream' }).end(bytes)
  }

  return async function handleRequest (request, response) {
    if (!isSameOrigin(request)) return response.writeHead(403).end('Only the simulator page can use its storage.')
    try {
      await (request.method === 'POST' ? runBatch : sendFile)(request, response)
    } catch (error) {
      response.writeHead(error.code === 'ENOENT' ? 404 : 400, { 'Content-Type': 'text/plain' }).end(error.message)
    }
  }
}
