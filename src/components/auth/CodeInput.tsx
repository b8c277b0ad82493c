import { clsx } from 'clsx';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { CODE_LENGTH, parseCodeInput } from './signInCode';

interface CodeInputProps {
  ref: Ref<TextInput>;
  digits: string;
  isInvalid: boolean;
  onChange: (digits: string) => void;
}

/** One invisible input covers the boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({ ref, digits, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(digits.length, CODE_LENGTH - 1);

  function getBorderClass(index: number): string {
    if (isInvalid) return 'border-prohibited';
    return isFocused && index === cursorIndex ? 'border-accent' : 'border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-[60px] flex-1 items-center justify-center rounded-input border bg-surface narrow:h-[52px]',
              getBorderClass(index),
            )}
          >
            <Text variant="codeDigit" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {digits[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={t('auth.code.label')}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        selection={{ start: digits.length, end: digits.length }}
        value={digits}
        onChangeText={(text) => onChange(parseCodeInput(text, digits))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS delivers no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
