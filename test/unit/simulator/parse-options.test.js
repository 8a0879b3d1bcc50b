import { parseOptions } from '#dev/simulate/parse-options.js'

test('every flag has a default', () => {
  expect(parseOptions([], '/home')).toMatchObject({ deviceCount: 4, durationS: 5, killAfterS: undefined, controls: { fps: 30 } })
})

test.each([
  [['--device-count', '0'], '--device-count must be a whole number from 1 to 16, not "0".'],
  [['--device-count', '1.5'], '--device-count must be'],
  [['--duration-s', 'long'], '--duration-s must be'],
  [['--fps', '25'], '--fps must be one of 24, 30, 60'],
  [['--output-directory', ''], '--output-directory must not be empty'],
  [['--duration-s', '2', '--kill-after-s', '2'], '--kill-after-s must be less than --duration-s'],
  [['--phones', '2'], "Unknown option '--phones'"]
])('%j is rejected', (args, expectedMessage) => {
  expect(() => parseOptions(args, '/home')).toThrow(expectedMessage)
})
