import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedHealth } from '../../types/api';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tones';

const STATUS_STYLES: Record<FeedHealth, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'allowed', icon: 'checkmark' },
  pending: { tone: 'textSecondary', icon: 'hourglass' },
  needsAttention: { tone: 'approvalRequired', icon: 'alert-circle' },
  failing: { tone: 'approvalRequired', icon: 'cloud-offline' },
  stale: { tone: 'prohibited', icon: 'warning' },
};

export function FeedStatusBadge({ status }: { status: FeedHealth }): ReactElement {
  const { t } = useTranslation();

  return <Badge {...STATUS_STYLES[status]} label={t(`feeds.statuses.${status}`)} />;
}
