// Each formatter returns NO_VALUE for a value that the camera did not report.

import { formatNumber } from '#views/format/number-format.js'
import { NO_VALUE } from '#views/format/text-format.js'

export const formatIso = (iso) => iso == null ? NO_VALUE : String(Math.round(iso))
export const formatShutter = (shutterS) => shutterS ? `1/${Math.round(1 / shutterS)}` : NO_VALUE
export const formatWhiteBalance = (wbK) => wbK == null ? NO_VALUE : `${Math.round(wbK)}K`
export const formatTint = (tint) => formatNumber(tint, { isSigned: true })
export const formatFocus = (lensPosition) => formatNumber(lensPosition, { fractionDigits: 2 })
export const formatEvBias = (evBias) => formatNumber(evBias, { fractionDigits: 1, isSigned: true })
export const formatResolution = ({ width, height }) => `${width}×${height}`
