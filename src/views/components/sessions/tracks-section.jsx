import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { formatCount, formatNumber } from '#views/format/number-format.js'
import { joinDetails } from '#views/format/text-format.js'

const AUDIO_SAMPLE_RATE_HZ = 48000

const TRACK_LABELS = {
  video: { label: 'Video', encoding: 'HEVC' },
  depth: { label: 'Depth', encoding: '16-bit' },
  matte: { label: 'Matte', encoding: 'PNG' },
  audio: { label: 'Audio', encoding: '48 kHz' }
}

// For audio, `frameCount` counts samples.
function formatTrackLength ({ kind, frameCount }) {
  return kind === 'audio' ? `${formatNumber(frameCount / AUDIO_SAMPLE_RATE_HZ, { fractionDigits: 1 })} s` : formatCount(frameCount, 'frame')
}

export function TracksSection ({ title, session, deviceId }) {
  const tracks = session.tracks.filter((track) => track.deviceId === deviceId)
  // A track's length is counted when its take ends or is recovered.
  const hasLengths = deviceId !== session.deviceId || !['recording', 'interrupted'].includes(session.state)
  return (
    <Section title={title}>
      {tracks.map((track) => {
        const { label, encoding } = TRACK_LABELS[track.kind]
        return <Row key={track.id} label={label} value={joinDetails([encoding, hasLengths && formatTrackLength(track)])} />
      })}
      {tracks.length === 0 && <Row label='No tracks listed' description='Open this take on the phone that recorded it.' />}
    </Section>
  )
}
