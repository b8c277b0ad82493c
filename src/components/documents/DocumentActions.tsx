import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteDocumentMutation } from '../../hooks/documentQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { Document } from '../../types/api';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DocumentActions({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteMutation = useDeleteDocumentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, type, fileName, availableActions } = document;
  const messageKey = type === 'insurance' ? 'insuranceMessage' : 'message';

  function openConfirmation(): void {
    deleteMutation.reset();
    setIsConfirming(true);
  }

  function handleDeleteSuccess(): void {
    setIsConfirming(false);
    showSuccessToast(t('documents.viewer.deleted'));
    navigation.goBack();
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {availableActions.includes('delete') && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('documents.viewer.delete')}
          onPress={openConfirmation}
          className="grow"
        />
      )}
      {availableActions.includes('replace') && (
        <Button
          icon="swap-horizontal"
          label={t('documents.viewer.replace')}
          onPress={() => navigation.navigate('DocumentForm', { documentId: id })}
          className="grow"
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('documents.deletion.title')}
          message={t(`documents.deletion.${messageKey}`, { fileName })}
          confirmLabel={t('documents.deletion.confirm')}
          isLoading={deleteMutation.isPending}
          errorMessage={deleteMutation.error && getErrorMessage(deleteMutation.error)}
          onConfirm={() => deleteMutation.mutate(id, { onSuccess: handleDeleteSuccess })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
