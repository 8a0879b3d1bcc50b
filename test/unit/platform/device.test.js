import { EventEmitter } from 'node:events'

import { createDevice } from '#platform/device.js'

function createFixture ({ batteryLevel = 0.5, freeBytes = 1e9 } = {}) {
  const appStateEmitter = new EventEmitter()
  const device = createDevice({
    deviceInfo: { getBatteryLevel: async () => batteryLevel, getFreeDiskStorage: async () => freeBytes },
    captureModule: { getThermalState: () => 'fair', getRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(7).buffer },
    appState: {
      addEventListener (name, listener) {
        appStateEmitter.on(name, listener)
        return { remove: () => appStateEmitter.off(name, listener) }
      }
    }
  })
  return { device, setAppState: (state) => appStateEmitter.emit('change', state) }
}

test('the status has a whole battery percentage, free bytes and the thermal state', async () => {
  const { device } = createFixture({ batteryLevel: Math.fround(0.85), freeBytes: 182e9 })
  expect(await device.getStatus()).toEqual({ batteryPct: 85, freeBytes: 182e9, thermal: 'fair' })
})

test('an unknown battery level is null', async () => {
  expect((await createFixture({ batteryLevel: -1 }).device.getStatus()).batteryPct).toBeNull()
})

test('a failed storage query is null, not a full disk', async () => {
  expect((await createFixture({ freeBytes: 0 }).device.getStatus()).freeBytes).toBeNull()
})

test('random bytes are a Uint8Array', () => {
  expect(createFixture().device.getRandomBytes(2)).toEqual(Uint8Array.of(7, 7))
})

test('app states outside the platform interface are not reported', () => {
  const { device, setAppState } = createFixture()
  const listener = jest.fn()
  device.onAppStateChange(listener)
  setAppState('unknown')
  setAppState('background')
  expect(listener.mock.calls).toEqual([['background']])
})

test('a removed app state listener is not called', () => {
  const { device, setAppState } = createFixture()
  const listener = jest.fn()
  const removeListener = device.onAppStateChange(listener)
  removeListener()
  setAppState('background')
  expect(listener).not.toHaveBeenCalled()
})
