// A sample is one ping: the leader sends at t1, the follower receives at t2 and replies at t3, and the
// leader receives at t4. All four are nanoseconds.

import { NS_PER_S } from '#core/common/units.js'

const MAX_EXCHANGE_DURATION_NS = 10 * NS_PER_S

// Follower time minus leader time, if both directions took equally long.
export const getSampleOffsetNs = ({ t1, t2, t3, t4 }) => ((t2 - t1) + (t3 - t4)) / 2

export const getRoundTripNs = ({ t1, t2, t3, t4 }) => (t4 - t1) - (t3 - t2)

// False for timestamps out of order, and for a ping that waited out an outage.
export const isUsableSample = ({ t1, t2, t3, t4 }) => [t4 - t1, t3 - t2].every((durationNs) => durationNs >= 0 && durationNs <= MAX_EXCHANGE_DURATION_NS)
