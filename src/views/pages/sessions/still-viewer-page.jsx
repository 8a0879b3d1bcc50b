// One still: its two images, and how far each was captured from the trigger time.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { toMicroseconds } from '#core/common/units.js'
import { selectSessionDetail } from '#core/sessions/sessions-slice.js'
import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { ThemeContext, useTheme } from '#styles/theme-context.js'
import { DARK_THEME } from '#styles/themes.js'
import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { PackageImage } from '#views/components/sessions/package-image.jsx'
import { getDeviceName } from '#views/components/sessions/session-devices.js'
import { joinSpoken } from '#views/format/text-format.js'
import { formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'
import { Page } from '#views/layouts/page.jsx'

const MISSING_DETAIL_TEXTS = {
  logProfile: 'This phone can’t take a detail shot while it records in log.',
  cameraError: 'The camera did not deliver the detail shot.'
}

function formatTriggerDistance (still, captureNs, timeUnit) {
  return captureNs === null ? 'Not taken' : formatOffset(toMicroseconds(captureNs - still.triggerRigTimeNs), timeUnit)
}

function ImageChoice ({ label, uri, distanceText, isSelected, onPress }) {
  const theme = useTheme()
  return (
    <Touchable accessibilityLabel={joinSpoken([label, distanceText])} aria-selected={isSelected} onPress={onPress} style={[styles.choice, { borderColor: theme.border }, isSelected && { borderColor: theme.text, backgroundColor: theme.text }]}>
      <PackageImage uri={uri} style={styles.thumbnail} />
      <View>
        <Text variant='label' color={isSelected ? 'surface' : 'textSecondary'}>{label}</Text>
        <Text variant='detailBold' color={isSelected ? 'surface' : 'text'}>{distanceText}</Text>
      </View>
    </Touchable>
  )
}

function StillImages ({ still }) {
  const timeUnit = useTimeUnit()
  const [selectedIndex, setSelectedIndex] = useState(0)
  const images = [
    { label: 'Sync frame', uri: still.syncFrameUri, distanceText: formatTriggerDistance(still, still.syncCaptureNs, timeUnit) },
    { label: 'Detail shot', uri: still.detailUri, distanceText: formatTriggerDistance(still, still.detailCaptureNs, timeUnit) }
  ]
  return (
    <View style={styles.images}>
      <ThemeContext value={DARK_THEME}>
        <PackageImage uri={images[selectedIndex].uri} resizeMode='contain' style={styles.picture} />
      </ThemeContext>
      <View style={styles.choices}>
        {images.map((image, index) => <ImageChoice key={image.label} {...image} isSelected={index === selectedIndex} onPress={() => setSelectedIndex(index)} />)}
      </View>
      <Text variant='caption' color='textSecondary'>
        Capture times, measured from the trigger. The sync frame has {still.syncDepthFile ? 'a depth map' : 'no depth map'}.
      </Text>
    </View>
  )
}

function OtherPhonesSection ({ session, stillId }) {
  const timeUnit = useTimeUnit()
  const stills = session.devices
    .filter((device) => device.id !== session.deviceId)
    .flatMap((device) => session.stills.filter(({ id, deviceId }) => id === stillId && deviceId === device.id))
  return stills.length > 0 && (
    <Section title='Other phones'>
      {stills.map((still) => (
        <Row
          key={still.deviceId}
          label={getDeviceName(session, still.deviceId)}
          description={`Sync ${formatTriggerDistance(still, still.syncCaptureNs, timeUnit)} · Detail ${formatTriggerDistance(still, still.detailCaptureNs, timeUnit)}`}
        />
      ))}
    </Section>
  )
}

export function StillViewerPage ({ navigation, route: { params: { directoryName, stillId } } }) {
  const detail = useSelector((state) => selectSessionDetail(state, directoryName))
  const stills = detail?.stills ?? []
  const index = stills.findIndex(({ id }) => id === stillId)
  if (index === -1) return <Page backLabel='Session'><Notice message='This still is no longer in its session.' /></Page>

  const still = stills[index]
  const showStill = (stillIndex) => navigation.setParams({ stillId: stills[stillIndex].id })
  const footer = stills.length > 1 && (
    <View style={styles.line}>
      <Button label='Previous' isDisabled={index === 0} onPress={() => showStill(index - 1)} style={styles.fill} />
      <Button label='Next' isDisabled={index === stills.length - 1} onPress={() => showStill(index + 1)} style={styles.fill} />
    </View>
  )

  return (
    <Page backLabel='Session' headerAction={<Text variant='detail' color='textSecondary' accessibilityRole='header'>Still {index + 1} of {stills.length}</Text>} footer={footer}>
      <StillImages still={still} />
      {still.detailMissingReason && <Notice title='No detail shot' message={MISSING_DETAIL_TEXTS[still.detailMissingReason]} />}
      <OtherPhonesSection session={detail.session} stillId={stillId} />
    </Page>
  )
}

const styles = StyleSheet.create({
  images: { gap: SPACING.sm },
  picture: { aspectRatio: 1 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: '48%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm, borderWidth: BORDER_WIDTH },
  thumbnail: { width: 42, height: 56 }
})
