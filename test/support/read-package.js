// Reads a package as a user's script would, without the app's own readers. `fs` is node:fs or memfs.

export function readPackage (fs, directory) {
  const session = JSON.parse(fs.readFileSync(`${directory}/session.json`, 'utf8'))
  const mediaDirectory = `${directory}/${session.deviceId}`
  const readLines = (fileName) => fs.readFileSync(`${mediaDirectory}/${fileName}`, 'utf8').split('\n').filter(Boolean).map((line) => JSON.parse(line))
  return { directory, mediaDirectory, session, readLines, readFrames: () => readLines('frames.jsonl') }
}
