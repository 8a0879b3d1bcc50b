import { selectFormat } from '#core/camera/format-selection.js'

const createFormat = (width, height, changes) => ({ width, height, maxFps: 60, supportsDepth: false, supportsLog: false, ...changes })
const CONTROLS = { fps: 30, depthOn: false, logProfile: false }

test('prefers 1920×1440', () => {
  const formats = [createFormat(640, 480), createFormat(1920, 1440), createFormat(4032, 3024), createFormat(1920, 1080)]
  expect(selectFormat(formats, CONTROLS)).toMatchObject({ width: 1920, height: 1440 })
})

test('prefers 4:3 to a nearer size', () => {
  expect(selectFormat([createFormat(1920, 1080), createFormat(1024, 768)], CONTROLS)).toMatchObject({ width: 1024, height: 768 })
})

test('takes 16:9 where only that has log', () => {
  const formats = [createFormat(1920, 1440), createFormat(1920, 1080, { supportsLog: true })]
  expect(selectFormat(formats, { ...CONTROLS, logProfile: true })).toMatchObject({ height: 1080, logProfile: true })
})

test('keeps the frame rate and drops depth', () => {
  const formats = [createFormat(1920, 1440), createFormat(1920, 1440, { maxFps: 30, supportsDepth: true })]
  expect(selectFormat(formats, { ...CONTROLS, fps: 60, depthOn: true })).toMatchObject({ fps: 60, depthOn: false })
})

test('keeps depth and drops log', () => {
  const formats = [createFormat(1920, 1440, { supportsLog: true }), createFormat(1920, 1440, { supportsDepth: true })]
  expect(selectFormat(formats, { fps: 30, depthOn: true, logProfile: true })).toMatchObject({ depthOn: true, logProfile: false })
})

test('lowers a frame rate that no format reaches', () => {
  expect(selectFormat([createFormat(1920, 1440, { maxFps: 30 })], { ...CONTROLS, fps: 60 }).fps).toBe(30)
})
