import { parseRigServices, toRigService } from '#platform/rig-service.js'

const RIG = { rigId: '3f0c1d52-8a53-4f6e-9d0a-6f1b2c3d4e5f', rigName: 'Studio A', port: 49152, protocolVersion: 1 }
const LONGEST_RIG = { ...RIG, rigName: '🎥'.repeat(32) }

const resolveService = (rig, overrides) => ({ ...toRigService(rig), ipv4: ['192.0.2.7'], ipv6: [], ...overrides })

test('a rig with the longest name is found as it was advertised', () => {
  expect(parseRigServices([resolveService(LONGEST_RIG)])).toEqual([{ ...LONGEST_RIG, host: '192.0.2.7' }])
})

test('the service name fits a DNS label of 63 bytes', () => {
  expect(Buffer.byteLength(toRigService(LONGEST_RIG).name)).toBeLessThanOrEqual(63)
})

test('each TXT entry fits 255 bytes', () => {
  const entrySizes = Object.entries(toRigService(LONGEST_RIG).txt).map((entry) => Buffer.byteLength(entry.join('=')))
  expect(Math.max(...entrySizes)).toBeLessThanOrEqual(255)
})

test('a join code is never advertised', () => {
  expect(toRigService({ ...RIG, joinCode: '4827' })).toEqual(toRigService(RIG))
})

test('a rig of another protocol version is listed', () => {
  expect(parseRigServices([resolveService({ ...RIG, protocolVersion: 7 })])[0].protocolVersion).toBe(7)
})

test('a rig that is published twice is listed once', () => {
  expect(parseRigServices([resolveService(RIG), resolveService(RIG, { name: `${RIG.rigId} (2)` })])).toHaveLength(1)
})

test.each([
  ['IPv4 over IPv6', { ipv4: ['192.0.2.7'], ipv6: ['2001:db8::7'] }, '192.0.2.7'],
  ['routable IPv4 over link-local IPv4', { ipv4: ['169.254.3.4', '192.0.2.7'] }, '192.0.2.7'],
  ['routable IPv6 over link-local addresses', { ipv4: ['169.254.3.4'], ipv6: ['fe80::1', '2001:db8::7'] }, '2001:db8::7'],
  ['link-local IPv4 on a network without DHCP', { ipv4: ['169.254.3.4'], ipv6: ['fe80::1'] }, '169.254.3.4']
])('selects %s', (_, addresses, expectedHost) => {
  expect(parseRigServices([resolveService(RIG, addresses)])[0].host).toBe(expectedHost)
})

test.each([
  ['that is unresolved', { name: RIG.rigId }],
  ['without a TXT record', resolveService(RIG, { txt: {} })],
  ['whose id is not a UUID', resolveService({ ...RIG, rigId: '../Sessions' })],
  ['with a blank name', resolveService({ ...RIG, rigName: ' ' })],
  ['with a name of 33 characters', resolveService({ ...RIG, rigName: 'x'.repeat(33) })],
  ['whose version is not a number', resolveService({ ...RIG, protocolVersion: 'one' })],
  ['on port 0', resolveService({ ...RIG, port: 0 })],
  ['with only a link-local IPv6 address', resolveService(RIG, { ipv4: [], ipv6: ['fe80::1'] })]
])('skips a service %s', (_, service) => {
  expect(parseRigServices([service])).toEqual([])
})
