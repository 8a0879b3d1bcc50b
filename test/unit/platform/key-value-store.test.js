import { createKeyValueStore } from '#platform/key-value-store.js'

// Like the library's class, its methods need `this`.
class MemoryStorage {
  items = new Map()
  async getItem (key) { return this.items.get(key) ?? null }
  async setItem (key, text) { this.items.set(key, text) }
}

test('an item is read back, also through detached methods', async () => {
  const { getItem, setItem } = createKeyValueStore(() => new MemoryStorage())
  await setItem('settings', '{"fps":30}')
  expect(await getItem('settings')).toBe('{"fps":30}')
})
