import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import type { Tone } from '../ui/tones';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function NoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <TintedCard tone={tone} aria-live="polite" className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </TintedCard>
  );
}
