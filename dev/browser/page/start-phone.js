// A phone of the dev page. Its files, settings and exports are under one directory, so they outlive the page.

import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

import { getDefaultDisplayName } from '../platform/browser-world.js'
import { createDiskExporter, createDiskKeyValueStore } from '../platform/disk-services.js'

export const getPhoneDirectory = (phoneIndex) => `/phone-${phoneIndex + 1}`

export async function startPhone (world, { phoneIndex, modelKey }) {
  const phoneDirectory = getPhoneDirectory(phoneIndex)
  const defaultItems = { settings: JSON.stringify({ displayName: getDefaultDisplayName(phoneIndex) }) }
  const phone = await world.createPhone({
    phoneIndex,
    model: PHONE_MODELS[modelKey],
    documentsDirectory: `${phoneDirectory}/Documents`,
    platformOverrides: ({ fileSystem }) => ({
      exporter: createDiskExporter({ fileSystem, phoneDirectory }),
      keyValueStore: createDiskKeyValueStore({ fileSystem, phoneDirectory, defaultItems })
    })
  })
  await phone.relaunch()
  return phone
}
