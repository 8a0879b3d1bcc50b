const UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

// Decimal units, as iOS shows them: "612 MB", "9.4 GB", "2 GB".
export function formatBytes (sizeBytes) {
  let size = sizeBytes
  let unitIndex = 0
  while (size >= 999.5 && unitIndex < UNITS.length - 1) {
    size /= 1000
    unitIndex++
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${UNITS[unitIndex]}`
}
