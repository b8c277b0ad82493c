import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteSiteMutation } from '../../hooks/siteQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Site } from '../../types/api';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteSiteDialogProps {
  site: Site;
  onClose: () => void;
}

export function DeleteSiteDialog({ site, onClose }: DeleteSiteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDeleteSiteMutation(site.id);

  return (
    <ConfirmDialog
      title={t('sites.delete.title', { name: site.name })}
      message={t('sites.delete.message')}
      confirmLabel={t('sites.delete.confirm')}
      isLoading={isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
