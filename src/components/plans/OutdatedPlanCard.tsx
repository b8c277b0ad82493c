import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '../ui/StatusCard';

/** Replaces whatever would show an outdated plan as approved or cleared. */
export function OutdatedPlanCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <StatusCard
      icon="alert"
      tone="prohibited"
      {...t('flightPass.statuses.outdated', { returnObjects: true })}
    />
  );
}
