import { resolveExposure } from '#core/camera/exposure.js'

const format = { fps: 30, minIso: 32, maxIso: 3200, minShutterS: 1 / 20000, maxShutterS: 1 }
const metered = { iso: 100, shutterS: 1 / 100 }

test('a manual shutter moves the ISO by as many stops', () => {
  expect(resolveExposure({ controls: { iso: null, shutterS: 1 / 400 }, metered, format })).toEqual({ iso: 400, shutterS: 1 / 400 })
})

test('a manual ISO moves the shutter by as many stops', () => {
  expect(resolveExposure({ controls: { iso: 400, shutterS: null }, metered, format })).toEqual({ iso: 400, shutterS: 1 / 400 })
})

test('a shutter as long as the frame leaves a margin for steering', () => {
  const { shutterS } = resolveExposure({ controls: { iso: 100, shutterS: 1 / 30 }, metered, format })
  expect(shutterS).toBeLessThan(1 / 30)
  expect(shutterS).toBeGreaterThan(1 / 30.5)
})

test('a metered shutter that is too long is made up in ISO', () => {
  const { iso } = resolveExposure({ controls: { iso: null, shutterS: null }, metered: { iso: 100, shutterS: 1 / 15 }, format })
  expect(iso).toBeCloseTo(201, 0)
})
