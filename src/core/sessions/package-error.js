// Failures of the session library, and the sentences that users read for them.

// `code` is stable; `message` is for users.
export class PackageError extends Error {
  constructor (code, message) {
    super(message)
    this.name = 'PackageError'
    this.code = code
  }
}

// POSIX names from Node, and the Cocoa and POSIX codes and descriptions from iOS.
const NO_SPACE_PATTERN = /ENOSPC|EDQUOT|No space left|NSCocoaErrorDomain[: ]640/
const NO_PERMISSION_PATTERN = /EACCES|EPERM|EROFS|Permission denied|Read-only file system|NSCocoaErrorDomain[: ](257|513|642)/
const TOO_LARGE_PATTERN = /EFBIG|File too large/
const SYMBOLIC_LINK_PATTERN = /ELOOP/

export function getErrorMessage (error) {
  if (error instanceof PackageError) return error.message
  const description = `${error.code} ${error.message}`
  if (NO_SPACE_PATTERN.test(description)) return 'There is not enough free space. Nothing was lost. Free some space and try again.'
  if (NO_PERMISSION_PATTERN.test(description)) return 'Phaseline is not allowed to use that folder. Check that it is not read-only.'
  if (TOO_LARGE_PATTERN.test(description)) return 'This drive cannot hold a file over 4 GB. Use a drive formatted as exFAT or APFS.'
  if (SYMBOLIC_LINK_PATTERN.test(description)) return `A file that must change is a symbolic link. Replace it with a copy and try again. (${error.message})`
  return `A file could not be read or written. Try again. (${error.message})`
}
