import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { RowContent } from './RowContent';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface DateRowProps extends PropsWithChildren {
  timeMs: number;
  title: string;
  subtitle?: string;
  /** Short values such as times and heights. */
  details: string;
  /** Stays at the end of the row on a narrow screen too. */
  value?: string;
  onPress: () => void;
}

/** A row that starts with its day. `children` are badges at its end. */
export function DateRow({
  timeMs,
  title,
  subtitle,
  details,
  value,
  onPress,
  children,
}: DateRowProps): ReactElement {
  const { formatWeekday, formatWeekdayDate } = useFormatters();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surfaceRaised"
    >
      <View aria-label={formatWeekdayDate(timeMs)} className="min-w-[34px] items-center">
        <Text variant="navigationTitle" className="-mb-0.5">
          {new Date(timeMs).getDate()}
        </Text>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatWeekday(timeMs)}
        </Text>
      </View>
      <RowContent badges={children}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        <Text variant="data" color="textSecondary" className="mt-0.5">
          {details}
        </Text>
      </RowContent>
      {value ? (
        <Text variant="dataValue" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {value}
        </Text>
      ) : null}
    </Pressable>
  );
}
