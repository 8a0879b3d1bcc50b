import { loadClip } from '#dev/simulator/clip-loader.js'

import { parseMessage } from './message-codec.js'

const decodeJpeg = (bytes) => createImageBitmap(new Blob([bytes]))

// Returns the clip for the simulated recorder, and its decoded images for the preview and the player.
// With `isFrozen` the only image is the detail shot, which is sharper than the frames.
export async function fetchClip (angleIndex, { isFrozen }) {
  const response = await fetch(`/clips/angle-${angleIndex}`)
  const files = parseMessage(await response.text())
  const framePaths = isFrozen ? ['detail.jpg'] : Object.keys(files).filter((path) => path.startsWith('frames/')).sort()
  return {
    clip: await loadClip(async (path) => files[path]),
    footage: { frames: await Promise.all(framePaths.map((path) => decodeJpeg(files[path]))), stage: await decodeJpeg(files['stage.jpg']) }
  }
}
