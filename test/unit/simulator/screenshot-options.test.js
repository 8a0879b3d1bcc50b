import { parseOptions } from '#dev/screenshots/parse-options.js'

test('a prefix selects each scenario file that starts with it', () => {
  expect(parseOptions(['rig'], '/home').fileNames).toEqual(['rig-setup', 'rig-viewfinder'])
})

test('relative paths start at the working directory', () => {
  const options = parseOptions(['readme', '--output-directory', 'images', '--picture', 'cover.png'], '/home')
  expect(options).toMatchObject({ outputDirectory: '/home/images', picturePath: '/home/cover.png' })
})

test.each([
  [['rig', 'unknown'], 'No scenario file starts with "unknown"'],
  [['--variants', 'small,tiny'], '--variants takes small, medium, large, large-text, not "small,tiny".'],
  [['rig', '--picture', 'cover.png'], '--picture takes one scenario file'],
  [['--only', '('], 'Invalid regular expression']
])('%j is rejected', (args, expectedMessage) => {
  expect(() => parseOptions(args, '/home')).toThrow(expectedMessage)
})
