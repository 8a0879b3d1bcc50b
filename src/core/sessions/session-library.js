// The one way into Sessions/, for the recorder and for the screens. A take stays locked from
// createPackage until releasePackage; only Rename may change it meanwhile.

import * as v from 'valibot'

import { getValidationError, nameSchema } from '#core/common/common-schemas.js'
import { createDetailLoader } from '#core/sessions/detail-loader.js'
import { exportPackage } from '#core/sessions/export-package.js'
import { createCancellation, createOperationRunner } from '#core/sessions/operation-runner.js'
import { PackageError } from '#core/sessions/package-error.js'
import { createPackageStore } from '#core/sessions/package-store.js'
import { recoverPackage } from '#core/sessions/recovery/recover-package.js'
import { verifyPackage } from '#core/sessions/verify-package.js'

export function createSessionLibrary ({ platform, dispatch }) {
  const { fileSystem, exporter } = platform
  const packageStore = createPackageStore({ fileSystem, dispatch })
  const { runOperation, cancelOperation } = createOperationRunner({ dispatch })

  function repairPackage (directoryName, onProgress) {
    return recoverPackage({
      fileSystem,
      directory: packageStore.getDirectory(directoryName),
      nowUtcMs: platform.clock.getUtcMs(),
      updateSession: (getUpdatedSession) => packageStore.updatePackage(directoryName, getUpdatedSession),
      onProgress
    })
  }

  function runOnClosedPackage (options, runTask) {
    const { directoryName } = options
    return runOperation(options, async (onProgress) => {
      if (packageStore.isRecording(directoryName)) throw new PackageError('recording', 'This take is still recording. Stop it first.')
      return runTask({ fileSystem, directory: packageStore.getDirectory(directoryName), onProgress })
    })
  }

  async function copyToPickedDirectory (context) {
    const destination = await exporter.pickDirectory()
    if (destination === null) throw createCancellation()
    try {
      return await exportPackage({ ...context, destinationDirectory: destination.path })
    } finally {
      await destination.release()
    }
  }

  return {
    initialize: packageStore.refresh,
    refresh: packageStore.refresh,
    createPackage: packageStore.createPackage,
    updatePackage: packageStore.updatePackage,
    releasePackage: packageStore.releasePackage,
    repairPackage,
    cancelOperation,
    ...createDetailLoader({ fileSystem, packageStore, dispatch }),

    renamePackage: (directoryName, name) => runOperation({ directoryName, kind: 'rename' }, async () => {
      const validationError = getValidationError(nameSchema, name)
      if (validationError !== null) throw new PackageError('invalidName', validationError)
      await packageStore.updatePackage(directoryName, (session) => ({ ...session, name: v.parse(nameSchema, name) }))
    }),

    verifyPackage: (directoryName) => runOnClosedPackage({ directoryName, kind: 'verify', isCancellable: true }, verifyPackage),

    recoverPackage: (directoryName) => runOnClosedPackage({ directoryName, kind: 'recover' }, async ({ onProgress }) => {
      const { state, failureReason, recovery } = await repairPackage(directoryName, onProgress)
      return { state, failureReason, recovery }
    }),

    deletePackage: (directoryName) => runOnClosedPackage({ directoryName, kind: 'delete' }, () => packageStore.removePackage(directoryName)),

    exportPackage: (directoryName) => runOnClosedPackage({ directoryName, kind: 'export', isCancellable: true }, copyToPickedDirectory),

    sharePackage: (directoryName) => runOnClosedPackage({ directoryName, kind: 'export' }, async ({ directory }) => {
      if (await exporter.shareDirectory(directory) === 'cancelled') throw createCancellation()
      return { directoryName: null }
    })
  }
}
