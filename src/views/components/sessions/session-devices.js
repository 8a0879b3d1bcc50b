export const findDevice = (session, deviceId) => session.devices.find(({ id }) => id === deviceId)

export const getDeviceName = (session, deviceId) => findDevice(session, deviceId)?.displayName ?? 'Unknown phone'

export const findSyncEntry = (session, deviceId) => session.syncReport.find((entry) => entry.deviceId === deviceId)
