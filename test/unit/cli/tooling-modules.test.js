import { findToolingModules } from '#cli/tooling-modules.js'

test.each(['bench/run.js', 'cli/verify.js', 'dev/simulator/scheduler.js', 'test/fakes/transport.js'])('%s is tooling', (file) => {
  expect(findToolingModules([`/app/${file}`], '/app')).toEqual([file])
})

test.each(['index.js', 'src/core/device/device-slice.js', 'node_modules/library/dev/index.js'])('%s is not tooling', (file) => {
  expect(findToolingModules([`/app/${file}`], '/app')).toEqual([])
})

test('a project inside a directory named dev is not tooling', () => {
  expect(findToolingModules(['/home/dev/app/index.js'], '/home/dev/app')).toEqual([])
})
