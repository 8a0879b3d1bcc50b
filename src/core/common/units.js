export const NS_PER_US = 1e3
export const NS_PER_MS = 1e6
export const NS_PER_S = 1e9
export const BYTES_PER_MB = 1e6
export const BYTES_PER_GB = 1e9

export const toMicroseconds = (durationNs) => Math.round(durationNs / NS_PER_US)
