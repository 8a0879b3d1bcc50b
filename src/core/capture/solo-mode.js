import { createCoordinator } from './coordinator.js'

export function createSoloMode (services) {
  const coordinator = createCoordinator({ services, rig: null, roster: { getMembers: () => [] } })
  return {
    coordinator,
    stopTake: coordinator.stopTake,
    getReadouts: () => coordinator.getReadouts(coordinator.getPhones()),

    update () {
      const phones = coordinator.getPhones()
      coordinator.update(phones)
      return coordinator.getReadouts(phones)
    },

    async close () {
      await coordinator.finishTakes()
      await coordinator.close()
    }
  }
}
