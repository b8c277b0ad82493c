import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SelectField, type SelectOption } from '../ui/SelectField';
import { type FormFieldProps, useFormField } from './useFormField';

export function FormSelectField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { options: SelectOption[] },
): ReactElement {
  const { value, onChange, fieldProps } = useFormField(props);

  return <SelectField {...fieldProps} options={props.options} value={value} onChange={onChange} />;
}
