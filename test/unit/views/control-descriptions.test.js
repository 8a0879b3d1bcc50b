import { DEFAULT_CONTROLS } from '#core/camera/camera-controls.js'
import { describeAppliedDifference, describeOption } from '#views/components/capture/control-descriptions.js'

const CONTROLS = { ...DEFAULT_CONTROLS, iso: 4000 }

const createPhone = (displayName, applied, device) => ({ device: { displayName, hasDepth: true, ...device }, applied: applied && { ...CONTROLS, ...applied } })

describe('describeAppliedDifference', () => {
  test('ignores the camera’s rounding', () => {
    expect(describeAppliedDifference('iso', CONTROLS, [createPhone('Front', { iso: 3990 })])).toBeNull()
  })

  test('ignores a phone whose camera is not running', () => {
    expect(describeAppliedDifference('iso', CONTROLS, [createPhone('Front', {}), createPhone('Left', null)])).toBeNull()
  })

  test('names two phones and counts the rest', () => {
    const phones = [createPhone('Front', {}), ...['Left', 'Right', 'Back'].map((name) => createPhone(name, { iso: 2000 }))]
    expect(describeAppliedDifference('iso', CONTROLS, phones)).toBe('Applied 2000 on Left, 2000 on Right and 1 more.')
  })

  test('names no phone when all applied the same value', () => {
    const phones = ['Front', 'Left'].map((name) => createPhone(name, { iso: 2000 }))
    expect(describeAppliedDifference('iso', CONTROLS, phones)).toBe('Every phone applied 2000.')
  })
})

describe('describeOption', () => {
  test('blames the frame rate when a phone with a sensor records no depth', () => {
    expect(describeOption('depthOn', { ...CONTROLS, fps: 60 }, [createPhone('Front', { depthOn: false })])).toBe('Not available in this format at 60 fps')
  })

  test('counts the sensors of a rig while depth is off', () => {
    const phones = [createPhone('Front', { depthOn: false }), createPhone('Left', { depthOn: false }, { hasDepth: false })]
    expect(describeOption('depthOn', { ...CONTROLS, depthOn: false }, phones)).toBe('1 of 2 phones have a depth sensor')
  })
})
