// Reads the clips from disk, in Node. Each angle is read once.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { CLIPS_DIRECTORY } from '#dev/clips/clips-directory.js'
import { CLIP_ANGLE_COUNT, loadClip } from '#dev/simulator/clip-loader.js'

const clipPromises = []

// Phones take the angles in turn.
export function readClip (phoneIndex = 0) {
  const angleIndex = phoneIndex % CLIP_ANGLE_COUNT
  clipPromises[angleIndex] ??= loadClip(async (path) => readFileSync(join(CLIPS_DIRECTORY, `angle-${angleIndex}`, path)))
  return clipPromises[angleIndex]
}
