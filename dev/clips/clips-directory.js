import { join } from 'node:path'

// Holds one directory for each angle: angle-0, angle-1 and so on.
export const CLIPS_DIRECTORY = join(import.meta.dirname, 'data')
