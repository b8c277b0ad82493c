import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightLog } from '../../types/api';
import { Badge } from '../ui/Badge';

export function LogBadges({ log }: { log: FlightLog }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {log.incident && <Badge tone="prohibited" label={t('flightLog.badges.incident')} />}
      {log.deviations.length > 0 && (
        <Badge tone="approvalRequired" label={t('flightLog.badges.deviation')} />
      )}
    </>
  );
}
