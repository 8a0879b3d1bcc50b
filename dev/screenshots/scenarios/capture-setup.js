// The pages before a viewfinder: the mode picker and the permission request.

export async function modePicker ({ addPhone, advanceTime, capture }) {
  const phone = await addPhone({ displayName: 'Front' })
  await capture('mode-picker')
  phone.setWifi(false)
  await advanceTime(300)
  await capture('mode-picker-no-wifi')
}

export async function localNetworkDenied ({ addPhone, tap, advanceTime, capture }) {
  await addPhone({ displayName: 'Balcony, left of the main stairs', permissions: { localNetwork: 'denied' } })
  await tap('Join a rig')
  await advanceTime(6000)
  await capture('join-local-network-denied')
  await tap('Back to Capture')
  await capture('mode-picker-local-network-denied')
}

export async function permissionRequest ({ addPhone, tap, capture }) {
  await addPhone({ permissions: { camera: 'undetermined', microphone: 'undetermined', localNetwork: 'undetermined' } })
  await tap('Lead a rig')
  await capture('permissions-request')
}

export async function permissionDenied ({ addPhone, tap, capture }) {
  await addPhone({ permissions: { camera: 'denied' } })
  await tap('Solo')
  await capture('permissions-denied')
}
