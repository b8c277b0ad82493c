import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';

/** Replaces whatever would show an outdated plan as approved or cleared. */
export function OutdatedPlanBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      severity="error"
      icon="alert-circle"
      {...t('flightPass.statuses.outdated', { returnObjects: true })}
    />
  );
}
