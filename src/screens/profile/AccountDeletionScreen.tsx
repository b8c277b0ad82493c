import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/query/QueryContent';
import { DeletionConsequences } from '../../components/settings/DeletionConsequences';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { StackScreen } from '../../components/ui/StackScreen';
import { useDeleteAccountMutation } from '../../hooks/accountMutations';
import { useAccountQuery } from '../../hooks/accountQueries';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const accountQuery = useAccountQuery();
  const deleteMutation = useDeleteAccountMutation(() =>
    showSuccessToast(t('settings.deletion.done')),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deleteMutation.reset();
    setIsConfirming(true);
  }

  return (
    <StackScreen
      title={t('settings.deletion.title')}
      footer={
        accountQuery.data && (
          <Button
            variant="destructive"
            icon="trash"
            label={t('settings.deletion.action')}
            isDisabled={!isConnected}
            isLoading={deleteMutation.isPending}
            onPress={openConfirmation}
          />
        )
      }
    >
      <QueryContent query={accountQuery}>
        {(account) => <DeletionConsequences account={account} />}
      </QueryContent>
      {isConfirming && accountQuery.data && (
        <ConfirmDialog
          title={t('settings.deletion.confirm.title')}
          message={t('settings.deletion.confirm.message', { email: accountQuery.data.user.email })}
          confirmLabel={t('settings.deletion.confirm.confirmLabel')}
          cancelLabel={t('settings.deletion.confirm.cancelLabel')}
          isLoading={deleteMutation.isPending}
          errorMessage={deleteMutation.error && getErrorMessage(deleteMutation.error)}
          onConfirm={() => deleteMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
