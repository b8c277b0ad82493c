import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpiryStatus } from '../../types/api';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/tones';

export const EXPIRY_TONES: Record<ExpiryStatus, Tone> = {
  valid: 'allowed',
  expiringSoon: 'approvalRequired',
  expired: 'prohibited',
};

interface ExpiryBadgeProps {
  status: ExpiryStatus;
  daysUntilExpiry: number | null;
}

export function ExpiryBadge({ status, daysUntilExpiry }: ExpiryBadgeProps): ReactElement {
  const { t } = useTranslation();

  function getLabel(): string {
    if (status !== 'expiringSoon') return t(`documents.status.${status}`);
    return daysUntilExpiry
      ? t('common.units.days', { count: daysUntilExpiry })
      : t('documents.status.lastDay');
  }

  return <Badge label={getLabel()} tone={EXPIRY_TONES[status]} />;
}
