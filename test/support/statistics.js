// The nearest-rank 95th percentile of the magnitudes of `values`.
export const getAbsoluteP95 = (values) => Float64Array.from(values, Math.abs).sort()[Math.ceil(0.95 * values.length) - 1]

export const getAbsoluteMax = (values) => values.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0)
