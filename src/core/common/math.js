export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value))

export const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length

// The upper of the two middle values when their count is even.
export const getMedian = (values) => Float64Array.from(values).sort()[values.length >> 1]
