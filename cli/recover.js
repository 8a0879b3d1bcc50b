// npm run recover -- SESSION_DIR: the app's recovery, in place on a copied package, then its integrity check.

import { printVerification, runPackageCommand } from '#cli/package-command.js'
import { recoverPackage } from '#core/sessions/recovery/recover-package.js'

function describeOutcome ({ state, recovery, failureReason }) {
  if (state === 'failed') return `Recovery failed. ${failureReason}`
  if (recovery === null) return 'Nothing to recover.'
  return `Recovered ${recovery.frameCount} frames, ${recovery.salvagedFrameCount} of them from the unfinished fragment. ` +
    `Index lines: ${recovery.rebuiltLineCount} rebuilt, ${recovery.removedLineCount} removed. ` +
    `Moved to recovery/: ${recovery.removedMovieBytes} movie bytes, ${recovery.removedImageCount} depth and matte files.`
}

await runPackageCommand('recover', async ({ fileSystem, directory }) => {
  const session = await recoverPackage({ fileSystem, directory, nowUtcMs: Date.now() })
  console.log(describeOutcome(session))
  return session.state !== 'failed' && printVerification({ fileSystem, directory })
})
