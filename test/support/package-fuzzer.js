// Seeded damage to a package's files, followed by everything that reads them.
// As a script: node test/support/package-fuzzer.js SEED RUN_COUNT

import assert from 'node:assert/strict'

import fc from 'fast-check'

import { readFrameTimeline } from '#core/sessions/frame-timeline.js'
import { PackageError } from '#core/sessions/package-error.js'
import { createPackageFixture } from '#test/support/package-fixture.js'

const EXTREME_WORDS = [0, 1, 7, 8, 16, 0xffff, 0x7fffffff, 0x80000000, 0xffffffff]
const JSON_VALUE_PATTERN = /(?<=: ?)("[^"]*"|[-\d.e]+|null|true|false)/g
const EXTREME_JSON_VALUES = ['null', '-1', '0', '0.5', '1e15', '1e308', '-1e308', '"../../x"', '""', '[]', '[null]', '{}', 'true']
const TEXT_FILES = ['../session.json', 'frames.jsonl']
const MOVIE_DEFECT_CODES = ['movieUnfinished', 'movieUnreadable', 'frameCountMismatch', 'damagedLine', 'indexOrder', 'trackCountMismatch']

const positionArbitrary = fc.noBias(fc.nat())
const caseArbitrary = fc.record({
  isFinalized: fc.boolean(),
  mutations: fc.array(fc.record({
    file: fc.constantFrom('video.mov', 'video.mov', 'video.mov', 'frames.jsonl', 'frames.jsonl', '../session.json', 'audio.wav', 'depth/000003.exr'),
    kind: fc.constantFrom('cut', 'zeroFill', 'byte', 'field', 'field', 'field', 'repeat'),
    position: positionArbitrary,
    value: positionArbitrary
  }), { minLength: 1, maxLength: 4 })
})

const pickItem = (items, position) => items[position % items.length]

// Most of a movie is media, so fields are chosen near the type of a box.
function replaceBinaryField (bytes, { position, value }) {
  const boxTypes = [...bytes.toString('latin1').matchAll(/mdat|[mh]oov|moof|mvhd|tkhd|mdhd|hvcC|st(?:sd|ts|sc|sz|co)|tr(?:ak|af|un|ex)|tfhd|RIFF|dataWindow/g)]
  const offset = (pickItem(boxTypes, position)?.index ?? 4) - 4 + 4 * ((position >> 8) % 8)
  if (offset >= 0 && offset + 4 <= bytes.length) bytes.writeUInt32BE(pickItem([...EXTREME_WORDS, value], value), offset)
  return bytes
}

function replaceJsonValue (bytes, { position, value }) {
  const text = bytes.toString('latin1')
  const match = pickItem([...text.matchAll(JSON_VALUE_PATTERN)], position)
  return match ? Buffer.from(text.slice(0, match.index) + pickItem(EXTREME_JSON_VALUES, value) + text.slice(match.index + match[0].length), 'latin1') : bytes
}

function mutateBytes (bytes, mutation) {
  if (bytes.length === 0) return bytes
  const offset = mutation.position % bytes.length
  switch (mutation.kind) {
    case 'cut': return bytes.subarray(0, offset)
    case 'zeroFill': return bytes.fill(0, offset)
    case 'byte': return bytes.fill(mutation.value & 0xff, offset, offset + 1)
    case 'repeat': return Buffer.concat([bytes, bytes.subarray(offset)])
    default: return TEXT_FILES.includes(mutation.file) ? replaceJsonValue(bytes, mutation) : replaceBinaryField(bytes, mutation)
  }
}

// Returns the outcome: 'recovered', 'failed' or 'refused'.
async function checkCase ({ isFinalized, mutations }) {
  const fixture = await createPackageFixture({ frameCount: 36, hasImages: mutations.some(({ file }) => file.startsWith('depth')) })
  if (isFinalized) fixture.writeFile('video.mov', fixture.movie.finalizedBytes)
  for (const mutation of mutations) fixture.writeFile(mutation.file, mutateBytes(fixture.readFile(mutation.file), mutation))
  const damagedTree = fixture.readTree()
  assert.notEqual((await fixture.listDefects()).length, 0)

  const session = await fixture.recover().catch((error) => assert.ok(error instanceof PackageError, error.stack))
  if (session?.state !== 'recovered') {
    assert.deepEqual({ ...fixture.readTree(), 'session.json': null }, { ...damagedTree, 'session.json': null })
    return session ? 'failed' : 'refused'
  }
  assert.deepEqual((await fixture.listDefects()).filter(({ code }) => MOVIE_DEFECT_CODES.includes(code)), [])
  assert.equal((await readFrameTimeline({ ...fixture, session })).frameCount, session.recovery.frameCount)
  return 'recovered'
}

// Rejects with the smallest failing case. Returns how often each outcome occurred.
export async function fuzzPackages ({ seed, runCount }) {
  const outcomeCounts = { recovered: 0, failed: 0, refused: 0 }
  await fc.assert(fc.asyncProperty(caseArbitrary, async (fuzzCase) => { outcomeCounts[await checkCase(fuzzCase)]++ }), { seed, numRuns: runCount })
  return outcomeCounts
}

if (process.argv[1] === import.meta.filename) {
  const [seed, runCount] = process.argv.slice(2).map(Number)
  fuzzPackages({ seed, runCount }).then((outcomeCounts) => console.log(JSON.stringify({ ...outcomeCounts, peakMemoryBytes: process.resourceUsage().maxRSS * 1024 })))
}
