// Runs a rig through a seeded random schedule of faults and button presses, then removes the faults.

import { updateControls } from '#core/camera/camera-actions.js'
import { captureStill, confirmTake, leaveCaptureMode, startSolo, startTake, stopTake } from '#core/capture/capture-actions.js'
import { NS_PER_MS, NS_PER_S } from '#core/common/units.js'
import { admitDevice, joinRig, removeDevice } from '#core/rig/rig-actions.js'
import { PHONE_MODELS } from '#dev/simulator/phone-models.js'
import { createRandom } from '#dev/simulator/random.js'

import { recoverAndFindProblems } from './package-audit.js'
import { createRig, findAdvertisedRig, getDeviceId, readLastSession, readPackages, recordTake } from './rig-helpers.js'
import { createTestWorld } from './test-world.js'

const STEP_COUNT = 30
const STEP_DELAYS_MS = [0, 0, 30, 150, 400, 900, 3500]
const SLEEP_DURATIONS_MS = [500, 6000]
const CONTROL_CHANGES = [
  { fps: 24 }, { fps: 30 }, { fps: 60 }, { logProfile: true }, { logProfile: false }, { parityLocked: true }, { iso: 200 }, { evBias: 1 }, { depthOn: false }
]
// The grid can move by half a period during a take, and an unaligned frame is up to half a period from it.
const MAX_INDEX_ERROR = 1.1
const AMPLE_FREE_BYTES = 64e9

async function pressRecord ({ store }) {
  await store.dispatch(startTake())
  await store.dispatch(confirmTake())
}

function joinAgain ({ world, leader, follower }) {
  const rig = findAdvertisedRig(world, leader)
  if (rig && follower.getState().capture.mode === null) follower.store.dispatch(joinRig({ rig, joinCode: leader.getState().rig.joinCode }))
}

function putToSleep ({ world, phone, pickItem, wakeTimesNs }) {
  const durationMs = pickItem(SLEEP_DURATIONS_MS)
  wakeTimesNs.set(phone, world.scheduler.getTimeNs() + durationMs * NS_PER_MS)
  phone.sleep(durationMs)
}

// Each is [weight, step]. A step does not wait for what it starts, so steps overlap.
const STEPS = [
  [14, ({ leader }) => { pressRecord(leader) }],
  [7, ({ leader }) => leader.store.dispatch(stopTake())],
  [4, ({ leader }) => leader.store.dispatch(captureStill())],
  [4, ({ leader, pickItem }) => leader.store.dispatch(updateControls(pickItem(CONTROL_CHANGES)))],
  [1, ({ follower }) => follower.store.dispatch(stopTake())],
  [4, ({ phone }) => phone.setWifi(false)],
  [7, ({ phone }) => phone.setWifi(true)],
  [3, ({ phone }) => phone.dropConnections()],
  [3, ({ phone, pickItem }) => phone.delayDelivery(pickItem([200, 600, 2500]))],
  [2, ({ phone, pickItem }) => phone.setLatencyMs(pickItem([0, 40, 400]))],
  [2, ({ phone, pickItem }) => phone.interruptCamera(pickItem(['call', 'error']))],
  [3, ({ phone }) => phone.getConditions().appState === 'active' && phone.resumeCamera()],
  [2, ({ phone, pickItem }) => phone.setGenlockSignal(pickItem([null, { fps: 30 }, { fps: 25 }]))],
  [1, putToSleep],
  [3, ({ phone, pickItem }) => phone.setAppState(pickItem(['background', 'active', 'active']))],
  [3, ({ phone, pickItem }) => phone.setThermal(pickItem(['nominal', 'nominal', 'serious', 'critical']))],
  [2, ({ phone, pickItem }) => phone.setFreeBytes(pickItem([AMPLE_FREE_BYTES, 1e9, 5e7]))],
  [3, ({ phone, pickItem }) => phone.failWritesFrom(pickItem([null, null, 1, 40]))],
  [1, ({ phone }) => phone.failWriter()],
  [1, ({ phone }) => phone.relaunch()],
  [1, ({ follower }) => follower.relaunch()],
  [1, ({ phone }) => { phone.store.dispatch(leaveCaptureMode()) }],
  [1, ({ leader, follower }) => leader.store.dispatch(removeDevice(getDeviceId(follower)))],
  [3, joinAgain],
  [3, ({ leader, follower }) => leader.store.dispatch(admitDevice(getDeviceId(follower)))]
].flatMap(([weight, step]) => Array(weight).fill(step))

async function removeFaults (world, phones) {
  for (const phone of phones) {
    phone.setWifi(true)
    phone.setLatencyMs(0)
    phone.setGenlockSignal(null)
    phone.setAppState('active')
    phone.setThermal('nominal')
    phone.setFreeBytes(AMPLE_FREE_BYTES)
    phone.failWritesFrom(null)
    phone.resumeCamera()
  }
  await world.advanceTime(12000)
  phones[0].store.dispatch(stopTake())
  await world.advanceTime(2000)
}

// Every phone that is still in the rig records with it; the others leave and record alone.
async function findPhonesThatCannotRecord (world, phones) {
  const [leader] = phones
  const isInRig = (phone) => leader.getState().capture.mode === 'leader' && (phone === leader || phone.getState().rig.connection === 'connected')
  const soloPhones = phones.filter((phone) => !isInRig(phone))
  for (const phone of soloPhones) await phone.dispatch(startSolo())
  const packageCounts = phones.map((phone) => readPackages(world, phone).length)
  for (const phone of new Set([leader, ...soloPhones])) await recordTake(world, phone, 700)
  return phones
    .filter((phone, index) => readPackages(world, phone).length !== packageCounts[index] + 1 || readLastSession(world, phone).state !== 'complete')
    .map((phone) => `${phone.getState().settings.displayName} cannot record`)
}

// Each phone records a take at the frame rate of its grid, and its frame numbers stay near its frame times.
function findTimingProblems (world, phone) {
  return readPackages(world, phone).filter(({ session }) => session.kind === 'take' && session.state === 'complete').flatMap(({ directoryName, session, readFrames }) => {
    const { originNs, periodNs } = session.frameGrid
    if (Math.round(NS_PER_S / periodNs) !== session.settings.fps) return [`${directoryName}: ${session.settings.fps} fps on a grid with periodNs ${periodNs}`]
    const frame = readFrames().find(({ rigTimeNs, rigFrameIndex }) => Math.abs((rigTimeNs - originNs) / periodNs - rigFrameIndex) > MAX_INDEX_ERROR)
    return frame ? [`${directoryName}: frame ${frame.index} has the wrong rigFrameIndex ${frame.rigFrameIndex}`] : []
  })
}

// Resolves with the problems found, and the number of packages that the schedule itself produced.
export async function runRandomSchedule (seed) {
  const { pickItem } = createRandom(seed)
  const world = createTestWorld({ seed })
  const phones = await createRig(world, { followers: [{ model: PHONE_MODELS.iphone15Pro }, { model: pickItem(Object.values(PHONE_MODELS)) }] })
  const [leader, ...followers] = phones
  // A sleeping phone gets no fault: its camera cannot run, nor its app become active, while its clock is paused.
  const wakeTimesNs = new Map()
  const isAwake = (phone) => world.scheduler.getTimeNs() > (wakeTimesNs.get(phone) ?? -Infinity)

  for (let index = 0; index < STEP_COUNT; index++) {
    const [runStep, phone, follower] = [pickItem(STEPS), pickItem(phones), pickItem(followers)]
    if (isAwake(phone)) await runStep({ world, leader, pickItem, phone, follower, wakeTimesNs })
    await world.advanceTime(pickItem(STEP_DELAYS_MS))
  }
  await world.waitUntil(() => phones.every(isAwake))
  await removeFaults(world, phones)
  const packageCount = phones.flatMap((phone) => readPackages(world, phone)).length
  const problems = await findPhonesThatCannotRecord(world, phones)
  for (const phone of phones) problems.push(...await recoverAndFindProblems(world, phone), ...findTimingProblems(world, phone))
  world.dispose()
  return { problems, packageCount }
}
