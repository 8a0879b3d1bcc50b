// Counts events in fixed windows of `windowNs`.
export function createRateLimiter ({ clock, maxCount, windowNs }) {
  let windowStartNs = -Infinity
  let count = 0

  const isExpired = () => clock.getHostTimeNs() - windowStartNs >= windowNs

  return {
    isExpired,
    isExhausted: () => count >= maxCount && !isExpired(),

    // Returns false if this event is over the limit.
    addEvent () {
      if (isExpired()) {
        windowStartNs = clock.getHostTimeNs()
        count = 0
      }
      return ++count <= maxCount
    }
  }
}
