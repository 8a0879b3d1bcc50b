import EventEmitter from 'eventemitter3'

// One event. `subscribe` returns the function that removes the listener.
export function createEmitter () {
  const emitter = new EventEmitter()
  return {
    emit: (event) => { emitter.emit('event', event) },
    subscribe (listener) {
      emitter.on('event', listener)
      return () => { emitter.off('event', listener) }
    }
  }
}
