import { fileURLToPath } from 'node:url'

import { createViteConfig } from './server/create-vite-config.js'

export default createViteConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  dataDirectory: process.env.PHASELINE_DATA_DIRECTORY ?? fileURLToPath(new URL('../../.simulator', import.meta.url))
})
