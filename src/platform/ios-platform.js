// Assembles the platform of docs/platform-interface.md from the libraries that index.js imports.

import { createCameraPlatform } from '#platform/camera-platform.js'
import { createClock } from '#platform/clock.js'
import { createDevice } from '#platform/device.js'
import { createExporter } from '#platform/exporter.js'
import { createFileSystem } from '#platform/file-system.js'
import { createKeyValueStore } from '#platform/key-value-store.js'
import { createNetwork } from '#platform/network.js'
import { createPermissions } from '#platform/permissions.js'
import { createTcpTransport } from '#platform/tcp-transport.js'
import { createVideoPlayer } from '#platform/video-player.jsx'
import { createZeroconfDiscovery } from '#platform/zeroconf-discovery.js'

const ALL_INTERFACES = '0.0.0.0'

export function createIosPlatform ({
  appState,
  captureModule,
  createAsyncStorage,
  deviceInfo,
  documentPicker,
  netInfo,
  reactNativeFs,
  reactNativePermissions,
  share,
  tcpSocket,
  Video,
  visionCamera,
  Zeroconf
}) {
  const device = createDevice({ deviceInfo, appState, captureModule })
  return {
    ...createCameraPlatform({ visionCamera, captureModule }),
    clock: createClock(captureModule),
    device,
    exporter: createExporter({ share, documentPicker }),
    fileSystem: createFileSystem({ reactNativeFs, captureModule }),
    keyValueStore: createKeyValueStore(createAsyncStorage),
    network: createNetwork({ netInfo, captureModule }),
    permissions: createPermissions({ reactNativePermissions, Zeroconf }),
    rigDiscovery: createZeroconfDiscovery(Zeroconf),
    rigTransport: createTcpTransport(tcpSocket, { host: ALL_INTERFACES, onAppStateChange: device.onAppStateChange }),
    VideoPlayer: createVideoPlayer(Video)
  }
}
