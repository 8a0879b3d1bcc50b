// npm run verify -- SESSION_DIR: the app's integrity check, on a copied package.

import { printVerification, runPackageCommand } from '#cli/package-command.js'

await runPackageCommand('verify', printVerification)
