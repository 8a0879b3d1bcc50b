import { NS_PER_MS } from '#core/common/units.js'

// The two system clocks that give the sleep time are read a moment apart.
const MIN_SLEEP_NS = NS_PER_MS

// Returns a function that counts the pauses of the host clock. Times from different epochs cannot be compared.
export function createClockEpochReader (clock) {
  let sleepTimeNs = clock.getSleepTimeNs()
  let clockEpoch = 0
  return function getClockEpoch () {
    const nextSleepTimeNs = clock.getSleepTimeNs()
    if (nextSleepTimeNs - sleepTimeNs > MIN_SLEEP_NS) {
      sleepTimeNs = nextSleepTimeNs
      clockEpoch++
    }
    return clockEpoch
  }
}
