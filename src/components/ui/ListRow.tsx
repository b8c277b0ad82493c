import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

export function ListRow({ icon, title, subtitle, onPress }: ListRowProps): ReactElement {
  const content = (
    <View className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" color="textTertiary" sizePx={18} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={onPress} className="active:bg-surfaceRaised">
      {content}
    </Pressable>
  );
}
