import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from '../ui/TextField';
import { type FormFieldProps, useFormField } from './useFormField';

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

type FormTextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<TextFieldProps, 'error' | 'onChangeText' | 'ref' | 'value'>;

/** The return key moves to the next field, unless the field sets its own `enterKeyHint`. */
export function FormTextField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const { control, name, isOptional, findError, ...inputProps } = props;
  const { ref, value, onChange, onBlur, fieldProps } = useFormField(props);
  const movesToNextField = !inputProps.multiline && !inputProps.enterKeyHint;

  return (
    <TextField
      {...inputProps}
      {...(movesToNextField && NEXT_FIELD_PROPS)}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
