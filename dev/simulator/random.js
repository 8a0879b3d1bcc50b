// A seeded generator (Mulberry32), so that a simulation repeats exactly.

export function createRandom (seed) {
  let state = seed >>> 0

  function getUint32 () {
    state = (state + 0x6d2b79f5) >>> 0
    let mixed = Math.imul(state ^ (state >>> 15), state | 1)
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61)
    return (mixed ^ (mixed >>> 14)) >>> 0
  }

  // Uniform in the open interval (0, 1), so that its logarithm is finite.
  const getFraction = () => (getUint32() + 0.5) / 2 ** 32

  return {
    getUint32,
    getFraction,
    pickItem: (items) => items[getUint32() % items.length],
    getUniform: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getGaussian: () => Math.sqrt(-2 * Math.log(getFraction())) * Math.cos(2 * Math.PI * getFraction())
  }
}
