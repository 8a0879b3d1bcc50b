import { createWarningList } from '#core/capture/warning-list.js'

const DEVICE_IDS = Array.from({ length: 16 }, (_, index) => `device-${index}`)

const createReport = (kind, message, id = message) => ({ type: 'warning', sessionId: null, warning: { id, kind, message } })

test('late commands on 16 phones do not displace a failed take', () => {
  const warningList = createWarningList()
  warningList.addReport(DEVICE_IDS[0], createReport('takeFailed', 'stopped'))
  for (const latenessMs of [10, 20, 30]) {
    for (const deviceId of DEVICE_IDS) warningList.addReport(deviceId, createReport('lateCommand', `${deviceId} was ${latenessMs} ms late`))
  }
  expect(warningList.getWarnings([]).map(({ message }) => message)).toContain('stopped')
})

test('two phones with the same name each keep their warning', () => {
  const warningList = createWarningList()
  for (const deviceId of DEVICE_IDS.slice(0, 2)) warningList.addReport(deviceId, createReport('takeFailed', 'iPhone stopped', deviceId))
  expect(warningList.getWarnings([])).toHaveLength(2)
})
