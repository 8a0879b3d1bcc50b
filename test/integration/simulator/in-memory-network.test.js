import { NETWORK_PROFILES } from '#dev/simulator/network-profiles.js'
import { MAX_LINE_BYTES, MAX_SEND_BUFFER_BYTES } from '#platform/tcp-transport.js'
import { createTestWorld } from '#test/support/test-world.js'

async function launchPhone (world) {
  const phone = await world.createPhone()
  const { rigTransport, rigDiscovery } = phone.launch()
  const events = []
  rigTransport.onMessage(({ message }) => events.push(message))
  rigTransport.onClose(() => events.push('closed'))
  return { phone, rigTransport, rigDiscovery, events }
}

async function connectPhones (worldOptions) {
  const world = createTestWorld(worldOptions)
  const server = await launchPhone(world)
  const client = await launchPhone(world)
  const address = { host: server.phone.address, ...await server.rigTransport.listen() }
  const connectionId = await world.runUntilSettled(client.rigTransport.connect(address))
  return { world, server, client, address, connectionId, send: (message) => client.rigTransport.send(connectionId, message) }
}

test('messages arrive in order although their delays differ', async () => {
  const { world, server, send } = await connectPhones({ networkProfile: NETWORK_PROFILES.congested })
  const messages = Array.from({ length: 200 }, (_, seq) => ({ seq }))
  messages.forEach(send)
  await world.advanceTime(1000)
  expect(server.events).toEqual(messages)
})

test('a message passes through JSON', async () => {
  const { world, server, send } = await connectPhones()
  send({ value: NaN, absent: undefined })
  await world.advanceTime(100)
  expect(server.events).toStrictEqual([{ value: null }])
})

test('close arrives after what was sent', async () => {
  const { world, server, client, connectionId, send } = await connectPhones()
  send({ seq: 1 })
  client.rigTransport.close(connectionId)
  await world.advanceTime(100)
  expect([server.events, client.events]).toEqual([[{ seq: 1 }, 'closed'], []])
})

test('without Wi-Fi a connection is silent, and its data arrives when Wi-Fi returns', async () => {
  const { world, server, client, send } = await connectPhones()
  client.phone.setWifi(false)
  send({ seq: 1 })
  await world.advanceTime(10000)
  expect([server.events, client.events]).toEqual([[], []])
  client.phone.setWifi(true)
  await world.advanceTime(1000)
  expect(server.events).toEqual([{ seq: 1 }])
})

test("a force quit closes the phone's connections", async () => {
  const { world, server, client } = await connectPhones()
  client.phone.forceQuit()
  await world.advanceTime(100)
  expect(server.events).toEqual(['closed'])
})

test('dropConnections closes both ends', async () => {
  const { world, server, client } = await connectPhones()
  client.phone.dropConnections()
  await world.advanceTime(1)
  expect([server.events, client.events]).toEqual([['closed'], ['closed']])
})

test('a full send buffer closes the connection', async () => {
  const { world, client, send } = await connectPhones()
  for (let index = 0; index < 8; index++) send({ text: 'x'.repeat(MAX_SEND_BUFFER_BYTES / 8) })
  await world.advanceTime(1)
  expect(client.events).toEqual(['closed'])
})

test.each([['is not JSON', '{'], ['is too long', JSON.stringify('x'.repeat(MAX_LINE_BYTES))]])('a line that %s closes the connection', async (description, line) => {
  const { world, server, address } = await connectPhones()
  const connection = await world.runUntilSettled(world.addRawPeer().connect(address))
  connection.sendLine(line)
  await world.waitUntil(() => connection.isClosed)
  expect(server.events).toEqual(['closed'])
})

test('connecting to a phone without Wi-Fi times out', async () => {
  const { world, server, client, address } = await connectPhones()
  server.phone.setWifi(false)
  await expect(world.runUntilSettled(client.rigTransport.connect(address))).rejects.toThrow('timed out')
})

test('a rig is found while it is advertised', async () => {
  const { world, server, client } = await connectPhones()
  const rig = { rigId: 'id', rigName: 'Stage', port: 1, protocolVersion: 1 }
  const reports = []
  client.rigDiscovery.browse((rigs) => reports.push(rigs))
  server.rigDiscovery.advertise(rig)
  await world.advanceTime(1000)
  server.rigDiscovery.stopAdvertising()
  await world.advanceTime(1000)
  expect(reports).toEqual([[{ ...rig, host: server.phone.address }], []])
})
