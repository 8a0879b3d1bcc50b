import { createEmitter } from '#core/common/emitter.js'
import { POLL_INTERVAL_MS, createNetwork } from '#platform/network.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

// The route to the internet is cellular throughout, so NetInfo reports Wi-Fi as not connected.
function createFixture (overrides) {
  const phone = { wifiAddress: '0.0.0.0', interfaceNames: ['lo0', 'pdp_ip0'], ...overrides }
  const netInfoEmitter = createEmitter()
  const netInfo = {
    configure: jest.fn(),
    fetch: async (type) => ({ type, isConnected: false, details: { ipAddress: phone.wifiAddress } }),
    addEventListener: netInfoEmitter.subscribe
  }
  const network = createNetwork({ netInfo, captureModule: { getNetworkInterfaceNames: () => phone.interfaceNames } })
  return { network, netInfo, phone, emitNetInfoEvent: netInfoEmitter.emit }
}

test('the internet reachability check is off before first use', () => {
  const [configuration] = createFixture().netInfo.configure.mock.lastCall
  expect(configuration.reachabilityShouldRun()).toBe(false)
})

test.each([
  ['cellular alone', {}, false],
  ['Wi-Fi without internet', { wifiAddress: '192.0.2.7' }, true],
  ['hosting a Personal Hotspot', { interfaceNames: ['lo0', 'pdp_ip0', 'bridge100'] }, true]
])('hasWifi for %s', async (_, phone, hasWifi) => {
  expect(await createFixture(phone).network.getStatus()).toEqual({ hasWifi })
})

test('a NetInfo event is reported without waiting for the poll', async () => {
  const { network, emitNetInfoEvent } = createFixture({ wifiAddress: '192.0.2.7' })
  const listener = jest.fn()
  network.onChange(listener)
  emitNetInfoEvent()
  await jest.advanceTimersByTimeAsync(0)
  expect(listener.mock.calls).toEqual([[{ hasWifi: true }]])
})

test('a change without a NetInfo event is reported once', async () => {
  const { network, phone } = createFixture()
  const listener = jest.fn()
  network.onChange(listener)
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)
  phone.wifiAddress = '192.0.2.7'
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS)
  expect(listener.mock.calls).toEqual([[{ hasWifi: false }], [{ hasWifi: true }]])
})

test('a reading that completes after the listener is removed is dropped', async () => {
  const { network, emitNetInfoEvent } = createFixture()
  const listener = jest.fn()
  const removeListener = network.onChange(listener)
  emitNetInfoEvent()
  removeListener()
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)
  expect(listener).not.toHaveBeenCalled()
})
