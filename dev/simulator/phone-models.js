// The simulated models. Their ranges are plausible, not measured; they differ so that a rig has to clamp.
// Each format has the clip's size. `maxFps` is the rate that the format offers; `sensorMaxFps` bounds the frame duration.

const VIDEO_FORMAT = { maxFps: 60, sensorMaxFps: 120, supportsDepth: false, supportsLog: false }
const PRO_FORMATS = [
  { ...VIDEO_FORMAT, supportsLog: true },
  { maxFps: 30, sensorMaxFps: 30, supportsDepth: true, supportsLog: true }
]

const BASE_MODEL = { formats: [VIDEO_FORMAT], supportsGenlock: false, minWbK: 1800, maxWbK: 12000 }

export const PHONE_MODELS = {
  iphone17Pro: { ...BASE_MODEL, name: 'iPhone 17 Pro', modelId: 'iPhone18,1', formats: PRO_FORMATS, supportsGenlock: true, minIso: 32, maxIso: 6400 },
  iphone15Pro: { ...BASE_MODEL, name: 'iPhone 15 Pro', modelId: 'iPhone16,1', formats: PRO_FORMATS, minIso: 32, maxIso: 5000 },
  iphone15: { ...BASE_MODEL, name: 'iPhone 15', modelId: 'iPhone15,4', minIso: 64, maxIso: 2000 },
  iphone13: { ...BASE_MODEL, name: 'iPhone 13', modelId: 'iPhone14,5', formats: [{ ...VIDEO_FORMAT, sensorMaxFps: 60 }], minIso: 34, maxIso: 3264, minWbK: 2400 }
}
