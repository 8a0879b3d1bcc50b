// npm run recover -- SESSION_DIR: the app's recovery, in place on a copied package. Exits with 1 when no
// frame can be kept. Defects that recovery cannot repair, such as a missing still, are listed after it.

import { printDefects, runPackageCommand } from '#cli/package-command.js'
import { recoverPackage } from '#core/sessions/recovery/recover-package.js'
import { verifyPackage } from '#core/sessions/verify-package.js'

function describeRecovery (recovery) {
  return [
    `Recovered ${recovery.frameCount} frames, ${recovery.salvagedFrameCount} of them from the unfinished fragment.`,
    `Index lines: ${recovery.rebuiltLineCount} rebuilt, ${recovery.removedLineCount} removed.`,
    `Moved to recovery/: ${recovery.removedMovieBytes} movie bytes, ${recovery.removedImageCount} depth and matte files.`
  ].join('\n')
}

await runPackageCommand('recover', async ({ fileSystem, directory }) => {
  const startDate = new Date()
  const { state, failureReason, recovery } = await recoverPackage({ fileSystem, directory, nowUtcMs: startDate.getTime() })
  if (state === 'failed') {
    console.log(`FAILED: ${directory}\n  ${failureReason}`)
    return false
  }
  console.log(recovery?.recoveredAtUtc === startDate.toISOString() ? describeRecovery(recovery) : `Nothing to recover in ${directory}`)

  const { defects } = await verifyPackage({ fileSystem, directory })
  if (defects.length > 0) console.log('Defects that recovery cannot repair:')
  printDefects(defects)
  return true
})
