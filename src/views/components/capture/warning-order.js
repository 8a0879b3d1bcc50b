// The kinds of warning that can cost footage, the most urgent first. Every other kind follows them.
const URGENT_KINDS = ['takeFailed', 'lostDevice', 'genlockLost', 'thermal', 'storage']

const getUrgencyRank = ({ kind }) => URGENT_KINDS.includes(kind) ? URGENT_KINDS.indexOf(kind) : URGENT_KINDS.length

// Sorts warnings or pre-take findings. Those of equal urgency keep their order.
export const sortByUrgency = (warnings) => [...warnings].sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second))
