import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface FileSourceButtonProps {
  icon: IconName;
  label: string;
  isInvalid: boolean;
  onPress: () => void;
}

export function FileSourceButton({
  icon,
  label,
  isInvalid,
  onPress,
}: FileSourceButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center gap-2.5 rounded-card border border-dashed bg-surface px-2 py-6 active:opacity-70',
        isInvalid ? 'border-prohibited' : 'border-accent/tintBorder',
      )}
    >
      <IconTile icon={icon} />
      <Text variant="control" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
