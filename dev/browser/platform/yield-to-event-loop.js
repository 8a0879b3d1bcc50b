// Resolves in a new task. A message has neither the 4 ms minimum of nested timers nor their throttling in a hidden tab.

const { port1, port2 } = new MessageChannel()
const resolvers = []
port1.onmessage = () => resolvers.shift()()

export function yieldToEventLoop () {
  port2.postMessage(null)
  return new Promise((resolve) => resolvers.push(resolve))
}
