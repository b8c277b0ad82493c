import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { StatusIcon, type StatusIconProps } from './StatusIcon';
import { Text } from './Text';
import { TintedCard } from './TintedCard';

interface StatusCardProps extends StatusIconProps, PropsWithChildren {
  title: string;
  message: string;
  className?: string;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  className,
  children,
}: StatusCardProps): ReactElement {
  return (
    <TintedCard
      tone={tone}
      aria-live="polite"
      className={clsx('justify-center gap-2.5 p-3.5', className)}
    >
      <View className="flex-row items-center gap-3">
        <StatusIcon icon={icon} tone={tone} />
        <View className="flex-1">
          <Text role="heading" variant="cardTitle" color={tone}>
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </TintedCard>
  );
}
