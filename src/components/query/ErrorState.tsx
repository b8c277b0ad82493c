import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { expireSession } from '../../store/sessionStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={hasErrorCode(error, 'network') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('errors.loadFailed')}
      message={getErrorMessage(error)}
    >
      {hasErrorCode(error, 'unauthenticated') ? (
        <Button label={t('common.signIn')} onPress={expireSession} />
      ) : (
        <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
