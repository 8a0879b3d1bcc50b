import { createExporter } from '#platform/exporter.js'

const PICKED_URI = 'file:///Volumes/My%20Drive/100%25%20%E8%88%9E%E5%8F%B0/'

function createPicker (pickDirectory) {
  const documentPicker = { errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' }, pickDirectory, releaseSecureAccess: jest.fn(async () => null) }
  return { documentPicker, exporter: createExporter({ documentPicker }) }
}

test('shares a percent-encoded directory URL', async () => {
  const share = { open: jest.fn(async () => ({ success: true })) }
  expect(await createExporter({ share }).shareDirectory('/Sessions/a #1?')).toBe('shared')
  expect(share.open).toHaveBeenCalledWith({ url: 'file:///Sessions/a%20%231%3F/', failOnCancel: false })
})

test('reports a dismissed share sheet as cancelled', async () => {
  const share = { open: async () => ({ success: false, dismissedAction: true }) }
  expect(await createExporter({ share }).shareDirectory('/a')).toBe('cancelled')
})

test('decodes the picked URI to a path', async () => {
  const { exporter } = createPicker(async () => ({ uri: PICKED_URI }))
  expect((await exporter.pickDirectory()).path).toBe('/Volumes/My Drive/100% 舞台')
})

test('releases the security scope by the URI that the picker gave', async () => {
  const { exporter, documentPicker } = createPicker(async () => ({ uri: PICKED_URI }))
  await (await exporter.pickDirectory()).release()
  expect(documentPicker.releaseSecureAccess).toHaveBeenCalledWith([PICKED_URI])
})

test('returns null when the picker is cancelled', async () => {
  const { exporter } = createPicker(() => Promise.reject(Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' })))
  expect(await exporter.pickDirectory()).toBeNull()
})

test('rejects when the picker resolves with an error', async () => {
  const { exporter } = createPicker(async () => ({ uri: PICKED_URI, error: 'sourceAccessError' }))
  await expect(exporter.pickDirectory()).rejects.toThrow('sourceAccessError')
})
