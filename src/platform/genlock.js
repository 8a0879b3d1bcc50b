// platform.genlock, over the native module.

import { createEmitter } from '#core/common/emitter.js'

export function createGenlock (captureModule) {
  const statusChanges = createEmitter()
  captureModule.setGenlockListener(statusChanges.emit)

  return {
    getStatus: () => captureModule.getGenlockStatus(),
    onChange: statusChanges.subscribe,
    follow: async (fps) => captureModule.followGenlock(fps),
    unfollow: async () => captureModule.unfollowGenlock()
  }
}
