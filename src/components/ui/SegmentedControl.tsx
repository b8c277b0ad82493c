import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-input border border-border bg-surface px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[9px] px-3.5 narrow:px-2',
                isSelected && 'bg-accent',
              )}
            >
              <Text
                variant="control"
                color={isSelected ? 'background' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
