// Bundles the app for a browser. The renderer is the only replaced module.

import { createClipEndpoint } from './clip-endpoint.js'
import { createFileEndpoint } from './file-endpoint.js'

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.jsx', '.json']

export function createViteConfig ({ root, dataDirectory }) {
  function addEndpoints ({ middlewares }) {
    middlewares.use('/files', createFileEndpoint(dataDirectory))
    middlewares.use('/clips', createClipEndpoint())
  }

  return {
    root,
    appType: 'mpa',
    define: { global: 'globalThis', __DEV__: 'true' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: { host: '127.0.0.1', cors: false },
    plugins: [{ name: 'simulator-endpoints', configureServer: addEndpoints, configurePreviewServer: addEndpoints }]
  }
}
