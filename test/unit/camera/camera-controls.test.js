import { CONTROL_STOPS, DEFAULT_CONTROLS, getControlLockReason, mergeControls } from '#core/camera/camera-controls.js'

const merge = (changes, { controls = DEFAULT_CONTROLS, isTakeActive = false } = {}) =>
  mergeControls({ controls, changes, applied: { wbK: 4312, tint: 7 }, isTakeActive })

test.each([['shutterS', 1 / 30, 1 / 8000], ['wbK', 2000, 10000], ['tint', -150, 150], ['focus', 0, 1], ['evBias', -8, 8]])(
  'the stops of %s span its range', (name, firstStop, lastStop) => {
    expect([CONTROL_STOPS[name][0], CONTROL_STOPS[name].at(-1)]).toEqual([firstStop, lastStop])
  })

test('the shutter stops include the flicker-free ones', () => {
  expect(CONTROL_STOPS.shutterS).toEqual(expect.arrayContaining([1 / 50, 1 / 60, 1 / 100, 1 / 120]))
})

test('a manual tint fixes the temperature where the camera has it', () => {
  expect(merge({ tint: 20 })).toMatchObject({ wbK: 4300, tint: 20 })
})

test('Auto temperature makes the tint Auto too', () => {
  expect(merge({ wbK: null }, { controls: merge({ wbK: 5600 }) })).toMatchObject({ wbK: null, tint: null })
})

test('bias is locked, with a reason, while ISO and shutter are both manual', () => {
  const controls = merge({ iso: 200, shutterS: 1 / 100 })
  expect(getControlLockReason('evBias', { controls, isTakeActive: false })).toBe('Set ISO or shutter to Auto to use bias')
})

test('parity lock holds the exposure during a take', () => {
  expect(merge({ iso: 800 }, { controls: merge({ parityLocked: true, iso: 200 }), isTakeActive: true }).iso).toBe(200)
})

test('a value outside the range is refused', () => {
  expect(() => merge({ focus: 1.5 })).toThrow('1.5')
})
