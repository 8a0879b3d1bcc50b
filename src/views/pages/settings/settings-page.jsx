import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { updateSettings } from '#core/settings/settings-actions.js'
import { SPACING } from '#styles/spacing.js'
import { Field } from '#views/components/common/field.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { FRAME_RATE_OPTIONS } from '#views/format/camera-format.js'
import { GENLOCK_LABELS } from '#views/format/status-labels.js'
import { Page } from '#views/layouts/page.jsx'
import { DisplayNameField } from '#views/pages/settings/display-name-field.jsx'
import { StorageReserveSheet, formatStorageReserve } from '#views/pages/settings/storage-reserve-sheet.jsx'

const TIME_UNIT_OPTIONS = [{ value: 'us', label: 'Microseconds' }, { value: 'ms', label: 'Milliseconds' }]

export function SettingsPage () {
  const dispatch = useDispatch()
  const settings = useSelector((state) => state.settings)
  const genlock = GENLOCK_LABELS[useSelector((state) => state.device.genlockStatus)]
  const [isReserveSheetOpen, setIsReserveSheetOpen] = useState(false)
  const saveSettings = (changes) => dispatch(updateSettings(changes))

  function selectReserve (storageReserveBytes) {
    setIsReserveSheetOpen(false)
    saveSettings({ storageReserveBytes })
  }

  if (!settings.isLoaded) return <Page title='Settings'><Spinner label='Loading settings' /></Page>

  // Pinned, so that it is seen wherever the page is scrolled to.
  const saveError = settings.saveErrorMessage && <Notice tone='error' message={settings.saveErrorMessage} />

  return (
    <Page title='Settings' footer={saveError}>
      <Section title='This phone'>
        <DisplayNameField />
      </Section>
      <Section title='Recording'>
        <Field label='Default frame rate'>
          <SegmentedControl isFullWidth label='Default frame rate' options={FRAME_RATE_OPTIONS} value={settings.defaultFps} onChange={(defaultFps) => saveSettings({ defaultFps })} />
        </Field>
        <Row label='Storage reserve' value={formatStorageReserve(settings.storageReserveBytes)} onPress={() => setIsReserveSheetOpen(true)} />
      </Section>
      <Section title='Genlock'>
        <Row label='Accessory' value={genlock.label} valueColor={genlock.color} description={genlock.description} />
      </Section>
      <Section title='Units'>
        <SegmentedControl isFullWidth label='Unit of sync figures' options={TIME_UNIT_OPTIONS} value={settings.timeUnit} onChange={(timeUnit) => saveSettings({ timeUnit })} style={styles.units} />
      </Section>
      {isReserveSheetOpen && (
        <StorageReserveSheet reserveBytes={settings.storageReserveBytes} onSelect={selectReserve} onClose={() => setIsReserveSheetOpen(false)} />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  units: { marginVertical: SPACING.md }
})
