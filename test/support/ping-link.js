// A leader that pings one follower ten times a second over a simulated link. The leader's clock is true time.

import { NS_PER_MS, NS_PER_S, NS_PER_US } from '#core/common/units.js'
import { createHostClock } from '#dev/simulator/host-clock.js'
import { NETWORK_PROFILES, sampleLinkDelayNs } from '#dev/simulator/network-profiles.js'
import { createRandom } from '#dev/simulator/random.js'

export const PING_INTERVAL_NS = 100 * NS_PER_MS

const MAX_CLOCK_SKEW = 20e-6
const MAX_TIMER_LATENCY_NS = 2 * NS_PER_MS
const REPLY_TIME_NS = 50 * NS_PER_US

export function createPingLink ({ seed = 1, profile = NETWORK_PROFILES.lowContention } = {}) {
  const random = createRandom(seed)
  const followerClock = createHostClock({
    scheduler: { getTimeNs: () => 0 },
    initialHostTimeNs: random.getUniform(0, 3600 * NS_PER_S),
    skew: random.getUniform(-MAX_CLOCK_SKEW, MAX_CLOCK_SKEW),
    skewRampPpmPerMinute: profile.skewRampPpmPerMinute
  })
  let currentProfile = profile
  let clockStepNs = 0
  let nowNs = 0
  let pendingSamples = []

  const getHostTimeNs = (leaderNs) => followerClock.toHostTimeNs(leaderNs) + clockStepNs

  function sendPing () {
    const sentNs = nowNs + random.getUniform(0, MAX_TIMER_LATENCY_NS)
    const receivedNs = sentNs + sampleLinkDelayNs({ profile: currentProfile, isUplink: false, sentNs, random })
    const repliedNs = receivedNs + REPLY_TIME_NS
    const returnedNs = repliedNs + sampleLinkDelayNs({ profile: currentProfile, isUplink: true, sentNs: repliedNs, random })
    return { t1: Math.round(sentNs), t2: getHostTimeNs(receivedNs), t3: getHostTimeNs(repliedNs), t4: Math.round(returnedNs) }
  }

  return {
    getTimeNs: () => nowNs,
    getHostTimeNs,
    getTrueOffsetNs: (leaderNs) => getHostTimeNs(leaderNs) - leaderNs,
    // Null disconnects the link.
    setProfile (nextProfile) { currentProfile = nextProfile },
    stepFollowerClock (stepNs) { clockStepNs += stepNs },

    // Returns the samples that complete in the next `durationS`, in the order of their completion.
    advanceTime (durationS) {
      const endNs = nowNs + Math.round(durationS * NS_PER_S)
      for (; nowNs < endNs; nowNs += PING_INTERVAL_NS) {
        if (currentProfile) pendingSamples.push(sendPing())
      }
      const samples = pendingSamples.filter(({ t4 }) => t4 <= nowNs).sort((first, second) => first.t4 - second.t4)
      pendingSamples = pendingSamples.filter(({ t4 }) => t4 > nowNs)
      return samples
    }
  }
}
