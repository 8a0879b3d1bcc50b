export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value))

export const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length
