import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useAdapters } from '../../platform/AdaptersContext';
import { useCardClasses } from './Card';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface DateTimeFieldProps {
  label: string;
  valueMs: number;
  minimumMs: number;
  maximumMs: number;
  onChange: (valueMs: number) => void;
}

/** Shows a time on a segment display and opens the platform's picker. */
export function DateTimeField({
  label,
  valueMs,
  minimumMs,
  maximumMs,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { formatTime, formatTimeZone, formatWeekdayDate } = useFormatters();
  const cardClasses = useCardClasses();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = formatWeekdayDate(valueMs);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(value: Date): void {
    setIsPickerOpen(false);
    onChange(value.getTime());
  }

  return (
    <View className="flex-1 justify-end gap-1.5">
      <View aria-hidden className="flex-row flex-wrap gap-x-2 narrow:flex-col">
        <Text variant="label" color="textTertiary">
          {label}
        </Text>
        <Text variant="label" color="textSecondary">
          {date}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={`${label} · ${date}, ${formatTime(valueMs)}`}
        onPress={openPicker}
        className={clsx(
          'min-h-12 flex-row flex-wrap content-center items-center justify-between rounded-input px-3 active:opacity-70 narrow:px-2',
          cardClasses,
        )}
      >
        <Text variant="segment" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatTime(valueMs)}
        </Text>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatTimeZone(valueMs)}
        </Text>
      </Pressable>
      {isPickerOpen && (
        <DateTimePicker
          mode="datetime"
          title={label}
          value={new Date(valueMs)}
          minimumDate={new Date(minimumMs)}
          maximumDate={new Date(maximumMs)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
