import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { checkLocalNetwork } from '#core/device/device-actions.js'
import { clearJoinError, searchForRigs } from '#core/rig/rig-actions.js'
import { EmptyState } from '#views/components/common/empty-state.jsx'
import { RigIllustration } from '#views/components/common/rig-illustration.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { JOIN_ERRORS } from '#views/components/rig/join-errors.js'
import { RigAccessNotice, selectCanUseRig } from '#views/components/rig/rig-access-notice.jsx'
import { Page } from '#views/layouts/page.jsx'

const NONE_FOUND_DELAY_MS = 6000

function SearchPlaceholder () {
  const [isOverdue, setIsOverdue] = useState(false)
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOverdue(true), NONE_FOUND_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <EmptyState
      illustration={<RigIllustration variant='join' size={160} phoneCount={8} />}
      title={isOverdue ? 'No rigs found' : 'Looking for rigs'}
      message={isOverdue ? 'Tap Lead a rig on one phone, and check that both phones are on the same Wi-Fi.' : 'Rigs on this Wi-Fi network appear here.'}
    >
      <Spinner label={isOverdue ? 'Still searching' : 'Searching'} />
    </EmptyState>
  )
}

// Browses while mounted, so the search restarts when Wi-Fi or the permission returns.
function FoundRigs ({ onSelect }) {
  const dispatch = useDispatch()
  const foundRigs = useSelector((state) => state.rig.foundRigs)
  useEffect(() => dispatch(searchForRigs()), [dispatch])

  if (foundRigs.length === 0) return <SearchPlaceholder />
  return (
    <>
      <Section title='Rigs on this Wi-Fi'>
        {foundRigs.map((rig) => rig.isCompatible
          ? <Row key={rig.rigId} label={rig.rigName} onPress={() => onSelect(rig)} />
          : <Row key={rig.rigId} label={rig.rigName} value={JOIN_ERRORS.versionMismatch.title} valueColor='warning' description={JOIN_ERRORS.versionMismatch.message} />)}
      </Section>
      <Spinner label='Searching for more' />
    </>
  )
}

export function RigSearchPage ({ navigation }) {
  const dispatch = useDispatch()
  const canUseRig = useSelector(selectCanUseRig)
  useEffect(() => { dispatch(checkLocalNetwork()) }, [dispatch])

  function selectRig (rig) {
    dispatch(clearJoinError())
    navigation.navigate('JoinCode', { rig })
  }

  return (
    <Page title='Join a rig' subtitle='Add this phone as one more angle.' backLabel='Capture'>
      {canUseRig ? <FoundRigs onSelect={selectRig} /> : <RigAccessNotice />}
    </Page>
  )
}
