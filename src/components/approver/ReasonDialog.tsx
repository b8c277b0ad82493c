import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../services/api/errorMessage';
import { FormTextField } from '../form/FormTextField';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { type ReasonSuggestion, ReasonSuggestions } from './ReasonSuggestions';

interface ReasonDialogProps {
  title: string;
  /** Names the consequences, and who reads the reason. */
  message: string;
  confirmLabel: string;
  suggestions: ReasonSuggestion[];
  maxLength: number;
  /** Replaces the required reason with another field, such as optional conditions. */
  field?: { label: string; isOptional: boolean };
  /** The text of an earlier attempt. */
  initialText?: string;
  isDestructive?: boolean;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: (reason: string) => void;
  onCancel: () => void;
}

/** Confirms a decision with a text for its recipient, by default a required reason. */
export function ReasonDialog({
  suggestions,
  maxLength,
  field,
  initialText = '',
  mutation,
  onConfirm,
  onCancel,
  ...texts
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { reason: initialText },
  });
  const { isSubmitted } = formState;
  const reason = useWatch({ control, name: 'reason' });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitReason = handleSubmit((values) => onConfirm(values.reason.trim()));

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        {...t('form.discard', { returnObjects: true })}
        onConfirm={onCancel}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <ConfirmDialog
      {...texts}
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => void submitReason()}
      onCancel={reason.trim() ? () => setIsConfirmingDiscard(true) : onCancel}
    >
      <FormTextField
        control={control}
        name="reason"
        label={field?.label ?? t('approver.reason')}
        isOptional={field?.isOptional}
        // A suggestion can extend the text beyond the input's own limit.
        findError={(text) =>
          text.length > maxLength ? t('errors.fields.stringTooLong') : undefined
        }
        maxLength={maxLength}
        multiline
      />
      {/* The dialog grows upwards, so chips below the field stay still as the text gets longer. */}
      <ReasonSuggestions
        suggestions={suggestions}
        reason={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: isSubmitted })}
      />
    </ConfirmDialog>
  );
}
