import { createRecorder } from '#platform/recorder.js'
import { createFakeCameraLibraries } from '#test/support/fake-camera-libraries.js'

function createTestRecorder () {
  const { state, captureModule } = createFakeCameraLibraries()
  return { state, recorder: createRecorder(captureModule) }
}

function receiveTakeEnd (nativeResult) {
  const { state, recorder } = createTestRecorder()
  const results = []
  recorder.onTakeEnd((result) => results.push(result))
  state.listeners.takeEnd(nativeResult)
  return results[0]
}

test('a take without frames ends with null times', () => {
  expect(receiveTakeEnd({ endReason: 'stopped', frameCount: 0 })).toStrictEqual({
    endReason: 'stopped',
    errorMessage: null,
    frameCount: 0,
    firstRigTimeNs: null,
    lastRigTimeNs: null,
    firstRigFrameIndex: null,
    lastRigFrameIndex: null
  })
})

test('a first frame index of zero is not taken for a missing value', () => {
  expect(receiveTakeEnd({ firstRigFrameIndex: 0 }).firstRigFrameIndex).toBe(0)
})

test.each(['getProgress', 'getAudioLevelDb'])('%s is null when the native module has no value', (methodName) => {
  expect(createTestRecorder().recorder[methodName]()).toBeNull()
})

test.each(['startTake', 'captureSyncFrame'])('%s rejects when the native module throws', async (methodName) => {
  await expect(createTestRecorder().recorder[methodName]({ directory: '/take' })).rejects.toThrow('The camera is not running.')
})
