// Says what each phone made of a control. `phones` is `[{ device, applied }]`, with this phone first.

import { formatControlValue } from '#core/camera/control-format.js'
import { findRejections } from '#core/camera/control-rejections.js'

const MAX_LISTED_COUNT = 2

function formatList (items) {
  const hiddenCount = items.length - MAX_LISTED_COUNT
  const listedText = items.slice(0, MAX_LISTED_COUNT).join(', ')
  return hiddenCount > 0 ? `${listedText} and ${hiddenCount} more` : listedText
}

// Returns null unless a running camera applied another value than `controls[name]`.
export function describeAppliedDifference (name, controls, phones) {
  const differences = phones
    .filter(({ applied }) => applied !== null)
    .flatMap(({ device, applied }) => findRejections({ controls, applied, hasDepth: device.hasDepth })
      .filter((rejection) => rejection.name === name)
      .map(({ appliedValue }) => ({ device, appliedText: formatControlValue(name, appliedValue) })))
  if (differences.length === 0) return null
  if (phones.length === 1) return `The camera applied ${differences[0].appliedText}.`
  if (differences.length === phones.length && differences.every(({ appliedText }) => appliedText === differences[0].appliedText)) {
    return `Every phone applied ${differences[0].appliedText}.`
  }
  return `Applied ${formatList(differences.map(({ device, appliedText }) => `${appliedText} on ${device.displayName}`))}.`
}

const OPTION_LABELS = {
  depthOn: {
    capabilityName: 'hasDepth',
    purpose: 'Lossless depth with each frame',
    supportText: 'have a depth sensor',
    phoneLacksText: 'No effect: this phone has no depth sensor',
    rigLacksText: 'No effect: no phone has a depth sensor'
  },
  logProfile: {
    capabilityName: 'supportsLog',
    purpose: '10-bit Apple Log, for grading',
    supportText: 'can record log',
    phoneLacksText: 'Not available on this phone',
    rigLacksText: 'Not available on any phone in the rig'
  }
}

export const countSupportingPhones = (name, phones) => phones.filter(({ device }) => device[OPTION_LABELS[name].capabilityName]).length

// The subtitle of the `depthOn` or `logProfile` toggle.
export function describeOption (name, controls, phones) {
  const labels = OPTION_LABELS[name]
  const supportingCount = countSupportingPhones(name, phones)
  if (supportingCount === 0) return phones.length === 1 ? labels.phoneLacksText : labels.rigLacksText

  const inactivePhones = controls[name] ? phones.filter(({ applied }) => applied?.[name] === false) : []
  if (inactivePhones.length > 0 && !phones.some(({ applied }) => applied?.[name])) return `Not available in this format at ${formatControlValue('fps', controls.fps)}`
  if (phones.length === 1) return labels.purpose

  const supportText = `${supportingCount} of ${phones.length} phones ${labels.supportText}`
  return inactivePhones.length === 0 ? supportText : `${supportText}\nNot recorded on ${formatList(inactivePhones.map(({ device }) => device.displayName))}`
}
