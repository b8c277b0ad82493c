import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  return (
    <View
      className={clsx(
        'h-[34px] w-[34px] items-center justify-center rounded-[10px]',
        TINT_CLASSES[tone],
      )}
    >
      <Icon name={icon} color={tone} sizePx={18} />
    </View>
  );
}
