import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';

/** Puts the server's field errors beside the form's controls. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) return;
  const messagesByCode: Record<string, string> = i18n.t('errors.fields', { returnObjects: true });

  error.fieldErrors
    // An error on a field without a control could never be cleared.
    .filter(({ field }) => field in form.getValues())
    .forEach(({ field, code }, index) => {
      const message = messagesByCode[code] ?? i18n.t('errors.fields.invalid');
      form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 });
    });
}
