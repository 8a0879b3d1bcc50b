// platform.recorder, over the native module. Nitro gives undefined for a missing value and can throw before it
// returns a promise; the platform gives null and rejects.

import { createEmitter } from '#core/common/emitter.js'

const toTakeEnd = (result) => ({
  ...result,
  errorMessage: result.errorMessage ?? null,
  firstRigTimeNs: result.firstRigTimeNs ?? null,
  lastRigTimeNs: result.lastRigTimeNs ?? null,
  firstRigFrameIndex: result.firstRigFrameIndex ?? null,
  lastRigFrameIndex: result.lastRigFrameIndex ?? null
})

export function createRecorder (captureModule) {
  const takeEnds = createEmitter()
  captureModule.setTakeEndListener((result) => takeEnds.emit(toTakeEnd(result)))

  return {
    setTiming: (timing) => captureModule.setTiming(timing),
    startTake: async (options) => captureModule.startTake(options),
    stopTake: (stopHostTimeNs) => captureModule.stopTake(stopHostTimeNs),
    onTakeEnd: takeEnds.subscribe,
    releaseTake: () => captureModule.releaseTake(),
    getProgress: () => captureModule.getTakeProgress() ?? null,
    getAudioLevelDb: () => captureModule.getAudioLevelDb() ?? null,
    captureSyncFrame: async ({ directory, hostTimeNs }) => captureModule.captureSyncFrame(directory, hostTimeNs)
  }
}
