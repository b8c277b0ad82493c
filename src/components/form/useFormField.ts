import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '../ui/Field';

export interface FormFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values>;
  /** The request's field name, so that the server's field errors find their control. */
  name: Path<Values>;
  isOptional?: boolean;
  /** Returns the message for an invalid value. Not called for an empty one. */
  findError?: (value: string) => string | undefined;
}

/** Binds a control whose value is a string, or null while nothing is chosen. */
export function useFormField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional = false,
  findError,
}: FormFieldProps<Values>): ControllerRenderProps<Values> & { fieldProps: FieldProps } {
  const { t } = useTranslation();

  function validateValue(value: string | null): string | undefined {
    if (value?.trim()) return findError?.(value);
    return isOptional ? undefined : t('errors.fields.missing');
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateValue },
  });
  return {
    ...field,
    fieldProps: {
      label: isOptional ? t('form.optional', { label }) : label,
      hint,
      error: fieldState.error?.message,
    },
  };
}
