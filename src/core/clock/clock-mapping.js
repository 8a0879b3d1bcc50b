// A mapping `{ hostAnchorNs, rigAnchorNs, rate }` is a line from host time to rig time.

export const toRigTimeNs = ({ hostAnchorNs, rigAnchorNs, rate }, hostTimeNs) => Math.round(rigAnchorNs + (hostTimeNs - hostAnchorNs) * rate)

export const toHostTimeNs = ({ hostAnchorNs, rigAnchorNs, rate }, rigTimeNs) => Math.round(hostAnchorNs + (rigTimeNs - rigAnchorNs) / rate)

// Rig time is the leader's host time, zero at `hostTimeNs`.
export const createLeaderMapping = (hostTimeNs) => ({ hostAnchorNs: hostTimeNs, rigAnchorNs: 0, rate: 1 })
