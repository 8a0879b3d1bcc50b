import * as v from 'valibot'

import { MAX_NAME_LENGTH } from '#core/common/common-schemas.js'
import { createId } from '#core/common/ids.js'

import { DEFAULT_SETTINGS, parseStoredSettings, settingsSchema } from './settings-schema.js'
import { settingsChanged } from './settings-slice.js'

const STORAGE_KEY = 'settings'
const NAME_SUFFIX_LENGTH = 4

// iOS names every phone "iPhone", so the default name is the model and a part of the device id.
function createDefaultSettings (device) {
  const deviceId = createId(device)
  const model = device.getInfo().model.slice(0, MAX_NAME_LENGTH - NAME_SUFFIX_LENGTH - 1)
  return { ...DEFAULT_SETTINGS, deviceId, displayName: `${model} ${deviceId.slice(0, NAME_SUFFIX_LENGTH).toUpperCase()}` }
}

// `changes` apply at once. If they cannot be stored, `saveErrorMessage` says so until a later save succeeds.
// Rejects a change that the schema does not accept.
export const updateSettings = (changes) => async (dispatch, getState, { platform }) => {
  const settings = v.parse(settingsSchema, { ...getState().settings, ...changes })
  dispatch(settingsChanged({ ...settings, isLoaded: true }))
  if (getState().settings.isReadOnly) return
  dispatch(settingsChanged({ saveErrorMessage: null }))
  try {
    await platform.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings))
  } catch {
    dispatch(settingsChanged({ saveErrorMessage: 'Settings could not be saved, so they last until the app closes. Free some storage and try again.' }))
  }
}

export const loadSettings = () => async (dispatch, getState, { platform }) => {
  const defaults = createDefaultSettings(platform.device)
  let text
  try {
    text = await platform.keyValueStore.getItem(STORAGE_KEY)
  } catch {
    const saveErrorMessage = 'Your settings could not be read, so these are the defaults and changes are not saved. Reopen the app to try again.'
    dispatch(settingsChanged({ ...defaults, isLoaded: true, isReadOnly: true, saveErrorMessage }))
    return
  }
  await dispatch(updateSettings(parseStoredSettings(text, defaults)))
}
