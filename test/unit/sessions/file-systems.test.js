// One contract for the iOS adapter and the Node one. The stand-ins reject where the native libraries do.

import { memfs } from 'memfs'

import { createNodeFileSystem } from '#cli/node-file-system.js'
import { createFileSystem } from '#platform/file-system.js'

function createIosFileSystem (fs) {
  const describeItem = (path) => ({ size: fs.statSync(path).size, isDirectory: () => fs.statSync(path).isDirectory() })
  const reactNativeFs = {
    DocumentDirectoryPath: '/documents',
    exists: async (path) => fs.existsSync(path),
    stat: async (path) => describeItem(path),
    readDir: async (path) => fs.readdirSync(path).map((name) => ({ name, ...describeItem(`${path}/${name}`) })),
    unlink: async (path) => fs.rmSync(path, { recursive: true })
  }
  const captureModule = {
    readTextFile: async (path) => fs.readFileSync(path, 'utf8'),
    readFileRange: async (path, offset, byteCount) => Uint8Array.from(fs.readFileSync(path)).buffer.slice(offset, offset + byteCount),
    async writeFileRange (path, offset, arrayBuffer) {
      fs.writeSync(fs.openSync(path, fs.existsSync(path) ? 'r+' : 'w'), Buffer.from(arrayBuffer), 0, arrayBuffer.byteLength, offset)
    },
    replaceFile: async (sourcePath, destinationPath) => fs.renameSync(sourcePath, destinationPath)
  }
  return createFileSystem({ reactNativeFs, captureModule })
}

describe.each([
  ['iOS', createIosFileSystem],
  ['Node', (fs) => createNodeFileSystem({ fs, documentsDirectory: '/documents' })]
])('the %s file system', (_, createTestedFileSystem) => {
  let fileSystem
  beforeEach(() => { fileSystem = createTestedFileSystem(memfs({ '/documents/a': '012345', '/documents/b.tmp': 'a longer leftover' }).fs) })

  test('stat is null for an absent path', async () => {
    expect(await fileSystem.stat('/documents/absent')).toBeNull()
  })

  test('remove accepts an absent path', async () => {
    await expect(fileSystem.remove('/documents/absent')).resolves.toBeUndefined()
  })

  test('listDirectory gives names, kinds and sizes', async () => {
    expect(await fileSystem.listDirectory('/documents')).toContainEqual({ name: 'a', isDirectory: false, sizeBytes: 6 })
  })

  test('readBytes is shorter at the end of the file', async () => {
    expect([...await fileSystem.readBytes('/documents/a', 4, 10)]).toEqual([0x34, 0x35])
  })

  test('writeBytes writes only the given view, and does not truncate', async () => {
    await fileSystem.writeBytes('/documents/a', 1, Buffer.from('wxyz').subarray(1, 3))
    expect(await fileSystem.readText('/documents/a')).toBe('0xy345')
  })

  test('replaceText keeps nothing of a temporary file that a crash left', async () => {
    await fileSystem.replaceText('/documents/b', '🎬')
    expect(await fileSystem.readText('/documents/b')).toBe('🎬')
  })
})
