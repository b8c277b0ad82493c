import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowContent } from './RowContent';
import { Text } from './Text';
import type { Tone } from './tones';

interface ListRowProps extends PropsWithChildren {
  icon?: IconName;
  iconTone?: Tone;
  title: string;
  subtitle?: string;
  /** Moves below the texts when it does not fit beside them. */
  badge?: ReactNode;
  /** An icon, a control or a short value that stays at the end of the row. */
  trailing?: ReactNode;
  /** By default, a row that can be pressed has a chevron unless it has `badge` or `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
}

/** `children` go under the subtitle. */
export function ListRow({
  icon,
  iconTone,
  title,
  subtitle,
  badge,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !badge && !trailing,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <View className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5">
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <RowContent badges={badge}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </RowContent>
      {trailing ? <View className="max-w-[45%] items-end">{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" color="textTertiary" sizePx={18} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={onPress} className="active:bg-surfaceRaised">
      {content}
    </Pressable>
  );
}
