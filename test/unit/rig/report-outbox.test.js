import { createReportOutbox } from '#core/rig/report-outbox.js'

function createOutbox () {
  const link = { isConnected: true, sentSeqs: [] }
  const outbox = createReportOutbox(({ seq }) => link.isConnected && link.sentSeqs.push(seq) > 0)
  return { link, outbox }
}

test('keeps a report until there is a connection', () => {
  const { link, outbox } = createOutbox()
  link.isConnected = false
  outbox.addReport({})
  link.isConnected = true
  outbox.resend()
  expect(link.sentSeqs).toEqual([0])
})

test('sends again only what was not acknowledged', () => {
  const { link, outbox } = createOutbox()
  outbox.addReport({})
  outbox.addReport({})
  outbox.acknowledge(1)
  outbox.resend()
  expect(link.sentSeqs).toEqual([0, 1, 1])
})

test('sends a backlog 20 reports ahead of the acknowledgement', () => {
  const { link, outbox } = createOutbox()
  for (let index = 0; index < 100; index++) outbox.addReport({})
  outbox.acknowledge(5)
  expect(link.sentSeqs).toHaveLength(25)
})
