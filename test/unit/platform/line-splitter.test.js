import { Buffer } from 'buffer/index.js'
import fc from 'fast-check'

import { createLineSplitter } from '#platform/line-splitter.js'

test('any division of a stream into chunks gives the same lines', () => {
  const lineArbitrary = fc.string({ unit: 'binary' }).filter((line) => !line.includes('\n'))
  fc.assert(fc.property(fc.array(lineArbitrary), fc.integer({ min: 1, max: 40 }), (expectedLines, chunkBytes) => {
    const stream = Buffer.from(expectedLines.map((line) => `${line}\n`).join(''))
    const splitLines = createLineSplitter(1000)
    const lines = []
    for (let offset = 0; offset < stream.length; offset += chunkBytes) {
      lines.push(...splitLines(stream.subarray(offset, offset + chunkBytes)).lines)
    }
    expect(lines).toEqual(expectedLines)
  }), { seed: 1 })
})

test('a line of exactly maxLineBytes is accepted', () => {
  expect(createLineSplitter(4)(Buffer.from('abcd\n'))).toEqual({ lines: ['abcd'], isOverLimit: false })
})

test('the limit counts bytes, not characters', () => {
  expect(createLineSplitter(4)(Buffer.from('ééé\n')).isOverLimit).toBe(true)
})

test('the limit covers all chunks of an unfinished line', () => {
  const splitLines = createLineSplitter(4)
  splitLines(Buffer.from('abc'))
  expect(splitLines(Buffer.from('de')).isOverLimit).toBe(true)
})

test('the lines before an overlong one are returned', () => {
  expect(createLineSplitter(4)(Buffer.from('ab\nabcde\ncd\n'))).toEqual({ lines: ['ab'], isOverLimit: true })
})
