// npm run verify -- SESSION_DIR: the app's integrity check, on a copied package. Exits with 1 on any defect.

import { printDefects, runPackageCommand } from '#cli/package-command.js'
import { verifyPackage } from '#core/sessions/verify-package.js'

await runPackageCommand('verify', async ({ fileSystem, directory }) => {
  const { frameCount, fileCount, defects } = await verifyPackage({ fileSystem, directory })
  console.log(defects.length === 0 ? `OK: ${frameCount} frames, ${fileCount} files in ${directory}` : `FAILED: ${directory}`)
  printDefects(defects)
  return defects.length === 0
})
