import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { Icon } from './Icon';
import { COMPACT_MAX_FONT_SCALE } from './Text';
import { FLOATING_CLASSES } from './tones';

/** The pause in typing after which a search is sent to the server. */
export const SEARCH_DEBOUNCE_MS = 250;

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

export function SearchField({
  placeholder,
  value,
  autoFocus = true,
  onChange,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className={clsx('h-11 flex-1 flex-row items-center rounded-full pl-4', FLOATING_CLASSES)}>
      <Icon name="search" color="accent" sizePx={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={COLORS.textTertiary}
        selectionColor={COLORS.accent}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        className="h-11 min-w-0 flex-1 px-2 py-0 font-body text-[16px] text-text outline-none"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clear')}
          onPress={() => onChange('')}
          className="h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Icon name="close-circle" color="textTertiary" sizePx={18} />
        </Pressable>
      )}
    </View>
  );
}
