// Appends a follower's raw clock samples to its take, so that the clock can be estimated again afterwards.

import { getClockLogFile } from '#core/sessions/package-layout.js'

const BATCH_SAMPLE_COUNT = 10

export function createClockLog ({ fileSystem, deviceId }) {
  let lines = []

  // The samples supplement the frame times, so a failed write does not end the take. Between takes the latest batch is kept.
  return function addSample (sample, take) {
    lines.push(`${JSON.stringify(sample)}\n`)
    if (lines.length < BATCH_SAMPLE_COUNT) return
    if (take?.getReadout().status === 'recording') {
      fileSystem.appendText(`${take.writer.getLocation().directory}/${getClockLogFile(deviceId)}`, lines.join('')).catch(() => {})
      lines = []
    } else {
      lines.shift()
    }
  }
}
