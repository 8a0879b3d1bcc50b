import { once } from 'node:events'
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { parseMessage, serializeMessage } from '#dev/browser/platform/message-codec.js'
import { createFileEndpoint } from '#dev/browser/server/file-endpoint.js'

let parentDirectory, dataDirectory, server

beforeEach(async () => {
  parentDirectory = mkdtempSync(join(tmpdir(), 'phaseline-endpoint-'))
  dataDirectory = join(parentDirectory, 'data')
  mkdirSync(dataDirectory)
  writeFileSync(join(parentDirectory, 'sibling.txt'), 'sibling')
  server = createServer(createFileEndpoint(dataDirectory)).listen(0, '127.0.0.1')
  await once(server, 'listening')
})

afterEach(() => {
  server.close()
  server.closeAllConnections()
  rmSync(parentDirectory, { recursive: true })
})

function sendRequest (path, { fetchSite = 'same-origin', ...options } = {}) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers: { 'Sec-Fetch-Site': fetchSite }, ...options })
}

const postCalls = (calls, options) => sendRequest('/', { method: 'POST', body: serializeMessage(calls.map(([method, ...args]) => ({ method, args }))), ...options })
const runCalls = async (...calls) => parseMessage(await (await postCalls(calls)).text())

test('a batch runs in order and keeps binary data intact', async () => {
  const results = await runCalls(
    ['makeDirectory', '/phone'],
    ['writeBytes', '/phone/file', 0, Uint8Array.of(0, 128, 255)],
    ['readBytes', '/phone/file', 1, 10]
  )
  expect([...results[2].value]).toEqual([128, 255])
})

test('a call that fails reports its code and does not stop the batch', async () => {
  const results = await runCalls(['readText', '/absent'], ['appendText', '/log', 'line'])
  expect(results[0].error.code).toBe('ENOENT')
  expect(readFileSync(join(dataDirectory, 'log'), 'utf8')).toBe('line')
})

test('a file is served by its percent-encoded path', async () => {
  writeFileSync(join(dataDirectory, 'é #1.jpg'), 'image')
  expect(await (await sendRequest(`/${encodeURIComponent('é #1.jpg')}`)).text()).toBe('image')
})

test.each([
  ['readText', '/../sibling.txt'],
  ['copyFile', '/file', '/../copy.txt'],
  ['remove', '/']
])('%s refuses a path that is not inside the data directory', async (...call) => {
  const [{ error }] = await runCalls(call)
  expect(error.message).toMatch('path must be inside the data directory')
})

test('a file outside the data directory is not served', async () => {
  expect((await sendRequest('/..%2Fsibling.txt')).status).toBe(400)
})

test.each(['cross-site', 'same-site'])('a %s request is refused and changes nothing', async (fetchSite) => {
  const response = await postCalls([['appendText', '/log', 'line']], { fetchSite })
  expect(response.status).toBe(403)
  expect(existsSync(join(dataDirectory, 'log'))).toBe(false)
})
