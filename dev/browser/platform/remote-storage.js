// The fileSystem interface over the dev server's file endpoint. One request is in flight at a time, and the calls
// made meanwhile form the next batch, so all calls run in order.

import { PATH_ARGUMENT_COUNTS } from './file-system-methods.js'
import { parseMessage, serializeMessage } from './message-codec.js'
import { yieldToEventLoop } from './yield-to-event-loop.js'

export function createRemoteStorage (endpointUrl) {
  let queuedCalls = []
  let queueDrain = null

  async function sendBatch (calls) {
    try {
      const response = await fetch(endpointUrl, { method: 'POST', body: serializeMessage(calls.map(({ method, args }) => ({ method, args }))) })
      if (!response.ok) throw new Error(`The file endpoint answered ${response.status}: ${await response.text()}`)
      parseMessage(await response.text()).forEach(({ value, error }, index) => {
        if (error) calls[index].reject(Object.assign(new Error(error.message), { code: error.code }))
        else calls[index].resolve(value)
      })
    } catch (error) {
      for (const { reject } of calls) reject(error)
    }
  }

  // Yields to the event loop around each batch, so that the calls that depend on its results join the next one.
  async function drainQueue () {
    await yieldToEventLoop()
    while (queuedCalls.length > 0) {
      const calls = queuedCalls
      queuedCalls = []
      await sendBatch(calls)
      await yieldToEventLoop()
    }
    queueDrain = null
  }

  const createMethod = (method) => (...args) => new Promise((resolve, reject) => {
    queuedCalls.push({ method, args, resolve, reject })
    queueDrain ??= drainQueue()
  })

  const methods = Object.fromEntries(Object.keys(PATH_ARGUMENT_COUNTS).map((method) => [method, createMethod(method)]))
  const getFileUri = (path) => endpointUrl + path.split('/').map(encodeURIComponent).join('/')

  return {
    createFileSystem: (documentsDirectory) => ({ ...methods, getFileUri, documentsDirectory }),
    async waitUntilIdle () {
      await yieldToEventLoop()
      await queueDrain
    }
  }
}
