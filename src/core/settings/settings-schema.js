// The app's stored settings. A missing or invalid field takes its default; the others are kept.

import * as v from 'valibot'

import { FRAME_RATES, countSchema, idSchema, nameSchema } from '#core/common/common-schemas.js'
import { BYTES_PER_GB } from '#core/common/units.js'

export const STORAGE_RESERVES_BYTES = [0, 1, 2, 5, 10, 20].map((sizeGb) => sizeGb * BYTES_PER_GB)
const TIME_UNITS = ['us', 'ms']
export const DEFAULT_SETTINGS = { defaultFps: 30, storageReserveBytes: 2 * BYTES_PER_GB, timeUnit: 'us', nextTakeNumber: 1 }

const FIELD_SCHEMAS = {
  deviceId: idSchema,
  displayName: nameSchema,
  defaultFps: v.picklist(FRAME_RATES),
  storageReserveBytes: countSchema,
  timeUnit: v.picklist(TIME_UNITS),
  nextTakeNumber: countSchema
}

export const settingsSchema = v.object(FIELD_SCHEMAS)

export function parseStoredSettings (text, defaults) {
  const fieldSchemas = Object.entries(FIELD_SCHEMAS).map(([name, schema]) => [name, v.fallback(schema, defaults[name])])
  const storedSchema = v.pipe(v.string(), v.parseJson(), v.object(Object.fromEntries(fieldSchemas)))
  const result = v.safeParse(storedSchema, text)
  return result.success ? result.output : defaults
}
