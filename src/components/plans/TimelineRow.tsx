import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { Text } from '../ui/Text';
import { FILL_CLASSES, type Tone } from '../ui/tones';

export interface TimelineEntry {
  title: string;
  detail?: string | null;
  time?: string;
  tone: Tone;
  isDone: boolean;
}

export function TimelineRow({
  title,
  detail,
  time,
  tone,
  isDone,
  isLast,
}: TimelineEntry & { isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const accessibilityLabel = [!isDone && t('plans.upcomingStep'), title, time, detail]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="listitem" aria-label={accessibilityLabel} className="flex-row gap-3">
      <View className="items-center gap-1 pt-1">
        <View
          className={clsx('h-3 w-3 rounded-full border-2', isDone && FILL_CLASSES[tone])}
          style={{ borderColor: COLORS[tone] }}
        />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-2.5')}>
        <View className="flex-row items-baseline gap-2">
          <Text
            variant="bodyStrong"
            color={isDone || tone === 'accent' ? 'text' : 'textSecondary'}
            className="flex-1"
          >
            {title}
          </Text>
          {time ? (
            <Text variant="data" color="textSecondary" className="max-w-[45%] text-right">
              {time}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
