// platform.exporter, with the user's answers set in advance. By default the user shares, and cancels the picker.

export function createScriptedExporter () {
  const sharedPaths = []
  let shareResult = 'shared'
  let pickedPath = null
  let openScopeCount = 0

  // An Error in place of an answer makes the call reject.
  function getAnswer (answer) {
    if (answer instanceof Error) throw answer
    return answer
  }

  return {
    methods: {
      shareDirectory (path) {
        sharedPaths.push(path)
        return getAnswer(shareResult)
      },
      pickDirectory () {
        if (getAnswer(pickedPath) === null) return null
        openScopeCount++
        return { path: pickedPath, async release () { openScopeCount-- } }
      }
    },
    controls: {
      sharedPaths,
      setShareResult (result) { shareResult = result },
      setPickedDirectory (path) { pickedPath = path },
      getOpenScopeCount: () => openScopeCount
    }
  }
}
