import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { useSaveSiteMutation } from '../../hooks/siteQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { Site } from '../../types/api';
import { FormTextField } from '../form/FormTextField';
import { showFieldErrors } from '../form/showFieldErrors';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface SiteNameDialogProps {
  /** Without `id`, the dialog creates a site. */
  site: Pick<Site, 'area' | 'maxHeightM'> & Partial<Site>;
  onClose: () => void;
}

export function SiteNameDialog({ site, onClose }: SiteNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: site.name ?? '' } });
  const { mutate, isPending, error } = useSaveSiteMutation(useRecordId(site.id));
  const mode = site.id === undefined ? 'save' : 'rename';

  const submitForm = form.handleSubmit(({ name }) =>
    mutate(
      { name, area: site.area, maxHeightM: site.maxHeightM },
      {
        onSuccess: () => {
          if (mode === 'save') showSuccessToast(t('sites.save.success'));
          onClose();
        },
        onError: (saveError) => showFieldErrors(form, saveError),
      },
    ),
  );

  return (
    <ConfirmDialog
      title={t(`sites.${mode}.title`)}
      message={t(`sites.${mode}.message`)}
      confirmLabel={t('sites.save.confirm')}
      isDestructive={false}
      isLoading={isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => void submitForm()}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('sites.name')}
        maxLength={FIELD_LIMITS.SiteRequest.name.maxLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </ConfirmDialog>
  );
}
