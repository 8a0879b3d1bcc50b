import { getErrorMessage } from '#core/sessions/package-error.js'

test.each([
  [{ code: 'ENOSPC', message: 'write' }, 'not enough free space'],
  [{ code: 'NSCocoaErrorDomain:640', message: 'Le volume est plein.' }, 'not enough free space'],
  [{ message: 'writeFileRange failed: No space left on device' }, 'not enough free space'],
  [{ message: 'Le volume est plein. (NSCocoaErrorDomain 640)' }, 'not enough free space'],
  [{ code: 'NSCocoaErrorDomain:642', message: '' }, 'read-only'],
  [{ message: 'writeFileRange failed: File too large' }, 'exFAT'],
  [{ code: 'ELOOP', message: 'open' }, 'symbolic link'],
  [{ code: 'EIO', message: 'i/o error' }, 'Try again. (i/o error)']
])('%j reads as "%s"', (error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText)
})
