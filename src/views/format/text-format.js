// Shown for a value that was not measured.
export const NO_VALUE = '–'

export const joinDetails = (parts) => parts.filter(Boolean).join(' · ')

// VoiceOver pauses at a comma, and reads a middle dot aloud.
export const joinSpoken = (parts) => parts.filter(Boolean).join(', ').replaceAll(' · ', ', ')
