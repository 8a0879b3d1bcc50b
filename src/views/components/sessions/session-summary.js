// What the list says about its entries (see sessions-slice.js).

import { NS_PER_S } from '#core/common/units.js'
import { formatCount, formatSize } from '#views/format/number-format.js'
import { joinDetails } from '#views/format/text-format.js'
import { formatDay, formatDuration, formatTimeOfDay } from '#views/format/time-format.js'

const PROBLEM_TITLES = { damaged: 'Unreadable take', newerFormat: 'Update to open', notPackage: 'Added in Files' }

// SectionList sections. `entries` are sorted, so those of one day are adjacent.
export function groupEntriesByDay (entries, nowMs) {
  const sections = []
  for (const entry of entries) {
    const title = entry.startedAtUtc ? formatDay(entry.startedAtUtc, nowMs) : 'Other folders'
    if (sections[sections.length - 1]?.title !== title) sections.push({ key: title, title, data: [] })
    sections[sections.length - 1].data.push(entry)
  }
  return sections
}

export function formatLibrarySummary (entries) {
  const sessionEntries = entries.filter((entry) => entry.sessionId !== null)
  const sizeBytes = sessionEntries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0)
  return joinDetails([formatCount(sessionEntries.length, 'session'), `${formatSize(sizeBytes)} on this phone`])
}

// A package's size is measured when its take ends or is recovered.
export const formatEntrySize = (entry) => ['recording', 'interrupted'].includes(entry.state) ? null : formatSize(entry.sizeBytes)

const formatEntryDuration = (entry) => entry.durationNs === null ? null : formatDuration(entry.durationNs / NS_PER_S)

export const getEntryTitle = (entry) => PROBLEM_TITLES[entry.state] ?? entry.name

export function getEntryLines (entry) {
  if (entry.problemMessage) return [entry.directoryName]
  return [
    joinDetails([formatTimeOfDay(entry.startedAtUtc), formatEntryDuration(entry), entry.stillCount > 0 && formatCount(entry.stillCount, 'still'), entry.isDuplicate && 'Copy']),
    joinDetails([formatCount(entry.deviceCount, 'phone'), formatEntrySize(entry), entry.state === 'interrupted' && 'Open to recover'])
  ]
}
