// Conversions between absolute paths and percent-encoded file URIs.

const FILE_SCHEME = 'file://'

export const toFileUri = (path) => `${FILE_SCHEME}${path.split('/').map(encodeURIComponent).join('/')}`
export const toFilePath = (uri) => decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '')
