import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField } from '../ui/DateField';
import { type FormFieldProps, useFormField } from './useFormField';

export function FormDateField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { value, onChange, fieldProps } = useFormField(props);

  return (
    <DateField
      {...fieldProps}
      isClearable={props.isOptional ?? false}
      value={value}
      onChange={onChange}
    />
  );
}
