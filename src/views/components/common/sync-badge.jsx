import { memo } from 'react'

import { Badge } from '#views/components/common/badge.jsx'
import { SYNC_BADGES } from '#views/format/status-labels.js'

// `badge` is 'good', 'fair', 'poor' or 'noData'.
export const SyncBadge = memo(function SyncBadge ({ badge, ...props }) {
  const { label, color } = SYNC_BADGES[badge]
  return <Badge label={label} color={color} accessible accessibilityLabel={`Sync: ${label}`} {...props} />
})
