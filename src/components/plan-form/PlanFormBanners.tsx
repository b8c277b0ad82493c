import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import { getErrorMessage } from '../../services/api/errorMessage';
import { Banner } from '../ui/Banner';

export function PlanFormBanners({
  rejectionError,
}: {
  rejectionError: Error | null;
}): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  return (
    <>
      {!isConnected && (
        <Banner
          severity="info"
          icon="cloud-offline"
          {...t('planForm.offline', { returnObjects: true })}
        />
      )}
      {rejectionError && (
        <Banner
          severity="error"
          icon="alert-circle"
          title={t('planForm.draftRejected')}
          message={getErrorMessage(rejectionError)}
        />
      )}
    </>
  );
}
