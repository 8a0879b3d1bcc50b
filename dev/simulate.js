// npm run simulate: records one take on simulated phones, one process each, in real time over loopback TCP.

import { randomInt } from 'node:crypto'
import { mkdirSync } from 'node:fs'
import { setTimeout as delay } from 'node:timers/promises'

import { NS_PER_S } from '#core/common/units.js'
import { runCommand } from './run-command.js'
import { USAGE, parseOptions } from './simulate/parse-options.js'
import { startPhoneProcess } from './simulate/phone-client.js'
import { printInterruptedTake, printSavedTake } from './simulate/print-summary.js'

async function formRig ([leader, ...followers], controls) {
  const invitation = await leader.call('openRig', controls)
  // One at a time, because the leader limits the connections that wait for admission.
  for (const follower of followers) {
    await follower.call('joinRig', invitation)
    await leader.call('admitNextDevice')
  }
  console.log(`Waiting for clock sync and phase alignment of ${followers.length + 1} phones…`)
  const startNs = process.hrtime.bigint()
  await leader.call('waitForAlignment')
  console.log(`Aligned after ${(Number(process.hrtime.bigint() - startNs) / NS_PER_S).toFixed(1)} s.`)
}

async function recordTake (phones, { durationS, killAfterS, controls }) {
  const [leader] = phones
  const callAll = (commandName) => Promise.all(phones.map((phone) => phone.call(commandName)))
  await callAll('launch')
  await (phones.length === 1 ? leader.call('startSolo', controls) : formRig(phones, controls))

  for (const message of await leader.call('startTake')) console.log(`Warning: ${message}`)
  console.log(`Recording for ${killAfterS ?? durationS} s…`)
  if (killAfterS === undefined) {
    await leader.call('stopTakeAfter', durationS)
    printSavedTake(await callAll('waitForSavedTake'))
  } else {
    const [directories] = await Promise.all([callAll('waitForRecording'), delay(killAfterS * 1000, null, { ref: false })])
    await Promise.all(phones.map((phone) => phone.kill()))
    printInterruptedTake(directories)
  }
}

async function runSimulation (options) {
  mkdirSync(options.outputDirectory, { recursive: true })
  // Ids derive from the seed, so a fixed one would repeat session ids in a reused output directory.
  const phones = Array.from({ length: options.deviceCount }, (_, phoneIndex) =>
    startPhoneProcess({ phoneIndex, outputDirectory: options.outputDirectory, seed: randomInt(2 ** 32) }))
  try {
    await recordTake(phones, options)
  } finally {
    await Promise.all(phones.map((phone) => phone.kill()))
  }
}

await runCommand({ usage: USAGE, parseOptions, runWithOptions: runSimulation })
