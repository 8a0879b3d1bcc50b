import { getPackageName, resolvePackageFile } from '#core/sessions/package-layout.js'
import { FORMAT_1_SESSION } from '#test/support/package-fixture.js'

test.each([
  ['Front', 'front'],
  ['Caméra à gauche 2', 'camera-a-gauche-2'],
  ['../a/b', 'a-b'],
  ['正面 🎬', 'phone']
])('the package of the phone "%s" has its local start time and the slug %s', (displayName, slug) => {
  const session = { ...FORMAT_1_SESSION, startedAtUtc: new Date(2027, 0, 10, 14, 32, 5).toISOString(), devices: [{ id: FORMAT_1_SESSION.deviceId, displayName }] }
  expect(getPackageName(session)).toBe(`2027-01-10_143205_${slug}_1a2b3c4d`)
})

test('resolvePackageFile joins a relative path', () => {
  expect(resolvePackageFile('/take', 'stills/a..b/sync.jpg')).toBe('/take/stills/a..b/sync.jpg')
})

test.each(['../x', 'a/../../x', '/etc/x', '', 'a\0b', null, 7])('resolvePackageFile refuses %j', (file) => {
  expect(resolvePackageFile('/take', file)).toBeNull()
})
