// JSON between the page and the dev server, with each Uint8Array as `{ base64 }`.

import { Buffer } from 'buffer'

// Reads `this[key]` because a Buffer's toJSON has already replaced `value`.
function encodeBytes (key, value) {
  return ArrayBuffer.isView(this[key]) ? { base64: Buffer.from(this[key]).toString('base64') } : value
}

const decodeBytes = (key, value) => typeof value?.base64 === 'string' ? new Uint8Array(Buffer.from(value.base64, 'base64')) : value

export const serializeMessage = (message) => JSON.stringify(message, encodeBytes)
export const parseMessage = (text) => JSON.parse(text, decodeBytes)
