// The phones on the page, in index order. The list is kept in localStorage; removing a phone keeps its files.

import { createEmitter } from '#core/common/emitter.js'
import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'

import { startPhone } from './start-phone.js'

const STORAGE_KEY = 'phaseline.phones'
const DEFAULT_PHONES = ['iphone17Pro', 'iphone15Pro', 'iphone15'].map((modelKey, phoneIndex) => ({ phoneIndex, modelKey }))
// One more than a rig admits, so that a full rig can refuse a phone.
const MAX_PHONE_COUNT = MAX_DEVICE_COUNT + 1

export function createPhoneList (world) {
  const changeEmitter = createEmitter()
  // `{ phoneIndex, modelKey, phone }`; `phone` is absent until its app has launched.
  let entries = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? DEFAULT_PHONES

  function setEntries (newEntries) {
    entries = newEntries.toSorted((a, b) => a.phoneIndex - b.phoneIndex)
    localStorage.setItem(STORAGE_KEY, JSON.stringify(entries, ['phoneIndex', 'modelKey']))
    changeEmitter.emit()
  }

  async function startEntry (entry) {
    const phone = await startPhone(world, entry)
    setEntries(entries.map((otherEntry) => otherEntry === entry ? { ...entry, phone } : otherEntry))
  }

  function addPhone (modelKey) {
    let phoneIndex = 0
    while (entries[phoneIndex]?.phoneIndex === phoneIndex) phoneIndex++
    const entry = { phoneIndex, modelKey }
    setEntries([...entries, entry])
    startEntry(entry)
  }

  function removePhone (phoneIndex) {
    const removedEntry = entries.find((entry) => entry.phoneIndex === phoneIndex)
    removedEntry.phone.forceQuit()
    setEntries(entries.filter((entry) => entry !== removedEntry))
  }

  entries.forEach(startEntry)
  return { subscribe: changeEmitter.subscribe, getEntries: () => entries, isFull: () => entries.length >= MAX_PHONE_COUNT, addPhone, removePhone }
}
