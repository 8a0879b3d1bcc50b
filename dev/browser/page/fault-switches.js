// The conditions that the page can set on a phone. `options` maps a label to a value, and the first is the default.

import { BYTES_PER_GB, BYTES_PER_MB } from '#core/common/units.js'

const createPermissionSwitch = (label, name) => ({
  label,
  options: { Allowed: 'granted', Denied: 'denied', 'Not asked': 'undetermined' },
  applyValue: (phone, status) => phone.setPermission(name, status),
  // iOS ends an app whose privacy settings change.
  needsRelaunch: true
})

export const FAULT_SWITCHES = [
  { label: 'Wi-Fi', options: { On: true, Off: false }, applyValue: (phone, hasWifi) => phone.setWifi(hasWifi) },
  { label: 'Latency', options: { None: 0, '20 ms': 20, '100 ms': 100, '400 ms': 400 }, applyValue: (phone, latencyMs) => phone.setLatencyMs(latencyMs) },
  { label: 'Heat', options: { Nominal: 'nominal', Fair: 'fair', Serious: 'serious', Critical: 'critical' }, applyValue: (phone, thermal) => phone.setThermal(thermal) },
  {
    label: 'Free storage',
    options: { '96 GB': 96 * BYTES_PER_GB, '1 GB': BYTES_PER_GB, '50 MB': 50 * BYTES_PER_MB, Full: 0 },
    applyValue: (phone, freeBytes) => phone.setFreeBytes(freeBytes)
  },
  { label: 'Battery', options: { '86%': 86, '15%': 15, '3%': 3 }, applyValue: (phone, batteryPct) => phone.setBatteryPct(batteryPct) },
  {
    label: 'Interruption',
    options: { None: null, Call: 'call', 'Other app': 'otherApp', Pressure: 'systemPressure' },
    applyValue: (phone, reason) => reason === null ? phone.resumeCamera() : phone.interruptCamera(reason)
  },
  createPermissionSwitch('Camera', 'camera'),
  createPermissionSwitch('Microphone', 'microphone'),
  createPermissionSwitch('Local network', 'localNetwork'),
  { label: 'App', options: { Foreground: 'active', Background: 'background' }, applyValue: (phone, appState) => phone.setAppState(appState) },
  { label: 'Sensor', options: { Steerable: true, 'Fixed rate': false }, applyValue: (phone, isResponsive) => phone.setSensorResponsive(isResponsive) },
  {
    label: 'Genlock',
    options: { Unplugged: null, '24 fps': { fps: 24 }, '30 fps': { fps: 30 }, '60 fps': { fps: 60 }, 'No signal': { fps: null } },
    applyValue: (phone, signal) => phone.setGenlockSignal(signal),
    isAvailable: (model) => model.supportsGenlock
  }
]

// A launch starts in the foreground with an uninterrupted camera.
export const SWITCHES_RESET_BY_LAUNCH = { App: undefined, Interruption: undefined }
