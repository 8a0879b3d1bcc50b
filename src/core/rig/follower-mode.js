// Joins a rig. The camera starts at admission and runs until this phone leaves, whatever happens to the leader.

import { captureModeStarted } from '#core/capture/capture-slice.js'

import { createFollower } from './follower.js'
import { createLeaderLink } from './leader-link.js'
import { rigChanged } from './rig-slice.js'

export function createFollowerMode (services, { rig, joinCode }) {
  const { dispatch, getState, publishReadouts } = services
  let follower = null

  function handleStatus (connection, admission) {
    if (connection === 'connected') handleAdmission(admission)
    if (getState().rig.connection !== connection) dispatch(rigChanged({ connection }))
  }

  function handleAdmission ({ rigName, leaderName }) {
    dispatch(rigChanged({ name: rigName, leaderName }))
    if (follower === null) {
      follower = createFollower({ services, rig: { id: rig.rigId, name: rigName }, send: link.send })
      dispatch(captureModeStarted('follower'))
      publishReadouts()
    }
    follower.handleConnected()
  }

  function handleEnd (reason) {
    if (follower === null) {
      dispatch(rigChanged({ connection: 'idle', joinError: reason }))
      return
    }
    const isRemoved = reason === 'removed'
    follower.stopNow(isRemoved ? 'removed' : 'rigClosed')
    dispatch(rigChanged({ connection: isRemoved ? 'removed' : 'closed' }))
  }

  function stopTake () {
    follower?.stopNow('localStop')
    publishReadouts()
  }

  dispatch(rigChanged({ id: rig.rigId, name: rig.rigName, connection: 'connecting', joinError: null }))
  const link = createLeaderLink({ ...services, rig, joinCode, onStatus: handleStatus, onEnd: handleEnd, onMessage: (...args) => follower.handleMessage(...args) })

  return {
    stopTake,
    getReadouts: () => follower?.getReadouts(),

    update () {
      link.update()
      return follower?.update()
    },

    // The link stays open until the take is saved, so that its report is sent. A take that starts meanwhile is stopped too.
    async close () {
      stopTake()
      await follower?.waitUntilSaved()
      link.send({ t: 'leave' })
      link.close()
      stopTake()
      await follower?.waitUntilSaved()
      await follower?.close()
    }
  }
}
