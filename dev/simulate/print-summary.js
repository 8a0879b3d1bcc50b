// What `npm run simulate` prints after its take. Each figure comes from the phone's own session.json.

function describeTake (session) {
  const { displayName, model } = session.devices.find(({ id }) => id === session.deviceId)
  const report = session.syncReport.find(({ deviceId }) => deviceId === session.deviceId)
  const getFrameCount = (trackKind) => session.tracks.find(({ deviceId, kind }) => deviceId === session.deviceId && kind === trackKind)?.frameCount ?? 0
  return {
    Phone: displayName,
    Model: model,
    State: session.state,
    Frames: getFrameCount('video'),
    Depth: getFrameCount('depth'),
    First: report?.firstRigFrameIndex,
    Last: report?.lastRigFrameIndex,
    'Offset µs': report?.clockOffsetUs,
    'Phase µs': report?.phaseErrorUs
  }
}

function printTable (rows) {
  const lines = [Object.keys(rows[0]), ...rows.map((row) => Object.values(row).map((value) => String(value ?? '-')))]
  const widths = lines[0].map((_, column) => Math.max(...lines.map((cells) => cells[column].length)))
  for (const cells of lines) console.log(cells.map((cell, column) => cell.padEnd(widths[column])).join('  ').trimEnd())
}

export function printSavedTake (takes) {
  console.log(`\nSession ${takes[0].session.id} (simulated; First and Last are rigFrameIndex values)\n`)
  printTable(takes.map(({ session }) => describeTake(session)))
  console.log(`\nPackages (check one with npm run verify -- SESSION_DIR):\n${takes.map(({ directory }) => directory).join('\n')}`)
}

export function printInterruptedTake (directories) {
  console.log(`\nSent SIGKILL to every phone. Interrupted packages (repair one with npm run recover -- SESSION_DIR):\n${directories.join('\n')}`)
}
