// The rig's details over the viewfinder: the overview or one member on a leader, and this phone's sync on a follower.

import { useState } from 'react'
import { useSelector } from 'react-redux'

import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { MemberSheet } from '#views/components/rig/member-sheet.jsx'
import { RigOverview } from '#views/components/rig/rig-overview.jsx'
import { SyncDetails } from '#views/components/rig/sync-details.jsx'

function FollowerSheet ({ onClose }) {
  const sync = useSelector((state) => state.rig.sync)
  return <BottomSheet title='This phone' onClose={onClose}><SyncDetails sync={sync} /></BottomSheet>
}

// With an `initialDeviceId` it shows that member alone; with null it starts at the overview.
export function RigSheet ({ initialDeviceId, onClose }) {
  const isFollower = useSelector((state) => state.capture.mode === 'follower')
  const [selectedDeviceId, setSelectedDeviceId] = useState(null)
  if (isFollower) return <FollowerSheet onClose={onClose} />
  if (initialDeviceId !== null) return <MemberSheet deviceId={initialDeviceId} onClose={onClose} />
  if (selectedDeviceId !== null) return <MemberSheet deviceId={selectedDeviceId} onClose={() => setSelectedDeviceId(null)} />
  return <BottomSheet title='Rig' onClose={onClose}><RigOverview onSelectMember={setSelectedDeviceId} /></BottomSheet>
}
