import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { FILL_CLASSES, type Tone } from './tones';

export interface StatusIconProps {
  icon: IconName;
  tone: Tone;
}

export function StatusIcon({ icon, tone }: StatusIconProps): ReactElement {
  return (
    <View
      className={clsx('h-11 w-11 items-center justify-center rounded-full', FILL_CLASSES[tone])}
    >
      <Icon name={icon} color="background" sizePx={24} />
    </View>
  );
}
