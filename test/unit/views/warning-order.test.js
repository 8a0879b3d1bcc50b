import { sortByUrgency } from '#views/components/capture/warning-order.js'

test('a warning that can cost footage comes before a rejected control', () => {
  const warnings = ['controlRejected', 'thermal', 'lostDevice'].map((kind) => ({ kind }))
  expect(sortByUrgency(warnings).map(({ kind }) => kind)).toEqual(['lostDevice', 'thermal', 'controlRejected'])
})
