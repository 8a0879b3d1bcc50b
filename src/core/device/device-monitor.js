// Keeps this phone's description and condition current.

import { deviceChanged } from './device-slice.js'

const POLL_INTERVAL_MS = 1000

export function createDeviceMonitor ({ platform, dispatch, getState }) {
  let description = null
  let formats = []
  let condition = { batteryPct: null, freeBytes: null, thermal: 'nominal' }

  // A failed read leaves no figure, rather than an old one.
  async function refresh () {
    condition = await platform.device.getStatus().catch(() => ({ ...condition, batteryPct: null, freeBytes: null }))
  }

  async function start () {
    const [capabilities, networkStatus] = await Promise.all([platform.camera.getCapabilities(), platform.network.getStatus(), refresh()])
    formats = capabilities.formats
    description = {
      ...platform.device.getInfo(),
      hasDepth: formats.some((format) => format.supportsDepth),
      supportsLog: formats.some((format) => format.supportsLog),
      supportsGenlock: capabilities.supportsGenlock
    }
    dispatch(deviceChanged({ ...description, ...condition, ...networkStatus }))
    platform.network.onChange((status) => dispatch(deviceChanged(status)))
    platform.clock.setInterval(refresh, POLL_INTERVAL_MS)
  }

  // The specification's Device record.
  function getDevice () {
    const { deviceId, displayName } = getState().settings
    return { id: deviceId, displayName, ...description, ...condition }
  }

  return { start, refresh, getDevice, getCondition: () => condition, getFormats: () => formats }
}
