import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../hooks/accountQueries';
import { useUploadDocumentMutation } from '../../hooks/documentQueries';
import { useRecordId } from '../../hooks/useRecordId';
import type { PickedFile } from '../../platform/documents';
import { getErrorMessage } from '../../services/api/errorMessage';
import { findFileSizeError, isFileError } from '../../services/documents/fileRules';
import { showSuccessToast } from '../../services/toasts';
import type { Document, DocumentType } from '../../types/api';
import { FormDateField } from '../form/FormDateField';
import { FormSelectField } from '../form/FormSelectField';
import { showFieldErrors } from '../form/showFieldErrors';
import { SubmitBar } from '../form/SubmitBar';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/StackScreen';
import { DOCUMENT_ICONS } from './documentIcons';
import { FileField } from './FileField';
import { UploadProgress } from './UploadProgress';

interface DocumentFormValues {
  type: DocumentType | null;
  expiresAt: string | null;
  file: PickedFile | null;
}

interface DocumentFormProps {
  /** The document to replace. Without it, the form adds one. */
  document?: Document;
  initialType?: DocumentType;
}

export function DocumentForm({ document, initialType }: DocumentFormProps): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId(document?.id);
  const uploadableTypes = useAccountQuery().data?.uploadableDocumentTypes ?? [];
  const [progressPercent, setProgressPercent] = useState(0);
  const { mutate, isPending, error } = useUploadDocumentMutation(setProgressPercent);
  const form = useForm<DocumentFormValues>({
    mode: 'onChange',
    defaultValues: {
      type: document?.type ?? initialType ?? null,
      expiresAt: document?.expiresAt ?? null,
      file: null,
    },
  });
  const { field: fileField, fieldState: fileState } = useController({
    control: form.control,
    name: 'file',
    rules: { validate: validateFile },
  });
  const { discardDialog, leaveForm } = useDiscardGuard(form.formState.isDirty);

  function validateFile(file: PickedFile | null): string | undefined {
    if (file === null) return t('documents.form.fileMissing');
    const errorCode = findFileSizeError(file.sizeBytes);
    return errorCode && t(`errors.codes.${errorCode}`);
  }

  function handleUploadSuccess(): void {
    showSuccessToast(t('documents.form.saved'));
    leaveForm();
  }

  function handleUploadError(uploadError: Error): void {
    if (isFileError(uploadError)) form.setError('file', { message: getErrorMessage(uploadError) });
    else showFieldErrors(form, uploadError);
  }

  function submitValues({ type, expiresAt, file }: DocumentFormValues): void {
    if (type === null || file === null) return;
    mutate(
      { id, type, expiresAt, file },
      { onSuccess: handleUploadSuccess, onError: handleUploadError },
    );
  }

  return (
    <StackScreen
      title={document ? t('documents.form.replaceTitle') : t('documents.add')}
      leaveAction="close"
      footer={
        <>
          {isPending && <UploadProgress percent={progressPercent} />}
          <SubmitBar
            label={t('documents.form.upload')}
            icon="cloud-upload-outline"
            mutation={{ isPending, error: isFileError(error) ? null : error }}
            onSubmit={form.handleSubmit(submitValues)}
          />
        </>
      }
    >
      <FileField
        value={fileField.value}
        error={fileState.error?.message}
        isDisabled={isPending}
        onChange={fileField.onChange}
      />
      <FormSelectField
        control={form.control}
        name="type"
        label={t('documents.form.type')}
        options={uploadableTypes.map((type) => ({
          value: type,
          label: t(`documents.types.${type}`),
        }))}
      />
      <FormDateField
        control={form.control}
        name="expiresAt"
        label={t('documents.form.expiresAt')}
        hint={t('documents.form.expiresAtHint')}
        isOptional
      />
      {document && (
        <Field label={t('documents.form.currentFile')}>
          <Card>
            <ListRow
              icon={DOCUMENT_ICONS[document.type]}
              iconTone="textSecondary"
              title={document.fileName}
              subtitle={t('documents.form.currentFileHint')}
            />
          </Card>
        </Field>
      )}
      {discardDialog}
    </StackScreen>
  );
}
