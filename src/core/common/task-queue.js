// Runs asynchronous tasks one at a time, in order. A task that rejects does not block the next.
export function createTaskQueue () {
  let lastTask = Promise.resolve()
  return function enqueueTask (runTask) {
    const task = lastTask.then(runTask)
    lastTask = task.catch(() => {})
    return task
  }
}
