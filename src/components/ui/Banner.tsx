import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { type ColorName, COLORS } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BannerSeverity = 'info' | 'warning' | 'error';

const SEVERITIES: Record<BannerSeverity, { classes: string; accentColor: ColorName }> = {
  info: { classes: 'border-text/15 bg-surfaceRaised', accentColor: 'accent' },
  warning: { classes: 'border-approvalRequired/60 bg-surface', accentColor: 'approvalRequired' },
  error: { classes: 'border-prohibited bg-surfaceAlert', accentColor: 'prohibitedLight' },
};

interface BannerProps {
  severity: BannerSeverity;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({ severity, icon, title, message, action }: BannerProps): ReactElement {
  const { classes, accentColor } = SEVERITIES[severity];

  return (
    <View
      className={clsx('flex-row items-center gap-2.5 rounded-button border px-3.5 py-1.5', classes)}
    >
      <Icon name={icon} color={accentColor} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <View accessible role="alert" className="min-h-11 w-[58%] grow justify-center py-1">
          <Text variant="control">{title}</Text>
          {message ? (
            <Text variant="caption" className="opacity-80">
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            disabled={action.isLoading}
            onPress={action.onPress}
            className="-my-1.5 min-h-11 min-w-11 max-w-full items-end justify-center py-1.5 active:opacity-70"
          >
            {action.isLoading ? (
              <ActivityIndicator color={COLORS.text} />
            ) : (
              <Text variant="control" color={accentColor}>
                {action.label}
              </Text>
            )}
          </Pressable>
        )}
      </View>
    </View>
  );
}
