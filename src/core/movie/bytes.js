// Conversions between bytes and text with one character per byte (Latin-1), so that an index in
// the text is an offset in the file. The `buffer` package does this one character at a time, which
// takes seconds for a long frame index on an engine without a JIT.

const MAX_ARGUMENT_COUNT = 2048

export function decodeLatin1 (bytes) {
  const parts = []
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    parts.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT)))
  }
  return parts.join('')
}

export function encodeLatin1 (text) {
  const bytes = new Uint8Array(text.length)
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index)
  return bytes
}

export function concatBytes (parts) {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0))
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}

export const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

export const areBytesEqual = (first, second) => first.length === second.length && first.every((byte, index) => byte === second[index])
