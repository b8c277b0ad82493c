import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { type ColorName, COLORS } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BannerSeverity = 'info' | 'warning' | 'error';

const SEVERITIES: Record<BannerSeverity, { classes: string; iconColor: ColorName }> = {
  info: { classes: 'border-text/15 bg-surfaceRaised', iconColor: 'accent' },
  warning: { classes: 'border-approvalRequired/60 bg-surface', iconColor: 'approvalRequired' },
  error: { classes: 'border-prohibited bg-surfaceAlert', iconColor: 'prohibitedLight' },
};

interface BannerProps {
  severity: BannerSeverity;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({ severity, icon, title, message, action }: BannerProps): ReactElement {
  const { classes, iconColor } = SEVERITIES[severity];

  return (
    <View
      className={clsx('flex-row items-center gap-2.5 rounded-button border px-3.5 py-1.5', classes)}
    >
      <Icon name={icon} color={iconColor} />
      <View accessible role="alert" className="min-h-11 flex-1 justify-center py-1">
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
          className="min-h-11 min-w-11 max-w-[35%] items-end justify-center active:opacity-70"
        >
          {action.isLoading ? (
            <ActivityIndicator color={COLORS.text} />
          ) : (
            <Text variant="control">{action.label}</Text>
          )}
        </Pressable>
      )}
    </View>
  );
}
