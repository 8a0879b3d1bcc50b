// How the app labels a phone's camera and the settings that it applied (appliedSettingsSchema).

import { formatControlValue } from '#core/camera/control-format.js'
import { FRAME_RATES } from '#core/common/common-schemas.js'
import { joinDetails } from '#views/format/text-format.js'

export const SHORT_CONTROL_LABELS = { iso: 'ISO', shutterS: 'Shutter', wbK: 'WB', tint: 'Tint', focus: 'Focus', evBias: 'EV' }

export const RULER_CONTROL_NAMES = Object.keys(SHORT_CONTROL_LABELS)

export const FRAME_RATE_OPTIONS = FRAME_RATES.map((fps) => ({ value: fps, label: String(fps), accessibilityLabel: formatControlValue('fps', fps) }))

const OPTION_LABELS = { parityLocked: 'Parity', depthOn: 'Depth', matteOn: 'Matte', logProfile: 'Log' }

// `applied.focus` is null under auto focus, but the lens always has a position.
export const getAppliedValue = (applied, name) => applied?.[name === 'focus' ? 'lensPosition' : name] ?? null

export const getOptionLabels = (applied) => Object.keys(OPTION_LABELS).filter((name) => applied[name]).map((name) => OPTION_LABELS[name])

export const formatVideoFormat = ({ width, height, fps }) => joinDetails([`${width}×${height}`, formatControlValue('fps', fps)])

export const formatModel = ({ model, hasDepth }) => joinDetails([model, hasDepth ? 'LiDAR' : 'No depth'])
