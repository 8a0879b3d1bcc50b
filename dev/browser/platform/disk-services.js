// The platform services that keep their data beside a phone's Documents directory.

async function copyDirectory (fileSystem, sourcePath, destinationPath) {
  await fileSystem.makeDirectory(destinationPath)
  const entries = await fileSystem.listDirectory(sourcePath)
  await Promise.all(entries.map(({ name, isDirectory }) => isDirectory
    ? copyDirectory(fileSystem, `${sourcePath}/${name}`, `${destinationPath}/${name}`)
    : fileSystem.copyFile(`${sourcePath}/${name}`, `${destinationPath}/${name}`)))
}

// The share sheet always saves to Shared/, and the directory picker always chooses Drive/.
export function createDiskExporter ({ fileSystem, phoneDirectory }) {
  return {
    async shareDirectory (path) {
      const destinationPath = `${phoneDirectory}/Shared/${path.split('/').at(-1)}`
      await fileSystem.remove(destinationPath)
      await copyDirectory(fileSystem, path, destinationPath)
      return 'shared'
    },

    async pickDirectory () {
      const path = `${phoneDirectory}/Drive`
      await fileSystem.makeDirectory(path)
      return { path, release () {} }
    }
  }
}

// One file per key. `defaultItems` answers for a key that was never set.
export function createDiskKeyValueStore ({ fileSystem, phoneDirectory, defaultItems }) {
  const directory = `${phoneDirectory}/Preferences`
  const getPath = (key) => `${directory}/${encodeURIComponent(key)}`
  return {
    getItem: async (key) => await fileSystem.stat(getPath(key)) ? fileSystem.readText(getPath(key)) : defaultItems[key] ?? null,

    async setItem (key, text) {
      await Promise.all([fileSystem.makeDirectory(directory), fileSystem.replaceText(getPath(key), text)])
    }
  }
}
