// Small persistent strings, outside the Documents directory that users can edit in Files.

const DATABASE_NAME = 'phaseline'

export function createKeyValueStore (createAsyncStorage) {
  const storage = createAsyncStorage(DATABASE_NAME)
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, text) => storage.setItem(key, text)
  }
}
