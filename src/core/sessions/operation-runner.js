// Runs one operation at a time on each package, and publishes its progress and outcome.

import { PackageError, getErrorMessage } from '#core/sessions/package-error.js'
import { operationChanged } from '#core/sessions/sessions-slice.js'

const PROGRESS_STEP = 0.01
const BUSY_MESSAGES = {
  rename: 'This take is being renamed. Try again in a moment.',
  verify: 'This take is being verified. Wait for that to finish, or cancel it.',
  export: 'This take is being exported. Wait for that to finish, or cancel it.',
  delete: 'This take is being deleted.',
  recover: 'This take is being recovered. Wait for that to finish.'
}

export const createCancellation = () => new PackageError('cancelled', 'Cancelled.')

export function createOperationRunner ({ dispatch }) {
  const runningOperations = new Map()

  // `runTask` receives `onProgress(fraction)`, which throws once a cancellable operation is cancelled.
  // A refusal is returned but not published, so that the running operation stays on screen.
  async function runOperation ({ directoryName, kind, isCancellable = false }, runTask) {
    let operation = { kind, status: 'running', progress: null, isCancellable, errorMessage: null, result: null }
    const runningOperation = runningOperations.get(directoryName)
    if (runningOperation) return { ...operation, status: 'failed', errorMessage: BUSY_MESSAGES[runningOperation.kind] }

    const control = { kind, isCancelRequested: false }

    function publishOperation (changes) {
      operation = { ...operation, ...changes }
      dispatch(operationChanged({ directoryName, operation }))
    }

    function onProgress (progress) {
      if (isCancellable && control.isCancelRequested) throw createCancellation()
      if (operation.progress === null || progress - operation.progress >= PROGRESS_STEP) publishOperation({ progress })
    }

    runningOperations.set(directoryName, control)
    publishOperation({})
    const outcome = await runTask(onProgress).then(
      (result = null) => ({ status: 'succeeded', progress: 1, result }),
      (error) => error.code === 'cancelled' ? { status: 'cancelled' } : { status: 'failed', errorMessage: getErrorMessage(error) }
    )
    runningOperations.delete(directoryName)
    publishOperation(outcome)
    return operation
  }

  function cancelOperation (directoryName) {
    const control = runningOperations.get(directoryName)
    if (control) control.isCancelRequested = true
  }

  return { runOperation, cancelOperation }
}
