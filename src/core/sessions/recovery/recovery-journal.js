// Applies a recovery plan so that a crash or a full disk at any write loses nothing.
//   1. Stage: copy each byte that will be removed or overwritten, and the new bytes, into recovery/pending/.
//   2. Commit: write journal.json there, atomically. No recorded file has changed before this.
//   3. Replay: each step gives the same result when repeated, so the next attempt starts here again.

import * as v from 'valibot'

import { countSchema } from '#core/common/common-schemas.js'
import { areBytesEqual } from '#core/movie/bytes.js'
import { copyFileRange, getFileSize } from '#core/sessions/file-ranges.js'
import { PackageError } from '#core/sessions/package-error.js'
import { RECOVERY_DIRECTORY, findUnusedName, isPackageFile } from '#core/sessions/package-layout.js'

const PENDING_DIRECTORY = `${RECOVERY_DIRECTORY}/pending`
const JOURNAL_FILE = `${PENDING_DIRECTORY}/journal.json`

// A package can come from anywhere, so a journal may name only files inside the device's directory.
const fileSchema = v.pipe(v.string(), v.check(isPackageFile))
const journalSchema = v.object({
  moves: v.array(v.object({ sourceFile: fileSchema, destinationFile: fileSchema })),
  truncations: v.array(v.object({ file: fileSchema, sizeBytes: countSchema })),
  writes: v.array(v.object({ file: fileSchema, offset: countSchema, sourceFile: fileSchema, byteCount: countSchema })),
  summary: v.looseObject({})
})

// Paths are relative to `deviceDirectory`.
export function createRecoveryJournal (fileSystem, deviceDirectory) {
  const getPath = (file) => `${deviceDirectory}/${file}`
  const hasFile = async (file) => await getFileSize(fileSystem, getPath(file)) !== null

  // Returns the journal of an attempt that did not finish, or null.
  async function readCommitted () {
    if (!await hasFile(JOURNAL_FILE)) return null
    const text = await fileSystem.readText(getPath(JOURNAL_FILE))
    try {
      return v.parse(journalSchema, JSON.parse(text))
    } catch {
      throw new PackageError('damaged', `${JOURNAL_FILE} is damaged. Delete that file and try again.`)
    }
  }

  // Drops the patches that change nothing, and then the edits that change nothing.
  async function selectChanges (edits) {
    const changes = []
    for (const edit of edits) {
      const sizeBytes = await getFileSize(fileSystem, getPath(edit.file)) ?? 0
      const patches = []
      for (const patch of edit.patches) {
        if (!areBytesEqual(patch.bytes, await fileSystem.readBytes(getPath(edit.file), patch.offset, patch.bytes.length))) patches.push(patch)
      }
      if (patches.length > 0 || edit.keptBytes < sizeBytes || edit.appendedBytes.length > 0) changes.push({ ...edit, patches, sizeBytes })
    }
    return changes
  }

  async function addMove (journal, sourceFile, name) {
    const unusedName = await findUnusedName(fileSystem, getPath(RECOVERY_DIRECTORY), name)
    journal.moves.push({ sourceFile, destinationFile: `${RECOVERY_DIRECTORY}/${unusedName}` })
  }

  async function stageOriginal (journal, file, offset, byteCount) {
    if (byteCount <= 0) return
    const name = `${file}.${offset}.bin`
    const stagedFile = `${PENDING_DIRECTORY}/original-${journal.moves.length}`
    await copyFileRange({ fileSystem, sourcePath: getPath(file), sourceOffset: offset, destinationPath: getPath(stagedFile), byteCount })
    await addMove(journal, stagedFile, name)
  }

  async function stageWrite (journal, file, offset, bytes) {
    if (bytes.length === 0) return
    const sourceFile = `${PENDING_DIRECTORY}/replacement-${journal.writes.length}`
    await fileSystem.writeBytes(getPath(sourceFile), 0, bytes)
    journal.writes.push({ file, offset, sourceFile, byteCount: bytes.length })
  }

  async function stageChange (journal, { file, sizeBytes, keptBytes, patches, appendedBytes }) {
    for (const { offset, bytes } of patches) {
      await stageOriginal(journal, file, offset, Math.min(bytes.length, sizeBytes - offset))
      await stageWrite(journal, file, offset, bytes)
    }
    await stageOriginal(journal, file, keptBytes, sizeBytes - keptBytes)
    if (keptBytes < sizeBytes) journal.truncations.push({ file, sizeBytes: keptBytes })
    await stageWrite(journal, file, keptBytes, appendedBytes)
  }

  // Returns the committed journal, or null when `plan` changes no file.
  async function commit ({ edits, removedFiles, renames, summary }) {
    const changes = await selectChanges(edits)
    if (changes.length === 0 && removedFiles.length === 0) return null

    const journal = { moves: [], truncations: [], writes: [], summary }
    await discard()
    await fileSystem.makeDirectory(getPath(PENDING_DIRECTORY))
    for (const change of changes) await stageChange(journal, change)
    for (const file of removedFiles) await addMove(journal, file, file.replace('/', '.'))
    journal.moves = [...journal.moves, ...renames]
    await fileSystem.replaceText(getPath(JOURNAL_FILE), JSON.stringify(journal))
    return journal
  }

  async function replay ({ moves, truncations, writes }) {
    for (const { sourceFile, destinationFile } of moves) {
      // A later rename can reuse the name of this source, so its presence alone does not show that this move is due.
      if (await hasFile(sourceFile) && !await hasFile(destinationFile)) await fileSystem.move(getPath(sourceFile), getPath(destinationFile))
    }
    for (const { file, sizeBytes } of truncations) await fileSystem.truncate(getPath(file), sizeBytes)
    for (const { file, offset, sourceFile, byteCount } of writes) {
      await copyFileRange({ fileSystem, sourcePath: getPath(sourceFile), destinationPath: getPath(file), destinationOffset: offset, byteCount })
    }
  }

  async function measureStagedBytes () {
    const path = getPath(PENDING_DIRECTORY)
    return await fileSystem.stat(path) === null ? 0 : (await fileSystem.measureDirectory(path)).sizeBytes
  }

  // The journal goes first, because it must never outlive the files that it names.
  async function discard () {
    await fileSystem.remove(getPath(JOURNAL_FILE))
    await fileSystem.remove(getPath(PENDING_DIRECTORY))
  }

  return { readCommitted, commit, replay, measureStagedBytes, discard }
}
