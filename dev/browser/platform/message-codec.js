// JSON between the page and the dev server, with each Uint8Array as `{ base64 }`.

import { Buffer } from 'buffer'

// Not a JSON.stringify replacer, which would run only after a Buffer's slow toJSON.
function encodeBytes (value) {
  if (ArrayBuffer.isView(value)) return { base64: Buffer.from(value).toString('base64') }
  if (Array.isArray(value)) return value.map(encodeBytes)
  if (value === null || typeof value !== 'object') return value
  return Object.fromEntries(Object.entries(value).map(([key, property]) => [key, encodeBytes(property)]))
}

const decodeBytes = (key, value) => typeof value?.base64 === 'string' ? new Uint8Array(Buffer.from(value.base64, 'base64')) : value

export const serializeMessage = (message) => JSON.stringify(encodeBytes(message))
export const parseMessage = (text) => JSON.parse(text, decodeBytes)
