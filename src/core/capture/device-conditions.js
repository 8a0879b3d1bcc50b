// The conditions of one phone that the operator must know about, derived from its status.
// A condition is { key, kind, deviceId, message }. Its key stays the same while the condition lasts.

import { describeRejection } from '#core/camera/control-rejections.js'
import { formatBytes } from '#core/common/format-bytes.js'

import { MIN_RECORDING_TIME_S, isNearlyFull } from './storage-estimate.js'

export const createCondition = (device, kind, detail, message) => ({ key: `${device.id}/${kind}/${detail}`, kind, deviceId: device.id, message })

export function findThermalConditions ({ device }) {
  const { displayName, thermal } = device
  if (thermal === 'critical') return [createCondition(device, 'thermal', thermal, `${displayName} is too hot to record. Let it cool down.`)]
  if (thermal === 'serious') return [createCondition(device, 'thermal', thermal, `${displayName} is hot and may stop early.`)]
  return []
}

export function findStorageConditions ({ device, storageReserveBytes, estimatedBytesPerS }) {
  if (device.freeBytes === null) return []
  const createConditions = (detail, text) => [createCondition(device, 'storage', detail, `${device.displayName} has ${formatBytes(device.freeBytes)} of storage left, ${text}`)]
  if (isNearlyFull(device)) return createConditions('full', 'too little to record. Delete or export some takes.')
  if (device.freeBytes < estimatedBytesPerS * MIN_RECORDING_TIME_S) return createConditions('low', 'less than 5 minutes of recording.')
  if (device.freeBytes < storageReserveBytes) return createConditions('reserve', `below its ${formatBytes(storageReserveBytes)} reserve.`)
  return []
}

export const createRejectionCondition = (status, rejection) =>
  createCondition(status.device, 'controlRejected', `${rejection.name}=${rejection.requestedValue}`, describeRejection(rejection, status))

export const createLostCondition = (device) =>
  createCondition(device, 'lostDevice', 'lost', `${device.displayName} is not responding. Check its Wi-Fi; it reconnects by itself.`)

export const findConditions = (status) => [
  ...findThermalConditions(status),
  ...findStorageConditions(status),
  ...status.rejections.map((rejection) => createRejectionCondition(status, rejection))
]
