import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'textSecondary', icon }: BadgeProps): ReactElement {
  // Red text on a red tint is below 4.5:1 at this size.
  const contentColor = tone === 'prohibited' ? 'prohibitedLight' : tone;

  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-badge border px-1.5 py-[3px]',
        TINT_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} color={contentColor} sizePx={12} />}
      <Text variant="badge" color={contentColor} className="shrink">
        {label}
      </Text>
    </View>
  );
}
