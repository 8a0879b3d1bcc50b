import { captureStill, startTake, stopTake } from '#core/capture/capture-actions.js'
import { createRandom } from '#dev/simulator/random.js'
import { recoverAndFindProblems } from '#test/support/package-audit.js'
import { createRig, createSoloPhone, readLastSession, readPackages, recordTake, startRecording, stopRecording } from '#test/support/rig-helpers.js'
import { createTestWorld } from '#test/support/test-world.js'

const RAPID_TAKE_COUNT = 500
const RAPID_TAKES_TIMEOUT_MS = 600000

const getSummaries = (world, phone) => readPackages(world, phone).map(({ session, readFrames }) => [session.name, session.state, readFrames().length])

test('500 rapid takes are complete, with the same frames on both phones', async () => {
  const world = createTestWorld()
  const random = createRandom(1)
  const [leader, left] = await createRig(world)
  for (let index = 0; index < RAPID_TAKE_COUNT; index++) {
    await leader.dispatch(startTake())
    leader.store.dispatch(startTake())
    await world.advanceTime(Math.floor(random.getUniform(0, 400)))
    leader.store.dispatch(stopTake())
    leader.store.dispatch(stopTake())
    await world.waitUntil(() => leader.getState().capture.take.status === 'idle')
  }
  await world.advanceTime(2000)

  const summaries = getSummaries(world, leader)
  expect(summaries.filter(([, state]) => state === 'complete')).toHaveLength(RAPID_TAKE_COUNT)
  expect(getSummaries(world, left)).toEqual(summaries)
  expect([...await recoverAndFindProblems(world, leader), ...await recoverAndFindProblems(world, left)]).toEqual([])
}, RAPID_TAKES_TIMEOUT_MS)

async function recordTakeWithStill (world, phone) {
  await startRecording(world, phone, 700)
  phone.store.dispatch(captureStill())
  await world.advanceTime(400)
  await stopRecording(world, phone)
}

async function countWritesOfTake () {
  const world = createTestWorld()
  const phone = await createSoloPhone(world)
  const initialWriteCount = phone.getWriteCount()
  await recordTakeWithStill(world, phone)
  return phone.getWriteCount() - initialWriteCount
}

async function findProblemsAfterFullDisk (writeNumber) {
  const world = createTestWorld()
  const phone = await createSoloPhone(world)
  phone.failWritesFrom(writeNumber)
  await recordTakeWithStill(world, phone)
  phone.failWritesFrom(null)
  const problems = await recoverAndFindProblems(world, phone)
  await recordTake(world, phone, 400)
  if (readLastSession(world, phone).state !== 'complete') problems.push('the next take is not complete')
  world.dispose()
  return problems.map((problem) => `write ${writeNumber}: ${problem}`)
}

test('a disk that fills at each write of a take in turn loses no take and leaves the phone able to record', async () => {
  const writeCount = await countWritesOfTake()
  const problems = []
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) problems.push(...await findProblemsAfterFullDisk(writeNumber))
  expect(writeCount).toBeGreaterThan(50)
  expect(problems).toEqual([])
})
