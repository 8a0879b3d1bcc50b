export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value))
