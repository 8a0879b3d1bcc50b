export async function emptyTabs ({ addPhone, tap, capture }) {
  await addPhone()
  await capture('capture')
  await tap('Sessions')
  await capture('sessions')
  await tap('Settings')
  await capture('settings')
}
