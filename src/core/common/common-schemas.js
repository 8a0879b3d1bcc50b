// Field schemas that the package format, the rig protocol and the forms share.

import * as v from 'valibot'

export const MAX_NAME_LENGTH = 32
export const MAX_MESSAGE_LENGTH = 400
export const FRAME_RATES = [24, 30, 60]
export const THERMAL_STATES = ['nominal', 'fair', 'serious', 'critical']

export const idSchema = v.pipe(v.string(), v.uuid())
export const numberSchema = v.pipe(v.number(), v.finite())
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
export const utcTimeSchema = v.pipe(v.string(), v.isoTimestamp())
export const messageSchema = v.pipe(v.string(), v.maxLength(MAX_MESSAGE_LENGTH))

// The length is counted in code points, so that an emoji is not two characters.
export const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.check((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)
)

// Returns the text to show beside a field, or null when `schema` accepts `value`.
export function getValidationError (schema, value) {
  return v.safeParse(schema, value).issues?.[0].message ?? null
}
