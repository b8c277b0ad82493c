import { type ReactElement, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUploadDocumentMutation } from '../../hooks/documentQueries';
import { useRecordId } from '../../hooks/useRecordId';
import type { PickedFile } from '../../platform/documents';
import { getErrorMessage } from '../../services/api/errorMessage';
import { findFileSizeError, isFileError } from '../../services/documents/fileRules';
import { showSuccessToast } from '../../services/toasts';
import type { Document, DocumentType } from '../../types/api';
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
import { FileField } from './FileField';
import { UploadProgress } from './UploadProgress';

interface UploadFormValues extends DocumentDetailsValues {
  file: PickedFile | null;
}

interface DocumentUploadFormProps {
  /** The document to replace. Without it, the form adds one. */
  document?: Document;
  initialType?: DocumentType;
}

export function DocumentUploadForm({
  document,
  initialType,
}: DocumentUploadFormProps): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId(document?.id);
  const [progressPercent, setProgressPercent] = useState(0);
  const { mutate, isPending, error } = useUploadDocumentMutation(setProgressPercent);
  const form = useForm<UploadFormValues>({
    mode: 'onChange',
    defaultValues: { ...buildDetailsValues(document ?? { type: initialType }), file: null },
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

  function submitValues({ file, ...values }: UploadFormValues): void {
    if (file === null) return;
    mutate(
      { id, file, ...buildDocumentDetails(values) },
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
      <FormProvider {...form}>
        <DocumentDetailsFields />
      </FormProvider>
      {document && (
        <CurrentFileField document={document} hint={t('documents.form.currentFileHint')} />
      )}
      {discardDialog}
    </StackScreen>
  );
}
