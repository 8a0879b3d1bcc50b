import { useCallback, useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { closeSessionDetail, dismissSessionOperation, loadSessionDetail } from '#core/sessions/sessions-actions.js'
import { selectSessionDetail, selectSessionEntry, selectSessionOperation } from '#core/sessions/sessions-slice.js'
import { EmptyState } from '#views/components/common/empty-state.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { TextButton } from '#views/components/common/text-button.jsx'
import { PackageSection } from '#views/components/sessions/package-section.jsx'
import { RenameDialog } from '#views/components/sessions/rename-dialog.jsx'
import { SessionActions } from '#views/components/sessions/session-actions.jsx'
import { SessionContent } from '#views/components/sessions/session-content.jsx'
import { SessionHeading } from '#views/components/sessions/session-heading.jsx'
import { useForegroundEffect } from '#views/hooks/use-foreground-effect.js'
import { Page } from '#views/layouts/page.jsx'

// The package is read again on each return, because the Files app may have changed it.
function useOpenDetail (directoryName) {
  const dispatch = useDispatch()
  useForegroundEffect(useCallback(() => dispatch(loadSessionDetail(directoryName)), [dispatch, directoryName]))
  useEffect(() => () => {
    dispatch(closeSessionDetail(directoryName))
    dispatch(dismissSessionOperation(directoryName))
  }, [dispatch, directoryName])
  return useSelector((state) => selectSessionDetail(state, directoryName))
}

function DetailBody ({ entry, detail, onOpenStill }) {
  if (entry.problemMessage) {
    return (
      <>
        <SessionHeading entry={entry} />
        <Notice tone={entry.state === 'damaged' ? 'error' : 'info'} message={entry.problemMessage} />
        <PackageSection entry={entry} />
      </>
    )
  }
  if (!detail?.session) return <Spinner label='Loading session' />
  return (
    <>
      <SessionContent entry={entry} detail={detail} onOpenStill={onOpenStill} />
      <PackageSection entry={entry} />
    </>
  )
}

export function SessionDetailPage ({ navigation, route: { params: { directoryName } } }) {
  const entry = useSelector((state) => selectSessionEntry(state, directoryName))
  const operation = useSelector((state) => selectSessionOperation(state, directoryName))
  const detail = useOpenDetail(directoryName)
  const [isRenaming, setIsRenaming] = useState(false)
  const isDeleted = entry === null && operation?.kind === 'delete'

  useEffect(() => {
    if (isDeleted) navigation.popTo('SessionList')
  }, [isDeleted, navigation])

  if (entry === null) {
    return (
      <Page backLabel='Sessions'>
        {!isDeleted && <EmptyState illustration={<Icon name='folder' size={48} color='textSecondary' />} title='Not here any more' message='This folder was renamed, moved or deleted in Files. Go back for the current list.' />}
      </Page>
    )
  }

  return (
    <Page
      backLabel='Sessions'
      headerAction={!entry.problemMessage && <TextButton label='Rename' isDisabled={operation?.status === 'running'} onPress={() => setIsRenaming(true)} />}
      footer={<SessionActions entry={entry} operation={operation} />}
    >
      <DetailBody entry={entry} detail={detail} onOpenStill={(stillId) => navigation.navigate('StillViewer', { directoryName, stillId })} />
      {isRenaming && <RenameDialog entry={entry} onClose={() => setIsRenaming(false)} />}
    </Page>
  )
}
