import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../platform/AdaptersContext';
import type { PickedFile } from '../../platform/documents';
import { ACCEPTED_CONTENT_TYPES, MAX_FILE_SIZE_BYTES } from '../../services/documents/fileRules';
import { showErrorToast } from '../../services/toasts';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { FileSourceButton } from './FileSourceButton';
import { useDocumentTexts } from './useDocumentTexts';

interface FileFieldProps {
  value: PickedFile | null;
  error?: string;
  isDisabled: boolean;
  onChange: (file: PickedFile | null) => void;
}

/** Unmounting deletes the copies of the files that it picked. */
export function FileField({ value, error, isDisabled, onChange }: FileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const { formatFileSize } = useDocumentTexts();
  const isMissing = value === null && error !== undefined;

  useEffect(() => () => filePicker.deletePickedFiles(), [filePicker]);

  function handlePickerResult(result: Promise<PickedFile | null>): void {
    result.then(
      (file) => file && onChange(file),
      () => showErrorToast(t('documents.form.pickFailed')),
    );
  }

  return (
    <Field
      label={t('documents.form.file')}
      hint={t('documents.form.fileHint', { maxSize: formatFileSize(MAX_FILE_SIZE_BYTES) })}
      error={error}
    >
      <View className="gap-2.5">
        {(value === null || error !== undefined) && (
          <View className="flex-row gap-2.5">
            <FileSourceButton
              icon="folder-open"
              label={t('documents.form.chooseFile')}
              isInvalid={isMissing}
              onPress={() => handlePickerResult(filePicker.pickDocument(ACCEPTED_CONTENT_TYPES))}
            />
            <FileSourceButton
              icon="images"
              label={t('documents.form.choosePhoto')}
              isInvalid={isMissing}
              onPress={() => handlePickerResult(filePicker.pickImage())}
            />
          </View>
        )}
        {value && (
          <Card>
            <ListRow
              icon="document"
              iconTone={error ? 'prohibited' : 'accent'}
              title={value.name}
              subtitle={formatFileSize(value.sizeBytes)}
              trailing={
                <IconButton
                  icon="close"
                  accessibilityLabel={t('documents.form.removeFile')}
                  isDisabled={isDisabled}
                  onPress={() => onChange(null)}
                />
              }
            />
          </Card>
        )}
      </View>
    </Field>
  );
}
