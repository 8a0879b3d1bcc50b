import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useMemo, useRef, useState } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { refreshSessions } from '#core/sessions/sessions-actions.js'
import { selectSessionEntries, selectSessionsErrorMessage, selectSessionsStatus } from '#core/sessions/sessions-slice.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.jsx'
import { Divider } from '#views/components/common/divided-list.jsx'
import { EmptyState } from '#views/components/common/empty-state.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { Text } from '#views/components/common/text.jsx'
import { SessionRow } from '#views/components/sessions/session-row.jsx'
import { formatLibrarySummary, groupEntriesByDay } from '#views/components/sessions/session-summary.js'
import { useForegroundEffect } from '#views/hooks/use-foreground-effect.js'
import { usePlatform } from '#views/hooks/use-platform.js'
import { PageTitle } from '#views/layouts/page-header.jsx'
import { PageFrame } from '#views/layouts/page.jsx'

const RowDivider = () => <Divider style={styles.divider} />

const renderDayHeader = ({ section }) => <Text variant='label' color='textSecondary' accessibilityRole='header' style={styles.dayHeader}>{section.title}</Text>

export function SessionListPage ({ navigation }) {
  const dispatch = useDispatch()
  const { clock } = usePlatform()
  const entries = useSelector(selectSessionEntries)
  const status = useSelector(selectSessionsStatus)
  const errorMessage = useSelector(selectSessionsErrorMessage)
  const [isRefreshing, setIsRefreshing] = useState(false)
  const listRef = useRef(null)

  // Each refresh replaces `entries`, which also keeps "Today" current.
  const sections = useMemo(() => groupEntriesByDay(entries, clock.getUtcMs()), [entries, clock])
  const refreshList = useCallback(() => dispatch(refreshSessions()), [dispatch])
  const openSession = useCallback((directoryName) => navigation.navigate('SessionDetail', { directoryName }), [navigation])

  useForegroundEffect(refreshList)
  useScrollToTop(listRef)

  async function refreshOnPull () {
    setIsRefreshing(true)
    await refreshList()
    setIsRefreshing(false)
  }

  const header = (
    <View style={styles.header}>
      <PageTitle title='Sessions' subtitle={entries.length > 0 && formatLibrarySummary(entries)} />
      {status === 'loading' && <Spinner label='Loading sessions' />}
      {status === 'failed' && (
        <Notice tone='error' title='Sessions can’t be read' message={errorMessage}>
          <Button label='Try again' onPress={refreshList} />
        </Notice>
      )}
    </View>
  )

  const emptyState = (
    <EmptyState message='No takes yet. Record one from Capture.'>
      <Button label='Go to Capture' variant='primary' onPress={() => navigation.navigate('Capture')} />
    </EmptyState>
  )

  return (
    <PageFrame>
      <SectionList
        ref={listRef}
        sections={sections}
        keyExtractor={(entry) => entry.directoryName}
        renderItem={({ item }) => <SessionRow entry={item} onOpen={openSession} />}
        renderSectionHeader={renderDayHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={7}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={header}
        ListEmptyComponent={status === 'ready' ? emptyState : null}
        refreshing={isRefreshing}
        onRefresh={refreshOnPull}
        contentContainerStyle={styles.content}
      />
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  header: { gap: SPACING.base, paddingHorizontal: SPACING.base, paddingBottom: SPACING.sm },
  dayHeader: { paddingHorizontal: SPACING.base, paddingTop: SPACING.base, paddingBottom: SPACING.xs },
  divider: { marginHorizontal: SPACING.base }
})
