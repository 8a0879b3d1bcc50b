// A binary min-heap of timers. Timers with equal `timeNs` leave in the order in which they were added.

const isEarlier = (first, second) => first.timeNs < second.timeNs || (first.timeNs === second.timeNs && first.sequence < second.sequence)

export function createTimerQueue () {
  const heap = []
  let nextSequence = 0

  function addTimer (timeNs, callback) {
    const timer = { timeNs, sequence: nextSequence++, callback }
    let index = heap.length
    while (index > 0 && isEarlier(timer, heap[(index - 1) >> 1])) {
      heap[index] = heap[(index - 1) >> 1]
      index = (index - 1) >> 1
    }
    heap[index] = timer
    return timer
  }

  function removeFirstTimer () {
    const lastTimer = heap.pop()
    if (heap.length === 0) return
    let index = 0
    for (let childIndex = 1; childIndex < heap.length; childIndex = 2 * index + 1) {
      if (childIndex + 1 < heap.length && isEarlier(heap[childIndex + 1], heap[childIndex])) childIndex++
      if (isEarlier(lastTimer, heap[childIndex])) break
      heap[index] = heap[childIndex]
      index = childIndex
    }
    heap[index] = lastTimer
  }

  // Infinity when the queue is empty.
  function getNextTimeNs () {
    while (heap.length > 0 && heap[0].callback === null) removeFirstTimer()
    return heap.length > 0 ? heap[0].timeNs : Infinity
  }

  // Runs the timer whose time `getNextTimeNs` has just returned.
  function runNextTimer () {
    const { callback } = heap[0]
    removeFirstTimer()
    callback()
  }

  function cancelTimer (timer) {
    if (timer) timer.callback = null
  }

  return { addTimer, cancelTimer, getNextTimeNs, runNextTimer }
}
