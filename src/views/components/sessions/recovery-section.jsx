import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { formatCount, formatNumber, formatSize } from '#views/format/number-format.js'

export function RecoverySection ({ recovery }) {
  return (
    <Section title='Recovery'>
      <Row label='Frames kept' value={formatNumber(recovery.frameCount)} />
      <Row label='Of those, salvaged' value={formatNumber(recovery.salvagedFrameCount)} description='From the end of the video, which was still being written.' />
      {recovery.rebuiltLineCount > 0 && (
        <Row label='Frame times rebuilt' value={formatNumber(recovery.rebuiltLineCount)} description='Taken from the video, and marked in frames.jsonl.' />
      )}
      {recovery.removedImageCount > 0 && <Row label='Incomplete images' value={`${formatCount(recovery.removedImageCount, 'file')} removed`} />}
      {recovery.removedMovieBytes > 0 && <Row label='Incomplete video' value={`${formatSize(recovery.removedMovieBytes)} set aside`} />}
    </Section>
  )
}
