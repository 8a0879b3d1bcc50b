import { groupEntriesByDay } from '#views/components/sessions/session-summary.js'

const NOW_MS = new Date(2027, 0, 10, 15).getTime()

const createEntry = (day, hour) => ({ startedAtUtc: new Date(2027, 0, day, hour).toISOString() })
const getEntryCounts = (sections) => sections.map(({ title, data }) => [title, data.length])

test('groups entries by their local day', () => {
  const sections = groupEntriesByDay([createEntry(10, 14), createEntry(10, 0), createEntry(9, 23)], NOW_MS)
  expect(getEntryCounts(sections)).toEqual([['Today', 2], ['Yesterday', 1]])
})

test('entries without a session have their own group', () => {
  const sections = groupEntriesByDay([createEntry(10, 14), { startedAtUtc: null }], NOW_MS)
  expect(getEntryCounts(sections)).toEqual([['Today', 1], ['Other folders', 1]])
})
