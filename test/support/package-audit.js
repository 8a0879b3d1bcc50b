// Checks that a phone has lost no take: each package is complete, or recovers, or never had a playable frame.

import { recoverSession, refreshSessions } from '#core/sessions/sessions-actions.js'

import { findDefects, readPackages } from './rig-helpers.js'

// Nothing is playable before the movie's first fragment, which holds at most 0.5 s.
const FIRST_FRAGMENT_DURATION_S = 0.5

function countIndexLines (world, { directory, session }) {
  const path = `${directory}/${session.deviceId}/frames.jsonl`
  return world.fs.existsSync(path) ? world.fs.readFileSync(path, 'utf8').split('\n').length - 1 : 0
}

async function findPackageProblem (world, phone, storedPackage) {
  const { state, settings } = storedPackage.session
  if (state === 'failed') {
    const lineCount = countIndexLines(world, storedPackage)
    return lineCount > settings.fps * FIRST_FRAGMENT_DURATION_S + 2 ? `failed with ${lineCount} frames` : null
  }
  if (state !== 'complete' && state !== 'recovered') return `is ${state}`
  return (await findDefects(phone, storedPackage))[0]?.message ?? null
}

// Recovers the interrupted packages, and resolves with a description of each problem that remains.
export async function recoverAndFindProblems (world, phone) {
  await phone.dispatch(refreshSessions())
  for (const { directoryName, session } of readPackages(world, phone)) {
    if (session.state === 'interrupted') await phone.dispatch(recoverSession(directoryName))
  }
  const problems = []
  for (const storedPackage of readPackages(world, phone)) {
    const problem = await findPackageProblem(world, phone, storedPackage)
    if (problem !== null) problems.push(`${storedPackage.directoryName}: ${problem}`)
  }
  return problems
}
