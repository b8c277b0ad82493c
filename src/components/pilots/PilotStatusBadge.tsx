import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pilot } from '../../types/api';
import { Badge } from '../ui/Badge';

const TONES = { active: 'allowed', invited: 'accent', removed: 'textSecondary' } as const;

export function PilotStatusBadge({ status }: Pick<Pilot, 'status'>): ReactElement {
  const { t } = useTranslation();

  return <Badge tone={TONES[status]} label={t(`pilots.statuses.${status}`)} />;
}
