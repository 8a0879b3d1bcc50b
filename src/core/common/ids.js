import { v4 as createUuid } from 'uuid'

// Hermes has no `crypto`, so the random bytes come from the platform.
export const createId = (device) => createUuid({ random: device.getRandomBytes(16) })
