import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useCardClasses } from './Card';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>;
  /** Monospaced and without autocorrection, for identifiers and numbers. */
  isData?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isData = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const cardClasses = useCardClasses({ isInvalid: Boolean(error) });

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={!isData}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={COLORS.textTertiary}
        selectionColor={COLORS.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-input px-3.5 py-3 text-[16px] text-text outline-none',
          cardClasses,
          !error && 'focus:border-accent',
          isData ? 'font-data' : 'font-body',
          inputProps.multiline ? 'min-h-24' : 'min-h-12',
        )}
        {...inputProps}
      />
    </Field>
  );
}
