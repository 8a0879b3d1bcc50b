// The exporter interface on iOS. `share` is react-native-share's default export, and `documentPicker`
// is the namespace of @react-native-documents/picker.

import { toFilePath, toFileUri } from '#core/sessions/file-uri.js'

export function createExporter ({ share, documentPicker }) {
  return {
    // The trailing slash makes it a directory URL.
    async shareDirectory (path) {
      const { success } = await share.open({ url: `${toFileUri(path)}/`, failOnCancel: false })
      return success ? 'shared' : 'cancelled'
    },

    // The directory is writable until `release` ends its security scope.
    async pickDirectory () {
      try {
        const { uri, error } = await documentPicker.pickDirectory({ requestLongTermAccess: false })
        const release = () => documentPicker.releaseSecureAccess([uri])
        if (!error) return { path: toFilePath(uri), release }
        await release()
        throw new Error(`pickDirectory could not open ${uri}: ${error}`)
      } catch (error) {
        if (error.code === documentPicker.errorCodes.OPERATION_CANCELED) return null
        throw error
      }
    }
  }
}
