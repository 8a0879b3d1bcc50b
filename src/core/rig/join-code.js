// The join code, and the limit on guessing it. The limit is for each address, so one phone's guesses lock out no other.

import { NS_PER_S } from '#core/common/units.js'

import { JOIN_CODE_LENGTH } from './protocol.js'
import { createRateLimiter } from './rate-limiter.js'

const MAX_WRONG_CODE_COUNT = 5
const WRONG_CODE_WINDOW_NS = 60 * NS_PER_S

export function createJoinCode ({ clock, device }) {
  const randomNumber = device.getRandomBytes(6).reduce((number, byte) => number * 256 + byte, 0)
  const code = String(randomNumber % 10 ** JOIN_CODE_LENGTH).padStart(JOIN_CODE_LENGTH, '0')
  const limitersByAddress = new Map()

  // Returns null for the right code, or the reason to refuse. A limited address is refused whatever it sends.
  function checkCode (address, joinCode) {
    for (const [limitedAddress, limiter] of limitersByAddress) {
      if (limiter.isExpired()) limitersByAddress.delete(limitedAddress)
    }
    const limiter = limitersByAddress.get(address) ?? createRateLimiter({ clock, maxCount: MAX_WRONG_CODE_COUNT, windowNs: WRONG_CODE_WINDOW_NS })
    if (limiter.isExhausted()) return 'rateLimited'
    if (joinCode === code) return null
    limiter.addEvent()
    limitersByAddress.set(address, limiter)
    return 'wrongCode'
  }

  return { code, checkCode }
}
