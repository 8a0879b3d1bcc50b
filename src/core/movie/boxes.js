// QuickTime boxes. Input is untrusted: a field outside its box throws a MovieError.

import { concatBytes, createView, encodeLatin1 } from '#core/movie/bytes.js'

export const BOX_HEADER_BYTES = 8
export const LARGE_BOX_HEADER_BYTES = 16

const UINT32_RANGE = 2 ** 32
const LARGE_SIZE_MARKER = 1
const BOX_TYPE_PATTERN = /^[\x20-\x7e\xa9]{4}$/

// `code` is 'unreadable', or 'damagedInterior' when whole fragments follow the damage.
export class MovieError extends Error {
  constructor (message, code = 'unreadable') {
    super(message)
    this.name = 'MovieError'
    this.code = code
  }
}

// Resolves with null when `readValue` throws a MovieError. Other errors pass through.
export async function readOrNull (readValue) {
  try {
    return await readValue()
  } catch (error) {
    if (error instanceof MovieError) return null
    throw error
  }
}

// Returns `{ type, headerBytes, sizeBytes }` of the box that starts `bytes`, or null when no header is there.
export function parseBoxHeader (bytes) {
  if (bytes.length < BOX_HEADER_BYTES) return null
  const type = String.fromCharCode(bytes[4], bytes[5], bytes[6], bytes[7])
  if (!BOX_TYPE_PATTERN.test(type)) return null
  const view = createView(bytes)
  const sizeBytes = view.getUint32(0)
  if (sizeBytes !== LARGE_SIZE_MARKER) return { type, headerBytes: BOX_HEADER_BYTES, sizeBytes }
  if (bytes.length < LARGE_BOX_HEADER_BYTES) return null
  return { type, headerBytes: LARGE_BOX_HEADER_BYTES, sizeBytes: view.getUint32(8) * UINT32_RANGE + view.getUint32(12) }
}

// Returns [{ type, payload }]. A remainder shorter than a header is the terminator that QuickTime allows.
export function listBoxes (bytes) {
  const boxes = []
  for (let offset = 0; bytes.length - offset >= BOX_HEADER_BYTES;) {
    const header = parseBoxHeader(bytes.subarray(offset))
    if (header === null || header.sizeBytes < header.headerBytes || offset + header.sizeBytes > bytes.length) {
      throw new MovieError(`invalid child box at payload offset ${offset}`)
    }
    boxes.push({ type: header.type, payload: bytes.subarray(offset + header.headerBytes, offset + header.sizeBytes) })
    offset += header.sizeBytes
  }
  return boxes
}

export const filterPayloads = (boxes, type) => boxes.filter((box) => box.type === type).map(({ payload }) => payload)
export const findPayload = (boxes, type) => boxes.find((box) => box.type === type)?.payload ?? null

export function requirePayload (boxes, type) {
  const payload = findPayload(boxes, type)
  if (payload === null) throw new MovieError(`missing ${type} box`)
  return payload
}

// Reads the fields of a box that starts with a version and flags.
export function createFieldReader (payload) {
  const view = createView(payload)
  const sizeBytes = payload.length
  let offset = 0

  function readUint32 () {
    if (offset + 4 > sizeBytes) throw new MovieError(`field at offset ${offset} is outside a ${sizeBytes}-byte box`)
    offset += 4
    return view.getUint32(offset - 4)
  }

  const versionAndFlags = readUint32()
  const version = versionAndFlags >>> 24
  const readUint64 = () => readUint32() * UINT32_RANGE + readUint32()
  return {
    flags: versionAndFlags & 0xffffff,
    readUint32,
    readUint64,
    readInt32: () => readUint32() | 0,
    // Times and durations are 64 bits wide in version 1.
    readTime: version === 1 ? readUint64 : readUint32,
    getRemainingBytes: () => sizeBytes - offset
  }
}

export function encodeUint32s (values) {
  const view = new DataView(new ArrayBuffer(values.length * 4))
  values.forEach((value, index) => view.setUint32(index * 4, value))
  return new Uint8Array(view.buffer)
}

export const splitUint64 = (value) => [Math.floor(value / UINT32_RANGE), value % UINT32_RANGE]

export function encodeBoxHeader (type, sizeBytes, headerBytes = BOX_HEADER_BYTES) {
  return headerBytes === BOX_HEADER_BYTES
    ? concatBytes([encodeUint32s([sizeBytes]), encodeLatin1(type)])
    : concatBytes([encodeUint32s([LARGE_SIZE_MARKER]), encodeLatin1(type), encodeUint32s(splitUint64(sizeBytes))])
}

export function encodeBox (type, ...parts) {
  const payload = concatBytes(parts)
  return concatBytes([encodeBoxHeader(type, BOX_HEADER_BYTES + payload.length), payload])
}
