// Each file system call is a round trip to native code, so calls on many files run concurrently, in batches.

const BATCH_SIZE = 32

// Rejects with the first error, after the rest of its batch has settled, so that no call outlives the result.
export async function runInBatches (items, processItem) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const outcomes = await Promise.allSettled(items.slice(start, start + BATCH_SIZE).map(processItem))
    const failure = outcomes.find(({ status }) => status === 'rejected')
    if (failure) throw failure.reason
  }
}
