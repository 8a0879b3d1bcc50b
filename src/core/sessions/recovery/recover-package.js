// Recovers this device's recording in a package, and records the outcome in session.json.
// It can be repeated at any point, with the same result.

import { MovieError } from '#core/movie/boxes.js'
import { VIDEO_FILE } from '#core/sessions/package-layout.js'
import { planRecovery } from '#core/sessions/recovery/plan-recovery.js'
import { toFailedSession, toRecoveredSession } from '#core/sessions/recovery/recovered-session.js'
import { createRecoveryJournal } from '#core/sessions/recovery/recovery-journal.js'
import { readSession, writeSession } from '#core/sessions/session-file.js'
import { FINISHED_STATES } from '#core/sessions/session-schema.js'

const PLANNING_PROGRESS = 0.9
const FAILURE_REASONS = {
  unreadable: `No video frame can be read from ${VIDEO_FILE}. The take may have ended in its first moments. No file was removed.`,
  damagedInterior: `${VIDEO_FILE} is damaged before its end, and cutting it there would lose later frames. No file was changed.`
}

const createSessionUpdater = (fileSystem, directory) => async (getUpdatedSession) => {
  const session = getUpdatedSession(await readSession(fileSystem, directory))
  await writeSession(fileSystem, directory, session)
  return session
}

// Resolves with the session, whose state is 'failed' when no frame can be kept. Rejects on an I/O error,
// which leaves the package recoverable. `updateSession(getUpdatedSession)` saves session.json and returns it;
// the app passes its own, which is serialized with Rename.
export async function recoverPackage ({ fileSystem, directory, nowUtcMs, updateSession = createSessionUpdater(fileSystem, directory), onProgress = () => {} }) {
  const session = await readSession(fileSystem, directory)
  if (session.kind !== 'take') return session
  const deviceDirectory = `${directory}/${session.deviceId}`
  const recoveryJournal = createRecoveryJournal(fileSystem, deviceDirectory)

  async function saveOutcome (getUpdatedSession) {
    const sizeBytes = (await fileSystem.measureDirectory(directory)).sizeBytes - await recoveryJournal.measureStagedBytes()
    return updateSession((current) => ({ ...getUpdatedSession(current), sizeBytes }))
  }

  async function finishRecovery (summary) {
    const recoveredSession = await saveOutcome((current) => toRecoveredSession(current, summary, nowUtcMs))
    await recoveryJournal.discard()
    return recoveredSession
  }

  async function replayJournal (journal) {
    onProgress(PLANNING_PROGRESS)
    await recoveryJournal.replay(journal)
    return finishRecovery(journal.summary)
  }

  const unfinishedJournal = await recoveryJournal.readCommitted()
  if (unfinishedJournal) return replayJournal(unfinishedJournal)

  let plan
  try {
    plan = await planRecovery({ fileSystem, deviceDirectory, session, onProgress: (fraction) => onProgress(fraction * PLANNING_PROGRESS) })
  } catch (error) {
    if (!(error instanceof MovieError)) throw error
    return saveOutcome((current) => toFailedSession(current, FAILURE_REASONS[error.code]))
  }

  const journal = await recoveryJournal.commit(plan)
  if (journal) return replayJournal(journal)
  if (!FINISHED_STATES.includes(session.state)) return finishRecovery(plan.summary)
  await recoveryJournal.discard()
  return session
}
