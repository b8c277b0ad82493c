import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { FLOATING_CLASSES } from './tones';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:bg-surfaceRaised',
        FLOATING_CLASSES,
        isDisabled && 'opacity-50',
      )}
    >
      <Icon name={icon} sizePx={22} />
    </Pressable>
  );
}
