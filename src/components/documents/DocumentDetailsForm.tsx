import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateDocumentDetailsMutation } from '../../hooks/documentQueries';
import { showSuccessToast } from '../../services/toasts';
import type { Document } from '../../types/api';
import { showFieldErrors } from '../form/showFieldErrors';
import { SubmitBar } from '../form/SubmitBar';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { StackScreen } from '../ui/StackScreen';
import { CurrentFileField } from './CurrentFileField';
import { DocumentDetailsFields } from './DocumentDetailsFields';
import {
  buildDetailsValues,
  buildDocumentDetails,
  type DocumentDetailsValues,
} from './documentDetailsValues';

/** Changes a document's type, pilot and expiry date, and keeps its file. */
export function DocumentDetailsForm({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateDocumentDetailsMutation(document.id);
  const form = useForm({ defaultValues: buildDetailsValues(document) });
  const { discardDialog, leaveForm } = useDiscardGuard(form.formState.isDirty);

  function saveDetails(values: DocumentDetailsValues): void {
    updateMutation.mutate(buildDocumentDetails(values), {
      onSuccess: () => {
        showSuccessToast(t('documents.form.saved'));
        leaveForm();
      },
      onError: (error) => showFieldErrors(form, error),
    });
  }

  return (
    <StackScreen
      title={t('documents.form.editTitle')}
      leaveAction="close"
      footer={
        <SubmitBar
          label={t('common.save')}
          mutation={updateMutation}
          onSubmit={form.handleSubmit(saveDetails)}
        />
      }
    >
      <FormProvider {...form}>
        <DocumentDetailsFields />
      </FormProvider>
      <CurrentFileField document={document} hint={t('documents.form.unchangedFileHint')} />
      {discardDialog}
    </StackScreen>
  );
}
