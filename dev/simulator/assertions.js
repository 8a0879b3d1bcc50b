// The simulated platform rejects what a phone rejects, and what docs/platform-interface.md forbids.

export function assertState (condition, message) {
  if (!condition) throw new Error(message)
}

export function assertInRange (name, value, minimum = -Infinity, maximum = Infinity) {
  if (!Number.isFinite(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be a finite number from ${minimum} to ${maximum}, not ${value}`)
  }
}

export function assertOneOf (name, value, allowedValues) {
  if (!allowedValues.includes(value)) throw new RangeError(`${name} must be one of ${allowedValues.join(', ')}, not ${value}`)
}

export const assertBoolean = (name, value) => assertOneOf(name, value, [true, false])
