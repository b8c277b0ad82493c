import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { type FormFieldProps, useFormField } from './useFormField';

export function FormSegmentedField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { options: { value: string; label: string }[] },
): ReactElement {
  const { value, onChange, fieldProps } = useFormField(props);

  return (
    <Field {...fieldProps}>
      <SegmentedControl<string>
        accessibilityLabel={props.label}
        options={props.options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
